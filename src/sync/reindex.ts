import isEqual from 'fast-deep-equal';
import type { Agenda } from '../api/generated';
import type { Transaction } from '../database/database';
import { getAgendasById } from '../repositories/agendas';
import { getIndexedFields } from '../repositories/indexedFields';
import {
  dequeueReindexedRecords,
  enqueueAgendaReindex,
  getRecordIdsToReindex,
} from '../repositories/reindexQueue';
import type { CycleContext } from './account';
import { refreshRecords } from './recordCache';

const BATCH_SIZE = 500;

/** Queues the records whose indexed fields differ in `agendas`. Call it before storing those. */
export async function scheduleReindex(
  transaction: Transaction,
  agendas: readonly Agenda[],
): Promise<void> {
  const storedAgendas = await getAgendasById(transaction);
  for (const { id, fieldDefs } of agendas) {
    if (!isEqual(getIndexedFields(fieldDefs), getIndexedFields(storedAgendas.get(id)?.fieldDefs))) {
      await enqueueAgendaReindex(transaction, id);
    }
  }
}

/** Rebuilds the rows of one batch of queued records. Returns false when none is queued. */
export async function reindexNextRecords({ account }: CycleContext): Promise<boolean> {
  const recordIds = await getRecordIdsToReindex(account.database, BATCH_SIZE);
  if (recordIds.length === 0) {
    return false;
  }
  await account.database.transaction(async transaction => {
    await refreshRecords(transaction, recordIds);
    await dequeueReindexedRecords(transaction, recordIds);
  });
  return true;
}
