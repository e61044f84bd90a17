import { deleteDraft, saveDraft } from '../repositories/drafts';
import { releaseDraftFiles } from '../repositories/localFiles';
import type { Account } from '../sync/account';

const DEBOUNCE_MS = 300;

export interface DraftWriter<Content> {
  /** Stores `content` after a pause in typing. */
  saveDraft: (content: Content) => void;
  /** Stores content that is still waiting for the pause. Never rejects. */
  flushDraft: () => Promise<void>;
  /** Deletes the draft with its files. */
  discardDraft: () => Promise<void>;
  /** Runs `save`, which deletes the draft, and keeps a late write from creating it again. */
  submitDraft: <Result>(save: () => Promise<Result>) => Promise<Result>;
}

/** `onWrite` reports after each write whether it failed. */
export function createDraftWriter<Content>(
  { database, logger }: Account,
  draftId: string,
  onWrite: (hasFailed: boolean) => void,
): DraftWriter<Content> {
  let unsavedDraft: { content: Content } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSubmitting = false;

  async function flushDraft(): Promise<void> {
    clearTimeout(timer);
    const draft = unsavedDraft;
    if (!draft || isSubmitting) {
      return;
    }
    try {
      await database.transaction(transaction => saveDraft(transaction, draftId, draft.content));
      unsavedDraft = unsavedDraft === draft ? null : unsavedDraft;
      onWrite(false);
    } catch (error) {
      logger.error('drafts', 'Saving a draft failed', error);
      onWrite(true);
    }
  }

  return {
    flushDraft,
    saveDraft(content) {
      unsavedDraft = { content };
      clearTimeout(timer);
      timer = setTimeout(() => void flushDraft(), DEBOUNCE_MS);
    },
    discardDraft() {
      unsavedDraft = null;
      return database.transaction(async transaction => {
        await releaseDraftFiles(transaction, draftId);
        await deleteDraft(transaction, draftId);
      });
    },
    async submitDraft(save) {
      isSubmitting = true;
      try {
        const result = await save();
        unsavedDraft = null;
        return result;
      } finally {
        isSubmitting = false;
        await flushDraft();
      }
    },
  };
}
