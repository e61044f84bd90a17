import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaidBadge } from '../../components/payments/PaidBadge';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import { STAGE_APPEARANCE } from '../../components/payments/stageAppearance';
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
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { Money } from '../../utils/money';
import { isConfirmStage } from '../../utils/paymentStage';
import { StageIcon } from './StageIcon';
import { useOutcomeFeedback } from './useOutcomeFeedback';
import { usePaymentDetails } from './usePaymentDetails';
import type { PaymentFlow } from './usePaymentFlow';
import { usePaymentMessage } from './usePaymentMessage';

const MAX_TITLE_AMOUNT_LENGTH = 15;

/** Stays on one line, because a wrapped amount reads as two numbers. */
function AmountText({ amount }: { amount: Money }): ReactElement {
  const { formatMoney } = useFormatters();
  const text = formatMoney(amount);
  const variant = text.length > MAX_TITLE_AMOUNT_LENGTH ? 'heading' : 'title';
  return (
    <Text variant={variant} align="center" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

function PaymentBanner({ flow }: { flow: PaymentFlow }): ReactElement | null {
  const { t } = useTranslation('payments');
  const { stage, payment, record, agenda } = flow;
  if (stage === 'outcomeUnknown') {
    return <Banner tone="amber" message={t('outcomeUnknownHint')} />;
  }
  if (payment?.isUnresolved) {
    return <Banner tone="amber" message={t('unresolvedHint')} />;
  }
  if (payment?.failureReason && stage !== 'refunded') {
    return (
      <Banner
        tone={STAGE_APPEARANCE[stage].tone}
        message={t(`failureReasons.${payment.failureReason}`)}
      />
    );
  }
  return isConfirmStage(stage) ? <PaymentNotice record={record} agenda={agenda} /> : null;
}

export function PaymentContent({ flow }: { flow: PaymentFlow }): ReactElement {
  const { t } = useTranslation('payments');
  const { stage, amount, record, agenda } = flow;
  const title = t(`titles.${stage}`);
  const message = usePaymentMessage(flow);
  const details = usePaymentDetails(flow);
  const showsBadge = stage !== 'notStarted' && stage !== 'outcomeUnknown';
  useOutcomeFeedback(stage, title);

  return (
    <ScrollContent>
      <FadeIn key={stage} style={styles.summary}>
        <StageIcon stage={stage} />
        <Column gap="sm" style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {amount && <AmountText amount={amount} />}
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
      </FadeIn>
      <PaymentBanner flow={flow} />
      <Card>
        <ListRow
          title={record.title}
          subtitle={record.key}
          leading={<AgendaIcon agenda={agenda} />}
          trailing={showsBadge && <PaidBadge record={record} agenda={agenda} />}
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
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  texts: { width: '100%', maxWidth: 340 },
});
