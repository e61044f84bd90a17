import { useEffect } from 'react';
import type { Account } from '../sync/account';
import { startScheduler } from '../sync/scheduler';
import { isPausedOnCellular } from '../sync/syncEngine';
import { useIsInForeground } from './useIsInForeground';
import { useNetworkState } from './useNetwork';
import { useSettings } from './useSettings';

/** Each start of the scheduler syncs, which covers launch, foreground and reconnect. */
export function useSyncScheduler(account: Account): void {
  const network = useNetworkState();
  const { settings } = useSettings();
  const isEnabled =
    useIsInForeground() && network.isConnected && !isPausedOnCellular(network, settings);

  // A switch between Wi-Fi and mobile data breaks the WebSocket, so it restarts the scheduler too.
  useEffect(
    () => (isEnabled ? startScheduler(account) : undefined),
    [account, isEnabled, network.isCellular],
  );
}
