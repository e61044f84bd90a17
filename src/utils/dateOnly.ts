const DATE_ONLY_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the local calendar day of `date` as YYYY-MM-DD. `toISOString` would return the UTC day. */
export function toDateOnly(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon of a YYYY-MM-DD `value`. Midnight does not exist on some daylight saving days. */
export function parseDateOnly(value: string): Date {
  const [, year, month, day] = DATE_ONLY_PATTERN.exec(value) ?? [];
  const date = new Date(2000, 0, 1, 12);
  // The Date constructor would read years below 100 as 19xx.
  date.setFullYear(Number(year), Number(month) - 1, Number(day));
  return date;
}

/** Whether `value` is an existing calendar day in the form YYYY-MM-DD. */
export function isDateOnly(value: string): boolean {
  const date = parseDateOnly(value);
  return date.getFullYear() > 0 && toDateOnly(date) === value;
}

/** Returns the start of the local day that lies `dayOffset` days after `date`. */
export function getStartOfDay(date: Date, dayOffset = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}

/** Counts the local midnights between two instants; negative when `to` is on an earlier day. */
export function countCalendarDays(from: Date, to: Date): number {
  return Math.round(
    (getStartOfDay(to).getTime() - getStartOfDay(from).getTime()) / MILLISECONDS_PER_DAY,
  );
}
