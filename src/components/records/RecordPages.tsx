import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgendas } from '../../hooks/useAgendas';
import { useRecordCount } from '../../hooks/useRecords';
import type { RecordFilter, RecordWithTitles } from '../../types/records';
import { CardItem, listContentStyle, SectionHeader } from '../ui';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { RecordRow } from './RecordRow';
import { useOpenRecord } from './useOpenRecord';

interface RecordPagesProps {
  query: UseInfiniteQueryResult<RecordWithTitles[]>;
  /** The filter that `query` applies. */
  filter: RecordFilter;
  header?: ReactElement | false;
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
export function RecordPages({ query, filter, header }: RecordPagesProps): ReactElement {
  const { data: agendas } = useAgendas();
  const refreshControl = useSyncRefreshControl();
  const openRecord = useOpenRecord();
  const records = query.data ?? [];

  function renderRecord({
    item,
    index,
  }: {
    item: RecordWithTitles;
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

  return (
    <FlashList
      data={records}
      keyExtractor={record => record.id}
      renderItem={renderRecord}
      ListHeaderComponent={
        <>
          {header}
          <RecordCount filter={filter} />
        </>
      }
      contentContainerStyle={listContentStyle}
      refreshControl={refreshControl}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      onEndReachedThreshold={2}
      // The default would keep a record that was just saved above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
