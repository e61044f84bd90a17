import type { Payment } from '../api/generated';
import type { PaymentRefusal, PaymentStage } from '../types/payments';
import { isSameMoney, type Money } from './money';
import { getPaymentStatus } from './payments';

interface StartedPaymentState {
  /** Null until the server has answered for the request. */
  payment: Payment | null;
  isSubmitting: boolean;
  isConnected: boolean;
  /** The server says that it has no payment with the request's id. */
  isNotReceived: boolean;
}

interface NewPaymentState {
  isPaid: boolean;
  hasRight: boolean;
  hasTerminal: boolean;
  amount: Money | null;
  /** The amount that the user saw when the screen opened, or last confirmed. */
  quotedAmount: Money | null;
  refusal: PaymentRefusal | null;
}

export function getStartedPaymentStage(state: StartedPaymentState): PaymentStage {
  const status = state.payment && getPaymentStatus(state.payment);
  if (status && isPendingStage(status) && state.isNotReceived) {
    return 'outcomeUnknown';
  }
  if (status && status !== 'waiting') {
    return status;
  }
  if (!state.isConnected) {
    return 'checking';
  }
  if (status === 'waiting' || state.isSubmitting) {
    return 'waiting';
  }
  return state.isNotReceived ? 'notStarted' : 'checking';
}

export function getNewPaymentStage(state: NewPaymentState): PaymentStage {
  if (state.isPaid) {
    return 'alreadyPaid';
  }
  if (!state.hasRight) {
    return 'noRights';
  }
  if (!state.hasTerminal) {
    return 'noTerminal';
  }
  if (!state.amount) {
    return 'invalidAmount';
  }
  if (state.quotedAmount && !isSameMoney(state.amount, state.quotedAmount)) {
    return 'amountChanged';
  }
  return state.refusal ?? 'confirm';
}

export function isPendingStage(stage: PaymentStage): boolean {
  return stage === 'waiting' || stage === 'checking';
}

export function isConfirmStage(stage: PaymentStage): boolean {
  return stage === 'confirm' || stage === 'amountChanged';
}
