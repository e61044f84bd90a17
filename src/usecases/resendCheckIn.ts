import type { Account } from '../sync/account';
import { replaceChanges } from '../sync/queue';
import type { PendingChange } from '../types/changes';
import { retryChanges } from './retryChanges';
import { setDocumentCheckOut } from './setDocumentCheckOut';

/** Takes the check-out again, and queues the refused file on `baseVersion`, which the user saw. */
export async function resendCheckIn(
  account: Account,
  change: PendingChange<'checkIn'>,
  baseVersion: number,
): Promise<void> {
  const { kind, entityId, title, requiredIds, payload } = change;
  await setDocumentCheckOut(account, entityId, true);
  await account.database.transaction(transaction =>
    replaceChanges(transaction, [change.id], {
      kind,
      entityId,
      title,
      requiredIds,
      payload: { ...payload, baseVersion },
    }),
  );
  await retryChanges(account, [payload.attachment.id]);
}
