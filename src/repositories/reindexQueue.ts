import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';

export function enqueueAgendaReindex(transaction: Transaction, agendaId: string): Promise<void> {
  return transaction.execute(
    'INSERT OR IGNORE INTO reindex_queue SELECT id FROM records WHERE is_hidden = 0 AND agenda_id = ?',
    [agendaId],
  );
}

export async function getRecordIdsToReindex(reader: SqlReader, limit: number): Promise<string[]> {
  const rows = await reader.query<{ record_id: string }>(
    'SELECT record_id FROM reindex_queue LIMIT ?',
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
