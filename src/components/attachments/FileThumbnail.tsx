import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Attachment } from '../../api/generated';
import { MAX_THUMBNAIL_SOURCE_BYTES } from '../../config/files';
import { useFileContent } from '../../hooks/useFileContent';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getExtension } from '../../utils/fileNames';
import { Icon, Text } from '../ui';
import { getFileType } from './fileTypes';

interface FileThumbnailProps {
  attachment: Attachment;
  style: StyleProp<ViewStyle>;
}

/** Shows an image itself, and any other file as a page with the icon of its type. */
export function FileThumbnail({ attachment, style }: FileThumbnailProps): ReactElement {
  const styles = useStyles();
  const { isPausedOnCellular } = useSyncStatus();
  const { viewer, icon, tone } = getFileType(attachment);
  const isImage = viewer === 'image';
  const content = useFileContent(attachment, {
    canDownload:
      isImage && attachment.sizeBytes <= MAX_THUMBNAIL_SOURCE_BYTES && !isPausedOnCellular,
  });

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isImage && content.state === 'ready' ? (
        // "resize" makes Android decode the image at the tile's size instead of its own.
        <Image
          source={{ uri: content.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.page}>
          <Icon name={icon} size={28} color={tone} />
          <Text variant="badge" color={tone} numberOfLines={1} allowFontScaling={false}>
            {getExtension(attachment.fileName).slice(1).toUpperCase()}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  page: {
    width: 58,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
}));
