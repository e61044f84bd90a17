import type { RecordFilter } from '../../types/records';
import { getStartOfDay, parseDateOnly, toDateOnly } from '../../utils/dateOnly';

/** The length of each preset in days, today included. */
const PRESET_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };

export type DatePreset = keyof typeof PRESET_DAY_COUNTS;

export const DATE_PRESETS = Object.keys(PRESET_DAY_COUNTS) as DatePreset[];

/** Inclusive YYYY-MM-DD bounds; null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

/** The state of the filter chips. */
export interface ListFilters {
  statuses: string[];
  ownerId: string | null;
  date: DatePreset | DateRange | null;
}

export const EMPTY_FILTERS: ListFilters = { statuses: [], ownerId: null, date: null };

export function hasActiveFilter({ statuses, ownerId, date }: ListFilters): boolean {
  return statuses.length > 0 || ownerId !== null || date !== null;
}

export function getDateRange(date: ListFilters['date']): DateRange {
  if (typeof date === 'string') {
    return { from: toDateOnly(getStartOfDay(new Date(), 1 - PRESET_DAY_COUNTS[date])), to: null };
  }
  return date ?? { from: null, to: null };
}

export function toRecordFilter({ statuses, ownerId, date }: ListFilters): RecordFilter {
  const { from, to } = getDateRange(date);
  return {
    ...(statuses.length > 0 && { statuses }),
    ...(ownerId && { ownerId }),
    ...(from && { updatedFrom: getStartOfDay(parseDateOnly(from)).getTime() }),
    ...(to && { updatedTo: getStartOfDay(parseDateOnly(to), 1).getTime() }),
  };
}
