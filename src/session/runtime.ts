import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Settings, settingsSchema } from '../config/settings';
import type { Services } from '../services';
import type { Account } from '../sync/account';
import { createLogger, type Logger } from '../utils/logger';

export type Session =
  | { status: 'starting' }
  /** The stored session or its database could not be opened. */
  | { status: 'failed' }
  | { status: 'signedOut'; serverUrl: string; systemLogin: string; isExpired: boolean }
  | { status: 'signedIn'; account: Account };

/** The state of the app that exists without React. */
export interface Runtime {
  services: Services;
  logger: Logger;
  settings: StoreApi<Settings>;
  session: StoreApi<Session>;
  /** Outlives an expired session, so that the forms that it unmounts can still save their drafts. */
  openAccount: Account | null;
  restoration: Promise<void> | null;
}

const runtimes = new WeakMap<Services, Runtime>();

/** The screens and the background task share one runtime, because a database opens only once. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? {
    services,
    logger: createLogger(),
    settings: createStore(() => settingsSchema.parse({})),
    session: createStore<Session>(() => ({ status: 'starting' })),
    openAccount: null,
    restoration: null,
  };
  runtimes.set(services, runtime);
  return runtime;
}

export function setSession(runtime: Runtime, session: Session): void {
  runtime.session.setState(session, true);
}
