import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';

/** Says how old the cached data is while the phone is offline or the server is unreachable. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatTimePhrase } = useFormatters();
  const { isOnline, isServerUnreachable, lastSyncAt } = useSyncStatus();
  if (isOnline && !isServerUnreachable) {
    return null;
  }
  const cause = isOnline ? t('banner.unreachable') : t('banner.offline');
  const cacheAge =
    lastSyncAt === null
      ? t('banner.neverSynced')
      : t('banner.savedAt', { time: formatTimePhrase(lastSyncAt) });
  return <Banner icon="cloud-offline-outline" message={`${cause} ${cacheAge}`} />;
}
