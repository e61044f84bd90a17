import type { Agenda, FieldDef } from '../api/generated';
import { isEmptyValue, TITLE_RULES } from './fieldValidation';

export type FieldValues = Record<string, unknown>;

interface FieldSection {
  title: string | null;
  fields: FieldDef[];
}

export const MONEY_FIELD_KEYS = ['amount', 'currency'];

const FIELD_DEFAULTS = {
  required: false,
  maxLength: null,
  options: null,
  section: null,
  readOnly: false,
  multiline: false,
  showInSummary: false,
  referenceAgendaId: null,
  columns: null,
};

/** Returns the agenda's fields, preceded by definitions for the record's own title and status. */
export function getRecordFields(
  agenda: Agenda,
  labels: { title: string; status: string },
): FieldDef[] {
  const statusValues = agenda.statuses.map(status => status.value);
  return [
    { ...FIELD_DEFAULTS, ...TITLE_RULES, key: 'title', label: labels.title },
    {
      ...FIELD_DEFAULTS,
      key: 'status',
      label: labels.status,
      type: 'choice',
      required: true,
      options: statusValues,
      readOnly: !agenda.canEditStatus || statusValues.length === 0,
    },
    ...agenda.fieldDefs,
  ];
}

/** Groups `fields` by section, in the order of each section's first field. */
export function groupFieldsBySection(fields: FieldDef[]): FieldSection[] {
  const titles = new Set(fields.map(field => field.section));
  return [...titles].map(title => ({
    title,
    fields: fields.filter(field => field.section === title),
  }));
}

/** Falls back to `status` itself when the agenda no longer defines it. */
export function getStatusLabel(agenda: Agenda, status: string): string {
  return agenda.statuses.find(({ value }) => value === status)?.label ?? status;
}

/** Returns the currency of the record's `amount` field, if it has both. */
export function getAmountCurrency(values: FieldValues): string | undefined {
  return typeof values.amount === 'number' && typeof values.currency === 'string'
    ? values.currency
    : undefined;
}

export function isSummaryField(field: FieldDef): boolean {
  return field.showInSummary && field.type !== 'table';
}

/** Returns the fields that have a value to show. The currency is shown as part of the amount. */
export function getFilledFields(agenda: Agenda, values: FieldValues): FieldDef[] {
  return agenda.fieldDefs.filter(
    ({ key }) => !isEmptyValue(values[key]) && !(key === 'currency' && getAmountCurrency(values)),
  );
}
