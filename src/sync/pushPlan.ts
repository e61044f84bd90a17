import type { PendingChange, RecordChange } from '../types/changes';
import { getTimeUntilDue } from './backoff';

const MAX_BATCH_SIZE = 500;

/** Far below the server's 10 MB, so that a batch fits the request timeout on a slow connection. */
const MAX_BATCH_PAYLOAD_LENGTH = 300_000;

function listPrerequisiteIds(change: PendingChange): string[] {
  return [change.entityId, ...change.requiredIds];
}

export function dependsOn(change: PendingChange, other: PendingChange): boolean {
  return (
    other.sequence < change.sequence &&
    listPrerequisiteIds(change).some(id => id === other.createdId)
  );
}

/** An upload is outside its parent's order, so a failing photo never delays an edit. */
export function isOrdered(change: PendingChange): boolean {
  return change.kind !== 'upload';
}

/**
 * A fix keeps the queue position of the change that it replaces, so it can refer to a later create.
 * It waits only for an unblocked one, because a blocked one may be waiting for the fix.
 */
function omitForwardReferences(unblockedChanges: readonly PendingChange[]): PendingChange[] {
  const createdIds = new Set(unblockedChanges.map(change => change.createdId));
  return unblockedChanges.filter(
    ({ createdId, requiredIds }) => !requiredIds.some(id => id !== createdId && createdIds.has(id)),
  );
}

/** Returns the waiting changes that no other change in `queue` blocks. */
export function selectUnblockedChanges(queue: readonly PendingChange[]): PendingChange[] {
  const uncreatedIds = new Set<string>();
  const blockedEntityIds = new Set<string>();
  const unblockedChanges: PendingChange[] = [];
  for (const change of queue.filter(({ state }) => state !== 'undone')) {
    const isBlocked =
      (isOrdered(change) && blockedEntityIds.has(change.entityId)) ||
      listPrerequisiteIds(change).some(id => uncreatedIds.has(id));
    if (change.state === 'waiting' && !isBlocked) {
      unblockedChanges.push(change);
    }
    if (isOrdered(change)) {
      blockedEntityIds.add(change.entityId);
    }
    if (change.createdId !== null) {
      uncreatedIds.add(change.createdId);
    }
  }
  return omitForwardReferences(unblockedChanges);
}

export function selectDueChanges(queue: readonly PendingChange[]): PendingChange[] {
  return selectUnblockedChanges(queue).filter(change => getTimeUntilDue(change, Date.now()) === 0);
}

/** A change that has failed goes alone and last, so that it cannot fail the others again. */
export function selectBatch(changes: readonly RecordChange[]): RecordChange[] {
  const batch: RecordChange[] = [];
  let payloadLength = 0;
  for (const change of changes.filter(({ attempts }) => attempts === 0)) {
    if (batch.length === MAX_BATCH_SIZE || payloadLength > MAX_BATCH_PAYLOAD_LENGTH) {
      break;
    }
    batch.push(change);
    payloadLength += JSON.stringify(change.payload).length;
  }
  return batch.length > 0 ? batch : changes.slice(0, 1);
}
