import type { GeolocationService, PositionListener } from '../../src/services/fieldServices';
import { fieldStore } from './fieldStore';

const FIX_INTERVAL_MS = 500;
const STALE_FIX_AGE_MS = 3 * 60 * 60 * 1000;
const BRNO_CENTER = { lat: 49.19522, lng: 16.60796 };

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
    ...BRNO_CENTER,
    accuracyM: gpsSignal === 'inaccurate' ? 240 : 8,
    timestamp: Date.now() - (gpsSignal === 'stale' ? STALE_FIX_AGE_MS : 0),
  });
}
