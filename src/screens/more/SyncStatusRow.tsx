import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSyncBadge } from '../../components/sync/getSyncBadge';
import { Badge, IconTile, ListRow } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const status = useSyncStatus();
  // Keeps the relative time current.
  useCurrentTime();

  const { lastSyncAt, waitingCount } = status;
  const { label, tone } = getSyncBadge(status, t);
  const lastSync = lastSyncAt === null ? t('neverSynced') : formatRelativeTime(lastSyncAt);
  // The badge counts waiting changes itself, unless it has a problem to report.
  const hasProblemBadge = tone === 'red';
  return (
    <ListRow
      title={t('title')}
      subtitle={
        hasProblemBadge && waitingCount > 0
          ? `${lastSync} · ${t('badge.waiting', { count: waitingCount })}`
          : lastSync
      }
      leading={<IconTile icon="sync-outline" />}
      trailing={<Badge label={label} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
