import { type BusinessRecord, fetchAgendaRecords, fetchRecords } from '../api/generated';
import { getFeedState } from '../repositories/feedState';
import type { Account } from './account';
import { storeServerRecords } from './recordCache';

type RecordQuery = { code: string } | { q: string; agendaId?: string };

/** Runs `fetchAnswer` outside a sync cycle and stores its records as a pull would. */
export async function fetchAndStoreRecords(
  account: Account,
  fetchAnswer: () => Promise<BusinessRecord[]>,
): Promise<BusinessRecord[]> {
  const { removalPageCount } = await getFeedState(account.database);
  const records = await fetchAnswer();
  const isStored = await account.database.transaction(async transaction => {
    // The feed removes a record only once, so an answer from before a removal must not be stored.
    const isCurrent = (await getFeedState(transaction)).removalPageCount === removalPageCount;
    if (isCurrent) {
      await storeServerRecords(transaction, records);
    }
    return isCurrent;
  });
  return isStored ? records : fetchAndStoreRecords(account, fetchAnswer);
}

/** Asks the server for records that the cache may lack. */
export function lookUpRecords(account: Account, query: RecordQuery): Promise<BusinessRecord[]> {
  const { client } = account.api;
  return fetchAndStoreRecords(account, async () => {
    const { data } =
      'q' in query && query.agendaId !== undefined
        ? await fetchAgendaRecords({ client, path: { id: query.agendaId }, query: { q: query.q } })
        : await fetchRecords({ client, query });
    return data.records;
  });
}
