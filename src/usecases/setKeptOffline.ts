import { saveKeptOffline } from '../repositories/keptParents';
import type { Account } from '../sync/account';
import type { FileParent } from '../types/files';

/** While `parent` is kept, every sync downloads those of its files that are not on the phone. */
export async function setKeptOffline(
  account: Account,
  parent: FileParent,
  isKept: boolean,
): Promise<void> {
  await account.database.transaction(transaction => saveKeptOffline(transaction, parent, isKept));
  if (isKept) {
    void account.sync.syncNow();
  }
}
