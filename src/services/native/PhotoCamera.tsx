import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../mediaServices';
import { toFileUri } from './filePaths';
import { useBackCamera } from './useBackCamera';

export function PhotoCamera({
  ref,
  isActive,
  onReady,
  onError,
}: PhotoCameraProps): ReactElement | null {
  const device = useBackCamera(onError);
  const photoOutput = usePhotoOutput({
    // The default container is HEIC on iOS.
    containerFormat: 'jpeg',
    // The nearest size above the stored 1920 px: the sensor's full size only slows the capture.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto(flashMode) {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: device?.hasFlash ? flashMode : 'off' },
          {},
        );
        return toFileUri(filePath);
      },
    }),
    [device, photoOutput],
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={onError}
    />
  );
}
