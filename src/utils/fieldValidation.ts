import { z } from 'zod';

import type { Agenda, FieldDef } from '../api/generated';
import type { RecordPatch } from '../types/changes';
import { isDateOnly } from './dateOnly';
import { isWebUrl } from './links';
import { hasSupportedPrecision } from './parseNumber';
import { flattenPatch } from './recordPatch';

/** The part of a field definition that validation reads. */
export type FieldRules = Pick<FieldDef, 'type'> &
  Partial<Pick<FieldDef, 'required' | 'maxLength' | 'options'>>;

/** Error codes by field key, as in the server's `fieldErrors`. */
export type FieldErrors = Record<string, string>;

export const TITLE_RULES = { type: 'text', required: true, maxLength: 200 } satisfies FieldRules;

export const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative().nullish(),
  takenAt: z.iso.datetime({ offset: true }).nullish(),
});

export type LocationValue = z.infer<typeof locationSchema>;

const EDITABLE_TYPES = new Set([
  'text',
  'number',
  'date',
  'choice',
  'phone',
  'email',
  'url',
  'location',
  'barcode',
  'boolean',
  'user',
  'reference',
]);

const PHONE_PATTERN = /^(?=.*\d)[\d+ -]{6,20}$/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

/** Returns the schema of a non-empty value and the error code for a value that fails it. */
function buildTypeRule(field: FieldRules): [schema: z.ZodType, errorCode: string] {
  switch (field.type) {
    case 'number':
      return [z.number().refine(hasSupportedPrecision), 'invalid_number'];
    case 'date':
      return [z.string().refine(isDateOnly), 'invalid_date'];
    case 'choice':
      return [z.enum(field.options ?? []), 'invalid_choice'];
    case 'phone':
      return [z.string().regex(PHONE_PATTERN), 'invalid_phone'];
    case 'email':
      return [z.string().regex(EMAIL_PATTERN), 'invalid_email'];
    case 'url':
      return [z.string().refine(isWebUrl), 'invalid_url'];
    case 'location':
      return [locationSchema, 'invalid_location'];
    case 'boolean':
      return [z.boolean(), 'invalid_value'];
    default:
      return [z.string(), 'invalid_value'];
  }
}

/** False for read-only fields, line items and types that this version of the app does not know. */
export function isEditableField(field: FieldDef): boolean {
  return !field.readOnly && EDITABLE_TYPES.has(field.type);
}

export function isEmptyValue(value: unknown): boolean {
  return (
    value === null || value === undefined || (typeof value === 'string' && value.trim() === '')
  );
}

/** Returns the error code that the server would give `value`, or null when it is valid. */
export function validateFieldValue(field: FieldRules, value: unknown): string | null {
  if (isEmptyValue(value)) {
    return field.required ? 'required' : null;
  }
  const [schema, errorCode] = buildTypeRule(field);
  if (!schema.safeParse(value).success) {
    return errorCode;
  }
  const isTooLong = typeof value === 'string' && [...value].length > (field.maxLength ?? Infinity);
  return isTooLong ? 'too_long' : null;
}

/** Validates every writable field for a create, and only the keys present in `input` for an update. */
export function validateRecordInput(
  agenda: Agenda,
  input: RecordPatch,
  operation: 'create' | 'update',
): FieldErrors {
  const values = flattenPatch(input);
  const fields: (FieldRules & { key: string })[] = [
    { key: 'title', ...TITLE_RULES },
    { key: 'status', type: 'choice', options: agenda.statuses.map(status => status.value) },
    ...agenda.fieldDefs.filter(isEditableField),
  ];
  const errors: FieldErrors = {};
  for (const field of fields) {
    const value = values[field.key];
    const errorCode =
      operation === 'update' && value === undefined ? null : validateFieldValue(field, value);
    if (errorCode) {
      errors[field.key] = errorCode;
    }
  }
  return errors;
}
