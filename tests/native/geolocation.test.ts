import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { geolocation } from '../../src/services/native/geolocation';

// The library's own JavaScript runs. Only its native module is replaced.
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual<typeof import('react-native')>('react-native').NativeModules.RNFusedLocation =
    {
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
  return jest.requireActual<object>('react-native-geolocation-service');
});

const nativeModule = NativeModules.RNFusedLocation as Record<string, jest.Mock>;
const listener = { onFix: jest.fn(), onFailure: jest.fn() };
let stopWatch: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  stopWatch = geolocation.watchPosition(listener);
});

afterEach(() => stopWatch());

test('a watch requests every high-accuracy fix, also without movement', () => {
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
  );
});

test('a native position becomes a fix with its own timestamp', () => {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 49.2, longitude: 16.6, accuracy: 8, altitude: 220, heading: 0, speed: 0 },
    timestamp: 1_799_000_000_000,
  });

  expect(listener.onFix).toHaveBeenCalledWith({
    lat: 49.2,
    lng: 16.6,
    accuracyM: 8,
    timestamp: 1_799_000_000_000,
  });
});

test('stopping the last watch switches the receiver off', () => {
  stopWatch();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 1, 'Location permission denied', 'permissionDenied'],
  ['ios', 2, 'Location service is turned off', 'locationDisabled'],
  ['android', 2, 'No location provider available.', 'locationDisabled'],
  ['android', 5, 'Location settings are not satisfied.', 'locationDisabled'],
] as const)('on %s, error %d "%s" is %s', (platform, code, message, expectedFailure) => {
  jest.replaceProperty(Platform, 'OS', platform);

  DeviceEventEmitter.emit('geolocationError', { code, message });

  expect(listener.onFailure).toHaveBeenCalledWith(expectedFailure);
});

test('a weak signal on iOS is not a failure', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  DeviceEventEmitter.emit('geolocationError', {
    code: 2,
    message: 'Unable to retrieve location due to a network failure',
  });

  expect(listener.onFailure).not.toHaveBeenCalled();
});
