import type { Attachment } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import type { FileParent, KeptItem } from '../types/files';

// CROSS JOIN fixes the join order, so that the large table is never the one scanned.
const KEPT_RECORDS = `kept_parents CROSS JOIN records
  ON parent_type = 'record' AND records.id = parent_id AND is_hidden = 0`;
const KEPT_DOCUMENTS = `kept_parents CROSS JOIN documents
  ON parent_type = 'document' AND documents.id = parent_id`;

export async function isKeptOffline(reader: SqlReader, parent: FileParent): Promise<boolean> {
  const rows = await reader.query(
    'SELECT 1 FROM kept_parents WHERE parent_type = ? AND parent_id = ?',
    [parent.parentType, parent.parentId],
  );
  return rows.length > 0;
}

export function saveKeptOffline(
  transaction: Transaction,
  parent: FileParent,
  isKept: boolean,
): Promise<void> {
  return transaction.execute(
    isKept
      ? 'INSERT OR IGNORE INTO kept_parents (parent_type, parent_id) VALUES (?, ?)'
      : 'DELETE FROM kept_parents WHERE parent_type = ? AND parent_id = ?',
    [parent.parentType, parent.parentId],
  );
}

export function getKeptItems(reader: SqlReader): Promise<KeptItem[]> {
  return reader.query<KeptItem>(
    `SELECT parent_type AS parentType, parent_id AS parentId, title, total(size_bytes) AS sizeBytes
    FROM (
      SELECT parent_type, parent_id, listed_part ->> 'title' AS title FROM ${KEPT_RECORDS}
      UNION ALL
      SELECT parent_type, parent_id, document ->> 'name' FROM ${KEPT_DOCUMENTS}
    ) LEFT JOIN local_files USING (parent_type, parent_id)
    GROUP BY parent_type, parent_id
    ORDER BY sizeBytes DESC`,
  );
}

/** Returns the attachments of kept records, and the current files of kept documents, to download. */
export async function getMissingKeptAttachments(reader: SqlReader): Promise<Attachment[]> {
  const rows = await reader.query<{ attachment: string }>(
    `SELECT attachment FROM (
      SELECT item.value AS attachment
      FROM ${KEPT_RECORDS}, json_each(server_details, '$.attachments') AS item
      UNION ALL
      SELECT document -> '$.versions[#-1].attachment' FROM ${KEPT_DOCUMENTS}
    ) WHERE attachment ->> 'id' NOT IN (SELECT attachment_id FROM local_files)`,
  );
  return rows.map(row => JSON.parse(row.attachment) as Attachment);
}
