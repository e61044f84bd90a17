import type { Database, SqlReader } from '../database/database';
import type { SqlFragment } from '../database/sql';
import type { Page } from '../types/pages';
import type { ListedRecord, RecordCount, RecordFilter, RecordSort } from '../types/records';
import { buildOrderClause, type RecordCursor, SORT_ORDERS } from './recordFilters';
import { buildReferenceQuery, buildSearchQuery, hasSearchText } from './recordSearch';
import {
  LAST_STORED_FIRST,
  type ListRange,
  buildFilterSelection,
  buildMatchSelection,
  scanMatches,
} from './recordSelection';

type RecordPage = Page<ListedRecord, RecordCursor>;

const PAGE_SIZE = 50;

/** A search counts no more matches than this. */
const MAX_MATCH_COUNT = 1000;

/** A scan of this many rows fills a page if the searched words occur in a tenth of them. */
const PAGE_SCAN_LIMIT = 500;
const COUNT_SCAN_LIMIT = 3000;

async function getPage(
  reader: SqlReader,
  selection: SqlFragment,
  { order, limit }: ListRange,
): Promise<RecordPage> {
  // Each column leaves SQLite as one text, because the driver converts each cell separately.
  // CROSS JOIN makes the sorted subquery the outer loop, so the texts keep its order.
  const [columns] = await reader.query<Record<'records' | 'cursors', string | null>>(
    `SELECT group_concat(listed_part) AS records, group_concat(cursor) AS cursors
     FROM (SELECT row_id, json_array(${order.columns.join()}) AS cursor
       FROM ${selection.sql} ${buildOrderClause(order)} LIMIT ${limit})
     CROSS JOIN records USING (row_id)`,
    selection.parameters,
  );
  const records = JSON.parse(`[${columns.records ?? ''}]`) as ListedRecord[];
  const cursors = JSON.parse(`[${columns.cursors ?? ''}]`) as RecordCursor[];
  return {
    items: records.slice(0, PAGE_SIZE),
    nextCursor: records.length > PAGE_SIZE ? cursors[PAGE_SIZE - 1] : null,
  };
}

function getLastStoredMatches(
  reader: SqlReader,
  query: string,
  filter: RecordFilter,
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  const range = { order: LAST_STORED_FIRST, cursor, limit: PAGE_SIZE + 1 };
  return getPage(reader, buildMatchSelection(query, filter, range), range);
}

/** A search across agendas ignores `sort` and lists the most recently stored records first. */
export function getRecordPage(
  database: Database,
  filter: RecordFilter,
  sort: RecordSort = 'newest',
  cursor: RecordCursor | null = null,
): Promise<RecordPage> {
  const range = { order: SORT_ORDERS[sort], cursor, limit: PAGE_SIZE + 1 };
  if (!hasSearchText(filter)) {
    return getPage(database, buildFilterSelection(filter, range), range);
  }
  const query = buildSearchQuery(filter);
  if (filter.agendaId === undefined) {
    return getLastStoredMatches(database, query, filter, cursor);
  }
  // Sorting all matches from the index is slow for a common word, which a short scan finds instead.
  return database.readSnapshot(async reader => {
    const scannedMatches = await scanMatches(reader, filter, range, PAGE_SCAN_LIMIT);
    return getPage(reader, scannedMatches ?? buildMatchSelection(query, filter, range), range);
  });
}

export function getReferringRecordPage(
  reader: SqlReader,
  recordId: string,
  cursor: RecordCursor | null = null,
): Promise<RecordPage> {
  return getLastStoredMatches(reader, buildReferenceQuery(recordId), {}, cursor);
}

async function countRows(
  reader: SqlReader,
  selection: SqlFragment,
  limitClause = '',
): Promise<number> {
  const [{ count }] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 FROM ${selection.sql} ${limitClause})`,
    selection.parameters,
  );
  return count;
}

export async function countRecords(database: Database, filter: RecordFilter): Promise<RecordCount> {
  const range = { order: SORT_ORDERS.newest, cursor: null, limit: MAX_MATCH_COUNT + 1 };
  if (!hasSearchText(filter)) {
    return {
      count: await countRows(database, buildFilterSelection(filter, range)),
      isCapped: false,
    };
  }
  // The search index applies every filter but the dates, so it is slow only for a short date range.
  const hasDateRange = filter.updatedFrom !== undefined || filter.updatedTo !== undefined;
  const count = await database.readSnapshot(async reader => {
    const scannedMatches = hasDateRange
      ? await scanMatches(reader, filter, range, COUNT_SCAN_LIMIT)
      : null;
    const matches = scannedMatches ?? buildMatchSelection(buildSearchQuery(filter), filter, range);
    return countRows(reader, matches, `LIMIT ${range.limit}`);
  });
  return { count: Math.min(count, MAX_MATCH_COUNT), isCapped: count > MAX_MATCH_COUNT };
}
