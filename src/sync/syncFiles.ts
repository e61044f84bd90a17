import { TransportError } from '../api/errors';
import { getMissingKeptAttachments } from '../repositories/keptParents';
import { getOrphanedFiles } from '../repositories/localFiles';
import { getChanges } from '../repositories/pendingChanges';
import type { CycleContext } from './account';
import { deleteLocalFiles, ensureLocalFile } from './localFiles';
import { selectDueChanges } from './pushPlan';

/** Deletes the files that the user no longer has access to, and downloads those kept offline. */
export async function syncFiles({ account, signal }: CycleContext): Promise<void> {
  await deleteLocalFiles(account, await getOrphanedFiles(account.database));

  for (const attachment of await getMissingKeptAttachments(account.database)) {
    if (selectDueChanges(await getChanges(account.database)).length > 0) {
      // A change must not wait for downloads. The cycle that sends it continues them.
      return;
    }
    try {
      await ensureLocalFile(account, attachment, { signal });
    } catch (error) {
      if (error instanceof TransportError) {
        throw error;
      }
      // One refused or damaged file must not hold back the others. The next cycle tries again.
      account.logger.warn('files', 'Download failed', { attachmentId: attachment.id, error });
    }
  }
}
