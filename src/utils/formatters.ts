import type { TFunction } from 'i18next';

import { countCalendarDays, isDateOnly, parseDateOnly } from './dateOnly';
import { convertToMajorUnits, getCurrencyExponent, type Money } from './money';

/** An ISO timestamp, epoch milliseconds, a Date, or a YYYY-MM-DD local day. */
type Instant = string | number | Date;

interface DateFormatters {
  /** "23 January 2027" */
  formatDate: (instant: Instant) => string;
  /** "12 Jan", with the year when it is not the current one. */
  formatShortDate: (instant: Instant) => string;
  /** "9:38" */
  formatTime: (instant: Instant) => string;
  /** "9 January 2027, 9:41" */
  formatDateTime: (instant: Instant) => string;
  /** "9:38" for today, otherwise "12 Jan". */
  formatTimeOrDate: (instant: Instant) => string;
  /** "at 9:20" or "on 5 Jan at 9:20", for use inside a sentence. */
  formatTimePhrase: (instant: Instant) => string;
  /** "2 h ago"; the short date after a week. */
  formatRelativeTime: (instant: Instant) => string;
}

interface NumberFormatters {
  formatNumber: (value: number) => string;
  /** "CZK 12,480.00" for `amount` in major units. */
  formatAmount: (amount: number, currency: string) => string;
  formatMoney: (money: Money) => string;
  /** "412 kB" */
  formatFileSize: (sizeBytes: number) => string;
  /** "49.19522, 16.60796" in every language, as map applications accept it. */
  formatCoordinates: (position: { lat: number; lng: number }) => string;
}

export type Formatters = DateFormatters & NumberFormatters;

const MILLISECONDS_PER_MINUTE = 60_000;
const FILE_SIZE_UNITS = ['B', 'kB', 'MB', 'GB'];

function toDate(instant: Instant): Date {
  return typeof instant === 'string' && isDateOnly(instant)
    ? parseDateOnly(instant)
    : new Date(instant);
}

function countDaysSince(instant: Instant): number {
  return countCalendarDays(toDate(instant), new Date());
}

function createDateFormatters(locale: string, t: TFunction<'formats'>): DateFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    return instant => format.format(toDate(instant));
  }
  const formatDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
  const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
  const formatDayMonthAndYear = createFormatter({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });

  function formatShortDate(instant: Instant): string {
    const isCurrentYear = toDate(instant).getFullYear() === new Date().getFullYear();
    return isCurrentYear ? formatDayAndMonth(instant) : formatDayMonthAndYear(instant);
  }

  function formatRelativeTime(instant: Instant): string {
    const minutes = Math.floor((Date.now() - toDate(instant).getTime()) / MILLISECONDS_PER_MINUTE);
    if (minutes < 60) {
      return minutes < 1 ? t('justNow') : t('minutesAgo', { minutes });
    }
    const days = countDaysSince(instant);
    if (minutes < 24 * 60 || days === 0) {
      return t('hoursAgo', { hours: Math.floor(minutes / 60) });
    }
    if (days < 7) {
      return days === 1 ? t('yesterday') : t('daysAgo', { days });
    }
    return formatShortDate(instant);
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatRelativeTime,
    formatDateTime: instant => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatTimeOrDate: instant =>
      countDaysSince(instant) === 0 ? formatTime(instant) : formatShortDate(instant),
    formatTimePhrase: instant =>
      countDaysSince(instant) === 0
        ? t('atTime', { time: formatTime(instant) })
        : t('onDateAtTime', { date: formatShortDate(instant), time: formatTime(instant) }),
  };
}

function createNumberFormatters(locale: string): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumSignificantDigits: 15 });
  const fileSizeFormat = new Intl.NumberFormat(locale, { maximumSignificantDigits: 3 });
  // Constructing a NumberFormat is a slow native call on Hermes, and every list row may show an amount.
  const amountFormats = new Map<string, Intl.NumberFormat>();

  function formatAmount(amount: number, currency: string): string {
    // `currency` is a field that users edit, and Intl throws a RangeError for a malformed code.
    const exponent = getCurrencyExponent(currency);
    if (exponent === undefined) {
      return `${numberFormat.format(amount)} ${currency}`.trim();
    }
    const format =
      amountFormats.get(currency) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: exponent,
        maximumFractionDigits: exponent,
      });
    amountFormats.set(currency, format);
    return format.format(amount);
  }

  function formatFileSize(sizeBytes: number): string {
    const roundedSize = Number(sizeBytes.toPrecision(3));
    const unitIndex = Math.min(
      Math.floor(Math.log10(Math.max(roundedSize, 1)) / 3),
      FILE_SIZE_UNITS.length - 1,
    );
    return `${fileSizeFormat.format(sizeBytes / 1000 ** unitIndex)}\u00a0${FILE_SIZE_UNITS[unitIndex]}`;
  }

  return {
    formatAmount,
    formatFileSize,
    formatMoney: ({ amountMinor, currency }) =>
      formatAmount(convertToMajorUnits(amountMinor, currency), currency),
    formatNumber: value => numberFormat.format(value),
    formatCoordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  };
}

export function createFormatters(language: string, t: TFunction<'formats'>): Formatters {
  // Plain "en" means US conventions; the English texts use day-first dates and a 24-hour clock.
  const locale = language === 'en' ? 'en-GB' : language;
  return { ...createDateFormatters(locale, t), ...createNumberFormatters(locale) };
}
