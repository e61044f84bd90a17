import type { Folder } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows } from '../database/sql';
import type { FolderSummary } from '../types/files';
import { foldAccents } from '../utils/foldAccents';

/** A null `parentId` selects the top-level folders. */
export function getSubfolders(
  reader: SqlReader,
  parentId: string | null,
): Promise<FolderSummary[]> {
  return reader.query<FolderSummary>(
    `SELECT id, parent_id AS parentId, name,
      (SELECT count(*) FROM folders AS child WHERE child.parent_id = folders.id) AS folderCount,
      (SELECT count(*) FROM documents WHERE folder_id = folders.id) AS documentCount
    FROM folders WHERE parent_id IS ? ORDER BY sort_name`,
    [parentId],
  );
}

/** Returns the folder and its ancestors, top-level first, or nothing when the folder is gone. */
export async function getFolderPath(reader: SqlReader, folderId: string | null): Promise<Folder[]> {
  // UNION also ends a cycle, which can exist between two feed pages that move folders.
  const folders = await reader.query<Folder>(
    `WITH RECURSIVE ancestors (id, parentId, name) AS (
      SELECT id, parent_id, name FROM folders WHERE id = ?
      UNION
      SELECT folders.id, parent_id, folders.name FROM ancestors JOIN folders ON folders.id = parentId
    )
    SELECT * FROM ancestors`,
    [folderId],
  );
  return folders.reverse();
}

export function saveFolders(transaction: Transaction, folders: readonly Folder[]): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO folders (id, parent_id, name, sort_name)',
    folders.map(folder => [folder.id, folder.parentId, folder.name, foldAccents(folder.name)]),
  );
}
