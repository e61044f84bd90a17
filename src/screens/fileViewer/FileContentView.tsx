import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../api/generated';
import { getFileType } from '../../components/attachments/fileTypes';
import { useFileExport } from '../../components/attachments/useFileExport';
import { Button, EmptyState, ErrorState, ProgressBar } from '../../components/ui';
import { useFileContent } from '../../hooks/useFileContent';
import { useFormatters } from '../../hooks/useFormatters';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';

interface FileContentViewProps {
  attachment: Attachment;
  onMove: (offset: number) => void;
}

function LocalFileView({
  attachment,
  uri,
  onMove,
}: FileContentViewProps & { uri: string }): ReactElement {
  const { t } = useTranslation('files');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const openInAnotherApp = useFileExport(attachment, 'openInAnotherApp');
  const { viewer, icon, tone } = getFileType(attachment);
  const handleError = (): void => setIsUnreadable(true);

  if (viewer === 'external' || isUnreadable) {
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={t('viewer.noPreviewTitle')}
        message={t(isUnreadable ? 'viewer.unreadableMessage' : 'viewer.noPreviewMessage')}
      >
        <Button
          icon="open-outline"
          label={t('viewer.openInAnotherApp')}
          isBusy={openInAnotherApp.isPending}
          onPress={openInAnotherApp.mutate}
        />
      </EmptyState>
    );
  }
  return viewer === 'image' ? (
    <ImageViewer
      uri={uri}
      label={attachment.caption ?? attachment.fileName}
      onMove={onMove}
      onError={handleError}
    />
  ) : (
    <PdfViewer uri={uri} onError={handleError} />
  );
}

export function FileContentView({ attachment, onMove }: FileContentViewProps): ReactElement | null {
  const { t } = useTranslation('files');
  const { formatFileSize } = useFormatters();
  const content = useFileContent(attachment, { canDownload: true });

  switch (content.state) {
    case 'checking':
      return null;
    case 'absent':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="gray"
          title={t('viewer.offlineTitle')}
          message={t('viewer.offlineMessage')}
        />
      );
    case 'downloading':
      return (
        <EmptyState
          icon="cloud-download-outline"
          title={t('viewer.downloading')}
          message={t('viewer.downloadProgress', {
            received: formatFileSize(content.receivedBytes),
            total: formatFileSize(attachment.sizeBytes),
          })}
        >
          <ProgressBar
            value={content.receivedBytes}
            total={attachment.sizeBytes}
            label={t('viewer.downloading')}
          />
        </EmptyState>
      );
    case 'failed':
      return (
        <ErrorState
          title={t('viewer.failedTitle')}
          message={t('viewer.failedMessage')}
          onRetry={content.retry}
        />
      );
    case 'ready':
      return <LocalFileView attachment={attachment} uri={content.uri} onMove={onMove} />;
  }
}
