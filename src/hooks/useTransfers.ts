import type { UseQueryResult } from '@tanstack/react-query';
import type { Agenda } from '../api/generated';
import {
  type Asset,
  getAssets,
  getStoppedTransfer,
  type StoppedTransfer,
} from '../repositories/assets';
import { canTransferAssets, type TransferTarget } from '../utils/transferRules';
import { useAgendas } from './useAgendas';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDrafts } from './useDraft';
import { useCurrentUser } from './useUsers';

const DRAFT_ID_PREFIX = 'transfer:';

export interface TransferDraft {
  recordIds: string[];
  target: TransferTarget;
  /** Absent until the user picks one, so that a draft resumed later defaults to that day. */
  date?: string;
  note: string;
}

/** `recordId` is the asset that the transfer was started from, if any. */
export function getTransferDraftId(recordId = ''): string {
  return DRAFT_ID_PREFIX + recordId;
}

/** Returns the latest draft that lists assets. */
export function useUnfinishedTransfer(): { draftId: string; assetCount: number } | undefined {
  const { data: drafts } = useDrafts<TransferDraft>(DRAFT_ID_PREFIX);
  const draft = drafts?.find(({ content }) => content.recordIds.length > 0);
  return draft && { draftId: draft.id, assetCount: draft.content.recordIds.length };
}

export function useTransferableAgendas(): Agenda[] {
  const { data: user } = useCurrentUser();
  const { data: agendas = [] } = useAgendas();
  return agendas.filter(agenda => user && canTransferAssets(agenda, user));
}

export function useAssets(
  recordIds: string[],
  { isPaused }: { isPaused: boolean },
): UseQueryResult<Asset[]> {
  return useDatabaseQuery({
    queryKey: ['assets', recordIds],
    tables: ['records', 'agendas'],
    enabled: !isPaused,
    keepsPreviousData: true,
    read: database => getAssets(database, recordIds),
  });
}

export function useStoppedTransfer(changeId: string): UseQueryResult<StoppedTransfer | null> {
  return useDatabaseQuery({
    queryKey: ['stoppedTransfer', changeId],
    tables: ['pending_changes', 'records', 'agendas'],
    read: database => getStoppedTransfer(database, changeId),
  });
}
