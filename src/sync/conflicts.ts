import isEqual from 'fast-deep-equal';
import type { Agenda, BusinessRecord } from '../api/generated';
import type { SqlReader } from '../database/database';
import { getAgenda } from '../repositories/agendas';
import { getEntityChanges } from '../repositories/pendingChanges';
import { getRecordIncludingHidden, getServerRecord } from '../repositories/records';
import type { RecordChangeWithBase } from '../types/changes';
import type { Conflict, ConflictField, ConflictSide } from '../types/conflicts';
import { isFieldWritable } from '../utils/fieldRights';
import { type FlatPatch, flattenPatch } from '../utils/recordPatch';
import { buildAbsentRecord } from './displayedRecord';
import { mergePatches, selectEditsFrom } from './recordEdits';

function preselectSide({
  base,
  mine,
  theirs,
  isLocked,
}: Omit<ConflictField, 'preselectedSide'>): ConflictSide | null {
  if (isLocked || isEqual(mine, base)) {
    return 'theirs';
  }
  return isEqual(theirs, base) ? 'mine' : null;
}

function compareFields(
  agenda: Agenda,
  edits: RecordChangeWithBase[],
  theirRecord: BusinessRecord,
): ConflictField[] {
  const base = flattenPatch(edits[0].baseRecord ?? {});
  const mine: FlatPatch = { ...base, ...mergePatches(edits.map(edit => edit.payload)) };
  const theirs = flattenPatch(theirRecord);
  return ['title', 'status', ...agenda.fieldDefs.map(field => field.key)]
    .map(key => ({
      key,
      base: base[key] ?? null,
      mine: mine[key] ?? null,
      theirs: theirs[key] ?? null,
      isLocked: !isFieldWritable(agenda, key, theirRecord),
    }))
    .filter(field => !isEqual(field.mine, field.theirs))
    .map(field => ({ ...field, preselectedSide: preselectSide(field) }));
}

function getConflictType(edits: RecordChangeWithBase[], theirs: BusinessRecord): Conflict['type'] {
  if (edits.at(-1)?.kind === 'deleteRecord') {
    return 'deletedByMe';
  }
  return theirs.deleted ? 'deletedByThem' : 'fields';
}

/** Compares the record's pending edits with the server's version. Returns null without a conflict. */
export async function getConflict(reader: SqlReader, recordId: string): Promise<Conflict | null> {
  const edits = selectEditsFrom(await getEntityChanges(reader, [recordId]), 'conflict');
  const record = await getRecordIncludingHidden(reader, recordId);
  const theirs = (await getServerRecord(reader, recordId)) ?? buildAbsentRecord(edits);
  const agenda = record && (await getAgenda(reader, record.agendaId));
  if (edits.length === 0 || !record || !theirs || !agenda) {
    return null;
  }
  return {
    type: getConflictType(edits, theirs),
    record,
    theirs,
    fields: compareFields(agenda, edits, theirs),
    edits: edits[0].error?.edits ?? [],
    changeIds: edits.map(edit => edit.id),
  };
}
