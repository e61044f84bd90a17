import { getEntityChanges } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { isOrdered } from '../sync/pushPlan';

/**
 * Sends the record's queued changes, regardless of "Wi-Fi only". Resolves to true as soon as the
 * server has all of them except uploads, without waiting for the rest of the cycle.
 */
export async function sendRecordChanges(
  { database, sync }: Account,
  recordId: string,
): Promise<boolean> {
  async function isEverythingSent(): Promise<boolean> {
    const changes = await getEntityChanges(database, [recordId]);
    return !changes.some(change => isOrdered(change) && change.state !== 'undone');
  }

  let onCommit = (): void => undefined;
  const removeCommitListener = database.addCommitListener(() => onCommit());
  let isCycleFinished = false;
  const cycle = sync.syncNow().then(() => {
    isCycleFinished = true;
  });
  try {
    while (!isCycleFinished && !(await isEverythingSent())) {
      const nextCommit = new Promise<void>(resolve => {
        onCommit = resolve;
      });
      await Promise.race([cycle, nextCommit]);
    }
    return await isEverythingSent();
  } finally {
    removeCommitListener();
  }
}
