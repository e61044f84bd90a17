import { useEffect, useEffectEvent, useState } from 'react';

import type { DraftControls } from '../../hooks/useDraft';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import type { FormSubject } from './formDefinition';
import { getChangedInputs } from './formSchema';
import type { RecordFormState } from './useRecordForm';

/**
 * Keeps a draft for as long as the form has changed inputs or photos, and returns whether it does.
 * Set `isPaused` while saving or discarding: both remove the photos, which would write the draft again.
 */
export function useDraftAutosave(
  { recordId, agenda, baseRecord, barcode }: FormSubject,
  { definition, form }: RecordFormState,
  draft: DraftControls<RecordDraft>,
  isPaused: boolean,
): boolean {
  const photoCount = useDraftFiles(getRecordDraftId(recordId)).data?.length;
  const [hasDraft, setHasDraft] = useState(Boolean(draft.restoredDraft));

  const updateDraft = useEffectEvent(() => {
    const changedInputs = getChangedInputs(definition, form.getValues('inputs'));
    // Until `photoCount` is read, an existing draft may have photos and must not be discarded.
    const mayHavePhotos = photoCount === undefined ? hasDraft : photoCount > 0;
    const hasChanges = Object.keys(changedInputs).length > 0 || mayHavePhotos;
    if (hasChanges) {
      draft.saveDraft({ recordId, agendaId: agenda.id, baseRecord, barcode, changedInputs });
    } else if (hasDraft) {
      // If the draft cannot be deleted, the leave guard stays on and offers Discard again.
      draft.discardDraft().catch(() => setHasDraft(true));
    }
    setHasDraft(hasChanges);
  });

  useEffect(() => {
    if (isPaused) {
      return;
    }
    updateDraft();
    // A subscription, unlike `watch`, does not re-render the form on each keystroke.
    return form.subscribe({ formState: { values: true }, callback: () => updateDraft() });
  }, [form, isPaused, photoCount]);

  return hasDraft;
}
