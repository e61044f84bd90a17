// A selection is the SQL after FROM. Its caller adds ORDER BY and LIMIT.
import type { SqlReader } from '../database/database';
import { joinConditions, JSON_LIST, type SqlFragment } from '../database/sql';
import type { RecordFilter } from '../types/records';
import {
  buildOrderClause,
  listCursorConditions,
  listDateConditions,
  listFilterConditions,
  type RecordCursor,
  type SortOrder,
} from './recordFilters';
import { buildSearchCondition } from './recordSearch';

/** The first `limit` rows after `cursor`. */
export interface ListRange {
  order: SortOrder;
  cursor: RecordCursor | null;
  limit: number;
}

/** The search index's own order, which needs no sorting. It applies only to `buildMatchSelection`. */
export const LAST_STORED_FIRST: SortOrder = {
  columns: ['record_search.rowid'],
  isDescending: true,
};

/** Ignores `filter.search`. */
export function buildFilterSelection(
  filter: RecordFilter,
  { order, cursor }: ListRange,
): SqlFragment {
  const { sql, parameters } = joinConditions([
    ...listFilterConditions(filter, order),
    ...listCursorConditions(order, cursor),
  ]);
  return { sql: `records WHERE ${sql}`, parameters };
}

/** `query` is an FTS5 query. Of `filter`, only the dates apply. */
export function buildMatchSelection(
  query: string,
  filter: RecordFilter,
  { order, cursor }: ListRange,
): SqlFragment {
  // CROSS JOIN makes the search index the outer loop.
  const matches = {
    sql: `record_search CROSS JOIN records INDEXED BY records_by_row_id ON row_id = record_search.rowid
      WHERE record_search MATCH ? AND is_hidden = 0`,
    parameters: [query],
  };
  return joinConditions([
    matches,
    ...listDateConditions(filter, order),
    ...listCursorConditions(order, cursor),
  ]);
}

/** Searches the first `scanLimit` rows one by one. Returns null if `range` may reach beyond them. */
export async function scanMatches(
  reader: SqlReader,
  filter: RecordFilter,
  range: ListRange,
  scanLimit: number,
): Promise<SqlFragment | null> {
  const isMatch = buildSearchCondition(filter);
  const rows = buildFilterSelection(filter, range);
  const [scan] = await reader.query<{ rowCount: number; matchingRowIds: string }>(
    `SELECT count(*) AS rowCount, json_group_array(row_id) FILTER (WHERE ${isMatch.sql}) AS matchingRowIds
     FROM (SELECT row_id, search_text FROM ${rows.sql} ${buildOrderClause(range.order)} LIMIT ${scanLimit})`,
    [...isMatch.parameters, ...rows.parameters],
  );
  const rowIds = JSON.parse(scan.matchingRowIds) as number[];
  if (rowIds.length < range.limit && scan.rowCount === scanLimit) {
    return null;
  }
  return {
    sql: `records WHERE row_id IN ${JSON_LIST}`,
    parameters: [JSON.stringify(rowIds.slice(0, range.limit))],
  };
}
