import type { KeychainService } from '../../src/services/keychain';
import type { KeyValueStorageService } from '../../src/services/keyValueStorage';

const KEYCHAIN_KEY = 'keychain';

export const fakeKeychain: KeychainService = {
  getSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  setSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};

export const fakeKeyValueStorage: KeyValueStorageService = {
  getItem: async key => localStorage.getItem(`app.${key}`),
  setItem: async (key, value) => localStorage.setItem(`app.${key}`, value),
};
