import { HttpError } from '../api/errors';
import { cancelPayment, fetchPayment, fetchRecord, type Payment } from '../api/generated';
import {
  deletePaymentAttempt,
  getPaymentAttempt,
  savePaymentAttempt,
} from '../repositories/paymentAttempts';
import { getRecord } from '../repositories/records';
import type { Account } from '../sync/account';
import { fetchAndStoreRecords } from '../sync/lookup';
import { getLatestPayment } from '../utils/payments';

/** Does not wait for the feed, which "Wi-Fi only" may have paused. Returns whether it succeeded. */
export async function refetchRecord(account: Account, recordId: string): Promise<boolean> {
  try {
    await fetchAndStoreRecords(account, async () => {
      const { data } = await fetchRecord({ client: account.api.client, path: { id: recordId } });
      return [data];
    });
    return true;
  } catch (error) {
    account.logger.warn('payments', 'fetchRecord failed', error);
    return false;
  }
}

export async function storePayment(account: Account, payment: Payment): Promise<void> {
  await account.database.transaction(async transaction => {
    const attempt = await getPaymentAttempt(transaction, payment.recordId);
    if (attempt?.request.id === payment.id) {
      await savePaymentAttempt(transaction, {
        ...attempt,
        payment: getLatestPayment(attempt.payment, payment),
      });
    }
  });
  if (payment.state !== 'started') {
    await refetchRecord(account, payment.recordId);
  }
}

/** Stores the payment's current state, or reports that its request has not reached the server. */
export async function pollPayment(
  account: Account,
  paymentId: string,
): Promise<'stored' | 'notReceived'> {
  try {
    const { data } = await fetchPayment({ client: account.api.client, path: { id: paymentId } });
    await storePayment(account, data);
    return 'stored';
  } catch (error) {
    if (error instanceof HttpError && error.body?.code === 'payment_not_found') {
      return 'notReceived';
    }
    throw error;
  }
}

export async function requestPaymentCancellation(
  account: Account,
  paymentId: string,
): Promise<void> {
  const { data } = await cancelPayment({ client: account.api.client, path: { id: paymentId } });
  await storePayment(account, data);
}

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
