import type { Query, QueryClient } from '@tanstack/react-query';
import type { Account } from '../sync/account';

/** Unthrottled, a long download replaces the rows of a newest-first list several times a second. */
const DOWNLOAD_REFETCH_INTERVAL_MS = 3000;

/** Never cancels a running fetch: under a stream of commits, a long list would then never finish. */
async function refetchQuery(queryClient: QueryClient, { queryKey, state }: Query): Promise<void> {
  const invalidateQuery = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  if (state.fetchStatus === 'fetching') {
    // This call only joins the running fetch, which may have read before the commit.
    await invalidateQuery();
  }
  await invalidateQuery();
}

function refetchQueries(queryClient: QueryClient, writtenTables: ReadonlySet<string>): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.tables?.some(table => writtenTables.has(table))) {
      void refetchQuery(queryClient, query);
    }
  }
}

/**
 * Refetches the queries whose `meta.tables` a commit wrote. For feed pages other than the last one,
 * this is throttled, except for the progress. Returns the function that stops it.
 */
export function refetchOnCommit(queryClient: QueryClient, { database, sync }: Account): () => void {
  const pendingTables = new Set<string>();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function flushPendingTables(): void {
    refetchQueries(queryClient, pendingTables);
    pendingTables.clear();
  }

  function flushAndThrottle(): void {
    throttleTimer =
      pendingTables.size > 0
        ? setTimeout(flushAndThrottle, DOWNLOAD_REFETCH_INTERVAL_MS)
        : undefined;
    flushPendingTables();
  }

  const removeCommitListener = database.addCommitListener(writtenTables => {
    writtenTables.forEach(table => pendingTables.add(table));
    const isIntermediatePage =
      writtenTables.has('feed_state') && sync.activity.getState().hasMorePages;
    if (!isIntermediatePage) {
      flushPendingTables();
    } else if (throttleTimer === undefined) {
      flushAndThrottle();
    } else {
      refetchQueries(queryClient, new Set(['feed_state']));
    }
  });
  return () => {
    removeCommitListener();
    clearTimeout(throttleTimer);
  };
}
