import type { BusinessRecord } from '../api/generated';
import type { Transaction } from '../database/database';
import { getAgendasById } from '../repositories/agendas';
import { deleteObsoleteOwnVersions } from '../repositories/ownVersions';
import { getEntityChanges } from '../repositories/pendingChanges';
import {
  type CachedRecord,
  deleteRecordRows,
  getCachedRecords,
  insertRecordRows,
} from '../repositories/recordRows';
import { unmarkStaleRecords } from '../repositories/staleRecords';
import { indexTasks } from '../repositories/taskIndex';
import type { ChangeWithBase } from '../types/changes';
import { buildRecordRow } from './displayedRecord';

type ServerRecordSelector = (
  cached: CachedRecord | undefined,
  recordId: string,
) => BusinessRecord | null;

function groupByEntity(changes: readonly ChangeWithBase[]): Map<string, ChangeWithBase[]> {
  const groups = new Map<string, ChangeWithBase[]>();
  for (const change of changes) {
    groups.set(change.entityId, [...(groups.get(change.entityId) ?? []), change]);
  }
  return groups;
}

/** The only writer of the `records` table. Returns the ids of the stale rows that it replaced. */
async function recomputeRecords(
  transaction: Transaction,
  recordIds: readonly string[],
  selectServerRecord: ServerRecordSelector,
): Promise<string[]> {
  const ids = [...new Set(recordIds)];
  if (ids.length === 0) {
    return [];
  }
  const cachedRecords = await getCachedRecords(transaction, ids);
  const changes = groupByEntity(await getEntityChanges(transaction, ids));
  const agendas = await getAgendasById(transaction);
  const rows = ids
    .map(id =>
      buildRecordRow(selectServerRecord(cachedRecords.get(id), id), changes.get(id) ?? [], agendas),
    )
    .filter(row => row !== null);

  await deleteRecordRows(transaction, [...cachedRecords.values()]);
  await insertRecordRows(transaction, rows, agendas);
  await indexTasks(
    transaction,
    ids,
    rows.map(row => row.displayedRecord).filter(record => !record.deleted),
  );
  return ids.filter(id => cachedRecords.get(id)?.isStale);
}

/** Call it in every transaction that changes the queued changes of `recordIds`. */
export async function refreshRecords(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<void> {
  await recomputeRecords(transaction, recordIds, cached => cached?.serverRecord ?? null);
}

/** Stores records from any answer of the server. Only a full resync replaces a newer version. */
export async function storeServerRecords(
  transaction: Transaction,
  records: readonly BusinessRecord[],
): Promise<void> {
  const receivedRecords = new Map(records.map(record => [record.id, record]));
  const staleIds = await recomputeRecords(
    transaction,
    [...receivedRecords.keys()],
    (cached, id) => {
      const received = receivedRecords.get(id) ?? null;
      const current = cached?.isStale ? null : cached?.serverRecord;
      return current && received && current.changeSequence > received.changeSequence
        ? current
        : received;
    },
  );
  if (staleIds.length > 0) {
    await unmarkStaleRecords(transaction, staleIds);
    await deleteObsoleteOwnVersions(transaction, staleIds);
  }
}

/** Removes deleted and revoked records. A row stays for as long as a queued change applies to it. */
export async function removeServerRecords(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<void> {
  if (recordIds.length === 0) {
    return;
  }
  await recomputeRecords(transaction, recordIds, cached =>
    cached?.serverRecord ? { ...cached.serverRecord, deleted: true } : null,
  );
  await unmarkStaleRecords(transaction, recordIds);
  await deleteObsoleteOwnVersions(transaction, recordIds);
}
