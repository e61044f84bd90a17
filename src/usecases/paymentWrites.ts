import { fetchRecord, type Payment } from '../api/generated';
import { getPaymentAttempt, savePaymentAttempt } from '../repositories/paymentAttempts';
import type { Account } from '../sync/account';
import { fetchAndStoreRecords } from '../sync/lookup';
import { applyOwnVersion } from '../sync/queue';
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
  const { recordId, previousRecordVersion: previousVersion, recordVersion: version } = payment;
  await account.database.transaction(async transaction => {
    const attempt = await getPaymentAttempt(transaction, recordId);
    if (attempt?.request.id !== payment.id) {
      return;
    }
    await savePaymentAttempt(transaction, {
      ...attempt,
      payment: getLatestPayment(attempt.payment, payment),
    });
    await applyOwnVersion(transaction, recordId, { previousVersion, version });
  });
  if (payment.state !== 'started') {
    await refetchRecord(account, recordId);
  }
}
