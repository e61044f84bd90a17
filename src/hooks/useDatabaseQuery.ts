import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  replaceEqualDeep,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { useAccount } from '../context/AccountContext';
import type { Database } from '../database/database';
import type { Page } from '../types/pages';

interface DatabaseQueryOptions {
  queryKey: QueryKey;
  /** The query runs again after each commit that wrote one of these tables. */
  tables: readonly string[];
  enabled?: boolean;
  /** Keeps the result on screen while that of a changed `queryKey` loads. */
  keepsPreviousData?: boolean;
}

interface ValueQueryOptions<Result> extends DatabaseQueryOptions {
  read: (database: Database) => Promise<Result>;
}

interface PagedQueryOptions<Item, Cursor> extends DatabaseQueryOptions {
  read: (database: Database, cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
}

export function useDatabaseQuery<Result>({
  queryKey,
  tables,
  enabled,
  keepsPreviousData,
  read,
}: ValueQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useAccount();
  return useQuery({
    queryKey,
    enabled,
    meta: { tables },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    queryFn: () => read(database),
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item, unknown>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** An empty placeholder would report "no results" for a search that is still running. */
function keepNonEmptyPages<Item, Cursor>(
  previous: InfiniteData<Page<Item, Cursor>, Cursor | null> | undefined,
): typeof previous {
  return previous?.pages.some(page => page.items.length > 0) ? previous : undefined;
}

/**
 * Keeps the identity of unchanged items even when they move, so that a memoized row renders only
 * when its own item changes. The default compares items at the same index.
 */
function shareItemsById(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) {
    return next;
  }
  const previousItems = new Map(previous.map((item: { id?: unknown }) => [item.id, item]));
  const items = next.map((item: { id?: unknown }) =>
    replaceEqualDeep(previousItems.get(item.id), item),
  );
  // TanStack Query shares placeholder data on every render, so a new array each time would loop.
  return shallow(previous, items) ? previous : items;
}

/** `data` holds the items of all loaded pages. */
export function useDatabasePages<Item, Cursor>({
  queryKey,
  tables,
  enabled,
  keepsPreviousData,
  read,
}: PagedQueryOptions<Item, Cursor>): UseInfiniteQueryResult<Item[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey,
    enabled,
    meta: { tables },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepNonEmptyPages<Item, Cursor> : undefined,
    initialPageParam: null as Cursor | null,
    queryFn: ({ pageParam }) => read(database, pageParam as Cursor | null),
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: flattenPages<Item>,
    structuralSharing: shareItemsById,
  });
}

export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  // Waits for a running refetch, because cancelling it would leave the loaded pages outdated.
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
