type NumberParseResult = { value: number } | { error: 'invalid_number' | 'ambiguous_number' };

const MAX_SIGNIFICANT_DIGITS = 15;

/** Each pattern captures the sign, the integer part and the fraction. */
const NUMBER_PATTERNS = [
  /^([+-]?)(\d*)(?:[.,](\d*))?$/,
  /^([+-]?)([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
  /^([+-]?)([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([+-]?)([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Matches "1,234" and "1.234", whose captured separator can mark either decimals or thousands. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).charAt(1);
}

function hasSupportedDigitCount(digits: string): boolean {
  return digits.replace(/\D/g, '').replace(/^0+|0+$/g, '').length <= MAX_SIGNIFICANT_DIGITS;
}

/** Whether `value` has at most 15 significant digits, the precision that a double always preserves. */
export function hasSupportedPrecision(value: number): boolean {
  return hasSupportedDigitCount(value.toExponential().replace(/e.*/, ''));
}

/** Parses a typed number with either decimal separator and optional thousands separators. */
export function parseNumber(text: string, locale: string): NumberParseResult {
  const normalizedText = text.trim().replace(/^[−–]/, '-');
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(normalizedText)?.[1];
  if (ambiguousSeparator && ambiguousSeparator !== getDecimalSeparator(locale)) {
    return { error: 'ambiguous_number' };
  }
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(normalizedText)).find(Boolean);
  if (!match || !/\d/.test(normalizedText) || !hasSupportedDigitCount(normalizedText)) {
    return { error: 'invalid_number' };
  }
  const [, sign = '', integerPart = '', fraction = ''] = match;
  return { value: Number(`${sign}0${integerPart.replace(/\D/g, '')}.${fraction}`) };
}

/** Returns editable text that `parseNumber` reads back as `value`. */
export function toNumberInput(value: number, locale: string): string {
  return value.toLocaleString(locale, {
    useGrouping: false,
    maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS,
  });
}
