import Big from 'big.js';
import { code as findCurrency } from 'currency-codes';

export interface Money {
  amountMinor: number;
  currency: string;
}

/** A card terminal accepts at most eight integer digits. */
const AMOUNT_LIMIT = 100_000_000;

/** Codes that ISO 4217 added after the list in `currency-codes`, which dates from 2024-06-25. */
const ADDITIONAL_EXPONENTS = new Map([
  ['XAD', 2],
  ['XCG', 2],
]);

/** The ISO 4217 exponent. Intl has its own, which differs for currencies such as HUF and IQD. */
export function getCurrencyExponent(currency: string): number | undefined {
  return findCurrency(currency)?.digits ?? ADDITIONAL_EXPONENTS.get(currency.toUpperCase());
}

function getMinorUnitFactor(currency: string): Big {
  const exponent = getCurrencyExponent(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code.`);
  }
  return new Big(10).pow(exponent);
}

/** The result is fractional when `amount` has more decimal places than `currency`. */
export function convertToMinorUnits(amount: number, currency: string): number {
  return new Big(amount).times(getMinorUnitFactor(currency)).toNumber();
}

export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return new Big(amountMinor).div(getMinorUnitFactor(currency)).toNumber();
}

/** Returns a record's `amount` and `currency`, or null if no card can be charged exactly that. */
export function getPayableAmount(values: Record<string, unknown>): Money | null {
  const { amount } = values;
  const currency = String(values.currency).trim().toUpperCase();
  if (typeof amount !== 'number' || getCurrencyExponent(currency) === undefined) {
    return null;
  }
  const amountMinor = convertToMinorUnits(amount, currency);
  const isPayable = Number.isInteger(amountMinor) && amount > 0 && amount < AMOUNT_LIMIT;
  return isPayable ? { amountMinor, currency } : null;
}

export function isSameMoney(first: Money, second: Money): boolean {
  return first.amountMinor === second.amountMinor && first.currency === second.currency;
}
