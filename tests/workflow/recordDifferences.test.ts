import { findRecordDifferences, isCellUnchanged } from '../../src/utils/recordDifferences';

test('changed, cleared and added values are listed', () => {
  const oldRecord = { title: 'Pump 7', values: { amount: 100, note: 'Urgent' } };
  const newRecord = { title: 'Pump 8', values: { amount: 100, supplier: 'Morava' } };

  expect(findRecordDifferences(oldRecord, newRecord)).toEqual([
    { key: 'title', before: 'Pump 7', after: 'Pump 8' },
    { key: 'note', before: 'Urgent', after: null },
    { key: 'supplier', before: null, after: 'Morava' },
  ]);
});

test('the order of keys in a value is no difference', () => {
  const oldRecord = { values: { site: { lat: 49, lng: 16 } } };
  const newRecord = { values: { site: { lng: 16, lat: 49 } } };

  expect(findRecordDifferences(oldRecord, newRecord)).toEqual([]);
});

test('a table lists only its differing rows', () => {
  const oldRecord = { values: { lines: [{ price: 1 }, { price: 2 }] } };
  const newRecord = { values: { lines: [{ price: 1 }, { price: 3 }] } };

  expect(findRecordDifferences(oldRecord, newRecord)).toEqual([
    { key: 'lines', before: [{ price: 2 }], after: [{ price: 3 }] },
  ]);
});

test('a duplicated table row is an added row', () => {
  const oldRecord = { values: { lines: [{ price: 1 }] } };
  const newRecord = { values: { lines: [{ price: 1 }, { price: 1 }] } };

  expect(findRecordDifferences(oldRecord, newRecord)).toEqual([
    { key: 'lines', before: [], after: [{ price: 1 }] },
  ]);
});

test.each([
  ['an equal cell of the edited row', [{ price: 5 }], true],
  ['an edited cell', [{ price: 6 }], false],
  ['a cell among several changed rows', [{ price: 5 }, { price: 7 }], false],
])('isCellUnchanged returns the expected value for %s', (_name, after, expected) => {
  expect(isCellUnchanged({ key: 'lines', before: [{ price: 5 }], after }, 'price')).toBe(expected);
});
