import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { RootScreenProps } from '../../types/navigation';
import type { PaymentRefusal } from '../../types/payments';
import { dismissPaymentAttempt } from '../../usecases/dismissPaymentAttempt';
import { requestPaymentCancellation } from '../../usecases/requestPaymentCancellation';
import { takePayment } from '../../usecases/takePayment';
import type { Money } from '../../utils/money';

export interface PaymentSubmission {
  quotedAmount: Money | null;
  refusal: PaymentRefusal | null;
  isSubmitting: boolean;
  cancellationStatus: 'idle' | 'pending' | 'success' | 'error';
  submitPayment: (amount: Money) => void;
  cancelPayment: (paymentId: string) => void;
  dismissAttempt: () => void;
  /** Returns to the confirmation of a new payment. */
  restartPayment: () => void;
}

export function usePaymentSubmission(
  recordId: string,
  recordAmount: Money | null,
): PaymentSubmission {
  const { t } = useTranslation(['payments', 'common']);
  const account = useAccount();
  const navigation = useNavigation<RootScreenProps<'Payment'>['navigation']>();
  const showToast = useToast();
  const [quotedAmount, setQuotedAmount] = useState(recordAmount);
  const showSaveError = (): void => showToast(t('common:errors.saveFailed'), 'error');

  function submitPayment({ amountMinor, currency }: Money): Promise<PaymentRefusal | null> {
    setQuotedAmount({ amountMinor, currency });
    // Closing the screen while pending changes are being sent must not start the terminal later.
    const controller = new AbortController();
    const unsubscribe = navigation.addListener('beforeRemove', () => controller.abort());
    return takePayment(account, { recordId, amountMinor, currency }, controller.signal).finally(
      unsubscribe,
    );
  }

  const submission = useMutation({ mutationFn: submitPayment, onError: showSaveError });
  const cancellation = useMutation({
    mutationFn: (paymentId: string) => requestPaymentCancellation(account, paymentId),
    onError: () => showToast(t('cancelFailed'), 'error'),
  });
  const dismissal = useMutation({
    mutationFn: () => dismissPaymentAttempt(account, recordId),
    onError: showSaveError,
  });

  return {
    quotedAmount,
    refusal: submission.data ?? null,
    isSubmitting: submission.isPending,
    cancellationStatus: cancellation.status,
    submitPayment: submission.mutate,
    cancelPayment: cancellation.mutate,
    dismissAttempt: dismissal.mutate,
    restartPayment() {
      submission.reset();
      cancellation.reset();
      dismissal.mutate();
      navigation.setParams({ paymentId: undefined });
    },
  };
}
