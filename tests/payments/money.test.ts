import cases from '../../server/tests/cases/amounts.json';
import { convertToMajorUnits, getPayableAmount } from '../../src/utils/money';

describe('getPayableAmount', () => {
  test.each(cases.payable)('converts $name', ({ values, expected }) => {
    expect(getPayableAmount(values)).toEqual(expected);
  });

  test.each(cases.unpayable)('rejects $name', ({ values }) => {
    expect(getPayableAmount(values)).toBeNull();
  });
});

test.each(cases.payable)('convertToMajorUnits restores $name', ({ values, expected }) => {
  expect(convertToMajorUnits(expected.amountMinor, expected.currency)).toBe(values.amount);
});
