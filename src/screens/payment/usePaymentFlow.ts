import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Payment, User } from '../../api/generated';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { usePaymentPolling } from '../../hooks/usePayments';
import type { PaymentAttempt, PaymentStage } from '../../types/payments';
import { getPayableAmount, type Money } from '../../utils/money';
import {
  canTakePayment,
  findCurrentPayment,
  getPaymentAmount,
  getRecordPaymentState,
  isAttemptPending,
} from '../../utils/payments';
import {
  getNewPaymentStage,
  getStartedPaymentStage,
  isPendingStage,
} from '../../utils/paymentStage';
import { usePaymentSubmission, type PaymentSubmission } from './usePaymentSubmission';

export interface PaymentFlowInput extends RecordViewProps {
  user: User;
  attempt: PaymentAttempt | null;
  /** A payment of the record to show instead of a new one. */
  paymentId?: string;
}

export interface PaymentFlow extends PaymentFlowInput {
  stage: PaymentStage;
  amount: Money | null;
  payment: Payment | null;
  isConnected: boolean;
  /** The record is neither paid nor waiting for the outcome of any payment. */
  isUnpaid: boolean;
  submission: PaymentSubmission;
}

/** An attempt outlives the screen only while nothing else on the phone knows of its payment. */
function useDismissOnClose({ record, attempt, payment, stage, submission }: PaymentFlow): void {
  const { dismissAttempt } = submission;
  const navigation = useNavigation();
  const isInHistory = record.payments.some(({ id }) => id === attempt?.request.id);
  const isShown = attempt !== null && (payment === null || payment.id === attempt.request.id);
  const isDismissible = isShown && (isInHistory || !isPendingStage(stage));
  useEffect(() => {
    return isDismissible
      ? navigation.addListener('beforeRemove', () => dismissAttempt())
      : undefined;
  }, [navigation, isDismissible, dismissAttempt]);
}

export function usePaymentFlow(input: PaymentFlowInput): PaymentFlow {
  const { record, agenda, user, attempt, paymentId } = input;
  const recordAmount = getPayableAmount(record.values);
  const submission = usePaymentSubmission(record.id, recordAmount);
  const currentAttempt = findCurrentPayment(record, attempt, paymentId);
  const payment = currentAttempt?.payment ?? null;
  const pendingAttempt = currentAttempt && isAttemptPending(currentAttempt) ? currentAttempt : null;
  const polling = usePaymentPolling(pendingAttempt, submission.isSubmitting);

  const stage = currentAttempt
    ? getStartedPaymentStage({ ...polling, payment, isSubmitting: submission.isSubmitting })
    : getNewPaymentStage({
        isPaid: record.paid,
        hasRight: canTakePayment(record, agenda, user),
        hasTerminal: Boolean(user.terminalId),
        amount: recordAmount,
        quotedAmount: submission.quotedAmount,
        refusal: submission.refusal,
      });
  const amount = payment ? getPaymentAmount(payment) : (currentAttempt?.request ?? recordAmount);

  const isUnpaid = getRecordPaymentState(record, attempt) === 'unpaid';
  const flow = {
    ...input,
    stage,
    amount,
    payment,
    submission,
    isUnpaid,
    isConnected: polling.isConnected,
  };
  useDismissOnClose(flow);
  return flow;
}
