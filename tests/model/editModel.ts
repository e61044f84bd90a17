import type { LoggedEvent } from '../../src/api/generated';
import type { PendingChange, RecordPatch } from '../../src/types/changes';

/** What a user saved. Its marker is unique within the record, and shows in the event log. */
interface SavedEdit {
  userId: string;
  recordId: string;
  marker: string;
  /** The values that had been on the user's screen by then. */
  seenValues: ReadonlySet<unknown>;
  isDiscarded?: boolean;
}

/** The title, note and location of each seeded record. */
export const INITIAL_VALUE = 'initial';

const DELETE_ACTION = 'delete';

/** A delete or an agenda action carries no value, so a user runs each at most once on a record. */
export function getActionMarker(userId: string, actionId: unknown = DELETE_ACTION) {
  return `${actionId} by ${userId}`;
}

/** Returns the title and the note that the last of `patches` leave. */
export function listTextMarkers(...patches: RecordPatch[]) {
  const title = patches.map(patch => patch.title).findLast(Boolean);
  const note = patches.map(patch => patch.values?.note).findLast(Boolean);
  return [title, note].filter(marker => typeof marker === 'string');
}

export function listChangeMarkers(userId: string, change: PendingChange): string[] {
  switch (change.kind) {
    case 'createRecord':
    case 'updateRecord':
      return listTextMarkers(change.payload);
    case 'deleteRecord':
      return [getActionMarker(userId)];
    case 'agendaAction':
      return [getActionMarker(userId, change.payload.actionId)];
    case 'taskAction':
      return [change.payload.comment!];
    case 'transfer':
      return [change.payload.toLocation];
    default:
      throw new Error(`No command queues a change of kind ${change.kind}.`);
  }
}

function listEventMarkers({ type, userId, newValues }: LoggedEvent): unknown[] {
  switch (type) {
    case 'record.deleted':
    case 'record.action':
      return [getActionMarker(userId, newValues.actionId)];
    case 'task.approved':
      return [newValues.comment];
    case 'asset.transferred':
      return [(newValues as RecordPatch).values?.location];
    default:
      return listTextMarkers(newValues);
  }
}

/** What the users did and saw, kept apart from the app's own state. Each check returns its violations. */
export class EditModel {
  /** In the order of their creation. */
  readonly recordIds = new Set<string>();
  private edits: SavedEdit[] = [];
  private markerCount = 0;

  createMarker(prefix: string) {
    this.markerCount += 1;
    return `${prefix} ${this.markerCount}`;
  }

  findEdit(recordId: string | null, marker: unknown) {
    return this.edits.find(edit => edit.recordId === recordId && edit.marker === marker);
  }

  /** Saving a marker again, as the resolver does, replaces its earlier entry. */
  saveEdit(edit: SavedEdit) {
    const earlierEdit = this.findEdit(edit.recordId, edit.marker);
    this.edits = [...this.edits.filter(other => other !== earlierEdit), edit];
    this.recordIds.add(edit.recordId);
  }

  discardEdits(recordId: string, markers: string[]) {
    markers.forEach(marker => (this.findEdit(recordId, marker)!.isDiscarded = true));
  }

  /** Each edit is applied once or listed. A discarded one may have reached the server before. */
  findLostOrRepeatedEdits(events: LoggedEvent[], queues: Map<string, PendingChange[]>) {
    return this.edits.flatMap(({ userId, recordId, marker, isDiscarded }) => {
      const recordEvents = events.filter(event => event.recordId === recordId);
      const appliedCount = recordEvents.filter(event =>
        listEventMarkers(event).includes(marker),
      ).length;
      const listedCount = queues
        .get(userId)!
        .filter(
          change =>
            change.entityId === recordId && listChangeMarkers(userId, change).includes(marker),
        ).length;
      const count = appliedCount + listedCount;
      // Of two users who delete the same record, only the first causes an event.
      const isRedundantDelete =
        marker === getActionMarker(userId) &&
        recordEvents.some(event => event.type === 'record.deleted');
      return count === 1 || (count === 0 && (isDiscarded || isRedundantDelete))
        ? []
        : [{ marker, appliedCount, listedCount }];
    });
  }

  /** Replays the event log. Each author must have seen, or written, the values that their event met. */
  findUnseenOverwrites(events: LoggedEvent[]) {
    return events.flatMap((event, index) => {
      const earlierEvents = events
        .slice(0, index)
        .filter(other => other.recordId === event.recordId);
      const currentValues =
        event.type === 'asset.transferred'
          ? [(event.oldValues as RecordPatch).values?.location]
          : listTextMarkers(...earlierEvents.map(other => other.newValues));
      return listEventMarkers(event).flatMap(marker => {
        const { seenValues } = this.findEdit(event.recordId, marker)!;
        return currentValues
          .filter(
            value =>
              !seenValues.has(value) &&
              this.findEdit(event.recordId, value)?.userId !== event.userId,
          )
          .map(unseenValue => ({ marker, unseenValue }));
      });
    });
  }
}
