import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment, DocumentVersion } from '../../api/generated';
import { UploadStatus } from '../../components/attachments/UploadStatus';
import { Card, Section, TimelineRow } from '../../components/ui';
import { useEditorName } from '../../hooks/useEditorName';
import { useFormatters } from '../../hooks/useFormatters';
import type { DisplayedDocument } from '../../types/files';

interface VersionHistoryProps {
  document: DisplayedDocument;
  onOpen: (attachment: Attachment) => void;
}

export function VersionHistory({ document, onOpen }: VersionHistoryProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize, formatTimeOrDate } = useFormatters();
  const getEditorName = useEditorName();
  const uploadState = document.syncState === 'failed' ? 'failed' : 'pending';

  function renderVersion({
    version,
    attachment,
    comment,
    createdBy,
    createdAt,
  }: DocumentVersion): ReactElement {
    const authorName = getEditorName(createdBy);
    return (
      <TimelineRow
        key={version}
        title={t('version', { version })}
        subtitle={[`${authorName} · ${formatFileSize(attachment.sizeBytes)}`, comment ?? '']}
        time={formatTimeOrDate(createdAt)}
        personName={createdBy ? authorName : undefined}
        icon="desktop-outline"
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
