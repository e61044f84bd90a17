import type { SqlReader } from '../database/database';
import type { RecordFilter } from '../types/records';
import { locationSchema } from '../utils/fieldValidation';
import type { Pin } from '../utils/pinClusters';
import { buildRecordSelection } from './recordList';
import { getRecord } from './records';

export const MAX_PIN_COUNT = 10_000;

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
  const selection = await buildRecordSelection(reader, { ...filter, agendaId });
  const pins = await reader.query<Pin>(
    `SELECT id AS recordId, lat, lng FROM records ${selection.sql} AND lat IS NOT NULL
     ORDER BY updated_at DESC LIMIT ${MAX_PIN_COUNT + 1}`,
    selection.parameters,
  );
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
