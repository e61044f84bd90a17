import { getCachedFiles } from '../repositories/localFiles';
import type { Account } from '../sync/account';
import { deleteLocalFiles } from '../sync/localFiles';

/** Deletes the files that the server has, except those that the user keeps offline. */
export async function freeStorage(account: Account): Promise<void> {
  await deleteLocalFiles(account, await getCachedFiles(account.database));
}
