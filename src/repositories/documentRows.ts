import type { Document } from '../api/generated';
import type { Transaction } from '../database/database';
import { insertRows, JSON_LIST } from '../database/sql';
import { foldAccents } from '../utils/foldAccents';

type FeedTable = 'folders' | 'documents';

/** Skips a document when a later state of it is stored, unless a full resync is replacing that. */
export async function saveDocuments(
  transaction: Transaction,
  documents: readonly Document[],
): Promise<void> {
  const storedRows = await transaction.query<{ id: string; change_sequence: number }>(
    `SELECT id, change_sequence FROM documents WHERE id IN ${JSON_LIST} AND is_stale = 0`,
    [JSON.stringify(documents.map(document => document.id))],
  );
  const storedSequences = new Map(storedRows.map(row => [row.id, row.change_sequence]));
  const newerDocuments = documents.filter(
    document => document.changeSequence > (storedSequences.get(document.id) ?? -1),
  );
  // INSERT OR REPLACE would skip the trigger that removes the old name from the search index.
  await deleteFeedRows(
    transaction,
    'documents',
    newerDocuments.map(document => document.id),
  );
  await insertRows(
    transaction,
    'INSERT INTO documents (id, folder_id, sort_name, checked_out_by, change_sequence, document)',
    newerDocuments.map(document => [
      document.id,
      document.folderId,
      foldAccents(document.name),
      document.checkedOutBy,
      document.changeSequence,
      JSON.stringify(document),
    ]),
  );
}

export async function deleteFeedRows(
  transaction: Transaction,
  table: FeedTable,
  ids: readonly string[],
): Promise<void> {
  // Even a DELETE of no rows would make every query of the table run again.
  if (ids.length > 0) {
    await transaction.execute(`DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(ids),
    ]);
  }
}

export function markFeedRowsStale(transaction: Transaction, table: FeedTable): Promise<void> {
  return transaction.execute(`UPDATE ${table} SET is_stale = 1`);
}

export async function deleteStaleFeedRows(
  transaction: Transaction,
  table: FeedTable,
): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE is_stale = 1`,
  );
  await deleteFeedRows(
    transaction,
    table,
    rows.map(row => row.id),
  );
}
