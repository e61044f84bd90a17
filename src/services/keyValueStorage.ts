/** Unencrypted storage for settings. Unlike the iOS keychain, it does not survive a reinstall. */
export interface KeyValueStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
