import { logOut } from '../api/generated';
import { reloadSession } from '../session/restoreSession';
import type { Runtime } from '../session/runtime';
import { getStoredSession, saveStoredSession } from '../session/storedSession';

const LOGOUT_TIMEOUT_MS = 5000;

/** Ends the session and deletes the account's data, unsynced changes included. Works offline too. */
export async function signOut(runtime: Runtime): Promise<void> {
  const account = runtime.openAccount;
  const stored = await getStoredSession(runtime.services);
  if (!account || stored.state === 'signedOut') {
    return;
  }
  await saveStoredSession(runtime.services, { ...stored, state: 'signingOut' });
  await logOut({ client: account.api.client, timeout: LOGOUT_TIMEOUT_MS }).catch((error: unknown) =>
    runtime.logger.warn('session', 'Ending the session on the server failed', error),
  );

  await reloadSession(runtime);
}
