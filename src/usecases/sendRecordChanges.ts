import type { Database } from '../database/database';
import { getEntityChanges } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { isOrdered } from '../sync/pushPlan';

async function areChangesSent(database: Database, recordId: string): Promise<boolean> {
  const changes = await getEntityChanges(database, [recordId]);
  return changes.filter(isOrdered).every(change => change.state === 'undone');
}

/**
 * Sends the record's queued changes, regardless of "Wi-Fi only". Resolves to true as soon as the
 * server has all of them except uploads, without waiting for the rest of the cycle.
 */
export async function sendRecordChanges(
  { database, sync }: Account,
  recordId: string,
): Promise<boolean> {
  if (await areChangesSent(database, recordId)) {
    return true;
  }
  await new Promise<void>((resolve, reject) => {
    const removeCommitListener = database.addCommitListener(() => {
      areChangesSent(database, recordId).then(areSent => areSent && resolve(), reject);
    });
    void sync.syncNow().finally(removeCommitListener).then(resolve);
  });
  return areChangesSent(database, recordId);
}
