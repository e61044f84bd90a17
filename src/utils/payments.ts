import type { Agenda, BusinessRecord, Payment, User } from '../api/generated';
import type { PaymentAttempt, PaymentStatus } from '../types/payments';
import type { Money } from './money';

type PayableRecord = Pick<BusinessRecord, 'paid' | 'payments'>;

export function getPaymentStatus(payment: Payment): PaymentStatus {
  if (payment.state === 'started') {
    return 'waiting';
  }
  if (payment.isUnresolved) {
    return 'checking';
  }
  if (payment.refundedAt) {
    return 'refunded';
  }
  return payment.failureReason === 'partial_approval' ? 'partial' : payment.state;
}

/** Whether it is still unknown if the card was charged. */
function isPaymentPending(payment: Payment): boolean {
  return payment.state === 'started' || payment.isUnresolved;
}

export function isAttemptPending({ payment }: PaymentAttempt): boolean {
  return payment === null || isPaymentPending(payment);
}

/** Returns the charged amount, or the requested one when nothing was charged. */
export function getPaymentAmount({ chargedAmountMinor, amountMinor, currency }: Payment): Money {
  return { amountMinor: chargedAmountMinor > 0 ? chargedAmountMinor : amountMinor, currency };
}

/** Returns the payment that rules out another: a pending one, or a charge that was not refunded. */
export function findBlockingPayment(record: PayableRecord): Payment | undefined {
  return record.payments.find(
    payment => isPaymentPending(payment) || (payment.chargedAmountMinor > 0 && !payment.refundedAt),
  );
}

/** Whether the server refuses to delete `record` and to change its amount or currency. */
export function isPaymentLocked(record: PayableRecord): boolean {
  return findBlockingPayment(record) !== undefined;
}

export function hasPaymentRight(
  agenda: Pick<Agenda, 'id' | 'payable'>,
  user: Pick<User, 'rights'>,
): boolean {
  return agenda.payable && user.rights.includes(`agenda:${agenda.id}:pay`);
}

export function canTakePayment(
  record: PayableRecord,
  agenda: Pick<Agenda, 'id' | 'payable'>,
  user: Pick<User, 'rights'>,
): boolean {
  return !record.paid && hasPaymentRight(agenda, user);
}

function getLifecycleIndex(payment: Payment): number {
  if (isPaymentPending(payment)) {
    return payment.isUnresolved ? 1 : 0;
  }
  return payment.refundedAt ? 3 : 2;
}

/** Returns the later of two copies of one payment. Responses and the feed arrive in any order. */
export function getLatestPayment(first: Payment | null, second: Payment | null): Payment | null {
  if (!first || !second) {
    return first ?? second;
  }
  return getLifecycleIndex(second) > getLifecycleIndex(first) ? second : first;
}

/**
 * Returns the payment to show for a record: the one with `paymentId`, else this phone's attempt,
 * else one from any phone that keeps the unpaid record from being paid.
 */
export function findCurrentPayment(
  record: PayableRecord,
  attempt: PaymentAttempt | null,
  paymentId = attempt?.request.id,
): PaymentAttempt | null {
  const syncedPayment = record.payments.find(({ id }) => id === paymentId) ?? null;
  if (attempt && attempt.request.id === paymentId) {
    return { ...attempt, payment: getLatestPayment(attempt.payment, syncedPayment) };
  }
  const payment = syncedPayment ?? (record.paid ? null : findBlockingPayment(record));
  return payment ? { request: payment, payment } : null;
}

/** `attempt` can be ahead of the cached record, which must not read "unpaid" after a possible charge. */
export function getRecordPaymentState(
  record: PayableRecord,
  attempt: PaymentAttempt | null,
): 'paid' | 'pending' | 'unpaid' {
  const current = findCurrentPayment(record, attempt);
  if (record.paid || (current?.payment && getPaymentStatus(current.payment) === 'approved')) {
    return 'paid';
  }
  return current && isAttemptPending(current) ? 'pending' : 'unpaid';
}
