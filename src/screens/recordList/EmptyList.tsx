import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { DraftSection } from '../../components/records/DraftSection';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import {
  EmptyState,
  NoResults,
  resolveIconName,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useIsFirstSyncIncomplete } from '../../hooks/useSyncStatus';

interface EmptyAgendaProps {
  agenda: Agenda;
  onCreate: () => void;
}

/** The screen of an agenda without cached records. */
export function EmptyAgenda({ agenda, onCreate }: EmptyAgendaProps): ReactElement {
  const { t } = useTranslation('records');
  const refreshControl = useSyncRefreshControl();
  const isDownloading = useIsFirstSyncIncomplete();
  const emptyMessage = agenda.canCreate ? t('list.emptyMessage') : t('list.emptyReadOnlyMessage');

  return (
    <Screen header={<ScreenHeader title={agenda.name} />}>
      <ScrollContent refreshControl={refreshControl} isCentered>
        <OfflineBanner />
        <DraftSection agendaId={agenda.id} />
        <EmptyState
          icon={isDownloading ? 'cloud-download-outline' : resolveIconName(agenda.icon)}
          title={isDownloading ? t('firstSync.title') : t('list.emptyTitle')}
          message={isDownloading ? t('list.downloadingMessage') : emptyMessage}
          action={
            agenda.canCreate ? { label: t('newRecord'), icon: 'add', onPress: onCreate } : undefined
          }
        />
      </ScrollContent>
    </Screen>
  );
}

interface NoMatchesProps {
  search: string;
  /** Given when a filter chip is active. */
  onClearFilters?: () => void;
}

export function NoMatches({ search, onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('records');
  if (!onClearFilters) {
    return <NoResults searchText={search} />;
  }
  return (
    <EmptyState
      icon="funnel-outline"
      tone="gray"
      title={t('list.noMatchesTitle')}
      message={t('list.noMatchesMessage')}
      action={{ label: t('list.clearFilters'), onPress: onClearFilters }}
    />
  );
}
