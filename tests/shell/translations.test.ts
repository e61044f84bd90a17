import { createI18n } from '../../src/i18n/createI18n';
import * as cs from '../../src/i18n/locales/cs';
import * as en from '../../src/i18n/locales/en';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getBaseKeys(texts: object) {
  return new Set(flattenTexts(texts).map(([key]) => key.replace(PLURAL_SUFFIX, '')));
}

/** Leaves out `count`, which a singular form may spell as a word. */
function getPlaceholders(texts: object) {
  return new Set(
    flattenTexts(texts).flatMap(([key, text]) =>
      [...text.matchAll(/{{(?!count\b)(\w+)/g)].map(
        ([, name]) => `${key.replace(PLURAL_SUFFIX, '')}: ${name}`,
      ),
    ),
  );
}

test('English and Czech have the same keys', () => {
  expect(getBaseKeys(cs)).toEqual(getBaseKeys(en));
});

test('English and Czech use the same placeholders', () => {
  expect(getPlaceholders(cs)).toEqual(getPlaceholders(en));
});

test.each([
  ['en', en],
  ['cs', cs],
])('each plural text has every form of the language %s', (language, texts) => {
  const keys = flattenTexts(texts).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)));

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test.each([
  [1, '1 konflikt'],
  [3, '3 konflikty'],
  [5, '5 konfliktů'],
  [1200, '1\u00a0200 konfliktů'],
])('Czech selects the plural form for %d', (count, expectedText) => {
  expect(createI18n('cs').t('sync:badge.conflicts', { count })).toBe(expectedText);
});

test.each([
  ['9:20', 'v\u00a09:20'],
  ['2:00', 've\u00a02:00'],
  ['14:05', 've\u00a014:05'],
  ['15:00', 'v\u00a015:00'],
  ['21:30', 've\u00a021:30'],
])('Czech selects the preposition for the time %s', (time, expectedText) => {
  expect(createI18n('cs').t('formats:atTime', { time })).toBe(expectedText);
});

test('Czech joins a one-letter word to the next word', () => {
  expect(createI18n('cs').t('records:list.search')).toBe('Hledat v\u00a0agendě');
});

test('a record title that looks like markup or a translation key stays text', () => {
  const name = '<b>R&D</b> {{name}} $t(common:cancel)';

  expect(createI18n('en').t('sync:titles.updateRecord', { name })).toBe(`Edit of ${name}`);
});
