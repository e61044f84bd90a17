import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../context/AccountContext';
import { countActiveDrafts, type Draft, getDraft, getDrafts } from '../repositories/drafts';
import { createDraftWriter, type DraftWriter } from '../usecases/draftWriter';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface DraftControls<Content> extends DraftWriter<Content> {
  /** The draft as it was when the component mounted. Mount the form only once this is defined. */
  restoredDraft: Draft<Content> | null | undefined;
  hasSaveFailed: boolean;
}

/** Autosaves a form, so that its input survives the app being killed. */
export function useDraft<Content>(draftId: string): DraftControls<Content> {
  const account = useAccount();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const writer = useMemo(
    () => createDraftWriter<Content>(account, draftId, setHasSaveFailed),
    [account, draftId],
  );
  const { data: restoredDraft, error } = useDatabaseQuery({
    queryKey: ['restoredDraft', draftId, useId()],
    tables: [],
    read: database => getDraft<Content>(database, draftId),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void writer.flushDraft());
    return () => {
      subscription.remove();
      void writer.flushDraft();
    };
  }, [writer]);

  // An empty form would overwrite the unreadable draft, so the error boundary offers Retry instead.
  if (error) {
    throw error;
  }
  return { ...writer, restoredDraft, hasSaveFailed };
}

export function useDrafts<Content>(idPrefix: string): UseQueryResult<Draft<Content>[]> {
  return useDatabaseQuery({
    queryKey: ['drafts', idPrefix],
    tables: ['drafts'],
    read: database => getDrafts<Content>(database, idPrefix),
  });
}

export function useActiveDraftCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['activeDraftCount'],
    tables: ['drafts', 'assigned_tasks'],
    read: countActiveDrafts,
  });
}
