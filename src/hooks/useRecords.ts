import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../database/database';
import { getRecentRecords } from '../repositories/recentRecords';
import type { RecordCursor } from '../repositories/recordFilters';
import { countRecords, getRecordPage, getReferringRecordPage } from '../repositories/recordList';
import { addReferenceTitles, getRecordTitles } from '../repositories/recordReferences';
import { getRecords } from '../repositories/records';
import type { Page } from '../types/pages';
import type {
  ListedRecord,
  ListedRecordWithTitles,
  RecordCount,
  RecordFilter,
  RecordSort,
  RecordWithTitles,
} from '../types/records';
import { useDatabasePages, useDatabaseQuery } from './useDatabaseQuery';
import { useIsFirstSyncIncomplete } from './useSyncStatus';

const RECORD_TABLES = ['records', 'agendas'];

async function addTitlesToPage(
  database: Database,
  page: Page<ListedRecord, RecordCursor>,
): Promise<Page<ListedRecordWithTitles, RecordCursor>> {
  return { ...page, items: await addReferenceTitles(database, page.items) };
}

/** A list that is not visible ignores the first sync, so that it does not slow the screen in front. */
export function useRecordList(
  filter: RecordFilter,
  sort: RecordSort = 'newest',
  isVisible = true,
): UseInfiniteQueryResult<ListedRecordWithTitles[]> {
  const isFirstSyncIncomplete = useIsFirstSyncIncomplete();
  return useDatabasePages({
    queryKey: ['recordList', filter, sort],
    enabled: isVisible || !isFirstSyncIncomplete,
    tables: RECORD_TABLES,
    keepsPreviousData: true,
    read: async (database, cursor: RecordCursor | null) =>
      addTitlesToPage(database, await getRecordPage(database, filter, sort, cursor)),
  });
}

export function useRecordCount(filter: RecordFilter): UseQueryResult<RecordCount> {
  return useDatabaseQuery({
    queryKey: ['recordCount', filter],
    tables: ['records'],
    keepsPreviousData: true,
    read: database => countRecords(database, filter),
  });
}

export function getRecordQueryKey(recordId: string | null | undefined): QueryKey {
  return ['record', recordId];
}

/** `data` is null when the record is deleted, revoked or not cached. */
export function useRecord(
  recordId: string | null | undefined,
): UseQueryResult<RecordWithTitles | null> {
  return useDatabaseQuery({
    queryKey: getRecordQueryKey(recordId),
    tables: RECORD_TABLES,
    async read(database) {
      const records = await getRecords(database, recordId ? [recordId] : []);
      return (await addReferenceTitles(database, records)).at(0) ?? null;
    },
  });
}

export function useRecordTitles(
  recordIds: readonly string[],
): UseQueryResult<Record<string, string>> {
  return useDatabaseQuery({
    queryKey: ['recordTitles', recordIds],
    tables: ['records'],
    keepsPreviousData: true,
    read: database => getRecordTitles(database, recordIds),
  });
}

export function useReferringRecords(
  recordId: string,
): UseInfiniteQueryResult<ListedRecordWithTitles[]> {
  return useDatabasePages({
    queryKey: ['referringRecords', recordId],
    tables: RECORD_TABLES,
    read: async (database, cursor: RecordCursor | null) =>
      addTitlesToPage(database, await getReferringRecordPage(database, recordId, cursor)),
  });
}

export function useRecentRecords(): UseQueryResult<RecordWithTitles[]> {
  return useDatabaseQuery({
    queryKey: ['recentRecords'],
    tables: [...RECORD_TABLES, 'recent_records'],
    read: async database => addReferenceTitles(database, await getRecentRecords(database)),
  });
}
