import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment, DocumentVersion } from '../../api/generated';
import { UploadStatus } from '../../components/attachments/UploadStatus';
import { Card, Section, TimelineRow } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import type { DisplayedDocument } from '../../types/files';

interface VersionHistoryProps {
  document: DisplayedDocument;
  onOpen: (attachment: Attachment) => void;
}

export function VersionHistory({ document, onOpen }: VersionHistoryProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize, formatTimeOrDate } = useFormatters();
  const getUserName = useUserName();
  const uploadState = document.syncState === 'failed' ? 'failed' : 'pending';

  function renderVersion({
    version,
    attachment,
    comment,
    createdBy,
    createdAt,
  }: DocumentVersion): ReactElement {
    const authorName = createdBy === null ? undefined : getUserName(createdBy);
    return (
      <TimelineRow
        key={version}
        title={t('version', { version })}
        subtitle={[
          `${authorName ?? t('detail.mainSystem')} · ${formatFileSize(attachment.sizeBytes)}`,
          comment ?? '',
        ]}
        time={formatTimeOrDate(createdAt)}
        personName={authorName}
        icon="server-outline"
        badge={
          attachment.uploadState !== 'done' && (
            <UploadStatus attachment={{ ...attachment, uploadState }} />
          )
        }
        onPress={() => onOpen(attachment)}
      />
    );
  }

  return (
    <Section title={t('detail.versions')}>
      <Card>{document.versions.map(renderVersion).reverse()}</Card>
    </Section>
  );
}
