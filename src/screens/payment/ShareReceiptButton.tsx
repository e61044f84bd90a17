import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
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
  const { links } = useServices();
  const showToast = useToast();
  const formatMoney = useMoneyFormatter();
  const details = usePaymentDetails(flow);

  const title = t('receiptTitle', { recordKey: flow.record.key });
  const lines = [
    title,
    flow.record.title,
    '',
    `${t('titles.approved')}: ${formatMoney(amount)}`,
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ];
  const sharing = useMutation({
    mutationFn: () => links.shareText({ title, text: lines.join('\n') }),
    onError: () => showToast(t('shareFailed'), 'error'),
  });

  return (
    <Button
      grow
      variant="secondary"
      label={t('shareReceipt')}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
