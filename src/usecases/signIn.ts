import { HttpError, TransportError } from '../api/errors';
import { logIn, type SessionTokens } from '../api/generated';
import { createHttpClient } from '../api/httpClient';
import { parseServerUrl, type ServerUrlError } from '../api/serverUrl';
import { countActiveDrafts } from '../repositories/drafts';
import { getChanges } from '../repositories/pendingChanges';
import type { Services } from '../services';
import { eraseAccount, openAccount } from '../session/accounts';
import { type Runtime, setSession } from '../session/runtime';
import { getStoredSession, type Identity, saveStoredSession } from '../session/storedSession';
import { writeTokens } from '../session/tokenStore';
import { fetchMetadata, type Metadata, storeMetadata } from '../sync/metadata';

interface SignInInput {
  serverUrl: string;
  systemLogin: string;
  password: string;
}

type SignInFailure =
  | ServerUrlError
  | 'wrong_credentials'
  | 'too_many_attempts'
  | 'unreachable'
  | 'main_system_unavailable'
  | 'server_error'
  | 'storage_failed';

interface Login {
  tokens: SessionTokens;
  metadata: Metadata;
}

export class SignInError extends Error {
  readonly reason: SignInFailure;

  constructor(reason: SignInFailure, cause?: unknown) {
    super(`Sign-in failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

const FAILURES_BY_ERROR_CODE: Partial<Record<string, SignInFailure>> = {
  invalid_credentials: 'wrong_credentials',
  // No account has a login or a password that fails validation.
  validation_failed: 'wrong_credentials',
  too_many_attempts: 'too_many_attempts',
  main_system_unavailable: 'main_system_unavailable',
};

function getRequestFailure(error: unknown): SignInFailure {
  if (error instanceof HttpError && error.body) {
    return FAILURES_BY_ERROR_CODE[error.body.code] ?? 'server_error';
  }
  // An error page that is not the API's comes from a proxy whose server is down, or another site.
  return error instanceof HttpError || error instanceof TransportError
    ? 'unreachable'
    : 'server_error';
}

async function requestLogin(
  services: Services,
  { serverUrl, ...credentials }: SignInInput,
): Promise<Login> {
  const { data: tokens } = await logIn({
    client: createHttpClient(services, serverUrl),
    body: credentials,
  });
  const client = createHttpClient(services, serverUrl, send =>
    send({ Authorization: `Bearer ${tokens.accessToken}` }),
  );
  return { tokens, metadata: await fetchMetadata(client) };
}

/** The data of an expired session outlives another user's sign-in only if it holds unsent work. */
async function erasePreviousAccount(
  runtime: Runtime,
  { serverUrl, userId }: Identity,
): Promise<void> {
  const previous = await getStoredSession(runtime.services);
  if (
    previous.state !== 'expired' ||
    (previous.serverUrl === serverUrl && previous.userId === userId)
  ) {
    return;
  }
  runtime.logger.clearLines();
  const { database } = await openAccount(runtime, previous);
  const unsentCount = (await getChanges(database)).length + (await countActiveDrafts(database));
  if (unsentCount === 0) {
    await eraseAccount(runtime, previous);
  }
}

async function startSession(
  runtime: Runtime,
  serverUrl: string,
  { tokens, metadata }: Login,
): Promise<void> {
  const identity = { serverUrl, userId: tokens.user.id, systemLogin: tokens.user.systemLogin };
  await erasePreviousAccount(runtime, identity);
  const account = await openAccount(runtime, identity);
  await account.database.transaction(transaction => storeMetadata(transaction, metadata));
  await writeTokens(runtime.services.keychain, tokens);
  await saveStoredSession(runtime.services, { ...identity, state: 'active' });
  runtime.logger.info('session', 'Signed in');
  setSession(runtime, { status: 'signedIn', account });
}

/** Rejects with `SignInError`. On success the profile and the agendas are already stored. */
export async function signIn(runtime: Runtime, input: SignInInput): Promise<void> {
  function throwSignInError(reason: SignInFailure, cause?: unknown): never {
    const error = new SignInError(reason, cause);
    runtime.logger.warn('session', error.message, cause);
    throw error;
  }

  const address = parseServerUrl(input.serverUrl, runtime.services.buildConfig.allowsLoopbackHttp);
  if ('error' in address) {
    throwSignInError(address.error);
  }
  const login = await requestLogin(runtime.services, { ...input, serverUrl: address.url }).catch(
    (error: unknown) => throwSignInError(getRequestFailure(error), error),
  );
  await startSession(runtime, address.url, login).catch((error: unknown) =>
    throwSignInError('storage_failed', error),
  );
}
