import type { Agenda, BusinessRecord } from '../api/generated';
import type { RecordRow } from '../repositories/recordRows';
import type { ChangeWithBase, PendingChange } from '../types/changes';
import { locationSchema } from '../utils/fieldValidation';
import { getSyncState } from '../utils/syncState';
import { getChangeKind } from './changeKinds';
import { applyRecordChange, isRecordChange } from './changeKinds/recordChanges';

function applyChange(record: BusinessRecord, change: PendingChange): BusinessRecord {
  if (isRecordChange(change)) {
    return applyRecordChange(record, change);
  }
  return getChangeKind(change.kind).applyToRecord?.(record, change) ?? record;
}

/** Mirrors the server: the barcode and the position follow the first field of their type. */
function deriveIndexedValues(
  record: BusinessRecord,
  agenda: Agenda | undefined,
): Pick<BusinessRecord, 'barcode' | 'lat' | 'lng'> {
  const [barcode, location] = ['barcode', 'location'].map(type => {
    const field = agenda?.fieldDefs.find(candidate => candidate.type === type);
    return field && record.values[field.key];
  });
  const position = locationSchema.safeParse(location).data;
  return {
    barcode: typeof barcode === 'string' ? barcode : null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}

/** Stands in for a record that the server does not have, whether not yet or no longer. */
export function buildAbsentRecord(changes: readonly ChangeWithBase[]): BusinessRecord | null {
  const baseRecord = changes.find(isRecordChange)?.baseRecord;
  return baseRecord ? { ...baseRecord, deleted: true } : null;
}

/** Applies a record's queued changes to its server version. Returns null when no row is needed. */
export function buildRecordRow(
  serverRecord: BusinessRecord | null,
  queuedChanges: readonly ChangeWithBase[],
  agendas: ReadonlyMap<string, Agenda>,
): RecordRow | null {
  const changes = queuedChanges.filter(change => change.state !== 'undone');
  if (changes.length === 0) {
    return serverRecord && !serverRecord.deleted
      ? { serverRecord, displayedRecord: serverRecord, syncState: 'synced' }
      : null;
  }
  const initialRecord = serverRecord ?? buildAbsentRecord(changes);
  if (!initialRecord) {
    return null;
  }
  const record = changes.reduce(applyChange, initialRecord);
  // A pending change may cover values of a newer server version. The user has then not seen that
  // version, so their next change must not be based on it.
  const version = Math.min(
    record.version,
    ...changes.map(change => change.baseVersion ?? Infinity),
  );
  return {
    serverRecord,
    displayedRecord: {
      ...record,
      ...deriveIndexedValues(record, agendas.get(record.agendaId)),
      version,
    },
    syncState: getSyncState(changes),
  };
}
