import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import { isSameMoney } from '../../utils/money';
import { findBlockingPayment, getPaymentAmount } from '../../utils/payments';
import { isConfirmStage, isPendingStage } from '../../utils/paymentStage';
import type { PaymentFlow } from './usePaymentFlow';

interface PaymentDetail {
  label: string;
  value: string;
}

/** Returns the rows that both the screen and the receipt list. */
export function usePaymentDetails(flow: PaymentFlow): PaymentDetail[] {
  const { t } = useTranslation('payments');
  const { formatDateTime, formatMoney } = useFormatters();
  const getUserName = useUserName();
  const { stage, record, user } = flow;
  const payment = stage === 'alreadyPaid' ? findBlockingPayment(record) : flow.payment;
  const showsTerminal =
    isConfirmStage(stage) || isPendingStage(stage) || stage === 'outcomeUnknown';
  const digits = payment?.cardLastDigits;

  const rows = [
    [
      'requestedAmount',
      payment && !isSameMoney(getPaymentAmount(payment), payment) && formatMoney(payment),
    ],
    ['terminal', showsTerminal && (payment ?? user).terminalId],
    ['time', payment && stage !== 'waiting' && formatDateTime(payment.createdAt)],
    ['card', digits && t('maskedCard', { digits })],
    ['terminalRef', payment?.terminalRef],
    ['takenBy', payment && payment.createdBy !== user.id && getUserName(payment.createdBy)],
    ['refundedAt', payment?.refundedAt && formatDateTime(payment.refundedAt)],
  ] as const;
  return rows.flatMap(([key, value]) => (value ? { label: t(`details.${key}`), value } : []));
}
