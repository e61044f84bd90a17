import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useShareText } from '../../components/useShareText';
import { useFormatters } from '../../hooks/useFormatters';
import type { Money } from '../../utils/money';
import { usePaymentDetails } from './usePaymentDetails';
import type { PaymentFlow } from './usePaymentFlow';

export function ShareReceiptButton({
  flow,
  amount,
}: {
  flow: PaymentFlow;
  amount: Money;
}): ReactElement {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const details = usePaymentDetails(flow);

  const title = t('receiptTitle', { recordKey: flow.record.key });
  const lines = [
    title,
    flow.record.title,
    '',
    `${t('titles.approved')}: ${formatMoney(amount)}`,
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ];
  const sharing = useShareText();

  return (
    <Button
      grow
      variant="secondary"
      label={t('shareReceipt')}
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate({ title, text: lines.join('\n') })}
    />
  );
}
