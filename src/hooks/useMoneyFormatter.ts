import { convertToMajorUnits, getCurrencyExponent, type Money } from '../utils/money';
import { useFormatters } from './useFormatters';

export function useMoneyFormatter(): (money: Money) => string {
  const { formatAmount } = useFormatters();
  return ({ amountMinor, currency }) =>
    formatAmount(
      convertToMajorUnits(amountMinor, currency),
      currency,
      getCurrencyExponent(currency),
    );
}
