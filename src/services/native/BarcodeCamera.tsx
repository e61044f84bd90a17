import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeCameraProps, BarcodeFormat } from '../fieldServices';
import { useBackCamera } from './useBackCamera';

const FORMAT_NAMES: Partial<Record<Barcode['format'], BarcodeFormat>> = {
  'ean-13': 'EAN-13',
  'ean-8': 'EAN-8',
  'upc-a': 'UPC-A',
  'code-128': 'Code 128',
  'code-39': 'Code 39',
  'qr-code': 'QR',
};

// A module constant, because a new array would create a new native output on each render.
const BARCODE_FORMATS = Object.keys(FORMAT_NAMES) as TargetBarcodeFormat[];

export function BarcodeCamera({
  isTorchOn,
  keepsScreenOn,
  onReady,
  onScan,
  onError,
}: BarcodeCameraProps): ReactElement | null {
  const device = useBackCamera(onError);
  const [hasStarted, setHasStarted] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      for (const { rawValue, format } of barcodes) {
        if (rawValue) {
          onScan({ rawCode: rawValue, format: FORMAT_NAMES[format] });
        }
      }
    },
    onError,
  });
  const outputs = useMemo(() => [scannerOutput], [scannerOutput]);

  useEffect(() => {
    if (keepsScreenOn) {
      activateKeepAwake();
      return deactivateKeepAwake;
    }
  }, [keepsScreenOn]);

  if (!device) {
    return null;
  }
  // Android rejects every torch mode, even "off", without a torch or before the session runs.
  const canSetTorch = hasStarted && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive
      // Android's default SurfaceView can be neither clipped nor moved with a sheet.
      implementationMode="compatible"
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setHasStarted(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onError={onError}
    />
  );
}
