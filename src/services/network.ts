import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the current state and then each change. The state is a hint. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetwork(): Network {
  return {
    subscribe(listener) {
      const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
      void getNetworkStateAsync().then(reportState);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
