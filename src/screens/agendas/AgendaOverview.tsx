import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { DraftSection } from '../../components/records/DraftSection';
import { RecordCard } from '../../components/records/RecordCard';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { Card, EmptyState, ScrollContent, Section, Text } from '../../components/ui';
import { useAgendaCounts } from '../../hooks/useAgendas';
import { useRecentRecords } from '../../hooks/useRecords';
import { AgendaRow } from './AgendaRow';
import { FirstSyncProgress } from './FirstSyncProgress';

export function AgendaOverview({ agendas }: { agendas: Agenda[] }): ReactElement {
  const { t } = useTranslation('records');
  const refreshControl = useSyncRefreshControl();
  const { data: counts } = useAgendaCounts();
  const { data: recentRecords = [] } = useRecentRecords();

  if (agendas.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl} isCentered>
        <DraftSection />
        <EmptyState
          icon="grid-outline"
          title={t('agendas.emptyTitle')}
          message={t('agendas.emptyMessage')}
        >
          <Text variant="caption" color="textMuted" align="center">
            {t('agendas.emptyHint')}
          </Text>
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent refreshControl={refreshControl}>
      <FirstSyncProgress />
      <DraftSection />
      <Card>
        {agendas.map(agenda => (
          <AgendaRow key={agenda.id} agenda={agenda} {...counts?.[agenda.id]} />
        ))}
      </Card>
      {recentRecords.length > 0 && (
        <Section title={t('agendas.recent')}>
          <RecordCard variant="compact" records={recentRecords} />
        </Section>
      )}
    </ScrollContent>
  );
}
