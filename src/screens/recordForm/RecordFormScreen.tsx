import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { RecordUnavailable } from '../../components/records/RecordUnavailable';
import { ErrorState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useEntityChanges } from '../../hooks/useChanges';
import { useDraft } from '../../hooks/useDraft';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import { useRecord } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../types/navigation';
import { findRefusedEdit } from '../../utils/refusedEdits';
import type { FormSubject } from './formDefinition';
import { RecordForm } from './RecordForm';

export function RecordFormScreen({
  route: { params },
}: RootScreenProps<'RecordForm'>): ReactElement {
  const { t } = useTranslation('records');
  const [recordId] = useState(() => params.recordId ?? createUuid());
  const [subject, setSubject] = useState<FormSubject>();
  const draft = useDraft<RecordDraft>(getRecordDraftId(recordId));
  const agendaQuery = useAgenda(params.agendaId);
  const recordQuery = useRecord(recordId);
  const changesQuery = useEntityChanges(recordId);

  if (subject) {
    return <RecordForm subject={subject} draft={draft} />;
  }

  const { restoredDraft } = draft;
  const queries = [agendaQuery, recordQuery, changesQuery];
  const failedQuery = queries.find(query => query.isError);
  const isLoaded =
    restoredDraft !== undefined && queries.every(query => query.isSuccess && !query.isFetching);
  const isAvailable = params.recordId === undefined || Boolean(restoredDraft ?? recordQuery.data);
  if (isLoaded && isAvailable && agendaQuery.data) {
    setSubject({
      recordId,
      agenda: agendaQuery.data,
      baseRecord: restoredDraft?.content.baseRecord ?? recordQuery.data ?? null,
      refusedEdit: findRefusedEdit(changesQuery.data ?? []),
      barcode: restoredDraft?.content.barcode ?? params.barcode,
    });
  }
  const placeholder = isLoaded ? <RecordUnavailable /> : <SkeletonDetail />;
  return (
    <Screen header={<ScreenHeader title={t('record')} leading="close" />}>
      {failedQuery ? <ErrorState onRetry={failedQuery.refetch} /> : placeholder}
    </Screen>
  );
}
