import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { isFieldWritable } from '../../utils/fieldRights';
import { canTakePayment } from '../../utils/payments';
import { ShareReceiptButton } from './ShareReceiptButton';
import type { PaymentFlow } from './usePaymentFlow';

interface PaymentActionProps {
  flow: PaymentFlow;
}

function isCancellable({ stage, payment, user }: PaymentFlow): boolean {
  return stage === 'waiting' && (!payment || payment.createdBy === user.id);
}

function SecondaryAction({ flow }: PaymentActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, amount, payment, submission } = flow;
  if (isCancellable(flow)) {
    return (
      <Button
        grow
        variant="danger"
        label={t('cancel')}
        disabled={!payment}
        isBusy={submission.cancellationStatus === 'pending'}
        onPress={() => payment && submission.cancelPayment(payment.id)}
      />
    );
  }
  if (stage === 'approved' && amount) {
    return <ShareReceiptButton flow={flow} amount={amount} />;
  }
  return <Button grow variant="secondary" label={t('close')} onPress={navigation.goBack} />;
}

function PrimaryAction({ flow }: PaymentActionProps): ReactElement | null {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const { stage, amount, submission } = flow;

  function openSyncStatus(): void {
    submission.restartPayment();
    navigation.navigate('SyncStatus');
  }

  function openForm(): void {
    submission.restartPayment();
    navigation.navigate('RecordForm', { agendaId: flow.agenda.id, recordId: flow.record.id });
  }

  switch (stage) {
    case 'confirm':
    case 'amountChanged':
    case 'notStarted':
      return (
        <Button
          grow
          label={t(stage === 'notStarted' ? 'common:tryAgain' : 'chargeCard')}
          disabled={!flow.isConnected}
          isBusy={submission.isSubmitting}
          onPress={() => amount && submission.submitPayment(amount)}
        />
      );
    case 'waiting':
      // It keeps the position of "Charge card", so that the second tap of a double tap cannot hit Cancel.
      return isCancellable(flow) ? (
        <Button grow isBusy label={t('waiting')} onPress={() => {}} />
      ) : null;
    case 'approved':
      return <Button grow label={t('common:done')} onPress={navigation.goBack} />;
    case 'declined':
    case 'cancelled':
    case 'error':
      return flow.isUnpaid && canTakePayment(flow.record, flow.agenda, flow.user) ? (
        <Button grow label={t('common:tryAgain')} onPress={submission.restartPayment} />
      ) : null;
    case 'unsentChanges':
      return <Button grow label={t('openSyncStatus')} onPress={openSyncStatus} />;
    case 'invalidAmount':
      return flow.agenda.canUpdate && isFieldWritable(flow.agenda, 'amount', flow.record) ? (
        <Button grow label={t('common:edit')} onPress={openForm} />
      ) : null;
    default:
      return null;
  }
}

export function PaymentActions({ flow }: PaymentActionProps): ReactElement {
  return (
    <>
      <SecondaryAction flow={flow} />
      <PrimaryAction flow={flow} />
    </>
  );
}
