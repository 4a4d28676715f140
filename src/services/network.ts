import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the current state and then each change. The state is a hint. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetwork(): Network {
  return {
    subscribe(listener) {
      const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
      let hasChanged = false;
      const subscription = addNetworkStateListener((state) => {
        hasChanged = true;
        reportState(state);
      });
      // On iOS this read can take 5 s, and its timeout resolves to a disconnected state.
      void getNetworkStateAsync().then((state) => hasChanged || reportState(state));
      return () => subscription.remove();
    },
  };
}
