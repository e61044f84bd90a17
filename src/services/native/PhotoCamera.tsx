import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../mediaServices';
import { toFileUri } from './filePaths';

export function PhotoCamera({
  ref,
  isActive,
  onReady,
  onError,
}: PhotoCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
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

  // Undefined while the list of devices loads.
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
