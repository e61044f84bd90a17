import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useNetwork';
import { useCurrentUser } from '../../hooks/useUsers';
import { canTakePayment } from '../../utils/payments';
import type { RecordViewProps } from '../records/recordViewProps';
import { Banner } from '../ui';

/** Says why a payment cannot be taken while the phone is offline. */
export function PaymentNotice({ record, agenda }: RecordViewProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const isOnline = useIsOnline();
  const { data: user } = useCurrentUser();
  if (isOnline || !user || !canTakePayment(record, agenda, user)) {
    return null;
  }
  return <Banner icon="cloud-offline-outline" message={t('offline')} />;
}
