import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rejection } from '../../api/generated';
import { SyncedList } from '../../components/sync/SyncedList';
import { Button, CardItem, EmptyState, SectionHeader } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { spacing } from '../../theme';
import type { PendingChange } from '../../types/changes';
import { retryChanges } from '../../usecases/retryChanges';
import { buildQueueItems, type QueueItem } from './buildQueueItems';
import { RejectionCard } from './RejectionCard';
import { StoppedChangeCard } from './StoppedChangeCard';
import { SyncSummary } from './SyncSummary';
import { WaitingChangeRow } from './WaitingChangeRow';

interface QueueListProps {
  changes: PendingChange[];
  rejections: Rejection[];
}

function AttentionHeader({ failedChangeIds }: { failedChangeIds: string[] }): ReactElement {
  const { t } = useTranslation('sync');
  const retry = useLocalWrite(retryChanges);
  return (
    <SectionHeader
      title={t('sections.attention')}
      right={
        failedChangeIds.length > 1 && (
          <Button
            variant="link"
            label={t('actions.retryAll')}
            isBusy={retry.isPending}
            onPress={() => retry.mutate(failedChangeIds)}
          />
        )
      }
    />
  );
}

function QueueListItem({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('sync');
  switch (item.type) {
    case 'attentionHeader':
      return <AttentionHeader failedChangeIds={item.failedChangeIds} />;
    case 'stopped':
      return <StoppedChangeCard change={item.change} />;
    case 'rejection':
      return <RejectionCard rejection={item.rejection} />;
    case 'waitingHeader':
      return <SectionHeader title={t('sections.waiting')} />;
    case 'waiting':
      return (
        <CardItem isFirst={item.isFirst} isLast={item.isLast}>
          <WaitingChangeRow change={item.change} isBlocked={item.isBlocked} />
        </CardItem>
      );
  }
}

export function QueueList({ changes, rejections }: QueueListProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <SyncedList
      data={buildQueueItems(changes, rejections)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => <QueueListItem item={item} />}
      ListHeaderComponent={SyncSummary}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.xxl },
});
