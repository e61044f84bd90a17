import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';
import { getConnectionProblem } from './getConnectionProblem';

/** Says why the cached data is not being updated, and how old it is. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatTimePhrase } = useFormatters();
  const status = useSyncStatus();
  const problem = getConnectionProblem(status);
  if (!problem) {
    return null;
  }
  const cacheAge =
    status.lastSyncAt === null
      ? t('banner.neverSynced')
      : t('banner.savedAt', { time: formatTimePhrase(status.lastSyncAt) });
  return <Banner icon={problem.icon} message={`${t(`banner.${problem.name}`)} ${cacheAge}`} />;
}
