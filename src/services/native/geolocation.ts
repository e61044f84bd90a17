import { Platform } from 'react-native';
import Geolocation, { type GeoError, PositionError } from 'react-native-geolocation-service';
import type { GeolocationService, PositionFailure } from '../fieldServices';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // The default of 100 m would give a user who stands still no fix after the cached one.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Android would show its accuracy dialog on each watch. These two make it use GPS alone instead.
  showLocationDialog: false,
  forceRequestLocation: true,
};

// On iOS only this message tells disabled location services from a weak signal.
const IOS_LOCATION_DISABLED_MESSAGE = 'Location service is turned off';

export const geolocation: GeolocationService = {
  watchPosition(listener) {
    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp }) =>
        listener.onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        }),
      error => {
        const failure = classifyError(error);
        if (failure) {
          listener.onFailure(failure);
        }
      },
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};

function classifyError({ code, message }: GeoError): PositionFailure | null {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permissionDenied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'locationDisabled';
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' || message === IOS_LOCATION_DISABLED_MESSAGE
        ? 'locationDisabled'
        : null;
    default:
      return null;
  }
}
