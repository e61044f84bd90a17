import { buildPlaceholders, type SqlFragment } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { RecordFilter, RecordSort } from '../types/records';

/** The values of the sort columns in the last row of a page. */
export type RecordCursor = SqlValue[];

export interface SortOrder {
  columns: string[];
  isDescending: boolean;
}

export const SORT_ORDERS: Record<RecordSort, SortOrder> = {
  newest: { columns: ['updated_at', 'row_id'], isDescending: true },
  oldest: { columns: ['updated_at', 'row_id'], isDescending: false },
  title: { columns: ['sort_title', 'row_id'], isDescending: false },
  key: { columns: ['key', 'row_id'], isDescending: false },
};

export function buildOrderClause({ columns, isDescending }: SortOrder): string {
  return `ORDER BY ${columns.map(column => (isDescending ? `${column} DESC` : column)).join()}`;
}

export function listCursorConditions(
  { columns, isDescending }: SortOrder,
  cursor: RecordCursor | null,
): SqlFragment[] {
  if (!cursor) {
    return [];
  }
  const operator = isDescending ? '<' : '>';
  return [
    { sql: `(${columns.join()}) ${operator} ${buildPlaceholders(cursor)}`, parameters: cursor },
  ];
}

export function listDateConditions(
  { updatedFrom, updatedTo }: RecordFilter,
  order: SortOrder,
): SqlFragment[] {
  // A unary plus keeps SQLite from choosing an index for a condition instead of for the order.
  const updatedAt = order.columns.includes('updated_at') ? 'updated_at' : '+updated_at';
  return [
    updatedFrom !== undefined && { sql: `${updatedAt} >= ?`, parameters: [updatedFrom] },
    updatedTo !== undefined && { sql: `${updatedAt} < ?`, parameters: [updatedTo] },
  ].filter(condition => condition !== false);
}

/** Covers all of `filter` except the search. */
export function listFilterConditions(filter: RecordFilter, order: SortOrder): SqlFragment[] {
  const { agendaId, statuses = [], ownerId } = filter;
  return [
    { sql: 'is_hidden = 0', parameters: [] },
    agendaId !== undefined && { sql: 'agenda_id = ?', parameters: [agendaId] },
    statuses.length > 0 && {
      sql: `status IN ${buildPlaceholders(statuses)}`,
      parameters: [...statuses],
    },
    ownerId !== undefined && { sql: 'owner_id = ?', parameters: [ownerId] },
    ...listDateConditions(filter, order),
  ].filter(condition => condition !== false);
}
