import { useCallback, useEffect, useState } from 'react';
import type { DraftControls } from '../../hooks/useDraft';
import type { TransferDraft } from '../../hooks/useTransfers';

interface TransferDraftEditor {
  draft: TransferDraft;
  /** False for a new transfer that the user has not changed. */
  isStored: boolean;
  updateDraft: (changes: Partial<TransferDraft>) => void;
  addAsset: (recordId: string) => void;
  removeAsset: (recordId: string) => void;
}

const EMPTY_DRAFT: TransferDraft = { recordIds: [], target: {}, note: '' };

function includeAsset(draft: TransferDraft, recordId: string): TransferDraft {
  return { ...draft, recordIds: [...new Set([recordId, ...draft.recordIds])] };
}

/** Holds the form's input and stores each change, so that it survives the app being killed. */
export function useTransferDraft(
  { restoredDraft, saveDraft, flushDraft }: DraftControls<TransferDraft>,
  firstRecordId: string | undefined,
): TransferDraftEditor {
  const [initialDraft] = useState(() => {
    const content = restoredDraft?.content ?? EMPTY_DRAFT;
    return firstRecordId ? includeAsset(content, firstRecordId) : content;
  });
  const [draft, setDraft] = useState(initialDraft);
  const isChanged = draft !== initialDraft;

  useEffect(() => {
    if (isChanged) {
      saveDraft(draft);
    }
  }, [draft, isChanged, saveDraft]);

  // A scanned asset is stored at once. Only typed text waits for the draft's debounce.
  useEffect(() => {
    void flushDraft();
  }, [draft.recordIds, flushDraft]);

  const removeAsset = useCallback((recordId: string) => {
    setDraft(current => ({
      ...current,
      recordIds: current.recordIds.filter(id => id !== recordId),
    }));
  }, []);

  return {
    draft,
    isStored: isChanged || Boolean(restoredDraft),
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    addAsset: recordId => setDraft(current => includeAsset(current, recordId)),
    removeAsset,
  };
}
