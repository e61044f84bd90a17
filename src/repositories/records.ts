import type { BusinessRecord } from '../api/generated';
import type { SqlReader } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { DisplayedRecord } from '../types/records';
import {
  DISPLAYED_RECORD_COLUMNS,
  type DisplayedRecordRow,
  parseDisplayedRecord,
  parseServerRecord,
  SERVER_RECORD_COLUMNS,
  type ServerRecordRow,
} from './recordParts';

/** `clauses` is the SQL after `FROM records`. */
export async function queryRecords(
  reader: SqlReader,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<DisplayedRecord[]> {
  const rows = await reader.query<DisplayedRecordRow>(
    `SELECT ${DISPLAYED_RECORD_COLUMNS} FROM records ${clauses}`,
    parameters,
  );
  return rows.map(parseDisplayedRecord);
}

export function getRecords(
  reader: SqlReader,
  recordIds: readonly string[],
): Promise<DisplayedRecord[]> {
  return queryRecords(reader, `WHERE id IN ${JSON_LIST} AND is_hidden = 0`, [
    JSON.stringify(recordIds),
  ]);
}

export async function getRecord(
  reader: SqlReader,
  recordId: string,
): Promise<DisplayedRecord | null> {
  const records = await queryRecords(reader, 'WHERE id = ? AND is_hidden = 0', [recordId]);
  return records.at(0) ?? null;
}

/** Also returns a record that a pending delete hides. */
export async function getRecordIncludingHidden(
  reader: SqlReader,
  recordId: string,
): Promise<DisplayedRecord | null> {
  const records = await queryRecords(reader, 'WHERE id = ?', [recordId]);
  return records.at(0) ?? null;
}

/** Returns the record without the pending changes. */
export async function getServerRecord(
  reader: SqlReader,
  recordId: string,
): Promise<BusinessRecord | null> {
  const rows = await reader.query<ServerRecordRow>(
    `SELECT ${SERVER_RECORD_COLUMNS} FROM records WHERE id = ?`,
    [recordId],
  );
  return rows.length > 0 ? parseServerRecord(rows[0]) : null;
}
