import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader, UnavailableState } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import type { AgendasScreenProps } from '../../types/navigation';
import { AgendaRecords } from './AgendaRecords';

export function RecordListScreen({ route }: AgendasScreenProps<'RecordList'>): ReactElement {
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
          <UnavailableState
            icon="lock-closed-outline"
            title={t('list.noAccessTitle')}
            message={t('list.noAccessMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
