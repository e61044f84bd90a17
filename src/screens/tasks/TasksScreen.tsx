import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncPill } from '../../components/sync/SyncPill';
import { Screen, SearchField, SegmentedControl, TabHeader, Toolbar } from '../../components/ui';
import { useOpenTaskCount } from '../../hooks/useTasks';
import { TaskResults } from './TaskResults';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation('workflow');
  const openCount = useOpenTaskCount();
  const [segment, setSegment] = useState<'open' | 'done'>('open');
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());

  return (
    <Screen header={<TabHeader title={t('list.title')} right={<SyncPill />} />}>
      <Toolbar>
        <OfflineBanner />
        <SegmentedControl
          segments={[
            {
              value: 'open',
              label: openCount > 0 ? t('list.openWithCount', { openCount }) : t('list.open'),
            },
            { value: 'done', label: t('list.done') },
          ]}
          value={segment}
          onChange={setSegment}
        />
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('list.search')}
        />
      </Toolbar>
      <TaskResults key={segment} isOpen={segment === 'open'} search={search} />
    </Screen>
  );
}
