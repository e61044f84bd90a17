import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessRecord } from '../../api/generated';
import { useIsOnline } from '../../hooks/useNetwork';
import { usePaymentAttempt } from '../../hooks/usePayments';
import { findBlockingPayment } from '../../utils/payments';
import { Button } from '../ui';

export function TakePaymentButton({ record }: { record: BusinessRecord }): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: attempt } = usePaymentAttempt(record.id);
  const paymentId = findBlockingPayment(record)?.id;
  const hasPayment = Boolean(attempt ?? paymentId);
  return (
    <Button
      grow
      icon="card-outline"
      label={t(hasPayment ? 'checkPayment' : 'takePayment')}
      disabled={!isOnline && !hasPayment}
      onPress={() => navigation.navigate('Payment', { recordId: record.id, paymentId })}
    />
  );
}
