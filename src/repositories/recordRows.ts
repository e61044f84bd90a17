import type { Agenda, BusinessRecord } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows, JSON_LIST } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { SyncState } from '../types/records';
import { foldAccents } from '../utils/foldAccents';
import { buildIndexEntry } from './recordSearch';

export interface CachedRecord {
  rowId: number;
  serverRecord: BusinessRecord | null;
  /** A full resync has started and has not delivered the record yet. */
  isStale: boolean;
}

export interface RecordRow {
  serverRecord: BusinessRecord | null;
  /** The same object as `serverRecord` when no change is pending. */
  displayedRecord: BusinessRecord;
  syncState: SyncState;
}

export async function getCachedRecords(
  reader: SqlReader,
  recordIds: readonly string[],
): Promise<Map<string, CachedRecord>> {
  const rows = await reader.query<{
    id: string;
    row_id: number;
    server_record: string | null;
    is_stale: number;
  }>(
    `SELECT id, row_id, server_record, id IN stale_records AS is_stale FROM records WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
  return new Map(
    rows.map(row => [
      row.id,
      {
        rowId: row.row_id,
        serverRecord:
          row.server_record === null ? null : (JSON.parse(row.server_record) as BusinessRecord),
        isStale: row.is_stale === 1,
      },
    ]),
  );
}

export async function deleteRecordRows(
  transaction: Transaction,
  records: readonly CachedRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const rowIds = JSON.stringify(records.map(record => record.rowId));
  await transaction.execute(`DELETE FROM records WHERE row_id IN ${JSON_LIST}`, [rowIds]);
  await transaction.execute(`DELETE FROM record_search WHERE rowid IN ${JSON_LIST}`, [rowIds]);
}

function listColumnValues(
  rowId: number,
  { serverRecord, displayedRecord: record, syncState }: RecordRow,
): SqlValue[] {
  return [
    rowId,
    record.id,
    Number(record.deleted),
    record.agendaId,
    record.status,
    record.ownerId,
    Date.parse(record.updatedAt),
    record.key,
    foldAccents(record.title),
    record.barcode,
    record.lat,
    record.lng,
    syncState,
    record === serverRecord ? null : JSON.stringify(record),
    serverRecord && JSON.stringify(serverRecord),
  ];
}

/** Appends `rows` to the table and to the search index. */
export async function insertRecordRows(
  transaction: Transaction,
  rows: readonly RecordRow[],
  agendas: ReadonlyMap<string, Agenda>,
): Promise<void> {
  const [{ firstRowId }] = await transaction.query<{ firstRowId: number }>(
    'SELECT coalesce(max(row_id), 0) + 1 AS firstRowId FROM records',
  );
  // An error rolls back the whole transaction, so OR FAIL only spares SQLite a statement journal.
  await insertRows(
    transaction,
    `INSERT OR FAIL INTO records (row_id, id, is_hidden, agenda_id, status, owner_id, updated_at, key,
       sort_title, barcode, lat, lng, sync_state, edited_record, server_record)`,
    rows.map((row, index) => listColumnValues(firstRowId + index, row)),
  );
  await insertRows(
    transaction,
    'INSERT OR FAIL INTO record_search (rowid, terms)',
    rows.map(({ displayedRecord: record }, index) => [
      firstRowId + index,
      buildIndexEntry(record, agendas.get(record.agendaId)?.fieldDefs ?? []),
    ]),
  );
}
