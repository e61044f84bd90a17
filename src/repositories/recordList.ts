import type { SqlReader } from '../database/database';
import type { SqlFragment } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { Page } from '../types/pages';
import type { DisplayedRecord, RecordCount, RecordFilter, RecordSort } from '../types/records';
import { DISPLAYED_RECORD_COLUMNS, type DisplayedRecordRow, parseDisplayedRecord } from './records';
import { buildReferenceQuery, buildSearchQuery } from './recordSearch';

/** The values of the sort columns in the last row of a page. */
export type RecordCursor = SqlValue[];

type RecordPage = Page<DisplayedRecord, RecordCursor>;

interface SortOrder {
  columns: string[];
  isDescending: boolean;
}

const PAGE_SIZE = 50;

/** Up to this many matches are read and sorted, and no more are counted. */
const MAX_MATCH_COUNT = 1000;

const SORT_ORDERS: Record<RecordSort, SortOrder> = {
  newest: { columns: ['updated_at', 'row_id'], isDescending: true },
  oldest: { columns: ['updated_at', 'row_id'], isDescending: false },
  title: { columns: ['sort_title', 'row_id'], isDescending: false },
  key: { columns: ['key', 'row_id'], isDescending: false },
};

/** The search index's own order, which needs no sorting. */
const LAST_STORED_FIRST: SortOrder = { columns: ['record_search.rowid'], isDescending: true };

const MATCHING_ROW_IDS = 'SELECT rowid FROM record_search WHERE record_search MATCH ?';

function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

function listFilterConditions(filter: RecordFilter, sort: RecordSort): SqlFragment[] {
  const { agendaId, statuses = [], ownerId, updatedFrom, updatedTo } = filter;
  // A unary plus keeps SQLite from choosing an index for a condition instead of for the order.
  const updatedAt = sort === 'title' || sort === 'key' ? '+updated_at' : 'updated_at';
  return [
    agendaId !== undefined && { sql: 'agenda_id = ?', parameters: [agendaId] },
    statuses.length > 0 && {
      sql: `status IN (${statuses.map(() => '?').join()})`,
      parameters: [...statuses],
    },
    ownerId !== undefined && { sql: 'owner_id = ?', parameters: [ownerId] },
    updatedFrom !== undefined && { sql: `${updatedAt} >= ?`, parameters: [updatedFrom] },
    updatedTo !== undefined && { sql: `${updatedAt} < ?`, parameters: [updatedTo] },
  ].filter(condition => condition !== false);
}

function selectMatches(query: string): SqlFragment {
  // NOT INDEXED leaves only the lookup by row_id, which makes the search index the outer loop.
  return {
    sql: `NOT INDEXED JOIN record_search ON record_search.rowid = row_id
      WHERE record_search MATCH ? AND is_hidden = 0`,
    parameters: [query],
  };
}

async function hasManyMatches(reader: SqlReader, query: string): Promise<boolean> {
  const rows = await reader.query(`${MATCHING_ROW_IDS} LIMIT 1 OFFSET ${MAX_MATCH_COUNT}`, [query]);
  return rows.length > 0;
}

/**
 * Returns the SQL after `FROM records`. It ends in a WHERE clause, which callers may extend.
 *
 * SQLite cannot estimate the number of full-text matches, so this function chooses the plan. A few
 * matches are looked up one by one. Many are tested while walking the agenda's index in order.
 */
export async function buildRecordSelection(
  reader: SqlReader,
  filter: RecordFilter,
  sort: RecordSort = 'newest',
): Promise<SqlFragment> {
  const conditions = listFilterConditions(filter, sort);
  const visibleRecords = { sql: 'WHERE is_hidden = 0', parameters: [] };
  if (!filter.search?.trim()) {
    return joinConditions([visibleRecords, ...conditions]);
  }
  const query = buildSearchQuery(filter);
  if (filter.agendaId !== undefined && (await hasManyMatches(reader, query))) {
    const isMatch = { sql: `+row_id IN (${MATCHING_ROW_IDS})`, parameters: [query] };
    return joinConditions([visibleRecords, ...conditions, isMatch]);
  }
  return joinConditions([selectMatches(query), ...conditions]);
}

async function getPage(
  reader: SqlReader,
  selection: SqlFragment,
  { columns, isDescending }: SortOrder,
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  const afterCursor = cursor
    ? `AND (${columns.join()}) ${isDescending ? '<' : '>'} (${cursor.map(() => '?').join()})`
    : '';
  const rows = await reader.query<DisplayedRecordRow & { cursor: string }>(
    `SELECT ${DISPLAYED_RECORD_COLUMNS}, json_array(${columns.join()}) AS cursor
     FROM records ${selection.sql} ${afterCursor}
     ORDER BY ${columns.map(column => (isDescending ? `${column} DESC` : column)).join()}
     LIMIT ${PAGE_SIZE + 1}`,
    [...selection.parameters, ...(cursor ?? [])],
  );
  return {
    items: rows.slice(0, PAGE_SIZE).map(parseDisplayedRecord),
    nextCursor:
      rows.length > PAGE_SIZE ? (JSON.parse(rows[PAGE_SIZE - 1].cursor) as RecordCursor) : null,
  };
}

/** A search across agendas ignores `sort` and lists the most recently stored records first. */
export async function getRecordPage(
  reader: SqlReader,
  filter: RecordFilter,
  sort: RecordSort = 'newest',
  cursor: RecordCursor | null = null,
): Promise<RecordPage> {
  const isGlobalSearch = filter.agendaId === undefined && Boolean(filter.search?.trim());
  return getPage(
    reader,
    await buildRecordSelection(reader, filter, sort),
    isGlobalSearch ? LAST_STORED_FIRST : SORT_ORDERS[sort],
    cursor,
  );
}

export function getReferringRecordPage(
  reader: SqlReader,
  recordId: string,
  cursor: RecordCursor | null = null,
): Promise<RecordPage> {
  return getPage(reader, selectMatches(buildReferenceQuery(recordId)), LAST_STORED_FIRST, cursor);
}

export async function countRecords(reader: SqlReader, filter: RecordFilter): Promise<RecordCount> {
  const isSearch = Boolean(filter.search?.trim());
  const hasDateRange = filter.updatedFrom !== undefined || filter.updatedTo !== undefined;
  // The search index applies all other filters itself, so its first matches suffice for a count.
  const selection =
    isSearch && !hasDateRange
      ? selectMatches(buildSearchQuery(filter))
      : await buildRecordSelection(reader, filter);
  const [{ count }] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 FROM records ${selection.sql} ${isSearch ? `LIMIT ${MAX_MATCH_COUNT + 1}` : ''})`,
    selection.parameters,
  );
  const isCapped = isSearch && count > MAX_MATCH_COUNT;
  return { count: isCapped ? MAX_MATCH_COUNT : count, isCapped };
}
