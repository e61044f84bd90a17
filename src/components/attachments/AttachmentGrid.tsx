import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../api/generated';
import { useEntityChanges } from '../../hooks/useChanges';
import { spacing } from '../../theme';
import { retryChanges } from '../../usecases/retryChanges';
import { isFileMissing } from '../../utils/isFileMissing';
import type { RecordViewProps } from '../records/recordViewProps';
import { Button, Text, Touchable } from '../ui';
import { useCardStyles } from '../ui/Card';
import { useLocalWrite } from '../useLocalWrite';
import { FileThumbnail } from './FileThumbnail';
import { UploadStatus } from './UploadStatus';

/** Each mounted tile downloads its image, so a long list is revealed in steps. */
const TILES_PER_STEP = 12;

function RetryUploadButton({ attachment }: { attachment: Attachment }): ReactElement | null {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const change = useEntityChanges(attachment.parentId).data?.find(({ id }) => id === attachment.id);
  const retry = useLocalWrite(account => retryChanges(account, [attachment.id]));
  if (change && isFileMissing(change)) {
    return null;
  }
  return (
    <View style={cardStyles.divided}>
      <Button
        variant="link"
        icon="refresh"
        label={t('retry')}
        isBusy={retry.isPending}
        onPress={retry.mutate}
      />
    </View>
  );
}

function AttachmentTile({
  attachment,
  onPress,
}: {
  attachment: Attachment;
  onPress: () => void;
}): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <View style={[cardStyles.card, styles.stretched]}>
      <Touchable onPress={onPress} style={styles.stretched}>
        <FileThumbnail attachment={attachment} style={styles.thumbnail} />
        <View style={styles.details}>
          <View style={styles.stretched}>
            <Text variant="label" numberOfLines={2}>
              {attachment.fileName}
            </Text>
            {attachment.caption ? (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {attachment.caption}
              </Text>
            ) : null}
          </View>
          <UploadStatus attachment={attachment} />
        </View>
      </Touchable>
      {attachment.uploadState === 'failed' && <RetryUploadButton attachment={attachment} />}
    </View>
  );
}

/** Shows the newest attachment first. */
export function AttachmentGrid({ record }: Pick<RecordViewProps, 'record'>): ReactElement {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(TILES_PER_STEP);
  const attachments = [...record.attachments].reverse();
  return (
    <>
      <View style={styles.grid}>
        {attachments.slice(0, visibleCount).map(attachment => (
          <View key={attachment.id} style={styles.cell}>
            <AttachmentTile
              attachment={attachment}
              onPress={() =>
                navigation.navigate('FileViewer', { attachmentId: attachment.id, attachments })
              }
            />
          </View>
        ))}
      </View>
      {attachments.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('attachments.showMore')}
          onPress={() => setVisibleCount(visibleCount + TILES_PER_STEP)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  stretched: { flexGrow: 1 },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  details: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
