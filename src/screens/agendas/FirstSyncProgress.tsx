import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Text } from '../../components/ui';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Shows how much of the first download has arrived; nothing once it is complete. */
export function FirstSyncProgress(): ReactElement | null {
  const { t } = useTranslation('records');
  const { firstSync, isOnline, isPausedOnCellular, isServerUnreachable } = useSyncStatus();
  if (!firstSync) {
    return null;
  }
  const { receivedCount, totalCount } = firstSync;
  const connectionState = isOnline && !isServerUnreachable ? 'running' : 'waitingForConnection';
  const state = isPausedOnCellular ? 'waitingForWifi' : connectionState;

  return (
    <Card isPadded>
      <Column gap="sm">
        <Text variant="bodyStrong">
          {t(state === 'running' ? 'firstSync.title' : 'firstSync.pausedTitle')}
        </Text>
        <ProgressBar label={t('firstSync.title')} value={receivedCount} total={totalCount ?? 0} />
        <Text variant="caption" color="textMuted">
          {totalCount !== null && `${t('firstSync.progress', { receivedCount, totalCount })} · `}
          {t(`firstSync.${state}`)}
        </Text>
      </Column>
    </Card>
  );
}
