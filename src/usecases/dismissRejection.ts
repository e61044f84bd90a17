import type { Rejection } from '../api/generated';
import { markRejectionDismissed } from '../repositories/rejections';
import type { Account } from '../sync/account';

export function dismissRejection(account: Account, rejectionId: Rejection['id']): Promise<void> {
  return account.database.transaction(transaction =>
    markRejectionDismissed(transaction, rejectionId),
  );
}
