import { addDays, format } from 'date-fns';

/** Returns the local date `dayOffset` days from today as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}
