import { getChangesByIds } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { updateDelivery } from '../sync/queue';

/** Gives failed and invalid changes a new set of attempts, and starts a sync without waiting for it. */
export async function retryChanges(account: Account, changeIds: readonly string[]): Promise<void> {
  await account.database.transaction(async transaction => {
    for (const change of await getChangesByIds(transaction, changeIds)) {
      if (change.state === 'failed' || change.state === 'invalid') {
        await updateDelivery(transaction, change, {
          state: 'waiting',
          attempts: 0,
          nextAttemptAt: null,
          error: null,
        });
      }
    }
  });
  void account.sync.syncNow();
}
