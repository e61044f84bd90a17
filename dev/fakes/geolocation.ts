import type { GeolocationService, PositionListener } from '../../src/services/fieldServices';
import { fieldStore } from './fieldStore';

const FIX_INTERVAL_MS = 500;
const STALE_FIX_AGE_MS = 3 * 60 * 60 * 1000;
const POSITION_IN_BRNO = { lat: 49.18561, lng: 16.59548 };

export const geolocation: GeolocationService = {
  watchPosition(listener) {
    const timer = setInterval(() => reportPosition(listener), FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

function reportPosition(listener: PositionListener): void {
  const { gpsSignal } = fieldStore.getState();
  if (gpsSignal === 'disabled') {
    listener.onFailure('locationDisabled');
    return;
  }
  listener.onFix({
    ...POSITION_IN_BRNO,
    accuracyM: gpsSignal === 'inaccurate' ? 240 : 8,
    timestamp: Date.now() - (gpsSignal === 'stale' ? STALE_FIX_AGE_MS : 0),
  });
}
