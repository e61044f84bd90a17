import type { SqlReader, Transaction } from '../database/database';
import type { PaymentAttempt } from '../types/payments';

type AttemptRow = { request: string; payment: string | null };

function parseAttemptRow({ request, payment }: AttemptRow): PaymentAttempt {
  return { request: JSON.parse(request), payment: payment ? JSON.parse(payment) : null };
}

export async function getPaymentAttempt(
  reader: SqlReader,
  recordId: string,
): Promise<PaymentAttempt | null> {
  const [row] = await reader.query<AttemptRow>(
    'SELECT request, payment FROM payment_attempts WHERE record_id = ?',
    [recordId],
  );
  return row ? parseAttemptRow(row) : null;
}

export async function listPaymentAttempts(reader: SqlReader): Promise<PaymentAttempt[]> {
  const rows = await reader.query<AttemptRow>('SELECT request, payment FROM payment_attempts');
  return rows.map(parseAttemptRow);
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
