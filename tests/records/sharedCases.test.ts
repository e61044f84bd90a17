import cases from '../../server/tests/cases/validation.json';
import { validateFieldValue, type FieldRules } from '../../src/utils/fieldValidation';
import { foldAccents } from '../../src/utils/foldAccents';

test.each(cases.fieldValidation)('$name', ({ field, value, error }) => {
  expect(validateFieldValue(field as FieldRules, value)).toBe(error);
});

test.each(cases.accentFolding)('folds $input to $expected', ({ input, expected }) => {
  expect(foldAccents(input)).toBe(expected);
});
