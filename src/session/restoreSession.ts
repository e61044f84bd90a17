import { deleteUnregisteredFiles } from '../sync/localFiles';
import { eraseAccount, openAccount, showExpiredSession } from './accounts';
import { type Runtime, setSession } from './runtime';
import { getStoredSession } from './storedSession';
import { loadSettings } from './storedSettings';

/** Needs neither the network nor the keychain, so it also works offline and on a locked phone. */
async function applyStoredSession(runtime: Runtime): Promise<void> {
  const stored = await getStoredSession(runtime.services);
  if (stored.state === 'active') {
    const account = await openAccount(runtime, stored);
    await deleteUnregisteredFiles(account);
    setSession(runtime, { status: 'signedIn', account });
    return;
  }
  if (stored.state === 'expired') {
    showExpiredSession(runtime, stored);
    return;
  }
  if (stored.state === 'signingOut') {
    await eraseAccount(runtime, stored);
  }
  setSession(runtime, {
    status: 'signedOut',
    serverUrl: stored.serverUrl,
    systemLogin: '',
    isExpired: false,
  });
}

/** Loads the settings and the session, unless that has already succeeded. Never rejects. */
export function restoreSession(runtime: Runtime, onSettingsLoaded?: () => void): Promise<void> {
  runtime.restoration ??= loadSettings(runtime)
    .then(onSettingsLoaded)
    .then(() => applyStoredSession(runtime))
    .catch((error: unknown) => {
      runtime.logger.error('session', 'Restoring the session failed', error);
      runtime.restoration = null;
      setSession(runtime, { status: 'failed' });
    });
  return runtime.restoration;
}

/** Unmounts the screens and applies the stored session again. */
export function reloadSession(runtime: Runtime): Promise<void> {
  runtime.restoration = null;
  setSession(runtime, { status: 'starting' });
  return restoreSession(runtime);
}
