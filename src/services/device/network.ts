import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Network } from './types';

// Android reports isConnected as false for a transport that it cannot classify, and
// isInternetReachable as false on a network that reaches only our server. Both are worth a request.
function hasConnection(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const expoNetwork: Network = {
  checkIsOnline: async () => hasConnection(await getNetworkStateAsync()),

  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
