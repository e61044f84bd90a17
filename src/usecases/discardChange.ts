import type { Account } from '../sync/account';
import { removeChange } from '../sync/queue';

export async function discardChange(account: Account, changeId: string): Promise<void> {
  await account.database.transaction(transaction => removeChange(transaction, changeId));
  account.logger.info('sync', `The user discarded change ${changeId}`);
}
