import type { Agenda, FieldDef } from '../../api/generated';
import type { RecordDraft } from '../../hooks/useRecordDrafts';
import type { PendingChange } from '../../types/changes';
import { isEditableField } from '../../utils/fieldValidation';
import { isPaymentLocked } from '../../utils/payments';
import { getRecordFields } from '../../utils/recordFields';
import { flattenPatch, isFieldWritable, type FlatPatch } from '../../utils/recordPatch';
import { toInput, type FormDefinition } from './formSchema';

/** What the form opened on. It does not follow later syncs, so typed input is never replaced. */
export interface FormSubject extends Pick<RecordDraft, 'recordId' | 'baseRecord' | 'barcode'> {
  agenda: Agenda;
  /** The refused create or update that saving replaces. */
  refusedEdit?: PendingChange;
}

const PAYMENT_FIELD_KEYS = ['amount', 'currency'];

function canEditField({ agenda, baseRecord, refusedEdit }: FormSubject, field: FieldDef): boolean {
  const operation = !baseRecord || refusedEdit?.kind === 'createRecord' ? 'create' : 'update';
  const isLocked =
    baseRecord && isPaymentLocked(baseRecord) && PAYMENT_FIELD_KEYS.includes(field.key);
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
  labels: { title: string; status: string },
  locale: string,
): FormDefinition {
  const values = getInitialValues(subject);
  const fields = getRecordFields(subject.agenda, labels).filter(field =>
    canEditField(subject, field),
  );
  return {
    fields,
    initialInputs: fields.map(field => toInput(field, values[field.key], locale)),
    isNewRecord: subject.baseRecord === null,
    locale,
  };
}
