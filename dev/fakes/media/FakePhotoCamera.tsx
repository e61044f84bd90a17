import { useImperativeHandle, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhotoCameraProps } from '../../../src/services/mediaServices';
import { PHOTO_SVGS } from '../../demo/files/photos';
import { logDeviceEvent } from '../deviceStore';
import { cameraStore } from './cameraStore';
import { encodeJpeg } from './imageResizer';

const SENSOR_OUTPUT = { width: 3024, height: 4032, quality: 90 };
const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

export function FakePhotoCamera({
  ref,
  isActive,
  onReady,
  onError,
}: PhotoCameraProps): ReactElement | null {
  const { subject } = useStore(cameraStore);
  const svg = subject === 'broken' ? '' : PHOTO_SVGS[subject];
  const imageUrl = `data:image/svg+xml,${encodeURIComponent(svg)}`;

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto(flashMode) {
        logDeviceEvent(`Photo taken, flash ${flashMode}`);
        const image = new Image();
        image.src = imageUrl;
        await image.decode();
        return encodeJpeg(image, SENSOR_OUTPUT);
      },
    }),
    [imageUrl],
  );

  if (!isActive) {
    return null;
  }
  return (
    <img
      alt=""
      src={imageUrl}
      style={PREVIEW_STYLE}
      onLoad={() => onReady({ hasFlash: true })}
      onError={() => onError(new Error('The camera stand-in is set to "broken"'))}
    />
  );
}
