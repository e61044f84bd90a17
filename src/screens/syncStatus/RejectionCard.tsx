import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rejection } from '../../api/generated';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import { userInputSchema } from '../../components/sync/userInput';
import { UserInputSummary } from '../../components/sync/UserInputSummary';
import { Banner, Button } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { dismissRejection } from '../../usecases/dismissRejection';
import { AttentionCard } from './AttentionCard';
import { RemoveButton } from './RemoveButton';

/** A change that the server accepted and the main system refused later. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTimePhrase } = useFormatters();
  const openRecord = useOpenRecord();
  const { recordId } = rejection;
  const input = userInputSchema.safeParse(rejection.values).data ?? {};
  const name = rejection.recordTitle ?? input.name ?? input.fileName ?? t('rejection.untitled');
  return (
    <AttentionCard
      icon="business-outline"
      tone="red"
      title={name}
      message={t('rejection.message', { time: formatTimePhrase(rejection.createdAt) })}
      details={
        <>
          <Banner tone="red" icon="chatbox-ellipses-outline" message={rejection.message} />
          <UserInputSummary agendaId={rejection.agendaId} input={input} />
        </>
      }
    >
      <RemoveButton action="dismiss" id={rejection.id} name={name} removeItem={dismissRejection} />
      {recordId !== null && (
        <Button grow label={t('actions.review')} onPress={() => openRecord(recordId)} />
      )}
    </AttentionCard>
  );
}
