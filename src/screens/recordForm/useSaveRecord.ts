import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { DraftControls } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useNetwork';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import { getRecordQueryKey } from '../../hooks/useRecords';
import { createRecord } from '../../usecases/createRecord';
import { RecordValidationError } from '../../usecases/recordWrites';
import { updateRecord } from '../../usecases/updateRecord';
import { unflattenPatch, type FlatPatch } from '../../utils/recordPatch';
import type { FormSubject } from './formDefinition';

/** Queues the record and its photos and deletes the draft, in one transaction. */
export function useSaveRecord(
  { recordId, agenda, baseRecord }: FormSubject,
  draft: DraftControls<RecordDraft>,
): UseMutationResult<void, Error, FlatPatch> {
  const { t } = useTranslation(['recordForm', 'common']);
  const account = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const draftId = getRecordDraftId(recordId);

  function saveRecord(flatPatch: FlatPatch): Promise<void> {
    const patch = unflattenPatch(flatPatch);
    return baseRecord
      ? updateRecord(account, { baseRecord, changes: patch, draftId })
      : createRecord(account, {
          id: recordId,
          agendaId: agenda.id,
          title: '',
          values: {},
          ...patch,
          draftId,
        });
  }

  return useMutation({
    mutationFn: flatPatch => draft.submitDraft(() => saveRecord(flatPatch)),
    async onSuccess() {
      // Keeps the form open until the detail behind it has the saved values.
      await queryClient.refetchQueries({ queryKey: getRecordQueryKey(recordId) });
      showToast(isOnline ? t('saved') : t('savedOffline'));
    },
    // The form validated the same input, so a validation error means that the agenda has changed.
    onError: error =>
      showToast(
        error instanceof RecordValidationError ? t('agendaChanged') : t('common:errors.saveFailed'),
        'error',
      ),
  });
}
