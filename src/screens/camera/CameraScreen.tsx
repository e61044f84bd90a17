import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionPrompt, Screen, ScreenHeader, useConfirm } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { usePermission } from '../../hooks/usePermission';
import type { FlashMode } from '../../services/mediaServices';
import type { RootScreenProps } from '../../types/navigation';
import { PhotoReview } from './PhotoReview';
import { Viewfinder } from './Viewfinder';

/** Holds the photo under review, and deletes its temporary file when it is replaced. */
function useUnsavedPhoto(): [string | null, (uri: string | null) => void] {
  const { fileStore } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(
    () => (uri ? () => void fileStore.deleteTemporaryFile(uri) : undefined),
    [fileStore, uri],
  );
  return [uri, setUri];
}

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const confirm = useConfirm();
  const { status: permissionStatus, requestPermission } = usePermission('camera');
  const [photoUri, setPhotoUri] = useUnsavedPhoto();
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [savedCount, setSavedCount] = useState(0);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(photoUri !== null && !isFinished, ({ data }) => {
    void confirm({
      title: t('camera.discardQuestion'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  // An effect, so that the guard above is already off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function startNextPhoto(): void {
    setSavedCount(savedCount + 1);
    setPhotoUri(null);
  }

  if (photoUri) {
    return (
      <PhotoReview
        uri={photoUri}
        target={route.params.target}
        onRetake={() => setPhotoUri(null)}
        onContinue={startNextPhoto}
        onFinish={() => setIsFinished(true)}
      />
    );
  }
  if (permissionStatus === 'requestable' || permissionStatus === 'blocked') {
    const requestAction = { label: t('camera.enable'), onPress: () => void requestPermission() };
    return (
      <Screen header={<ScreenHeader leading="close" title={t('camera.title')} />}>
        <PermissionPrompt
          icon="camera-outline"
          title={t('camera.permissionTitle')}
          message={t(`camera.permissionMessage.${permissionStatus}`)}
          requestAction={permissionStatus === 'requestable' ? requestAction : undefined}
        />
      </Screen>
    );
  }
  return (
    <Viewfinder
      hasPermission={permissionStatus === 'granted'}
      flashMode={flashMode}
      savedCount={savedCount}
      onFlashModeChange={setFlashMode}
      onCapture={setPhotoUri}
    />
  );
}
