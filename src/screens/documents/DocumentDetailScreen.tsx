import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../api/generated';
import { FileThumbnail } from '../../components/attachments/FileThumbnail';
import { getFileType } from '../../components/attachments/fileTypes';
import { KeepOfflineRow } from '../../components/attachments/KeepOfflineRow';
import { ShareButton } from '../../components/attachments/ShareButton';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import {
  Badge,
  ObjectHeader,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonDetail,
  Touchable,
  UnavailableState,
} from '../../components/ui';
import { useDocument, useFolderPath } from '../../hooks/useDocuments';
import type { DisplayedDocument } from '../../types/files';
import type { RootScreenProps } from '../../types/navigation';
import { DocumentActions } from './DocumentActions';
import { CheckOutNotice, SyncNotice } from './DocumentNotice';
import { FileCard } from './FileCard';
import { VersionHistory } from './VersionHistory';

const VERSION_BADGES = {
  synced: { tone: 'blue' },
  pending: { tone: 'gray', icon: 'cloud-upload-outline' },
  failed: { tone: 'red', icon: 'alert-circle' },
  conflict: { tone: 'red', icon: 'alert-circle' },
} as const;

function DocumentDetail({ document }: { document: DisplayedDocument }): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const { data: folderPath = [] } = useFolderPath(document.folderId);

  function openFile(attachment: Attachment): void {
    navigation.navigate('FileViewer', { attachmentId: attachment.id, attachments: [attachment] });
  }
  const openCurrentVersion = (): void => openFile(document.attachment);

  const imagePreview = getFileType(document.attachment).viewer === 'image' && (
    <Touchable
      aria-label={t('detail.openFile', { name: document.name })}
      onPress={openCurrentVersion}
    >
      <FileThumbnail attachment={document.attachment} style={styles.preview} />
    </Touchable>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detail.title')}
          right={<ShareButton attachment={document.attachment} />}
        />
      }
      footer={<DocumentActions document={document} onOpen={openCurrentVersion} />}
    >
      <ScrollContent refreshControl={refreshControl}>
        <ObjectHeader
          title={document.name}
          badge={
            <>
              <Badge
                {...VERSION_BADGES[document.syncState]}
                label={t('version', { version: document.currentVersion })}
              />
              {document.isDownloaded && (
                <Badge tone="green" icon="arrow-down-circle" label={t('downloaded')} />
              )}
            </>
          }
          caption={folderPath.map(folder => folder.name).join(' › ')}
        />
        <SyncNotice document={document} />
        <CheckOutNotice document={document} />
        <FileCard file={document.attachment} preview={imagePreview} onPress={openCurrentVersion} />
        <KeepOfflineRow parentType="document" parentId={document.id} />
        <VersionHistory document={document} onOpen={openFile} />
      </ScrollContent>
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: RootScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation('documents');
  const query = useDocument(route.params.documentId);
  if (query.data) {
    return <DocumentDetail document={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <QueryState query={query} skeleton={<SkeletonDetail />}>
        {() => (
          <UnavailableState
            icon="document-outline"
            title={t('detail.unavailableTitle')}
            message={t('detail.unavailableMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 4 / 3 },
});
