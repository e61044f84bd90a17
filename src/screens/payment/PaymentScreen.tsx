import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordUnavailable } from '../../components/records/RecordUnavailable';
import { QueryErrorState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { usePaymentAttempt } from '../../hooks/usePayments';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useUsers';
import type { RootScreenProps } from '../../types/navigation';
import { PaymentActions } from './PaymentActions';
import { PaymentContent } from './PaymentContent';
import { usePaymentFlow, type PaymentFlowInput } from './usePaymentFlow';

function PaymentHeader(): ReactElement {
  const { t } = useTranslation('payments');
  return <ScreenHeader leading="close" title={t('title')} />;
}

function LoadedPaymentScreen(input: PaymentFlowInput): ReactElement {
  const flow = usePaymentFlow(input);
  return (
    <Screen header={<PaymentHeader />} footer={<PaymentActions flow={flow} />}>
      <PaymentContent flow={flow} />
    </Screen>
  );
}

export function PaymentScreen({ route }: RootScreenProps<'Payment'>): ReactElement {
  const { recordId, paymentId } = route.params;
  const record = useRecord(recordId);
  const agenda = useAgenda(record.data?.agendaId);
  const user = useCurrentUser();
  const attempt = usePaymentAttempt(recordId);

  // Right after an edit the record is still being read again, and its old amount must not be offered.
  const [isRecordRead, setIsRecordRead] = useState(false);
  if (!isRecordRead && !record.isFetching) {
    setIsRecordRead(true);
  }

  if (isRecordRead && record.data && agenda.data && user.data && attempt.data !== undefined) {
    return (
      <LoadedPaymentScreen
        record={record.data}
        agenda={agenda.data}
        user={user.data}
        attempt={attempt.data}
        paymentId={paymentId}
      />
    );
  }
  if (record.data === null) {
    return (
      <Screen header={<PaymentHeader />}>
        <RecordUnavailable />
      </Screen>
    );
  }
  const hasFailed = [record, agenda, user, attempt].some(query => query.isError);
  return (
    <Screen header={<PaymentHeader />}>
      {hasFailed ? <QueryErrorState /> : <SkeletonDetail />}
    </Screen>
  );
}
