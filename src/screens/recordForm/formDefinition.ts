import type { Agenda, BusinessRecord, FieldDef } from '../../api/generated';
import type { RecordDraft } from '../../hooks/useRecordDrafts';
import type { PendingChange } from '../../types/changes';
import { isFieldWritable } from '../../utils/fieldRights';
import { isEditableField } from '../../utils/fieldValidation';
import { flattenPatch, type FlatPatch } from '../../utils/recordPatch';
import { toInput, type FormDefinition } from './formSchema';

/** What the form opened on. It does not follow later syncs, so typed input is never replaced. */
export interface FormSubject extends Pick<RecordDraft, 'recordId' | 'baseRecord' | 'barcode'> {
  agenda: Agenda;
  /** The refused create or update that saving replaces. */
  refusedEdit?: PendingChange;
  /** The record of a restored draft has been deleted or revoked since. */
  isRecordRemoved?: boolean;
}

/** Returns the record that saving updates, or null when saving creates one. */
function getExistingRecord({ baseRecord, refusedEdit }: FormSubject): BusinessRecord | null {
  return refusedEdit?.kind === 'createRecord' ? null : baseRecord;
}

export function canSaveForm(subject: FormSubject): boolean {
  return getExistingRecord(subject) ? subject.agenda.canUpdate : subject.agenda.canCreate;
}

/** Whether saving leaves out the refused edit's amount, which a payment still locks. */
export function isRefusedAmountLocked({ agenda, baseRecord, refusedEdit }: FormSubject): boolean {
  return (
    refusedEdit?.error?.code === 'payment_in_progress' &&
    !isFieldWritable(agenda, 'amount', baseRecord)
  );
}

function canEditField(subject: FormSubject, field: FieldDef): boolean {
  return (
    isEditableField(field) && isFieldWritable(subject.agenda, field.key, getExistingRecord(subject))
  );
}

function getInitialValues({ agenda, baseRecord, barcode }: FormSubject): FlatPatch {
  if (baseRecord) {
    return flattenPatch(baseRecord);
  }
  const barcodeField = agenda.fieldDefs.find(field => field.type === 'barcode' && !field.readOnly);
  return {
    status: agenda.statuses.at(0)?.value,
    ...(barcodeField && { [barcodeField.key]: barcode }),
  };
}

export function buildFormDefinition(
  subject: FormSubject,
  recordFields: FieldDef[],
  locale: string,
): FormDefinition {
  const values = getInitialValues(subject);
  const fields = recordFields.filter(field => canEditField(subject, field));
  return {
    fields,
    initialInputs: fields.map(field => toInput(field, values[field.key], locale)),
    isNewRecord: subject.baseRecord === null,
    locale,
  };
}
