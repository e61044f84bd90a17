import { createInstance } from 'i18next';

import { formats as czechFormats } from '../../src/i18n/locales/cs/formats';
import { formats as englishFormats } from '../../src/i18n/locales/en/formats';
import { createFormatters } from '../../src/utils/formatters';

const i18n = createInstance();
const english = createFormatters('en', i18n.getFixedT('en', 'formats'));
const czech = createFormatters('cs', i18n.getFixedT('cs', 'formats'));

beforeAll(async () => {
  await i18n.init({
    resources: { en: { formats: englishFormats }, cs: { formats: czechFormats } },
  });
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });
});

test.each([
  ['just now', new Date(2027, 0, 9, 9, 45)],
  ['5 min ago', new Date(2027, 0, 9, 9, 36)],
  ['11 h ago', new Date(2027, 0, 8, 22, 0)],
  ['yesterday', new Date(2027, 0, 8, 7, 0)],
  ['3 days ago', new Date(2027, 0, 6, 23, 0)],
  ['24 Dec 2026', new Date(2026, 11, 24)],
])('formats a relative time as "%s"', (expected, instant) => {
  expect(english.formatRelativeTime(instant)).toBe(expected);
});

test('a date-only value is formatted in each language', () => {
  expect(english.formatDate('2027-03-01')).toBe('1 March 2027');
  expect(czech.formatDate('2027-03-01')).toBe('1. března 2027');
});

test('an amount follows the conventions of each language', () => {
  expect(english.formatAmount(12480, 'CZK')).toBe('CZK\u00a012,480.00');
  expect(czech.formatAmount(12480, 'CZK')).toBe('12\u00a0480,00\u00a0Kč');
});

test("a record's amount shows every decimal that a card payment charges", () => {
  expect(english.formatAmount(12.345, 'IQD')).toBe('IQD\u00a012.345');
});

test('money in minor units is shown in major units', () => {
  expect(english.formatMoney({ amountMinor: 1999, currency: 'CZK' })).toBe('CZK\u00a019.99');
});

test('an amount with a malformed currency code is still shown', () => {
  expect(english.formatAmount(12.5, 'Kč')).toBe('12.5 Kč');
});

test('a number keeps all of its decimals', () => {
  expect(english.formatNumber(1234.56789)).toBe('1,234.56789');
});

test.each([
  [0, '0\u00a0B'],
  [412_300, '412\u00a0kB'],
  [999_700, '1\u00a0MB'],
  [2_450_000, '2.45\u00a0MB'],
])('formats %d bytes as "%s"', (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});
