import type { BusinessRecord } from '../api/generated';
import type { DisplayedRecord, ListedRecord, SyncState } from '../types/records';

type RecordDetails = Omit<BusinessRecord, Exclude<keyof ListedRecord, 'values'>>;

export interface DisplayedRecordRow {
  listed_part: string;
  detail_part: string;
}

export interface ServerRecordRow extends DisplayedRecordRow {
  is_edited: number;
  server_record: string | null;
}

export const DISPLAYED_RECORD_COLUMNS = 'listed_part, detail_part';
export const SERVER_RECORD_COLUMNS = `${DISPLAYED_RECORD_COLUMNS}, is_edited, server_record`;

/** Returns the values of `DISPLAYED_RECORD_COLUMNS`. */
export function serializeRecordParts(
  record: BusinessRecord,
  syncState: SyncState,
  summaryKeys: readonly string[],
): string[] {
  const { id, agendaId, key, title, status, paid, payments, ...details } = record;
  const values = Object.fromEntries(
    Object.entries(record.values).filter(([name]) => summaryKeys.includes(name)),
  );
  const listed: ListedRecord = {
    id,
    agendaId,
    key,
    title,
    status,
    values,
    paid,
    payments,
    syncState,
  };
  return [JSON.stringify(listed), JSON.stringify(details)];
}

export function parseDisplayedRecord(row: DisplayedRecordRow): DisplayedRecord {
  const listed = JSON.parse(row.listed_part) as ListedRecord;
  const details = JSON.parse(row.detail_part) as RecordDetails;
  const { values } = details;
  return Object.assign(details, listed, { values });
}

export function parseServerRecord(row: ServerRecordRow): BusinessRecord | null {
  if (row.is_edited) {
    return row.server_record === null ? null : (JSON.parse(row.server_record) as BusinessRecord);
  }
  const { syncState: _syncState, ...record } = parseDisplayedRecord(row);
  return record;
}
