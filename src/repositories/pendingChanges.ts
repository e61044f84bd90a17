import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type { ChangeState, DeliveryState, NewChange, PendingChange } from '../types/changes';
import type { VersionStep } from './ownVersions';

export type ChangeCounts = Record<ChangeState, number>;

type JsonColumn = 'payload' | 'baseRecord' | 'requiredIds' | 'error';

type ChangeRow = Omit<PendingChange, JsonColumn> & Record<JsonColumn, string>;

function parseChange(row: ChangeRow): PendingChange {
  const jsonValues: Record<JsonColumn, unknown> = {
    payload: JSON.parse(row.payload),
    baseRecord: JSON.parse(row.baseRecord),
    requiredIds: JSON.parse(row.requiredIds),
    error: JSON.parse(row.error),
  };
  return { ...row, ...jsonValues } as PendingChange;
}

async function queryChanges(
  reader: SqlReader,
  condition: string,
  parameters: string[] = [],
): Promise<PendingChange[]> {
  const rows = await reader.query<ChangeRow>(
    `SELECT sequence, id, kind, entity_id AS entityId, agenda_id AS agendaId, title, payload,
       base_version AS baseVersion, base_record AS baseRecord, created_id AS createdId,
       required_ids AS requiredIds, state, attempts, next_attempt_at AS nextAttemptAt, error,
       created_at AS createdAt
     FROM pending_changes WHERE ${condition} ORDER BY sequence`,
    parameters,
  );
  return rows.map(parseChange);
}

/** Returns the whole queue, oldest first. */
export function getChanges(reader: SqlReader): Promise<PendingChange[]> {
  return queryChanges(reader, 'TRUE');
}

export function getEntityChanges(
  reader: SqlReader,
  entityIds: readonly string[],
): Promise<PendingChange[]> {
  return queryChanges(reader, `entity_id IN ${JSON_LIST}`, [JSON.stringify(entityIds)]);
}

export function getChangesByIds(
  reader: SqlReader,
  changeIds: readonly string[],
): Promise<PendingChange[]> {
  return queryChanges(reader, `id IN ${JSON_LIST}`, [JSON.stringify(changeIds)]);
}

export async function getChange(
  reader: SqlReader,
  changeId: string,
): Promise<PendingChange | null> {
  const changes = await getChangesByIds(reader, [changeId]);
  return changes.at(0) ?? null;
}

export async function countChanges(reader: SqlReader): Promise<ChangeCounts> {
  const rows = await reader.query<{ state: ChangeState; count: number }>(
    'SELECT state, count(*) AS count FROM pending_changes GROUP BY state',
  );
  return {
    waiting: 0,
    failed: 0,
    invalid: 0,
    conflict: 0,
    undone: 0,
    ...Object.fromEntries(rows.map(row => [row.state, row.count])),
  };
}

/** A null `sequence` appends the change to the queue. */
export function insertChange(
  transaction: Transaction,
  change: NewChange & { id: string; sequence: number | null; baseVersion: number | null },
): Promise<void> {
  return transaction.execute(
    `INSERT INTO pending_changes (sequence, id, kind, entity_id, agenda_id, title, payload,
       base_version, base_record, created_id, required_ids, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      change.sequence,
      change.id,
      change.kind,
      change.entityId,
      change.agendaId ?? null,
      change.title,
      JSON.stringify(change.payload),
      change.baseVersion,
      JSON.stringify(change.baseRecord ?? null),
      change.createdId ?? null,
      JSON.stringify(change.requiredIds ?? []),
      Date.now(),
    ],
  );
}

export function deleteChanges(
  transaction: Transaction,
  changeIds: readonly string[],
): Promise<void> {
  return transaction.execute(`DELETE FROM pending_changes WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(changeIds),
  ]);
}

export function saveDeliveryState(
  transaction: Transaction,
  changeId: string,
  delivery: DeliveryState,
): Promise<void> {
  return transaction.execute(
    'UPDATE pending_changes SET state = ?, attempts = ?, next_attempt_at = ?, error = ? WHERE id = ?',
    [
      delivery.state,
      delivery.attempts,
      delivery.nextAttemptAt,
      JSON.stringify(delivery.error),
      changeId,
    ],
  );
}

export function clearBackoffs(transaction: Transaction): Promise<void> {
  return transaction.execute(
    'UPDATE pending_changes SET next_attempt_at = NULL WHERE next_attempt_at IS NOT NULL',
  );
}

export function rebaseChanges(transaction: Transaction, step: VersionStep): Promise<void> {
  return transaction.execute(
    'UPDATE pending_changes SET base_version = ? WHERE entity_id = ? AND base_version = ?',
    [step.version, step.recordId, step.previousVersion],
  );
}
