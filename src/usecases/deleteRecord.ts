import type { BusinessRecord } from '../api/generated';
import { getEntityChanges } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { enqueueChange, removeChange } from '../sync/queue';
import { selectEditsFrom } from '../sync/recordEdits';
import { buildDeleteChange } from './recordWrites';

/** Queues a soft delete of `record` as the user saw it. */
export function deleteRecord(account: Account, record: BusinessRecord): Promise<void> {
  return account.database.transaction(async transaction => {
    // A refused edit would block the delete, and a hidden record has no form to fix it in.
    const invalidEdits = selectEditsFrom(
      await getEntityChanges(transaction, [record.id]),
      'invalid',
    );
    for (const edit of invalidEdits) {
      await removeChange(transaction, edit.id);
    }
    if (invalidEdits.at(0)?.kind !== 'createRecord') {
      await enqueueChange(transaction, buildDeleteChange(record));
    }
  });
}
