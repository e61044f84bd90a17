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

function selectMatches(query: string): SqlFragment {
  // NOT INDEXED leaves only the lookup by row_id, which makes the search index the outer loop.
  return {
    sql: 'NOT INDEXED JOIN record_search ON record_search.rowid = row_id WHERE record_search MATCH ? AND is_hidden = 0',
    parameters: [query],
  };
}

/**
 * SQLite cannot estimate the number of full-text matches, so this function chooses the plan. A few
 * matches are looked up one by one. Many are tested while walking the agenda's index, in order.
 */
async function selectBySearch(
  reader: SqlReader,
  { search, agendaId }: RecordFilter,
): Promise<SqlFragment> {
  if (!search?.trim()) {
    return { sql: 'WHERE is_hidden = 0', parameters: [] };
  }
  const query = buildSearchQuery(search);
  if (agendaId === undefined) {
    return selectMatches(query);
  }
  const excessMatches = await reader.query(
    `${MATCHING_ROW_IDS} LIMIT 1 OFFSET ${MAX_MATCH_COUNT}`,
    [query],
  );
  // The unary plus prevents the lookup by row_id.
  return excessMatches.length > 0
    ? { sql: `WHERE is_hidden = 0 AND +row_id IN (${MATCHING_ROW_IDS})`, parameters: [query] }
    : selectMatches(query);
}

/** Returns the SQL after `FROM records`. It ends in a WHERE clause, which callers may extend. */
export async function buildRecordSelection(
  reader: SqlReader,
  filter: RecordFilter,
): Promise<SqlFragment> {
  const { agendaId, statuses = [], ownerId, updatedFrom, updatedTo } = filter;
  const conditions = [
    await selectBySearch(reader, filter),
    agendaId !== undefined && { sql: 'agenda_id = ?', parameters: [agendaId] },
    statuses.length > 0 && {
      sql: `status IN (${statuses.map(() => '?').join()})`,
      parameters: [...statuses],
    },
    ownerId !== undefined && { sql: 'owner_id = ?', parameters: [ownerId] },
    updatedFrom !== undefined && { sql: 'updated_at >= ?', parameters: [updatedFrom] },
    updatedTo !== undefined && { sql: 'updated_at < ?', parameters: [updatedTo] },
  ].filter(condition => condition !== false);
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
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
    await buildRecordSelection(reader, filter),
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
  const selection = await buildRecordSelection(reader, filter);
  const isSearch = Boolean(filter.search?.trim());
  const [{ count }] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 FROM records ${selection.sql} ${isSearch ? `LIMIT ${MAX_MATCH_COUNT + 1}` : ''})`,
    selection.parameters,
  );
  const isCapped = isSearch && count > MAX_MATCH_COUNT;
  return { count: isCapped ? MAX_MATCH_COUNT : count, isCapped };
}
