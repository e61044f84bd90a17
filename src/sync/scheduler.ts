import { getChanges } from '../repositories/pendingChanges';
import type { Account } from './account';
import { CONNECTION_BACKOFF, getBackoffDelay, getTimeUntilDue } from './backoff';
import { connectLiveUpdates } from './liveUpdates';
import { selectUnblockedChanges } from './pushPlan';

/** Covers a WebSocket that died silently, and enforces the deadline of a cycle that hangs. */
const POLL_INTERVAL_MS = 5 * 60_000;

/** Returns Infinity when nothing is left to retry or to send. */
async function getTimeUntilNextCycle({ database, sync }: Account): Promise<number> {
  const { incompleteCycleCount } = sync.activity.getState();
  if (incompleteCycleCount > 0) {
    return getBackoffDelay(CONNECTION_BACKOFF, incompleteCycleCount);
  }
  const changes = selectUnblockedChanges(await getChanges(database));
  return Math.min(...changes.map(change => getTimeUntilDue(change, Date.now())));
}

/**
 * Syncs now, after each write to the queue, on each server notification, and when a retry is due.
 * Run it while the app is in the foreground and may use the connection. Returns its stop function.
 */
export function startScheduler(account: Account): () => void {
  const { database, logger, sync } = account;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function requestCycle(): void {
    void sync.requestCycle();
  }

  async function scheduleNextCycle(): Promise<void> {
    const delayMs = await getTimeUntilNextCycle(account);
    clearTimeout(retryTimer);
    if (!isStopped && delayMs < Infinity) {
      retryTimer = setTimeout(requestCycle, delayMs);
    }
  }

  const pollTimer = setInterval(requestCycle, POLL_INTERVAL_MS);
  const disconnectLiveUpdates = connectLiveUpdates(account, requestCycle);
  const removeCommitListener = database.addCommitListener(tables => {
    // A running cycle finds new changes itself, or leaves them to scheduleNextCycle.
    if (tables.has('pending_changes') && !sync.activity.getState().isSyncing) {
      requestCycle();
    }
  });
  const removeActivityListener = sync.activity.subscribe((activity, previousActivity) => {
    if (previousActivity.isSyncing && !activity.isSyncing) {
      scheduleNextCycle().catch((error: unknown) =>
        logger.error('sync', 'Scheduling failed', error),
      );
    }
  });
  requestCycle();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    clearTimeout(retryTimer);
    disconnectLiveUpdates();
    removeCommitListener();
    removeActivityListener();
  };
}
