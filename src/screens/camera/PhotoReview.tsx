import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useFileErrorToast } from '../../components/attachments/useFileErrorToast';
import {
  Button,
  Card,
  Screen,
  ScreenHeader,
  ScrollContent,
  TextField,
  useToast,
} from '../../components/ui';
import { MAX_CAPTION_LENGTH, MAX_FILE_NAME_LENGTH } from '../../config/files';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../hooks/useSettings';
import { createThemedStyles, radii } from '../../theme';
import type { FileTarget } from '../../types/files';
import { addPhoto } from '../../usecases/addPhoto';
import { formatFileNameTimestamp } from '../../utils/fileNames';

interface PhotoReviewProps {
  uri: string;
  target: FileTarget;
  onRetake: () => void;
  /** Called after a save, when the user wants another photo. */
  onContinue: () => void;
  onFinish: () => void;
}

export function PhotoReview({
  uri,
  target,
  onRetake,
  onContinue,
  onFinish,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const account = useAccount();
  const { photoQuality } = useSettings().settings;
  const showToast = useToast();
  const showFileErrors = useFileErrorToast();
  const [defaultName] = useState(() =>
    t('camera.defaultName', { timestamp: formatFileNameTimestamp(new Date()) }),
  );
  const [fileName, setFileName] = useState<string>(defaultName);
  const [caption, setCaption] = useState('');
  const isCheckIn = target.type === 'checkIn';

  const save = useMutation({
    mutationFn: (_nextStep: 'continue' | 'finish') =>
      addPhoto(account, target, {
        uri,
        fileName: fileName.trim() || defaultName,
        caption,
        photoQuality,
      }),
    onSuccess: (_, nextStep) => {
      if (nextStep === 'continue') {
        onContinue();
      } else {
        showToast(t('camera.saved'));
        onFinish();
      }
    },
    onError: error => showFileErrors(error),
  });
  // The screen stays visible while it slides away after a save.
  const isBusy = save.isPending || save.isSuccess;

  const retakeButton = (
    <Button
      variant="link"
      icon="refresh"
      label={t('camera.retake')}
      disabled={isBusy}
      onPress={onRetake}
    />
  );
  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('camera.reviewTitle')} right={retakeButton} />}
      footer={
        <>
          {!isCheckIn && (
            <Button
              grow
              variant="secondary"
              label={t('camera.saveAndContinue')}
              disabled={isBusy}
              onPress={() => save.mutate('continue')}
            />
          )}
          <Button
            grow
            label={t(isCheckIn ? 'camera.checkIn' : 'camera.save')}
            isBusy={isBusy}
            onPress={() => save.mutate('finish')}
          />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.photoFrame}>
          <Image
            aria-label={t('camera.reviewImage')}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Card isPadded>
          <TextField
            label={t('camera.caption')}
            placeholder={t('camera.captionPlaceholder')}
            value={caption}
            onChangeText={setCaption}
            maxLength={MAX_CAPTION_LENGTH}
            returnKeyType="done"
          />
          <TextField
            label={t('camera.fileName')}
            placeholder={defaultName}
            value={fileName}
            onChangeText={setFileName}
            maxLength={MAX_FILE_NAME_LENGTH}
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photoFrame: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
}));
