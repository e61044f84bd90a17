import type { Services } from '../services';
import { hasStatus, HttpError, TransportError } from './errors';
import { refreshTokens } from './generated';
import type { Client } from './generated/client';
import { type Authorizer, createHttpClient } from './httpClient';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves to null when the session has ended, and rejects while the store is unreadable. */
  getTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
}

export interface ApiClient {
  /** The `client` option of the generated API functions. */
  client: Client;
  /** For requests outside `client`. When `send` throws a 401, it is repeated once with a new token. */
  sendAuthorized: Authorizer;
  getAccessToken(): Promise<string>;
  /** Returns a successor of `refusedToken`. Concurrent callers share one refresh request. */
  renewAccessToken(refusedToken: string): Promise<string>;
}

interface ApiClientOptions {
  services: Services;
  serverUrl: string;
  tokenStore: TokenStore;
  onSessionExpired(): Promise<void>;
}

export function createApiClient({
  services,
  serverUrl,
  tokenStore,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  const anonymousClient = createHttpClient(services, serverUrl);
  let pendingRenewal: Promise<string> | null = null;

  /**
   * Only a refusal ends the session. Any other failure, such as a locked keychain, is reported as
   * `unreachable`, so that it is not mistaken for the answer to the caller's own request.
   */
  async function obtainAccessToken(
    select: (tokens: Tokens) => string | Promise<string>,
  ): Promise<string> {
    try {
      const tokens = await tokenStore.getTokens();
      if (!tokens) {
        throw new HttpError(401, { code: 'invalid_token', message: 'No tokens are stored.' });
      }
      return await select(tokens);
    } catch (error) {
      if (error instanceof HttpError && error.status === 401 && error.body) {
        await onSessionExpired();
        throw error;
      }
      throw new TransportError('unreachable', error);
    }
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<string> {
    const { data } = await refreshTokens({ client: anonymousClient, body: { refreshToken } });
    // Using the new pair invalidates the old one, so it must be stored first.
    await tokenStore.saveTokens(data);
    return data.accessToken;
  }

  function getAccessToken(): Promise<string> {
    return pendingRenewal ?? obtainAccessToken(tokens => tokens.accessToken);
  }

  function renewAccessToken(refusedToken: string): Promise<string> {
    pendingRenewal ??= obtainAccessToken(tokens =>
      tokens.accessToken === refusedToken ? rotateTokens(tokens) : tokens.accessToken,
    ).finally(() => {
      pendingRenewal = null;
    });
    return pendingRenewal;
  }

  const sendAuthorized: Authorizer = async send => {
    const accessToken = await getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      return send({ Authorization: `Bearer ${await renewAccessToken(accessToken)}` });
    }
  };

  return {
    client: createHttpClient(services, serverUrl, sendAuthorized),
    sendAuthorized,
    getAccessToken,
    renewAccessToken,
  };
}
