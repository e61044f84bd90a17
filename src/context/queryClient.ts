import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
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
