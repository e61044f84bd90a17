import type { Draft } from '../repositories/drafts';
import type { DisplayedRecord } from '../types/records';
import { useDrafts } from './useDraft';

export interface RecordDraft {
  recordId: string;
  agendaId: string;
  /** The record as it was when the form first opened; null for a new record. */
  baseRecord: DisplayedRecord | null;
  /** The scanned code that a new record was started with. */
  barcode?: string;
  /** The inputs that the user changed, as typed, by field key. */
  changedInputs: Record<string, unknown>;
}

const DRAFT_ID_PREFIX = 'record:';

export function getRecordDraftId(recordId: string): string {
  return `${DRAFT_ID_PREFIX}${recordId}`;
}

/** Returns the drafts of record forms, newest first. */
export function useRecordDrafts(): Draft<RecordDraft>[] {
  return useDrafts<RecordDraft>(DRAFT_ID_PREFIX).data ?? [];
}
