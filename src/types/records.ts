import type { BusinessRecord } from '../api/generated';

export type SyncState = 'synced' | 'pending' | 'failed' | 'conflict';

/**
 * The result of replaying the queued changes on the cached server record. One that the server
 * has not acknowledged yet has an empty `key` and `version` 0.
 */
export interface DisplayedRecord extends BusinessRecord {
  syncState: SyncState;
}

/** What a list row shows. `values` holds only the agenda's summary fields. */
export type ListedRecord = Pick<
  DisplayedRecord,
  'id' | 'agendaId' | 'key' | 'title' | 'status' | 'values' | 'paid' | 'payments' | 'syncState'
>;

export interface ReferenceTitles {
  /** Titles of the cached records that the reference fields point to, by record id. */
  referenceTitles: Record<string, string>;
}

export type RecordWithTitles = DisplayedRecord & ReferenceTitles;

export type ListedRecordWithTitles = ListedRecord & ReferenceTitles;

export interface RecordFilter {
  agendaId?: string;
  search?: string;
  statuses?: readonly string[];
  ownerId?: string;
  /** Epoch milliseconds, inclusive. */
  updatedFrom?: number;
  /** Epoch milliseconds, exclusive. */
  updatedTo?: number;
}

export type RecordSort = 'newest' | 'oldest' | 'title' | 'key';

export interface RecordCount {
  count: number;
  /** True when more than `count` records match. */
  isCapped: boolean;
}
