import type { Agenda, BusinessRecord } from '../api/generated';
import type { RecordPatch } from '../types/changes';
import { isPaymentLocked } from './payments';
import { MONEY_FIELD_KEYS } from './recordFields';
import { type FlatPatch, unflattenPatch } from './recordPatch';

/** After creation, only a transfer changes these fields of an asset. */
const TRANSFERRED_FIELD_KEYS = ['location', 'holderId'];

function isFieldLocked(agenda: Agenda, key: string, record: BusinessRecord): boolean {
  return (
    (agenda.isAsset && TRANSFERRED_FIELD_KEYS.includes(key)) ||
    (MONEY_FIELD_KEYS.includes(key) && isPaymentLocked(record))
  );
}

/** `key` is `title`, `status` or the key of a field. `existingRecord` is null for a create. */
export function isFieldWritable(
  agenda: Agenda,
  key: string,
  existingRecord: BusinessRecord | null,
): boolean {
  if (key === 'title' || key === 'status') {
    return key === 'title' || agenda.canEditStatus;
  }
  if (existingRecord && isFieldLocked(agenda, key, existingRecord)) {
    return false;
  }
  return agenda.fieldDefs.some(
    field => field.key === key && !field.readOnly && field.type !== 'table',
  );
}

export function selectWritableFields(
  agenda: Agenda,
  patch: FlatPatch,
  existingRecord: BusinessRecord | null,
): RecordPatch {
  const entries = Object.entries(patch).filter(([key]) =>
    isFieldWritable(agenda, key, existingRecord),
  );
  return unflattenPatch(Object.fromEntries(entries));
}
