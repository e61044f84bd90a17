import { HttpError } from '../api/errors';
import { fetchPayment } from '../api/generated';
import type { Account } from '../sync/account';
import { storePayment } from './paymentWrites';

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
