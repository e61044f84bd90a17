import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type {
  ChangeState,
  ChangeWithBase,
  DeliveryState,
  NewChange,
  PendingChange,
} from '../types/changes';
import type { VersionStep } from './ownVersions';

export type ChangeCounts = Record<ChangeState, number>;

/** One JSON object in place of many columns, because the driver converts each cell separately. */
const CHANGE_OBJECT = `json_object(
  'sequence', sequence, 'id', id, 'kind', kind, 'entityId', entity_id, 'agendaId', agenda_id,
  'title', title, 'payload', json(payload), 'baseVersion', base_version, 'createdId', created_id,
  'requiredIds', json(required_ids), 'state', state, 'attempts', attempts,
  'nextAttemptAt', next_attempt_at, 'error', json(error), 'createdAt', created_at)`;

/** Returns the whole queue, oldest first. It leaves out the base records, which are large. */
export async function getChanges(reader: SqlReader): Promise<PendingChange[]> {
  const [{ changes }] = await reader.query<{ changes: string }>(
    `SELECT json_group_array(${CHANGE_OBJECT} ORDER BY sequence) AS changes FROM pending_changes`,
  );
  return JSON.parse(changes) as PendingChange[];
}

async function queryChanges(
  reader: SqlReader,
  condition: string,
  parameters: string[],
): Promise<ChangeWithBase[]> {
  const rows = await reader.query<{ change: string; base_record: string }>(
    `SELECT ${CHANGE_OBJECT} AS change, base_record FROM pending_changes
     WHERE ${condition} ORDER BY sequence`,
    parameters,
  );
  return rows.map(row => ({
    ...(JSON.parse(row.change) as PendingChange),
    baseRecord: JSON.parse(row.base_record) as ChangeWithBase['baseRecord'],
  }));
}

export function getEntityChanges(
  reader: SqlReader,
  entityIds: readonly string[],
): Promise<ChangeWithBase[]> {
  return queryChanges(reader, `entity_id IN ${JSON_LIST}`, [JSON.stringify(entityIds)]);
}

export function getChangesByIds(
  reader: SqlReader,
  changeIds: readonly string[],
): Promise<ChangeWithBase[]> {
  return queryChanges(reader, `id IN ${JSON_LIST}`, [JSON.stringify(changeIds)]);
}

export async function getChange(
  reader: SqlReader,
  changeId: string,
): Promise<ChangeWithBase | null> {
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
