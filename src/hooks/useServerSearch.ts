import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { lookUpRecords } from '../sync/lookup';
import type { RecordFilter } from '../types/records';
import { useIsOnline } from './useNetwork';
import { useIsFirstSyncIncomplete } from './useSyncStatus';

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
  const searchText = search.trim();
  const isEnabled = searchText !== '' && isOnline && isCacheIncomplete;
  const { isLoading } = useQuery({
    queryKey: ['serverSearch', agendaId, searchText],
    enabled: isEnabled,
    async queryFn() {
      const records = await lookUpRecords(account, { q: searchText, agendaId });
      await refetchList();
      return records;
    },
  });
  return isEnabled && isLoading;
}
