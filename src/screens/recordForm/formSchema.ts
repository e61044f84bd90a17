import { z } from 'zod';

import type { FieldDef } from '../../api/generated';
import { ungroupDigits } from '../../utils/barcodes';
import { isEmptyValue, validateFieldValue } from '../../utils/fieldValidation';
import { parseNumber, toNumberInput } from '../../utils/parseNumber';
import type { FlatPatch } from '../../utils/recordPatch';

/** `inputs[i]` belongs to `fields[i]`. React Hook Form would read a dot in a field key as a path. */
export interface FormValues {
  inputs: unknown[];
}

export interface FormDefinition {
  fields: FieldDef[];
  /** The inputs before the user changed anything. */
  initialInputs: unknown[];
  isNewRecord: boolean;
  locale: string;
}

/** Contact apps wrap a copied phone number in invisible text direction marks. */
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** Converts a stored value to the value of its input. */
export function toInput(field: FieldDef, value: unknown, locale: string): unknown {
  if (field.type === 'boolean') {
    return value === true;
  }
  return typeof value === 'number' ? toNumberInput(value, locale) : value || null;
}

function normalizeText(field: FieldDef, text: string): string {
  switch (field.type) {
    case 'phone':
      return text
        .replace(DIRECTION_MARK_PATTERN, '')
        .replace(/\s/g, ' ')
        .replace(/[‐‑–]/g, '-')
        .trim();
    case 'barcode':
      return ungroupDigits(text.trim());
    default:
      return text.trim().normalize('NFC');
  }
}

function parseInput(
  field: FieldDef,
  input: unknown,
  locale: string,
): { value?: unknown; error?: string } {
  if (isEmptyValue(input)) {
    return { value: null };
  }
  if (typeof input !== 'string') {
    return { value: input };
  }
  return field.type === 'number'
    ? parseNumber(input, locale)
    : { value: normalizeText(field, input) };
}

/** Returns the inputs that differ from the initial ones, by field key. */
export function getChangedInputs(
  { fields, initialInputs }: FormDefinition,
  inputs: unknown[],
): Record<string, unknown> {
  const entries = fields.map((field, index) => [field.key, inputs[index]] as const);
  return Object.fromEntries(
    entries.filter(
      ([, input], index) => JSON.stringify(input) !== JSON.stringify(initialInputs[index]),
    ),
  );
}

/**
 * Builds the schema that turns the inputs into what is saved: the filled values of a new record, or
 * the changed values of an existing one. An issue's message is a field error code.
 */
export function buildFormSchema(definition: FormDefinition): z.ZodType<FlatPatch, FormValues> {
  const { fields, isNewRecord, locale } = definition;
  return z.object({ inputs: z.array(z.unknown()) }).transform(({ inputs }, context) => {
    const changedInputs = getChangedInputs(definition, inputs);
    const patch: FlatPatch = {};
    fields.forEach((field, index) => {
      const { value, error: parseError } = parseInput(field, inputs[index], locale);
      const isSaved = isNewRecord ? value !== null : Object.hasOwn(changedInputs, field.key);
      // An untouched value from the main system may break the app's rules and must not block an edit.
      const errorCode =
        (isSaved || value === null) && (parseError ?? validateFieldValue(field, value));
      if (errorCode) {
        context.addIssue({ code: 'custom', message: errorCode, path: ['inputs', index] });
      } else if (isSaved) {
        patch[field.key] = value;
      }
    });
    return patch;
  });
}
