import type { SqlReader } from '../database/database';
import { joinConditions } from '../database/sql';
import type { RecordFilter } from '../types/records';
import { locationSchema } from '../utils/fieldValidation';
import type { Pin } from '../utils/pinClusters';
import { listFilterConditions, SORT_ORDERS } from './recordFilters';
import { getRecord } from './records';
import { buildSearchQuery, hasSearchText } from './recordSearch';

export const MAX_PIN_COUNT = 10_000;

/** SQLite formats integers much faster than reals. One unit is about a centimetre. */
const UNITS_PER_DEGREE = 1e7;

export interface PinSet {
  /** Null when the requested record left the cache. */
  agendaId: string | null;
  pins: Pin[];
  /** True when more than `MAX_PIN_COUNT` records have a position. */
  isCapped: boolean;
}

export async function getAgendaPins(
  reader: SqlReader,
  agendaId: string,
  filter: RecordFilter = {},
): Promise<PinSet> {
  const conditions = listFilterConditions({ ...filter, agendaId }, SORT_ORDERS.newest);
  if (hasSearchText(filter)) {
    // The unary plus keeps SQLite on the position index, which spares it the wide rows.
    conditions.push({
      sql: '+row_id IN (SELECT rowid FROM record_search WHERE record_search MATCH ?)',
      parameters: [buildSearchQuery({ ...filter, agendaId })],
    });
  }
  const condition = joinConditions(conditions);
  // Each column leaves SQLite as one JSON text, because the driver converts each cell separately.
  const [columns] = await reader.query<Record<'ids' | 'latitudes' | 'longitudes', string>>(
    `SELECT json_group_array(id) AS ids,
       json_group_array(CAST(round(lat * ${UNITS_PER_DEGREE}) AS INTEGER)) AS latitudes,
       json_group_array(CAST(round(lng * ${UNITS_PER_DEGREE}) AS INTEGER)) AS longitudes
     FROM (SELECT id, lat, lng FROM records WHERE ${condition.sql} AND lat IS NOT NULL
       ORDER BY updated_at DESC LIMIT ${MAX_PIN_COUNT + 1})`,
    condition.parameters,
  );
  const latitudes = JSON.parse(columns.latitudes) as number[];
  const longitudes = JSON.parse(columns.longitudes) as number[];
  const pins = (JSON.parse(columns.ids) as string[]).map((recordId, index) => ({
    recordId,
    lat: latitudes[index] / UNITS_PER_DEGREE,
    lng: longitudes[index] / UNITS_PER_DEGREE,
  }));
  return { agendaId, pins: pins.slice(0, MAX_PIN_COUNT), isCapped: pins.length > MAX_PIN_COUNT };
}

export async function getFieldPin(
  reader: SqlReader,
  recordId: string,
  fieldKey: string,
): Promise<PinSet> {
  const record = await getRecord(reader, recordId);
  const { data: location } = locationSchema.safeParse(record?.values[fieldKey]);
  const pins = location ? [{ recordId, lat: location.lat, lng: location.lng }] : [];
  return { agendaId: record?.agendaId ?? null, pins, isCapped: false };
}
