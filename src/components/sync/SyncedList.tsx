import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { loadNextPage } from '../../hooks/useDatabaseQuery';
import { IsScrollableContext, listContentStyle } from '../ui';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface SyncedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Loads its next page as the user nears the end of the list. */
  pagedQuery?: UseInfiniteQueryResult;
}

/** A virtualized list of cached data, whose pull to refresh runs a sync. */
export function SyncedList<Item>({
  pagedQuery,
  ...listProps
}: SyncedListProps<Item>): ReactElement {
  const refreshControl = useSyncRefreshControl();
  return (
    <IsScrollableContext value>
      <FlashList
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        onEndReached={() => pagedQuery?.hasNextPage && void loadNextPage(pagedQuery)}
        onEndReachedThreshold={2}
        // The default would keep an item that is inserted at the top above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </IsScrollableContext>
  );
}
