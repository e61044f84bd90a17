import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, render } from '@testing-library/react-native';
import {
  type CameraDevice,
  type CameraViewProps,
  getDefaultCameraDevice,
  useCameraDevice,
} from 'react-native-vision-camera';
import type {
  Barcode,
  BarcodeScannerOutputOptions,
} from 'react-native-vision-camera-barcode-scanner';
import { BarcodeCamera } from '../../src/services/native/BarcodeCamera';
import { NoCameraError } from '../../src/services/NoCameraError';

const mockRenderCamera = jest.fn((_props: CameraViewProps) => null);
const mockCreateOutput = jest.fn((_options: BarcodeScannerOutputOptions) => ({}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockRenderCamera(props),
  getDefaultCameraDevice: jest.fn(() => Promise.resolve({})),
  useCameraDevice: jest.fn(),
}));
// The barcode scanner's own hook runs. Only its native factory is replaced.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      createBarcodeScannerOutput: (options: BarcodeScannerOutputOptions) =>
        mockCreateOutput(options),
    }),
  },
}));

const handlers = { onReady: jest.fn(), onScan: jest.fn(), onError: jest.fn() };
const getCameraProps = () => mockRenderCamera.mock.lastCall![0];
const getOutputOptions = () => mockCreateOutput.mock.lastCall![0];
const startSession = () => act(() => getCameraProps().onStarted?.());

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: true } as CameraDevice);
});

test('the decoder reads EAN-13, EAN-8, UPC-A, Code 128, Code 39 and QR', async () => {
  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  expect(getOutputOptions().barcodeFormats).toEqual([
    'ean-13',
    'ean-8',
    'upc-a',
    'code-128',
    'code-39',
    'qr-code',
  ]);
});

test('no camera is mounted while the devices load', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);

  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  expect(mockRenderCamera).not.toHaveBeenCalled();
  expect(handlers.onError).not.toHaveBeenCalled();
});

test('a device without a back camera reports NoCameraError', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce(undefined);

  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  expect(handlers.onError).toHaveBeenCalledWith(expect.any(NoCameraError));
});

test('a re-render keeps the native output', async () => {
  const { rerender } = await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  await rerender(<BarcodeCamera isTorchOn {...handlers} />);

  expect(mockCreateOutput).toHaveBeenCalledTimes(1);
});

test('only the decoded barcodes of a frame are reported', async () => {
  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  getOutputOptions().onBarcodeScanned([
    { format: 'ean-13', rawValue: undefined },
    { format: 'qr-code', rawValue: 'A-0042' },
  ] as Barcode[]);

  expect(handlers.onScan.mock.calls).toEqual([[{ rawCode: 'A-0042', format: 'QR' }]]);
});

test('the torch mode is set only once the session runs', async () => {
  await render(<BarcodeCamera isTorchOn {...handlers} />);
  expect(getCameraProps().torchMode).toBeUndefined();

  await startSession();

  expect(getCameraProps().torchMode).toBe('on');
});

test('a device without a torch gets no torch mode', async () => {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: false } as CameraDevice);
  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  await startSession();

  expect(handlers.onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('the screen is kept on only until the camera is unmounted', async () => {
  const { unmount } = await render(<BarcodeCamera isTorchOn={false} keepsScreenOn {...handlers} />);
  expect(activateKeepAwake).toHaveBeenCalled();

  await unmount();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('a session error is reported', async () => {
  const error = new Error('Camera is in use');
  await render(<BarcodeCamera isTorchOn={false} {...handlers} />);

  getCameraProps().onError?.(error);

  expect(handlers.onError).toHaveBeenCalledWith(error);
});
