import type { Attachment } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { StorageUsage } from '../types/files';

export interface LocalFile {
  path: string;
  attachment: Attachment;
}

/** A draft or a listed change needs the file, so this may be its only copy. */
const IS_UNSENT = `(draft_id IS NOT NULL OR attachment_id IN (
  SELECT coalesce(payload ->> '$.attachment.id', payload ->> 'id') FROM pending_changes
  WHERE kind IN ('upload', 'createDocument', 'checkIn')
))`;

const IS_KEPT = '((parent_type, parent_id) IN (SELECT parent_type, parent_id FROM kept_parents))';

const IS_LISTED_BY_PARENT = `(EXISTS (
  SELECT 1 FROM records, json_each(server_details, '$.attachments') AS item
  WHERE records.id = parent_id AND item.value ->> 'id' = attachment_id
) OR EXISTS (
  SELECT 1 FROM documents, json_each(document, '$.versions') AS item
  WHERE documents.id = parent_id AND item.value ->> '$.attachment.id' = attachment_id
))`;

const DATABASE_BYTES = '(SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)';

async function queryLocalFiles(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<LocalFile[]> {
  const rows = await reader.query<{ path: string; attachment: string }>(
    `SELECT path, attachment FROM local_files WHERE ${condition} ORDER BY rowid`,
    parameters,
  );
  return rows.map(row => ({
    path: row.path,
    attachment: JSON.parse(row.attachment) as Attachment,
  }));
}

export async function getLocalFile(
  reader: SqlReader,
  attachmentId: string,
): Promise<LocalFile | null> {
  const files = await queryLocalFiles(reader, 'attachment_id = ?', [attachmentId]);
  return files.at(0) ?? null;
}

export function getDraftFiles(reader: SqlReader, draftId: string): Promise<LocalFile[]> {
  return queryLocalFiles(reader, 'draft_id = ?', [draftId]);
}

/** Returns the files whose record, document, draft or change is gone. */
export function getOrphanedFiles(reader: SqlReader): Promise<LocalFile[]> {
  return queryLocalFiles(reader, `NOT ${IS_UNSENT} AND NOT ${IS_LISTED_BY_PARENT}`);
}

export function getCachedFiles(reader: SqlReader): Promise<LocalFile[]> {
  return queryLocalFiles(reader, `NOT ${IS_UNSENT} AND NOT ${IS_KEPT}`);
}

/** Returns those of `attachmentIds` whose file is on the phone. */
export async function filterLocalAttachmentIds(
  reader: SqlReader,
  attachmentIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT attachment_id AS id FROM local_files WHERE attachment_id IN ${JSON_LIST}`,
    [JSON.stringify(attachmentIds)],
  );
  return rows.map(row => row.id);
}

/** Returns those of `paths` that have no `local_files` row. */
export async function filterUnregisteredPaths(
  reader: SqlReader,
  paths: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ path: string }>(
    'SELECT value AS path FROM json_each(?) EXCEPT SELECT path FROM local_files',
    [JSON.stringify(paths)],
  );
  return rows.map(row => row.path);
}

export async function getStorageUsage(reader: SqlReader): Promise<StorageUsage> {
  const [usage] = await reader.query<StorageUsage>(
    `WITH files AS MATERIALIZED (
      SELECT size_bytes, ${IS_UNSENT} AS is_unsent, ${IS_KEPT} AS is_kept FROM local_files
    )
    SELECT
      ${DATABASE_BYTES} + total(size_bytes) AS totalBytes,
      ${DATABASE_BYTES} AS databaseBytes,
      total(size_bytes) FILTER (WHERE is_unsent) AS unsentBytes,
      total(size_bytes) FILTER (WHERE NOT is_unsent AND is_kept) AS keptBytes,
      total(size_bytes) FILTER (WHERE NOT is_unsent AND NOT is_kept) AS cachedBytes
    FROM files`,
  );
  return usage;
}

export function saveLocalFile(
  transaction: Transaction,
  { path, attachment }: LocalFile,
  draftId: string | null = null,
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO local_files
      (attachment_id, parent_type, parent_id, draft_id, path, size_bytes, attachment)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      attachment.id,
      attachment.parentType,
      attachment.parentId,
      draftId,
      path,
      attachment.sizeBytes,
      JSON.stringify(attachment),
    ],
  );
}

export function deleteLocalFileRows(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  return transaction.execute(`DELETE FROM local_files WHERE path IN ${JSON_LIST}`, [
    JSON.stringify(paths),
  ]);
}

/** Turns the draft's files into orphans, which the next sync deletes from the disk. */
export function releaseDraftFiles(transaction: Transaction, draftId: string): Promise<void> {
  return transaction.execute('UPDATE local_files SET draft_id = NULL WHERE draft_id = ?', [
    draftId,
  ]);
}
