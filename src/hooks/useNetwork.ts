import { useContext } from 'react';
import { NetworkContext } from '../context/NetworkContext';
import type { NetworkState } from '../services/network';

export function useNetworkState(): NetworkState {
  return useContext(NetworkContext);
}

export function useIsOnline(): boolean {
  return useNetworkState().isConnected;
}
