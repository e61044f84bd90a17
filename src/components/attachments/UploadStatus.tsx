import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../api/generated';
import { useUploadProgress } from '../../hooks/useSyncStatus';
import { Column, Icon, ProgressBar, Row, Text } from '../ui';

const STATE_APPEARANCES = {
  pending: { icon: 'cloud-upload-outline', color: 'textMuted' },
  uploading: { icon: 'cloud-upload-outline', color: 'link' },
  done: { icon: 'cloud-done-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle', color: 'red' },
} as const;

export function UploadStatus({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation('files');
  const sentBytes = useUploadProgress(attachment.id);
  const state = sentBytes === null ? attachment.uploadState : 'uploading';
  const { icon, color } = STATE_APPEARANCES[state];
  const label = t(`uploadState.${state}`);

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon name={icon} size={14} color={color} />
        <Text variant="caption" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
      {sentBytes !== null && (
        <ProgressBar progress={sentBytes / attachment.sizeBytes} label={label} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
