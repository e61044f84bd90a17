import { parseNumber, toNumberInput } from '../../src/utils/parseNumber';

test.each([
  ['9,99', 'cs', 9.99],
  ['9.99', 'cs', 9.99],
  ['9,99', 'en', 9.99],
  ['1\u00a0234,50', 'cs', 1234.5],
  ['1.234,50', 'cs', 1234.5],
  ['1,234.50', 'en', 1234.5],
  ['1,234,567', 'en', 1234567],
  ['1,234', 'cs', 1.234],
  ['0,125', 'en', 0.125],
  [' ,5 ', 'cs', 0.5],
  ['12.', 'en', 12],
  ['−7', 'cs', -7],
])('parses "%s" in locale %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toEqual({ value: expected });
});

test.each(['1,2,3', '1 2', '12 kg', '1e3', '0x10', '-', ',', '1234567890123456'])(
  'rejects "%s"',
  text => {
    expect(parseNumber(text, 'cs')).toEqual({ error: 'invalid_number' });
  },
);

test.each([
  ['1,234', 'en'],
  ['1.234', 'cs'],
])('reports "%s" in locale %s as ambiguous', (text, locale) => {
  expect(parseNumber(text, locale)).toEqual({ error: 'ambiguous_number' });
});

describe.each(['en', 'cs'])('toNumberInput in locale %s', locale => {
  test.each([0, 1.234, -1234567.89, 1e-7, 1e21])('round-trips %d', value => {
    expect(parseNumber(toNumberInput(value, locale), locale)).toEqual({ value });
  });
});
