import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFileType } from '../../components/attachments/fileTypes';
import { PendingIcon } from '../../components/records/SyncIndicators';
import { Badge, Icon, IconTile, ListRow, Row } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useFolderPath } from '../../hooks/useDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import { spacing } from '../../theme';
import type { DisplayedDocument } from '../../types/files';

interface DocumentRowProps {
  document: DisplayedDocument;
  /** Names the folder, for lists that mix folders. */
  showsFolder: boolean;
  /** False under a heading that already names the holder. */
  showsHolder: boolean;
}

function HolderBadge({ holderId }: { holderId: string }): ReactElement {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const getUserName = useUserName();
  const name = getUserName(holderId);
  return holderId === userId ? (
    <Badge tone="blue" icon="create" label={t('heldByYou')} />
  ) : (
    <Badge icon="lock-closed" label={name} accessibilityLabel={t('heldBy', { name })} />
  );
}

function AvailabilityIcon({ document }: { document: DisplayedDocument }): ReactElement | null {
  const { t } = useTranslation('documents');
  if (document.syncState === 'pending') {
    return <PendingIcon />;
  }
  return document.syncState === 'synced' && document.isDownloaded ? (
    <View role="img" aria-label={t('downloaded')}>
      <Icon name="arrow-down-circle" color="green" />
    </View>
  ) : null;
}

export const DocumentRow = memo(function DocumentRowView({
  document,
  showsFolder,
  showsHolder,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const { data: folderPath } = useFolderPath(showsFolder ? document.folderId : null);
  const { icon, tone } = getFileType(document.attachment);
  const holderId = showsHolder ? document.checkedOutBy : null;
  const hasFailed = document.syncState === 'failed';
  const details = [
    folderPath?.at(-1)?.name,
    t('version', { version: document.currentVersion }),
    formatFileSize(document.attachment.sizeBytes),
  ];

  return (
    <ListRow
      title={document.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<AvailabilityIcon document={document} />}
      footer={
        (holderId !== null || hasFailed) && (
          <Row wrap gap="xs" style={styles.badges}>
            {holderId !== null && <HolderBadge holderId={holderId} />}
            {hasFailed && <Badge tone="red" icon="alert-circle" label={t('syncState.failed')} />}
          </Row>
        )
      }
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
});

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
