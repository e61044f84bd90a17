import type { SqlReader, Transaction } from '../database/database';
import type { PaymentAttempt } from '../types/payments';

export async function getPaymentAttempt(
  reader: SqlReader,
  recordId: string,
): Promise<PaymentAttempt | null> {
  const [row] = await reader.query<{ request: string; payment: string | null }>(
    'SELECT request, payment FROM payment_attempts WHERE record_id = ?',
    [recordId],
  );
  if (!row) {
    return null;
  }
  return {
    request: JSON.parse(row.request),
    payment: row.payment ? JSON.parse(row.payment) : null,
  };
}

/** Returns the record of the latest attempt, among the records that the user can still open. */
export async function getLatestAttemptRecordId(reader: SqlReader): Promise<string | null> {
  const [row] = await reader.query<{ id: string }>(
    `SELECT records.id FROM payment_attempts CROSS JOIN records ON records.id = record_id
     WHERE is_hidden = 0 ORDER BY payment_attempts.rowid DESC LIMIT 1`,
  );
  return row?.id ?? null;
}

export async function savePaymentAttempt(
  transaction: Transaction,
  { request, payment }: PaymentAttempt,
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO payment_attempts (record_id, request, payment) VALUES (?, ?, ?)',
    [request.recordId, JSON.stringify(request), payment && JSON.stringify(payment)],
  );
}

export async function deletePaymentAttempt(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM payment_attempts WHERE record_id = ?', [recordId]);
}
