/** The app's one keychain item. Each call rejects when the keychain is unavailable. */
export interface KeychainService {
  /** Resolves to null when no secret is stored. */
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
