import { createContext, type ReactNode, useEffect, useState } from 'react';
import type { NetworkService, NetworkState } from '../services/network';

/** Assumed until the first reading, so that no offline banner flashes at launch. */
const INITIAL_STATE: NetworkState = { isConnected: true, isCellular: false };

export const NetworkContext = createContext(INITIAL_STATE);

interface NetworkProviderProps {
  network: NetworkService;
  children: ReactNode;
}

export function NetworkProvider({ network, children }: NetworkProviderProps): ReactNode {
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    void network.getState().then(setState);
    return network.addListener(setState);
  }, [network]);

  return <NetworkContext value={state}>{children}</NetworkContext>;
}
