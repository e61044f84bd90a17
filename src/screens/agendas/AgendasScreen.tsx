import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPages } from '../../components/records/RecordPages';
import { SearchScanButton } from '../../components/scan/SearchScanButton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncPill } from '../../components/sync/SyncPill';
import {
  NoResults,
  QueryState,
  Screen,
  SearchField,
  TabHeader,
  Toolbar,
} from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import { AgendaOverview } from './AgendaOverview';

export function AgendasScreen(): ReactElement {
  const { t } = useTranslation('records');
  const agendasQuery = useAgendas();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());

  return (
    <Screen header={<TabHeader title={t('agendas.title')} right={<SyncPill />} />}>
      <Toolbar>
        <OfflineBanner />
        {agendasQuery.data?.length !== 0 && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('agendas.search')}
            trailing={<SearchScanButton onScan={setSearchText} />}
          />
        )}
      </Toolbar>
      <QueryState query={agendasQuery}>
        {agendas =>
          search && agendas.length > 0 ? (
            <RecordPages filter={{ search }} emptyState={<NoResults searchText={search} />} />
          ) : (
            <AgendaOverview agendas={agendas} />
          )
        }
      </QueryState>
    </Screen>
  );
}
