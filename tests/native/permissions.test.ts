import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { nativePermissions } from '../../src/services/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['android', [FINE, COARSE]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
] as const)('requests the location permissions of %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativePermissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
])('fine location %s and coarse location %s is %s', async (fine, coarse, expected) => {
  jest.mocked(requestMultiple).mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse } as never);

  expect(await nativePermissions.requestPermission('location')).toBe(expected);
});
