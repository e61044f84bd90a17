import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Database } from '../database/database';
import type { Logger } from '../utils/logger';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly string[] };
  }
}

export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logger.error('query', 'Query failed', error) }),
    mutationCache: new MutationCache({
      onError: error => logger.warn('query', 'Mutation failed', error),
    }),
    // Reads and writes go to SQLite, so they neither wait for the network nor gain from a retry.
    // A read is cheap, and a screen that opens must not start from an outdated cached result.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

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

/** Refetches the queries whose `meta.tables` a commit wrote. Returns the function that stops it. */
export function refetchOnCommit(queryClient: QueryClient, database: Database): () => void {
  return database.addCommitListener(writtenTables => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.tables?.some(table => writtenTables.has(table))) {
        void refetchQuery(queryClient, query);
      }
    }
  });
}
