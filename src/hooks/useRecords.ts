import {
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import type { Database } from '../database/database';
import { addRecentRecord, getRecentRecords } from '../repositories/recentRecords';
import type { RecordCursor } from '../repositories/recordFilters';
import { countRecords, getRecordPage, getReferringRecordPage } from '../repositories/recordList';
import { addReferenceTitles, getRecordTitles } from '../repositories/recordReferences';
import { getRecords } from '../repositories/records';
import { lookUpRecords } from '../sync/lookup';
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
import { useIsOnline } from './useNetwork';
import { useIsFirstSyncIncomplete } from './useSyncStatus';

const RECORD_TABLES = ['records', 'agendas'];

async function addTitlesToPage(
  database: Database,
  page: Page<ListedRecord, RecordCursor>,
): Promise<Page<ListedRecordWithTitles, RecordCursor>> {
  return { ...page, items: await addReferenceTitles(database, page.items) };
}

/**
 * Until the cache is complete, a search also stores the server's matches. Returns true from the
 * request until `refetchList` has read them.
 */
export function useServerSearch(
  { search = '', agendaId }: RecordFilter,
  refetchList: () => Promise<unknown>,
): boolean {
  const account = useAccount();
  const isOnline = useIsOnline();
  const isCacheIncomplete = useIsFirstSyncIncomplete();
  const q = search.trim();
  const isEnabled = q !== '' && isOnline && isCacheIncomplete;
  const { isLoading } = useQuery({
    queryKey: ['serverSearch', agendaId, q],
    enabled: isEnabled,
    async queryFn() {
      const records = await lookUpRecords(account, { q, agendaId });
      await refetchList();
      return records;
    },
  });
  return isEnabled && isLoading;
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

export function useMarkRecordOpened(recordId: string): void {
  const { database, logger } = useAccount();
  useEffect(() => {
    database
      .transaction(transaction => addRecentRecord(transaction, recordId))
      .catch((error: unknown) => logger.warn('records', 'Storing a recent record failed', error));
  }, [database, logger, recordId]);
}
