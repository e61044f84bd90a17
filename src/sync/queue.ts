import { v4 as createUuid } from 'uuid';
import type { BusinessRecord, ChangeResult } from '../api/generated';
import type { Transaction } from '../database/database';
import { getRebasedVersion, saveOwnVersion } from '../repositories/ownVersions';
import {
  deleteChanges,
  getChange,
  getChanges,
  getChangesByIds,
  insertChange,
  rebaseChanges,
  saveDeliveryState,
} from '../repositories/pendingChanges';
import type {
  ChangeError,
  ChangeTarget,
  DeliveryState,
  NewChange,
  PendingChange,
} from '../types/changes';
import { dependsOn } from './pushPlan';
import { refreshRecords } from './recordCache';

const DEPENDENCY_REMOVED: ChangeError = { status: null, code: 'dependency_removed' };

export function getChangeTarget(
  record: Pick<BusinessRecord, 'id' | 'title' | 'agendaId'>,
): ChangeTarget {
  return { entityId: record.id, title: record.title, agendaId: record.agendaId };
}

async function addChange(
  transaction: Transaction,
  change: NewChange,
  sequence: number | null,
): Promise<void> {
  const id = change.id ?? createUuid();
  // The user's own changes may have been acknowledged since the form or its draft was opened.
  const baseVersion = change.baseRecord
    ? await getRebasedVersion(transaction, change.entityId, change.baseRecord.version)
    : null;
  await insertChange(transaction, { ...change, id, sequence, baseVersion });
}

/** Appends `changes` and applies their local effects. */
export async function enqueueChanges(
  transaction: Transaction,
  changes: readonly NewChange[],
): Promise<void> {
  for (const change of changes) {
    await addChange(transaction, change, null);
  }
  await refreshRecords(
    transaction,
    changes.map(change => change.entityId),
  );
}

export function enqueueChange(transaction: Transaction, change: NewChange): Promise<void> {
  return enqueueChanges(transaction, [change]);
}

/**
 * Puts `change` at the queue position of the first of `changeIds`, and removes them all. None of
 * them may be on its way to the server: each is stopped, or queued behind a stopped change.
 */
export async function replaceChanges(
  transaction: Transaction,
  changeIds: readonly string[],
  change: NewChange,
): Promise<void> {
  const replacedChanges = await getChangesByIds(transaction, changeIds);
  // The second tap of a double tap finds nothing left to replace.
  if (replacedChanges.length > 0) {
    await deleteChanges(transaction, changeIds);
    await addChange(transaction, change, replacedChanges[0].sequence);
    await refreshRecords(transaction, [change.entityId]);
  }
}

/** A change of the entity that was never created is undone. A reference to it can be corrected. */
async function stopDependents(
  transaction: Transaction,
  removedChange: PendingChange,
): Promise<void> {
  if (removedChange.createdId === null) {
    return;
  }
  const dependents = (await getChanges(transaction)).filter(
    change => change.state !== 'undone' && dependsOn(change, removedChange),
  );
  for (const dependent of dependents) {
    await updateDelivery(transaction, dependent, {
      state: dependent.entityId === removedChange.entityId ? 'undone' : 'invalid',
      attempts: dependent.attempts,
      nextAttemptAt: null,
      error: DEPENDENCY_REMOVED,
    });
  }
}

export async function updateDelivery(
  transaction: Transaction,
  change: PendingChange,
  delivery: DeliveryState,
): Promise<void> {
  await saveDeliveryState(transaction, change.id, delivery);
  if (delivery.state === 'undone') {
    await stopDependents(transaction, change);
  }
  if (delivery.state !== change.state) {
    await refreshRecords(transaction, [change.entityId]);
  }
}

/** Removes a change with its local effect. */
export async function removeChange(transaction: Transaction, changeId: string): Promise<void> {
  const change = await getChange(transaction, changeId);
  if (change) {
    await deleteChanges(transaction, [changeId]);
    await stopDependents(transaction, change);
    await refreshRecords(transaction, [change.entityId]);
  }
}

/** Moves queued and later changes past a version that the user's own action produced. */
export async function applyOwnVersion(
  transaction: Transaction,
  recordId: string,
  { previousVersion, version }: Pick<ChangeResult, 'previousVersion' | 'version'>,
): Promise<void> {
  if (
    typeof previousVersion === 'number' &&
    typeof version === 'number' &&
    version > previousVersion
  ) {
    const step = { recordId, previousVersion, version };
    await rebaseChanges(transaction, step);
    await saveOwnVersion(transaction, step);
  }
}
