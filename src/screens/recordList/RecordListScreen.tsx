import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import type { AgendasScreenProps } from '../../types/navigation';
import { AgendaRecords } from './AgendaRecords';

export function RecordListScreen({
  route,
  navigation,
}: AgendasScreenProps<'RecordList'>): ReactElement {
  const { t } = useTranslation('records');
  const agendasQuery = useAgendas();
  const agenda = agendasQuery.data?.find(({ id }) => id === route.params.agendaId);

  if (agenda) {
    return <AgendaRecords agenda={agenda} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('records')} />}>
      <QueryState query={agendasQuery}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            tone="gray"
            title={t('list.noAccessTitle')}
            message={t('list.noAccessMessage')}
            action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
