import { v4 as generateUuid } from 'uuid';
import { HttpError } from '../api/errors';
import { createPayment, type PaymentCreate } from '../api/generated';
import { getPaymentAttempt, savePaymentAttempt } from '../repositories/paymentAttempts';
import type { Account } from '../sync/account';
import type { PaymentRefusal } from '../types/payments';
import { dismissPaymentAttempt, refreshRecord, storePayment } from './followPayment';
import { sendRecordChanges } from './sendRecordChanges';

type PaymentInput = Omit<PaymentCreate, 'id'>;

/** Longer than the server waits for the terminal. */
const PAYMENT_TIMEOUT_MS = 180_000;

/** Null where the refreshed record explains the refusal by itself. */
const REFUSALS = new Map<string, PaymentRefusal | null>([
  ['already_paid', 'alreadyPaid'],
  ['amount_changed', null],
  ['payment_in_progress', null],
  ['invalid_amount', 'invalidAmount'],
  ['no_terminal', 'noTerminal'],
  ['forbidden', 'noRights'],
  ['not_payable', 'noRights'],
]);

/** An existing attempt keeps its id, so the server treats a repeated request as a replay. */
function getOrCreateRequest({ database }: Account, input: PaymentInput): Promise<PaymentCreate> {
  return database.transaction(async transaction => {
    const attempt = await getPaymentAttempt(transaction, input.recordId);
    if (attempt) {
      return attempt.request;
    }
    const request = { ...input, id: generateUuid() };
    await savePaymentAttempt(transaction, { request, payment: null });
    return request;
  });
}

async function handleRefusal(
  account: Account,
  recordId: string,
  code: string,
): Promise<PaymentRefusal | null> {
  await dismissPaymentAttempt(account, recordId);
  const isRefreshed = await refreshRecord(account, recordId);
  const refusal = REFUSALS.get(code);
  return refusal === null && isRefreshed ? null : (refusal ?? 'notStarted');
}

/**
 * Sends the record's pending changes, then charges the card. The outcome is stored in the record's
 * attempt, and the result says only why the payment did not start. `signal` withdraws the payment
 * until its request is sent.
 */
export async function takePayment(
  account: Account,
  input: PaymentInput,
  signal?: AbortSignal,
): Promise<PaymentRefusal | null> {
  if (!(await sendRecordChanges(account, input.recordId))) {
    return 'unsentChanges';
  }
  if (signal?.aborted) {
    return 'notStarted';
  }
  const body = await getOrCreateRequest(account, input);
  try {
    const { data } = await createPayment({
      client: account.api.client,
      body,
      timeout: PAYMENT_TIMEOUT_MS,
    });
    await storePayment(account, data);
  } catch (error) {
    if (error instanceof HttpError && error.body && error.status < 500) {
      return handleRefusal(account, input.recordId, error.body.code);
    }
    // The card may have been charged, so the attempt stays for `followPayment` to settle.
    account.logger.warn('payments', 'createPayment got no usable response', error);
  }
  return null;
}
