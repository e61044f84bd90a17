import type { Agenda, BusinessRecord } from '../api/generated';
import type { SqlReader } from '../database/database';
import type { PendingChange } from '../types/changes';
import { getAgenda, getAgendasById } from './agendas';
import { getChange } from './pendingChanges';
import { getRecords, getServerRecord } from './records';

export interface Asset {
  record: BusinessRecord;
  agenda: Agenda;
}

export interface StoppedTransfer {
  change: PendingChange<'transfer'>;
  /** As the server has it, without the effect of `change`. */
  asset: Asset;
}

/** Returns the records in the order of `recordIds`, without those that left the cache. */
export async function getAssets(reader: SqlReader, recordIds: readonly string[]): Promise<Asset[]> {
  const records = new Map((await getRecords(reader, recordIds)).map(record => [record.id, record]));
  const agendas = await getAgendasById(reader);
  return recordIds.flatMap(recordId => {
    const record = records.get(recordId);
    const agenda = record && agendas.get(record.agendaId);
    return record && agenda ? [{ record, agenda }] : [];
  });
}

/** Returns null unless `changeId` is a transfer that the server refused. */
export async function getStoppedTransfer(
  reader: SqlReader,
  changeId: string,
): Promise<StoppedTransfer | null> {
  const change = await getChange(reader, changeId);
  if (change?.kind !== 'transfer' || change.state !== 'invalid') {
    return null;
  }
  const record = await getServerRecord(reader, change.entityId);
  const agenda = record && (await getAgenda(reader, record.agendaId));
  return record && agenda && { change, asset: { record, agenda } };
}
