import { useEffect, useEffectEvent } from 'react';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraDevice,
} from 'react-native-vision-camera';
import { NoCameraError } from '../NoCameraError';

/** Returns undefined while the devices load, and calls `onError` when they include no back camera. */
export function useBackCamera(onError: (error: Error) => void): CameraDevice | undefined {
  const reportError = useEffectEvent(onError);
  // `useCameraDevice` returns undefined in both cases, so it cannot tell them apart.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => device ?? reportError(new NoCameraError()),
      (error: Error) => reportError(error),
    );
  }, []);
  return useCameraDevice('back');
}
