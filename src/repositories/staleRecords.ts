import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';

export function markAllRecordsStale(transaction: Transaction): Promise<void> {
  return transaction.execute('INSERT OR IGNORE INTO stale_records SELECT id FROM records');
}

export function unmarkStaleRecords(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<void> {
  return transaction.execute(`DELETE FROM stale_records WHERE record_id IN ${JSON_LIST}`, [
    JSON.stringify(recordIds),
  ]);
}

export async function getStaleRecordIds(reader: SqlReader, limit: number): Promise<string[]> {
  const rows = await reader.query<{ record_id: string }>(
    'SELECT record_id FROM stale_records LIMIT ?',
    [limit],
  );
  return rows.map(row => row.record_id);
}
