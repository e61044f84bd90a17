import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgendas } from '../../hooks/useAgendas';
import { useRecordCount, useRecordList } from '../../hooks/useRecords';
import { useServerSearch } from '../../hooks/useServerSearch';
import type { RecordFilter, RecordSort, ListedRecordWithTitles } from '../../types/records';
import { SyncedList } from '../sync/SyncedList';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { CardItem, Column, QueryState, ScrollContent, SectionHeader, SkeletonList } from '../ui';
import { RecordRow } from './RecordRow';
import { useOpenRecord } from './useOpenRecord';

interface RecordPagesProps {
  filter: RecordFilter;
  sort?: RecordSort;
  header?: ReactNode;
  /** Replaces the list when no record matches `filter`. */
  emptyState: ReactElement;
}

function RecordCount({ filter }: { filter: RecordFilter }): ReactElement {
  const { t } = useTranslation('records');
  const { data } = useRecordCount(filter);
  const title = data
    ? t(data.isCapped ? 'cappedRecordCount' : 'recordCount', { count: data.count })
    : t('records');
  return <SectionHeader title={title} />;
}

/** A virtualized list of records that loads the next page as the user scrolls. */
export function RecordPages({ filter, sort, header, emptyState }: RecordPagesProps): ReactElement {
  const query = useRecordList(filter, sort, useIsFocused());
  const isSearchingServer = useServerSearch(filter, query.refetch);
  const refreshControl = useSyncRefreshControl();
  const { data: agendas } = useAgendas();
  const openRecord = useOpenRecord();
  const records = query.data ?? [];
  const listRef = useRef<FlashListRef<ListedRecordWithTitles>>(null);
  const filterHash = hashKey([filter]);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterHash]);

  function renderRecord({
    item,
    index,
  }: {
    item: ListedRecordWithTitles;
    index: number;
  }): ReactElement | null {
    const agenda = agendas?.find(({ id }) => id === item.agendaId);
    return agenda ? (
      <CardItem isFirst={index === 0} isLast={index === records.length - 1}>
        <RecordRow
          record={item}
          agenda={agenda}
          variant={filter.agendaId ? 'summary' : 'withAgenda'}
          onPress={openRecord}
        />
      </CardItem>
    ) : null;
  }

  if (records.length === 0) {
    const skeleton = <SkeletonList hasIcons={false} />;
    return (
      <ScrollContent refreshControl={refreshControl} hasFloatingButton>
        <QueryState query={query} skeleton={skeleton}>
          {() => (isSearchingServer ? skeleton : emptyState)}
        </QueryState>
      </ScrollContent>
    );
  }
  return (
    <SyncedList
      ref={listRef}
      data={records}
      keyExtractor={record => record.id}
      renderItem={renderRecord}
      ListHeaderComponent={
        <Column>
          {header}
          <RecordCount filter={filter} />
        </Column>
      }
      pagedQuery={query}
    />
  );
}
