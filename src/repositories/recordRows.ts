import type { Agenda, BusinessRecord } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows, JSON_LIST } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { SyncState } from '../types/records';
import { foldAccents } from '../utils/foldAccents';
import { getIndexedFields, type IndexedFields } from './indexedFields';
import {
  parseServerRecord,
  serializeRecordParts,
  SERVER_RECORD_COLUMNS,
  type ServerRecordRow,
} from './recordParts';
import { buildSearchText } from './recordSearch';

export interface CachedRecord {
  rowId: number;
  serverRecord: BusinessRecord | null;
  /** A full resync has started and has not delivered the record yet. */
  isStale: boolean;
}

export interface RecordRow {
  serverRecord: BusinessRecord | null;
  /** Equals `serverRecord` while `syncState` is `synced`. */
  displayedRecord: BusinessRecord;
  syncState: SyncState;
}

/** The JavaScript thread is free to render between two statements, so each has to be quick to build. */
const ROWS_PER_STATEMENT = 50;

export async function getCachedRecords(
  reader: SqlReader,
  recordIds: readonly string[],
): Promise<Map<string, CachedRecord>> {
  const rows = await reader.query<
    ServerRecordRow & { id: string; row_id: number; is_stale: number }
  >(
    `SELECT id, row_id, id IN stale_records AS is_stale, ${SERVER_RECORD_COLUMNS}
     FROM records WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
  return new Map(
    rows.map(row => [
      row.id,
      {
        rowId: row.row_id,
        serverRecord: parseServerRecord(row),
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
  await transaction.execute(
    `INSERT INTO record_search (record_search, rowid, search_text)
     SELECT 'delete', row_id, search_text FROM records WHERE row_id IN ${JSON_LIST}`,
    [rowIds],
  );
  await transaction.execute(`DELETE FROM records WHERE row_id IN ${JSON_LIST}`, [rowIds]);
}

function listColumnValues(
  { serverRecord, displayedRecord: record, syncState }: RecordRow,
  fields: IndexedFields = getIndexedFields(),
): SqlValue[] {
  const isEdited = syncState !== 'synced';
  return [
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
    Number(isEdited),
    buildSearchText(record, fields),
    ...serializeRecordParts(record, syncState, fields.summaryKeys),
    isEdited && serverRecord ? JSON.stringify(serverRecord) : null,
  ];
}

/** Appends `rows` to the table and to the search index. */
export async function insertRecordRows(
  transaction: Transaction,
  rows: readonly RecordRow[],
  agendas: ReadonlyMap<string, Agenda>,
): Promise<void> {
  const fieldsByAgendaId = new Map(
    [...agendas].map(([id, agenda]) => [id, getIndexedFields(agenda.fieldDefs)]),
  );
  const [{ lastRowId }] = await transaction.query<{ lastRowId: number }>(
    'SELECT coalesce(max(row_id), 0) AS lastRowId FROM records',
  );
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    // An error rolls back the whole transaction, so OR FAIL only spares SQLite a statement journal.
    await insertRows(
      transaction,
      `INSERT OR FAIL INTO records (id, is_hidden, agenda_id, status, owner_id, updated_at, key,
         sort_title, barcode, lat, lng, is_edited, search_text, listed_part, detail_part, server_record)`,
      rows
        .slice(offset, offset + ROWS_PER_STATEMENT)
        .map(row => listColumnValues(row, fieldsByAgendaId.get(row.displayedRecord.agendaId))),
    );
  }
  await transaction.execute(
    `INSERT OR FAIL INTO record_search (rowid, search_text)
     SELECT row_id, search_text FROM records WHERE row_id > ?`,
    [lastRowId],
  );
}
