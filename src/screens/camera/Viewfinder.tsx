import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraFailure } from '../../components/CameraFailure';
import { Screen, ScreenHeader, useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { FlashMode, PhotoCameraHandle } from '../../services/mediaServices';
import { FlashButton, ShutterBar } from './CameraControls';

interface ViewfinderProps {
  hasPermission: boolean;
  flashMode: FlashMode;
  savedCount: number;
  onFlashModeChange: (flashMode: FlashMode) => void;
  onCapture: (uri: string) => void;
}

export function Viewfinder({
  hasPermission,
  flashMode,
  savedCount,
  onFlashModeChange,
  onCapture,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('files');
  const { services, logger } = useAccount();
  const showToast = useToast();
  const isScreenVisible = useIsScreenVisible();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean } | null>(null);
  const [cameraError, setCameraError] = useState<Error | null>(null);

  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.takePhoto(flashMode),
    onSuccess: uri => uri && onCapture(uri),
    onError: () => showToast(t('camera.captureFailed'), 'error'),
  });

  function handleCameraError(error: Error): void {
    logger.error('camera', 'The camera failed', error);
    setCapabilities(null);
    setCameraError(error);
  }

  if (cameraError) {
    return (
      <Screen header={<ScreenHeader leading="close" title={t('camera.title')} />}>
        <CameraFailure
          error={cameraError}
          noCameraMessage={t('camera.noCamera')}
          onRetry={() => setCameraError(null)}
        />
      </Screen>
    );
  }
  const flashButton = capabilities?.hasFlash && (
    <FlashButton flashMode={flashMode} onChange={onFlashModeChange} />
  );
  return (
    <Screen
      isOnCamera
      header={
        <ScreenHeader isOnCamera leading="close" title={t('camera.title')} right={flashButton} />
      }
    >
      <View style={styles.preview}>
        {/* A camera that is mounted before the permission is granted stays black. */}
        {hasPermission && (
          <services.PhotoCamera
            ref={cameraRef}
            isActive={isScreenVisible}
            onReady={setCapabilities}
            onError={handleCameraError}
          />
        )}
      </View>
      <ShutterBar
        savedCount={savedCount}
        disabled={!capabilities || capture.isPending}
        onShutter={() => capture.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
