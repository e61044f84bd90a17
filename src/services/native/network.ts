import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkService, NetworkState } from '../network';

function toNetworkState({ isConnected, type }: NetInfoState): NetworkState {
  // null means unknown. A failed request costs nothing, whereas a skipped sync delays work.
  return { isConnected: isConnected !== false, isCellular: type === NetInfoStateType.cellular };
}

export function createNativeNetwork(): NetworkService {
  // On iOS the library would otherwise poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => toNetworkState(await NetInfo.refresh()),
    addListener: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
