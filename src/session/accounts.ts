import { v5 as createNameUuid } from 'uuid';
import { createApiClient } from '../api/apiClient';
import { openDatabase } from '../database/openDatabase';
import type { Account } from '../sync/account';
import { SyncEngine } from '../sync/syncEngine';
import { type Runtime, setSession } from './runtime';
import { getStoredSession, type Identity, saveStoredSession } from './storedSession';
import { createTokenStore } from './tokenStore';

function getStorageName({ serverUrl, userId }: Identity): string {
  return `account-${createNameUuid(`${serverUrl}#${userId}`, createNameUuid.URL)}`;
}

async function closeAccount(runtime: Runtime): Promise<void> {
  const account = runtime.openAccount;
  runtime.openAccount = null;
  await account?.sync.close();
  await account?.database.close();
}

/** Returns to sign-in. The cache and the queue stay for the same user's next session. */
async function expireSession(runtime: Runtime, identity: Identity): Promise<void> {
  // Requests that were running during a sign-out are refused too.
  if ((await getStoredSession(runtime.services)).state !== 'active') {
    return;
  }
  runtime.logger.info('session', 'Session expired');
  await saveStoredSession(runtime.services, { ...identity, state: 'expired' });
  // The server refuses these tokens, so a keychain failure must not keep the user from signing in.
  await runtime.services.keychain
    .deleteSecret()
    .catch((error: unknown) => runtime.logger.warn('session', 'Deleting the tokens failed', error));
  showExpiredSession(runtime, identity);
}

export function showExpiredSession(runtime: Runtime, { serverUrl, systemLogin }: Identity): void {
  setSession(runtime, { status: 'signedOut', serverUrl, systemLogin, isExpired: true });
}

/** Closes the open account, if any, and opens that of `identity`. */
export async function openAccount(runtime: Runtime, identity: Identity): Promise<Account> {
  await closeAccount(runtime);
  const { services, logger, settings } = runtime;
  const { serverUrl, userId } = identity;
  const storageName = getStorageName(identity);
  const isOpen = (): boolean => runtime.openAccount === account;
  const account: Account = {
    serverUrl,
    userId,
    storageName,
    services,
    logger,
    database: await openDatabase(services.sqlite, storageName),
    api: createApiClient({
      services,
      serverUrl,
      tokenStore: createTokenStore(services.keychain, isOpen),
      onSessionExpired: async () => (isOpen() ? expireSession(runtime, identity) : undefined),
    }),
    sync: new SyncEngine(() => account, settings.getState),
  };
  runtime.openAccount = account;
  return account;
}

/** Deletes the tokens, database, files and log of `identity`. It can be repeated after a failure. */
export async function eraseAccount(runtime: Runtime, identity: Identity): Promise<void> {
  const { services, logger } = runtime;
  const storageName = getStorageName(identity);
  await closeAccount(runtime);
  await services.keychain.deleteSecret();
  await services.sqlite.deleteDatabase(storageName);
  await services.fileStore.deleteAccountFiles(storageName);
  logger.clearLines();
  await saveStoredSession(services, { state: 'signedOut', serverUrl: identity.serverUrl });
}
