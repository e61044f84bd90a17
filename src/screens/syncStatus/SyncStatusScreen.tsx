import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useChanges, useRejections } from '../../hooks/useChanges';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { QueueList } from './QueueList';

function SyncNowButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { sync } = useAccount();
  const { isOnline, isSyncing } = useSyncStatus();
  return (
    <Button
      grow
      icon="sync-outline"
      label={isSyncing ? t('syncing') : t('syncNow')}
      isBusy={isSyncing}
      disabled={!isOnline}
      onPress={() => sync.syncNow()}
    />
  );
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const changesQuery = useChanges();
  const rejectionsQuery = useRejections();
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={<SyncNowButton />}>
      <QueryState query={changesQuery}>
        {changes => (
          <QueryState query={rejectionsQuery}>
            {rejections => <QueueList changes={changes} rejections={rejections} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
