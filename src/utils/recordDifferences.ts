import isEqual from 'fast-deep-equal';
import type { RecordPatch } from '../types/changes';
import { flattenPatch } from './recordPatch';

export interface RecordDifference {
  /** `title`, `status` or a field key. */
  key: string;
  before: unknown;
  after: unknown;
}

function subtractRows(rows: unknown[], otherRows: unknown[]): unknown[] {
  const remainingRows = [...rows];
  for (const otherRow of otherRows) {
    const index = remainingRows.findIndex(row => isEqual(row, otherRow));
    if (index >= 0) {
      remainingRows.splice(index, 1);
    }
  }
  return remainingRows;
}

function omitUnchangedRows({ key, before, after }: RecordDifference): RecordDifference {
  return Array.isArray(before) && Array.isArray(after)
    ? { key, before: subtractRows(before, after), after: subtractRows(after, before) }
    : { key, before, after };
}

/** Lists the values that differ between two versions. For a table, only the differing rows. */
export function findRecordDifferences(
  oldRecord: RecordPatch,
  newRecord: RecordPatch,
): RecordDifference[] {
  const oldValues = flattenPatch(oldRecord);
  const newValues = flattenPatch(newRecord);
  return Object.keys({ ...oldValues, ...newValues })
    .map(key =>
      omitUnchangedRows({ key, before: oldValues[key] ?? null, after: newValues[key] ?? null }),
    )
    .filter(({ before, after }) => !isEqual(before, after));
}

/** Whether a table's difference is the edit of one row, which kept its value of `columnKey`. */
export function isCellUnchanged({ before, after }: RecordDifference, columnKey: string): boolean {
  return (
    Array.isArray(before) &&
    Array.isArray(after) &&
    before.length === 1 &&
    after.length === 1 &&
    isEqual(before[0][columnKey], after[0][columnKey])
  );
}
