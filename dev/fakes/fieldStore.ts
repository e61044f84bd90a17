import { createStore } from 'zustand/vanilla';
import type { BarcodeFormat, ScannedCode } from '../../src/services/fieldServices';

/** `stale`: the receiver has only a cached fix. `disabled`: location is switched off. */
export type GpsSignal = 'accurate' | 'inaccurate' | 'stale' | 'disabled';

interface FieldState {
  /** The label in front of the camera. */
  label: Required<ScannedCode> | null;
  cameraState: 'working' | 'broken' | 'missing';
  gpsSignal: GpsSignal;
}

export const fieldStore = createStore<FieldState>(() => ({
  label: null,
  cameraState: 'working',
  gpsSignal: 'accurate',
}));

/** Holds a label in front of the camera, in the format that is usual for `rawCode`. */
export function showLabel(rawCode: string): void {
  fieldStore.setState({ label: { rawCode, format: chooseFormat(rawCode) } });
}

function chooseFormat(rawCode: string): BarcodeFormat {
  if (/^\d{13}$/.test(rawCode)) {
    return 'EAN-13';
  }
  return rawCode.includes('://') ? 'QR' : 'Code 128';
}
