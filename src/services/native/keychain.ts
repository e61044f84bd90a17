import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeychainService } from '../keychain';

const SERVICE = 'app.tereno.session';
const USERNAME = 'session';

export const nativeKeychain: KeychainService = {
  async getSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // Readable by background sync on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE}.`);
    }
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
