import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { RecordUnavailable } from '../../components/records/RecordUnavailable';
import { QueryState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useDraft } from '../../hooks/useDraft';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import type { RootScreenProps } from '../../types/navigation';
import { canSaveForm } from './formDefinition';
import { ReadOnlyDraft } from './ReadOnlyDraft';
import { RecordForm } from './RecordForm';
import { useFormSubject } from './useFormSubject';

export function RecordFormScreen({
  route: { params },
}: RootScreenProps<'RecordForm'>): ReactElement {
  const { t } = useTranslation('records');
  const [recordId] = useState(() => params.recordId ?? createUuid());
  const draft = useDraft<RecordDraft>(getRecordDraftId(recordId));
  // Read before the subject, so that the form knows from the start whether it has photos.
  useDraftFiles(getRecordDraftId(recordId));
  const subjectQuery = useFormSubject(params, recordId, draft.restoredDraft);
  const subject = subjectQuery.data;

  if (!subject) {
    return (
      <Screen header={<ScreenHeader title={t('record')} leading="close" />}>
        <QueryState query={subjectQuery} skeleton={<SkeletonDetail />}>
          {() => <RecordUnavailable />}
        </QueryState>
      </Screen>
    );
  }
  return draft.restoredDraft && !canSaveForm(subject) ? (
    <ReadOnlyDraft content={draft.restoredDraft.content} draft={draft} />
  ) : (
    <RecordForm subject={subject} draft={draft} />
  );
}
