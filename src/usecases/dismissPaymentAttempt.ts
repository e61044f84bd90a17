import { deletePaymentAttempt, getPaymentAttempt } from '../repositories/paymentAttempts';
import { getRecord } from '../repositories/records';
import type { Account } from '../sync/account';

/** Keeps the attempt of a charge that the cached record lacks, or the record would read "unpaid". */
export function dismissPaymentAttempt({ database }: Account, recordId: string): Promise<void> {
  return database.transaction(async transaction => {
    const payment = (await getPaymentAttempt(transaction, recordId))?.payment;
    const record = await getRecord(transaction, recordId);
    const isUncachedCharge =
      payment &&
      payment.chargedAmountMinor > 0 &&
      record?.payments.every(({ id }) => id !== payment.id);
    if (!isUncachedCharge) {
      await deletePaymentAttempt(transaction, recordId);
    }
  });
}
