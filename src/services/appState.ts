import { AppState as NativeAppState } from 'react-native';

export interface AppState {
  /** Reports each move to or from the foreground. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export function createAppState(): AppState {
  return {
    subscribe(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(status === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
