import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaidBadge } from '../../components/payments/PaidBadge';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import {
  Banner,
  Card,
  Column,
  FadeIn,
  ListRow,
  ScrollContent,
  Text,
  ValueRow,
} from '../../components/ui';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { spacing } from '../../theme';
import { isConfirmStage } from '../../utils/paymentStage';
import { StageIcon } from './StageIcon';
import { useOutcomeFeedback } from './useOutcomeFeedback';
import { usePaymentDetails } from './usePaymentDetails';
import type { PaymentFlow } from './usePaymentFlow';
import { usePaymentMessage } from './usePaymentMessage';

export function PaymentContent({ flow }: { flow: PaymentFlow }): ReactElement {
  const { t } = useTranslation('payments');
  const { stage, amount, payment, record, agenda } = flow;
  const formatMoney = useMoneyFormatter();
  const title = t(`titles.${stage}`);
  const message = usePaymentMessage(flow);
  const details = usePaymentDetails(flow);
  useOutcomeFeedback(stage, title);

  return (
    <ScrollContent>
      {isConfirmStage(stage) && <PaymentNotice record={record} agenda={agenda} />}
      <FadeIn key={stage} style={styles.summary}>
        <StageIcon stage={stage} />
        <Column gap="sm" style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {amount && (
            <Text variant="title" align="center">
              {formatMoney(amount)}
            </Text>
          )}
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
      </FadeIn>
      {payment?.isUnresolved && <Banner tone="amber" message={t('unresolvedHint')} />}
      <Card>
        <ListRow
          title={record.title}
          subtitle={record.key}
          leading={<AgendaIcon agenda={agenda} />}
          trailing={<PaidBadge record={record} agenda={agenda} />}
        />
        {details.map(detail => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  texts: { width: '100%', maxWidth: 340 },
});
