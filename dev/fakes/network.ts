import type { NetworkService, NetworkState } from '../../src/services/network';
import { deviceStore, isOffline } from './deviceStore';

function getNetworkState(): NetworkState {
  return {
    isConnected: !isOffline(),
    isCellular: deviceStore.getState().connection === 'cellular',
  };
}

/** Follows the panel's connection and the browser's own offline mode. */
export const fakeNetwork: NetworkService = {
  getState: async () => getNetworkState(),
  addListener(listener) {
    const notifyListener = (): void => listener(getNetworkState());
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    const unsubscribe = deviceStore.subscribe((state, previousState) => {
      if (state.connection !== previousState.connection) {
        notifyListener();
      }
    });
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
      unsubscribe();
    };
  },
};
