import { cancelPayment } from '../api/generated';
import type { Account } from '../sync/account';
import { storePayment } from './paymentWrites';

export async function requestPaymentCancellation(
  account: Account,
  paymentId: string,
): Promise<void> {
  const { data } = await cancelPayment({ client: account.api.client, path: { id: paymentId } });
  await storePayment(account, data);
}
