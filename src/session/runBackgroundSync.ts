import type { Services } from '../services';
import { restoreSession } from './restoreSession';
import { getRuntime } from './runtime';

/** The background task. It initializes all that it needs, because Android starts it without the UI. */
export async function runBackgroundSync(services: Services, signal: AbortSignal): Promise<void> {
  const runtime = getRuntime(services);
  await restoreSession(runtime);
  const session = runtime.session.getState();
  if (session.status !== 'signedIn' || signal.aborted) {
    return;
  }
  const { sync } = session.account;
  runtime.logger.info('sync', 'Background task started');
  signal.addEventListener('abort', () => void sync.abortCycles());
  await sync.requestCycle();
}
