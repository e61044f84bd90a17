import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../api/generated';
import { useUploadProgress } from '../../hooks/useSyncStatus';
import { Column, ProgressBar, StatusLine } from '../ui';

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
      <StatusLine icon={icon} color={color} message={label} />
      {sentBytes !== null && (
        <ProgressBar value={sentBytes} total={attachment.sizeBytes} label={label} />
      )}
    </Column>
  );
}
