import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refetchOnCommit } from '../../src/context/refetchOnCommit';
import { saveDraft } from '../../src/repositories/drafts';
import { openAccount } from '../../src/session/accounts';
import { getRuntime } from '../../src/session/runtime';
import type { Account } from '../../src/sync/account';
import { TestDevice } from '../support/testDevice';

let account: Account;
let queryClient: QueryClient;

beforeEach(async () => {
  jest.useFakeTimers();
  account = await openAccount(getRuntime(new TestDevice().startProcess()), {
    serverUrl: 'https://erp.example.test',
    userId: 'jana',
    systemLogin: 'jana',
  });
  queryClient = new QueryClient();
  refetchOnCommit(queryClient, account);
});

afterEach(() => jest.useRealTimers());

/** Returns the read function of a mounted query that has its data. */
function observeTable(table: string) {
  const read = jest.fn(async () => null);
  new QueryObserver(queryClient, {
    queryKey: [table],
    meta: { tables: [table] },
    queryFn: read,
    initialData: null,
    staleTime: Infinity,
  }).subscribe(() => {});
  return read;
}

async function commitFeedPage({ hasMore }: { hasMore: boolean }, table = 'records') {
  account.sync.activity.setState({ hasMorePages: hasMore });
  await account.database.transaction(async transaction => {
    await transaction.execute(`DELETE FROM ${table}`);
    await transaction.execute('UPDATE feed_state SET received_count = received_count + 1');
  });
}

test('the first page of a download is shown at once', async () => {
  const readRecords = observeTable('records');

  await commitFeedPage({ hasMore: true });

  expect(readRecords).toHaveBeenCalledTimes(1);
});

describe('a later page', () => {
  let readRecords: jest.Mock;
  let readProgress: jest.Mock;

  beforeEach(async () => {
    await commitFeedPage({ hasMore: true });
    readRecords = observeTable('records');
    readProgress = observeTable('feed_state');
    await commitFeedPage({ hasMore: true });
  });

  test('at first updates only the progress', () => {
    expect(readProgress).toHaveBeenCalledTimes(1);
    expect(readRecords).not.toHaveBeenCalled();
  });

  test('is shown after 3 seconds, even if the download stops', async () => {
    await jest.advanceTimersByTimeAsync(3000);

    expect(readRecords).toHaveBeenCalledTimes(1);
  });

  test('is shown with the last page, even if that holds no records', async () => {
    await commitFeedPage({ hasMore: false }, 'folders');

    expect(readRecords).toHaveBeenCalledTimes(1);
  });

  test("does not delay the user's own write", async () => {
    const readDrafts = observeTable('drafts');

    await account.database.transaction(transaction => saveDraft(transaction, 'form', 'Pump'));

    expect(readDrafts).toHaveBeenCalledTimes(1);
  });
});
