import type { Agenda, BusinessRecord } from '../api/generated';
import type { RecordPatch } from '../types/changes';

/** The title, the status and the field values in one map. No field has the key `title` or `status`. */
export type FlatPatch = Record<string, unknown>;

export function flattenPatch({ title, status, values }: RecordPatch): FlatPatch {
  const entries = Object.entries<unknown>({ title, status, ...values });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export function unflattenPatch({ title, status, ...values }: FlatPatch): RecordPatch {
  return {
    ...(typeof title === 'string' && { title }),
    ...(typeof status === 'string' && { status }),
    ...(Object.keys(values).length > 0 && { values }),
  };
}

export function isEmptyPatch(patch: RecordPatch): boolean {
  return Object.keys(flattenPatch(patch)).length === 0;
}

export function applyPatch(record: BusinessRecord, patch: RecordPatch): BusinessRecord {
  const values = Object.entries({ ...record.values, ...patch.values });
  return {
    ...record,
    title: patch.title ?? record.title,
    status: patch.status ?? record.status,
    values: Object.fromEntries(values.filter(([, value]) => value !== null)),
  };
}

/** Returns the record ids in the reference fields of a record or a patch. */
export function listReferencedIds(
  agenda: Pick<Agenda, 'fieldDefs'> | undefined,
  { values = {} }: RecordPatch,
): string[] {
  return (agenda?.fieldDefs ?? [])
    .filter(field => field.type === 'reference')
    .map(field => values[field.key])
    .filter(value => typeof value === 'string');
}
