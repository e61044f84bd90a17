import type { Rejection } from '../../api/generated';
import { selectUnblockedChanges } from '../../sync/pushPlan';
import type { PendingChange } from '../../types/changes';

export type QueueItem = { key: string } & (
  | { type: 'attentionHeader'; failedChangeIds: string[] }
  | { type: 'stopped'; change: PendingChange }
  | { type: 'rejection'; rejection: Rejection }
  | { type: 'waitingHeader' }
  | {
      type: 'waiting';
      change: PendingChange;
      isBlocked: boolean;
      isFirst: boolean;
      isLast: boolean;
    }
);

function buildAttentionItems(changes: PendingChange[], rejections: Rejection[]): QueueItem[] {
  // The resolver handles all of a record's edits at once, so a record is listed once.
  const conflictsByRecord = new Map(
    changes.filter(({ state }) => state === 'conflict').map(change => [change.entityId, change]),
  );
  const otherStoppedChanges = changes.filter(
    ({ state }) => state !== 'waiting' && state !== 'conflict',
  );
  const items = [
    ...[...conflictsByRecord.values(), ...otherStoppedChanges].map((change): QueueItem => ({
      type: 'stopped',
      key: change.id,
      change,
    })),
    ...rejections.map((rejection): QueueItem => ({
      type: 'rejection',
      key: `rejection:${rejection.id}`,
      rejection,
    })),
  ];
  const failedChangeIds = changes.filter(({ state }) => state === 'failed').map(({ id }) => id);
  return items.length > 0
    ? [{ type: 'attentionHeader', key: 'attentionHeader', failedChangeIds }, ...items]
    : [];
}

function buildWaitingItems(changes: PendingChange[]): QueueItem[] {
  const unblockedChanges = new Set(selectUnblockedChanges(changes));
  const items = changes
    .filter(({ state }) => state === 'waiting')
    .map((change, index, { length }): QueueItem => ({
      type: 'waiting',
      key: change.id,
      change,
      isBlocked: !unblockedChanges.has(change),
      isFirst: index === 0,
      isLast: index === length - 1,
    }));
  return items.length > 0 ? [{ type: 'waitingHeader', key: 'waitingHeader' }, ...items] : [];
}

/** Lists what needs the user first, then the waiting changes in the order of the queue. */
export function buildQueueItems(changes: PendingChange[], rejections: Rejection[]): QueueItem[] {
  return [...buildAttentionItems(changes, rejections), ...buildWaitingItems(changes)];
}
