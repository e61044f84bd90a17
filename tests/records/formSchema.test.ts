import type { FieldDef } from '../../src/api/generated';
import { buildFormSchema, toInput } from '../../src/screens/recordForm/formSchema';
import { buildField } from './fixtures';

/** Submits a form with one field. Without `storedValue` the form creates a record. */
function submitField(field: FieldDef, input: unknown, storedValue?: unknown) {
  const schema = buildFormSchema({
    fields: [field],
    initialInputs: [toInput(field, storedValue, 'cs')],
    isNewRecord: storedValue === undefined,
    locale: 'cs',
  });
  const result = schema.safeParse({ inputs: [input] });
  return result.success ? result.data : result.error.issues[0].message;
}

test('a new record omits empty fields', () => {
  expect(submitField(buildField('note', 'text'), '  ')).toEqual({});
});

test('a cleared field is saved as null', () => {
  expect(submitField(buildField('note', 'text'), null, 'Old note')).toEqual({ note: null });
});

test('zero is a value, not an empty input', () => {
  expect(submitField(buildField('hours', 'number', { required: true }), '0')).toEqual({ hours: 0 });
});

test('an ambiguous number is an error', () => {
  expect(submitField(buildField('hours', 'number'), '1.234')).toBe('ambiguous_number');
});

test('an untouched invalid value neither blocks the edit nor is sent', () => {
  expect(submitField(buildField('phone', 'phone'), 'ext. 12', 'ext. 12')).toEqual({});
});

test('an untouched empty required field blocks the edit', () => {
  expect(submitField(buildField('town', 'text', { required: true }), null, null)).toBe('required');
});

test('a phone number pasted from a contact app is accepted', () => {
  expect(
    submitField(buildField('phone', 'phone'), '\u202a+420\u00a0000\u00a0111\u2011222\u202c'),
  ).toEqual({ phone: '+420 000 111-222' });
});

test('a barcode typed in groups is saved as a scanner reads it', () => {
  expect(submitField(buildField('code', 'barcode'), '8 590000 000017')).toEqual({
    code: '8590000000017',
  });
});

test('a field key may contain a dot', () => {
  expect(submitField(buildField('party.name', 'text'), 'Kříž')).toEqual({ 'party.name': 'Kříž' });
});
