import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { DraftSection } from '../../components/records/DraftSection';
import { RecordPages } from '../../components/records/RecordPages';
import { SearchScanButton } from '../../components/scan/SearchScanButton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { FloatingButton, Screen, SearchField, Toolbar } from '../../components/ui';
import { useRecordCount } from '../../hooks/useRecords';
import type { RecordSort } from '../../types/records';
import { EmptyAgenda, NoMatches } from './EmptyList';
import { FilterChips } from './FilterChips';
import { EMPTY_FILTERS, hasActiveFilter, toRecordFilter } from './listFilters';
import { RecordListHeader } from './RecordListHeader';

export function AgendaRecords({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [sort, setSort] = useState<RecordSort>('newest');
  const search = useDeferredValue(searchText.trim());
  const filter = { agendaId: agenda.id, search, ...toRecordFilter(filters) };
  const countQuery = useRecordCount({ agendaId: agenda.id });
  // An empty agenda replaces this screen, which would discard a press in progress.
  const canCreate = agenda.canCreate && !countQuery.isPending;

  function openCreateForm(): void {
    navigation.navigate('RecordForm', { agendaId: agenda.id });
  }

  if (countQuery.data?.count === 0) {
    return <EmptyAgenda agenda={agenda} onCreate={openCreateForm} />;
  }
  return (
    <Screen
      header={
        <RecordListHeader agenda={agenda} filter={filter} sort={sort} onSortChange={setSort} />
      }
      floating={canCreate && <FloatingButton label={t('newRecord')} onPress={openCreateForm} />}
    >
      <Toolbar>
        <OfflineBanner />
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('list.search')}
          trailing={<SearchScanButton onScan={setSearchText} />}
        />
        <FilterChips agenda={agenda} filters={filters} onChange={setFilters} />
      </Toolbar>
      <RecordPages
        // A new list starts at the top, with its views in the order that a screen reader should follow.
        key={sort}
        filter={filter}
        sort={sort}
        header={!search && <DraftSection agendaId={agenda.id} />}
        emptyState={
          <NoMatches
            search={search}
            onClearFilters={hasActiveFilter(filters) ? () => setFilters(EMPTY_FILTERS) : undefined}
          />
        }
      />
    </Screen>
  );
}
