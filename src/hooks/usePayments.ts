import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { getPaymentAttempt, listPaymentAttempts } from '../repositories/paymentAttempts';
import type { PaymentAttempt } from '../types/payments';
import { pollPayment } from '../usecases/pollPayment';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline } from './useNetwork';

const POLL_INTERVAL_MS = 1500;

export function usePaymentAttempt(recordId: string): UseQueryResult<PaymentAttempt | null> {
  return useDatabaseQuery({
    queryKey: ['paymentAttempt', recordId],
    tables: ['payment_attempts'],
    read: database => getPaymentAttempt(database, recordId),
  });
}

/** One query that all rows of a list share. An attempt lasts only until its result is dismissed. */
export function usePaymentAttempts(): UseQueryResult<PaymentAttempt[]> {
  return useDatabaseQuery({
    queryKey: ['paymentAttempts'],
    tables: ['payment_attempts'],
    read: listPaymentAttempts,
  });
}

/** Polls the server for `attempt` and stores each answer. Null stops the polling. */
export function usePaymentPolling(
  attempt: PaymentAttempt | null,
  isSubmitting: boolean,
): { isConnected: boolean; isNotReceived: boolean } {
  const account = useAccount();
  const isOnline = useIsOnline();
  const paymentId = attempt?.request.id;
  const isAcknowledged = Boolean(attempt?.payment);
  const { data, isError } = useQuery({
    // A "not received" proves nothing once the server has acknowledged the payment, the request
    // has ended or the connection has dropped.
    queryKey: ['paymentPolling', paymentId, isAcknowledged, isSubmitting, isOnline],
    queryFn: paymentId && isOnline ? () => pollPayment(account, paymentId) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { isConnected: isOnline && !isError, isNotReceived: data === 'notReceived' };
}
