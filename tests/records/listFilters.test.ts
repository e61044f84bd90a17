import { EMPTY_FILTERS, toRecordFilter } from '../../src/screens/recordList/listFilters';

test('a date range covers its first and last local day in full', () => {
  const date = { from: '2027-03-01', to: '2027-03-28' };

  expect(toRecordFilter({ ...EMPTY_FILTERS, date })).toEqual({
    updatedFrom: new Date(2027, 2, 1).getTime(),
    updatedTo: new Date(2027, 2, 29).getTime(),
  });
});

test('the last 7 days include today', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 0, 30) });

  expect(toRecordFilter({ ...EMPTY_FILTERS, date: 'last7Days' })).toEqual({
    updatedFrom: new Date(2027, 0, 3).getTime(),
  });
});
