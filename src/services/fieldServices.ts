import type { ComponentType, ReactElement, Ref } from 'react';
import type { Coordinates } from '../utils/geography';
import type { MapCamera } from '../utils/mapProjection';

export type BarcodeFormat = 'EAN-13' | 'EAN-8' | 'UPC-A' | 'Code 128' | 'Code 39' | 'QR';

export interface ScannedCode {
  /** As decoded, with any symbology identifier and control characters. */
  rawCode: string;
  /** Absent when the user typed the code. */
  format?: BarcodeFormat;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Prevents the screen from locking while nobody touches it. */
  keepsScreenOn?: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  /** Called for each code in each analysed frame, so many times a second for one label. */
  onScan: (code: ScannedCode) => void;
  onError: (error: Error) => void;
}

export type VibrationPattern = 'success' | 'warning';

export interface VibrationService {
  playPattern(pattern: VibrationPattern): void;
}

export interface PositionFix extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds of the measurement. The first fix of a watch may be a cached one. */
  timestamp: number;
}

export type PositionFailure = 'permissionDenied' | 'locationDisabled';

export interface PositionListener {
  onFix(fix: PositionFix): void;
  /** Not called for a weak signal: the watch then continues without fixes. */
  onFailure(failure: PositionFailure): void;
}

export interface GeolocationService {
  /** Calls `listener` asynchronously. Returns the function that stops the watch. */
  watchPosition(listener: PositionListener): () => void;
}

export interface MapMarker {
  key: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  element: ReactElement;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

export interface MapProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  onCameraIdle: (camera: MapCamera) => void;
}

export interface TileMapProps extends MapProps {
  /** The height of what covers the map's lower edge. The attribution stays above it. */
  bottomInset: number;
  colorScheme: 'light' | 'dark';
  onLoad: () => void;
  /** Android reports no loading errors, so the caller also needs a timeout on `onLoad`. */
  onError: () => void;
}

export interface FieldServices {
  geolocation: GeolocationService;
  vibration: VibrationService;
  /** Fills its parent, and runs the camera for as long as it is mounted. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Fills its parent. Null in a build without a map access token. */
  TileMap: ComponentType<TileMapProps> | null;
}
