import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import type { LocalFile } from '../../repositories/localFiles';
import { deleteLocalFiles } from '../../sync/localFiles';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Row, Section, Touchable, useConfirm } from '../ui';
import { useLocalWrite } from '../useLocalWrite';
import { AddFileButtons } from './AddFileButtons';
import { FileThumbnail } from './FileThumbnail';

const TILE_SIZE = 88;

function DraftFileTile({ file }: { file: LocalFile }): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id: attachmentId, fileName } = file.attachment;

  const { mutate: removeFile } = useLocalWrite(async account => {
    const title = t('form.removeQuestion', { fileName });
    if (await confirm({ title, confirmLabel: t('common:remove'), isDestructive: true })) {
      await deleteLocalFiles(account, [file]);
    }
  });

  return (
    <View>
      <Touchable
        aria-label={fileName}
        onPress={() => navigation.navigate('FileViewer', { attachmentId })}
      >
        <FileThumbnail attachment={file.attachment} style={styles.thumbnail} />
      </Touchable>
      <Touchable
        aria-label={t('form.remove', { fileName })}
        onPress={() => removeFile()}
        style={styles.removeButton}
      >
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onCamera" />
        </View>
      </Touchable>
    </View>
  );
}

interface FormPhotosProps {
  draftId: string;
  isReadOnly?: boolean;
}

/** The files of a record form. They are stored at once, and queued when the form is saved. */
export function FormPhotos({ draftId, isReadOnly }: FormPhotosProps): ReactElement | null {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { data: files = [] } = useDraftFiles(draftId);
  if (isReadOnly && files.length === 0) {
    return null;
  }
  return (
    <Section title={t('form.title')}>
      <Row wrap>
        {!isReadOnly && (
          <AddFileButtons target={{ type: 'draft', draftId }} buttonStyle={styles.addButton} />
        )}
        {files.map(file => (
          <DraftFileTile key={file.path} file={file} />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addButton: { minWidth: TILE_SIZE, minHeight: TILE_SIZE, paddingHorizontal: spacing.sm },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.card },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraBackground,
  },
}));
