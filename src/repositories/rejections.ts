import type { Rejection } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows } from '../database/sql';

/** Returns the main system's rejections that the user has not dismissed, oldest first. */
export async function getRejections(reader: SqlReader): Promise<Rejection[]> {
  const rows = await reader.query<{ rejection: string }>(
    'SELECT rejection FROM rejections WHERE is_dismissed = 0 ORDER BY rowid',
  );
  return rows.map(row => JSON.parse(row.rejection) as Rejection);
}

export function insertRejections(transaction: Transaction, rejections: Rejection[]): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR IGNORE INTO rejections (id, rejection)',
    rejections.map(rejection => [rejection.id, JSON.stringify(rejection)]),
  );
}

export function markRejectionDismissed(
  transaction: Transaction,
  rejectionId: Rejection['id'],
): Promise<void> {
  return transaction.execute('UPDATE rejections SET is_dismissed = 1 WHERE id = ?', [rejectionId]);
}
