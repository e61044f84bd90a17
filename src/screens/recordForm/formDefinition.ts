import type { Agenda, FieldDef } from '../../api/generated';
import type { RecordDraft } from '../../hooks/useRecordDrafts';
import type { PendingChange } from '../../types/changes';
import { isEditableField } from '../../utils/fieldValidation';
import { isPaymentLocked } from '../../utils/payments';
import { MONEY_FIELD_KEYS } from '../../utils/recordFields';
import { flattenPatch, isFieldWritable, type FlatPatch } from '../../utils/recordPatch';
import { toInput, type FormDefinition } from './formSchema';

/** What the form opened on. It does not follow later syncs, so typed input is never replaced. */
export interface FormSubject extends Pick<RecordDraft, 'recordId' | 'baseRecord' | 'barcode'> {
  agenda: Agenda;
  /** The refused create or update that saving replaces. */
  refusedEdit?: PendingChange;
  /** The record of a restored draft has been deleted or revoked since. */
  isRecordRemoved?: boolean;
}

function getOperation({ baseRecord, refusedEdit }: FormSubject): 'create' | 'update' {
  return !baseRecord || refusedEdit?.kind === 'createRecord' ? 'create' : 'update';
}

export function canSaveForm(subject: FormSubject): boolean {
  return getOperation(subject) === 'create' ? subject.agenda.canCreate : subject.agenda.canUpdate;
}

function canEditField(subject: FormSubject, field: FieldDef): boolean {
  const { agenda, baseRecord } = subject;
  const operation = getOperation(subject);
  const isLocked =
    baseRecord && isPaymentLocked(baseRecord) && MONEY_FIELD_KEYS.includes(field.key);
  return isEditableField(field) && isFieldWritable(agenda, field.key, operation) && !isLocked;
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
