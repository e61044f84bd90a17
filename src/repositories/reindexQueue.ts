import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';

/** Keeps the order of storage, in which a search of all agendas lists its matches. */
export function enqueueAgendaReindex(transaction: Transaction, agendaId: string): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO reindex_queue (record_id)
     SELECT id FROM records WHERE is_hidden = 0 AND agenda_id = ? ORDER BY row_id`,
    [agendaId],
  );
}

export async function getRecordIdsToReindex(reader: SqlReader, limit: number): Promise<string[]> {
  const rows = await reader.query<{ record_id: string }>(
    'SELECT record_id FROM reindex_queue ORDER BY sequence LIMIT ?',
    [limit],
  );
  return rows.map(row => row.record_id);
}

export function dequeueReindexedRecords(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<void> {
  return transaction.execute(`DELETE FROM reindex_queue WHERE record_id IN ${JSON_LIST}`, [
    JSON.stringify(recordIds),
  ]);
}
