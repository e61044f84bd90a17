import './nativeModules';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoCameraHandle } from '../../../src/services/mediaServices';
import { PhotoCamera } from '../../../src/services/native/PhotoCamera';

// The library's JavaScript is a thin layer over native objects, so its types are the contract.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  getDefaultCameraDevice: () => Promise.resolve({}),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const capturePhotoToFile: CameraPhotoOutput['capturePhotoToFile'] = jest.fn(() =>
  Promise.resolve({ filePath: '/App Data/photo.jpg' }),
);
const onReady = jest.fn();

async function renderCamera(device: Partial<CameraDevice> | undefined) {
  jest.mocked(useCameraDevice).mockReturnValue(device as CameraDevice);
  jest.mocked(usePhotoOutput).mockReturnValue({ capturePhotoToFile } as CameraPhotoOutput);
  const ref = createRef<PhotoCameraHandle>();
  await render(<PhotoCamera ref={ref} isActive onReady={onReady} onError={jest.fn()} />);
  return ref.current!;
}

beforeEach(() => jest.clearAllMocks());

test('no camera is mounted while the devices load', async () => {
  await renderCamera(undefined);

  expect(Camera).not.toHaveBeenCalled();
});

test('photos are JPEG instead of the platform default', async () => {
  await renderCamera({ hasFlash: true });

  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
});

test('a started session reports whether the device has a flash', async () => {
  await renderCamera({ hasFlash: false });

  jest.mocked(Camera).mock.lastCall![0].onStarted!();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: false });
});

test('a photo is returned as a file URI, which the resizer needs to read its orientation', async () => {
  const camera = await renderCamera({ hasFlash: true });

  expect(await camera.takePhoto('off')).toBe('file:///App%20Data/photo.jpg');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %s, flash "on" is requested as "%s"', async (hasFlash, expectedMode) => {
  const camera = await renderCamera({ hasFlash });

  await camera.takePhoto('on');

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: expectedMode }, {});
});
