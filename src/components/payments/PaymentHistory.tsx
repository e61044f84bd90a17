import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessRecord, Payment } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import { getPaymentAmount, getPaymentStatus } from '../../utils/payments';
import { Card, Section, TimelineRow } from '../ui';
import { STAGE_APPEARANCE } from './stageAppearance';

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { formatTimeOrDate, formatMoney } = useFormatters();
  const getUserName = useUserName();
  const status = getPaymentStatus(payment);
  const userName = getUserName(payment.createdBy);
  return (
    <TimelineRow
      {...STAGE_APPEARANCE[status]}
      title={t(`titles.${status}`)}
      subtitle={`${formatMoney(getPaymentAmount(payment))} · ${userName}`}
      time={formatTimeOrDate(payment.createdAt)}
      onPress={() =>
        navigation.navigate('Payment', { recordId: payment.recordId, paymentId: payment.id })
      }
    />
  );
}

export function PaymentHistory({ record }: { record: BusinessRecord }): ReactElement | null {
  const { t } = useTranslation('payments');
  if (record.payments.length === 0) {
    return null;
  }
  return (
    <Section title={t('history')}>
      <Card>
        {[...record.payments].reverse().map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}
