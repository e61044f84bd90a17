import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeychainService } from '../keychain';

const SERVICE = 'app.tereno.session';
const USERNAME = 'session';

const DECRYPTION_ERROR_CODES = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

/** A secret whose Android Keystore key is lost never decrypts again, so it counts as absent. */
function ignoreLostKey(error: Error & { code: ERROR_CODE }): false {
  if (Platform.OS === 'android' && DECRYPTION_ERROR_CODES.includes(error.code)) {
    return false;
  }
  throw error;
}

export const nativeKeychain: KeychainService = {
  async getSecret() {
    const credentials = await getGenericPassword({ service: SERVICE }).catch(ignoreLostKey);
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
