import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { PaymentFlow } from './usePaymentFlow';

function getWaitingMessageKey({
  payment,
  user,
  submission,
}: PaymentFlow): 'waiting' | 'waitingForColleague' | 'cancelling' {
  if (payment && payment.createdBy !== user.id) {
    return 'waitingForColleague';
  }
  return submission.cancellationStatus === 'success' ? 'cancelling' : 'waiting';
}

/** Returns what happened to the customer's money, and what to do next. */
export function usePaymentMessage(flow: PaymentFlow): string {
  const { t } = useTranslation(['payments', 'common']);
  const { formatMoney } = useFormatters();
  const { stage } = flow;
  const { quotedAmount } = flow.submission;
  switch (stage) {
    case 'amountChanged':
      return t('messages.amountChanged', {
        previousAmount: quotedAmount ? formatMoney(quotedAmount) : '',
      });
    case 'waiting':
      return t(`messages.${getWaitingMessageKey(flow)}`);
    case 'checking':
      return t(flow.isConnected ? 'messages.checking' : 'messages.checkingOffline');
    case 'declined':
    case 'cancelled':
    case 'error':
      return t(flow.isUnpaid ? 'messages.notChargedAndUnpaid' : 'messages.notCharged');
    case 'noRights':
      return `${t('common:errors.noRights')}. ${t('messages.askAdministrator')}`;
    default:
      return t(`messages.${stage}`);
  }
}
