import { Platform } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeKeychain } from '../../src/services/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ERROR_CODE: { AUTH_INVALIDATED: 'E_AUTH_INVALIDATED', INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'app.tereno.session' })),
}));

test('stores the secret as readable after first unlock on this device only', async () => {
  await nativeKeychain.setSecret('tokens');

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'tokens',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});

test('rejects when the library reports a failed write as false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSecret('tokens')).rejects.toThrow('returned false');
});

test('returns null when no item exists', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeKeychain.getSecret()).toBeNull();
});

test('returns null when Android can no longer decrypt the item', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(getGenericPassword).mockRejectedValueOnce({ code: 'E_INTERNAL_ERROR' });

  expect(await nativeKeychain.getSecret()).toBeNull();
});

test('does not report a locked keychain as an empty one', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'));

  await expect(nativeKeychain.getSecret()).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
});
