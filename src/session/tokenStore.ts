import { z } from 'zod';
import type { Tokens, TokenStore } from '../api/apiClient';
import type { KeychainService } from '../services/keychain';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

/** Both tokens share one keychain item, so they are always replaced together. */
export function writeTokens(
  keychain: KeychainService,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return keychain.setSecret(JSON.stringify({ accessToken, refreshToken }));
}

/** Once `isSessionActive` turns false, the keychain may belong to another user and is left alone. */
export function createTokenStore(
  keychain: KeychainService,
  isSessionActive: () => boolean,
): TokenStore {
  let cachedTokens: Tokens | null = null;
  return {
    async getTokens() {
      if (!isSessionActive()) {
        return null;
      }
      if (!cachedTokens) {
        const secret = await keychain.getSecret();
        cachedTokens ??= secret === null ? null : tokensSchema.parse(JSON.parse(secret));
      }
      return cachedTokens;
    },
    async saveTokens(tokens) {
      if (isSessionActive()) {
        await writeTokens(keychain, tokens);
        cachedTokens = tokens;
      }
    },
  };
}
