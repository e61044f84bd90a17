import { v4 as createUuid } from 'uuid';
import { HttpError } from '../api/errors';
import { createPayment, type PaymentCreate } from '../api/generated';
import { getPaymentAttempt, savePaymentAttempt } from '../repositories/paymentAttempts';
import type { Account } from '../sync/account';
import type { PaymentRefusal } from '../types/payments';
import { dismissPaymentAttempt } from './dismissPaymentAttempt';
import { refetchRecord, storePayment } from './paymentWrites';
import { sendRecordChanges } from './sendRecordChanges';

type PaymentInput = Omit<PaymentCreate, 'id'>;

/** Longer than the server waits for the terminal. */
const PAYMENT_TIMEOUT_MS = 180_000;

/** Null where the refetched record explains the refusal by itself. */
const REFUSALS = new Map<string, PaymentRefusal | null>([
  ['already_paid', 'alreadyPaid'],
  ['amount_changed', null],
  ['payment_in_progress', null],
  ['invalid_amount', 'invalidAmount'],
  ['no_terminal', 'noTerminal'],
  ['forbidden', 'noRights'],
  ['not_payable', 'noRights'],
]);

/** The server answers with these only when it has no payment for the request. */
const NO_PAYMENT_STATUSES = [409, 422];

/** An existing attempt keeps its id, so the server treats a repeated request as a replay. */
function getOrCreateRequest(
  { database }: Account,
  input: PaymentInput,
): Promise<{ request: PaymentCreate; isReplay: boolean }> {
  return database.transaction(async transaction => {
    const attempt = await getPaymentAttempt(transaction, input.recordId);
    if (attempt) {
      return { request: attempt.request, isReplay: true };
    }
    const request = { ...input, id: createUuid() };
    await savePaymentAttempt(transaction, { request, payment: null });
    return { request, isReplay: false };
  });
}

/** A replay that is refused for its session or rights says nothing about the first request. */
function rulesOutCharge(status: number, isReplay: boolean): boolean {
  return isReplay ? NO_PAYMENT_STATUSES.includes(status) : status < 500;
}

async function handleRefusal(
  account: Account,
  recordId: string,
  code: string,
): Promise<PaymentRefusal | null> {
  await dismissPaymentAttempt(account, recordId);
  const isRefetched = await refetchRecord(account, recordId);
  const refusal = REFUSALS.get(code);
  return refusal === null && isRefetched ? null : (refusal ?? 'notStarted');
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
  const { request, isReplay } = await getOrCreateRequest(account, input);
  try {
    const { data } = await createPayment({
      client: account.api.client,
      body: request,
      timeout: PAYMENT_TIMEOUT_MS,
    });
    await storePayment(account, data);
  } catch (error) {
    if (error instanceof HttpError && error.body && rulesOutCharge(error.status, isReplay)) {
      return handleRefusal(account, input.recordId, error.body.code);
    }
    // The card may have been charged, so the attempt stays for `pollPayment` to settle.
    account.logger.warn('payments', 'createPayment got no usable response', error);
  }
  return null;
}
