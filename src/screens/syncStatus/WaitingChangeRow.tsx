import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, ProgressBar, Text } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useUploadProgress } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import type { PendingChange } from '../../types/changes';
import { describeChange } from './describeChange';

interface WaitingChangeRowProps {
  change: PendingChange;
  isBlocked: boolean;
}

export function WaitingChangeRow({ change, isBlocked }: WaitingChangeRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatFileSize, formatRelativeTime, formatTimePhrase } = useFormatters();
  const sentBytes = useUploadProgress(change.id);
  // Keeps the relative time current.
  useCurrentTime();

  const { icon, tone, name, title, summary } = describeChange(change, t);
  const leading = <IconTile icon={icon} tone={tone} />;

  if (change.kind === 'upload' && sentBytes !== null) {
    const { sizeBytes } = change.payload;
    return (
      <ListRow
        title={name}
        subtitle={t('uploading', {
          sent: formatFileSize(sentBytes),
          total: formatFileSize(sizeBytes),
        })}
        leading={leading}
        footer={
          <View style={styles.progress}>
            <ProgressBar label={title} value={sentBytes} total={sizeBytes} />
          </View>
        }
      />
    );
  }

  const retryNote = change.nextAttemptAt !== null && (
    <Text variant="caption" color="amber">
      {t('nextAttempt', { time: formatTimePhrase(change.nextAttemptAt) })}
    </Text>
  );
  return (
    <ListRow
      title={name}
      subtitle={[
        `${summary} · ${formatRelativeTime(change.createdAt)}`,
        isBlocked ? t('blocked') : '',
      ]}
      leading={leading}
      footer={retryNote}
    />
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
