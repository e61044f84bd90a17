import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { DraftControls } from '../../hooks/useDraft';
import type { RecordDraft } from '../../hooks/useRecordDrafts';
import { deleteDraftFiles } from '../../repositories/localFiles';

/** Deletes the form's draft and its photos. */
export function useDiscardDraft(
  draftId: string,
  draft: DraftControls<RecordDraft>,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      // Photos go first: after a failure in between, the draft is still listed and can be discarded again.
      await database.transaction(transaction => deleteDraftFiles(transaction, draftId));
      await draft.discardDraft();
    },
    onError: () => showToast(t('errors.unexpected'), 'error'),
  });
}
