import { AppState as NativeAppState } from 'react-native';

export interface AppState {
  /** Reports the current state and then each move to or from the foreground. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export function createAppState(): AppState {
  return {
    subscribe(listener) {
      // The system starts the app in the background to run a task. An ordinary iOS launch starts as `inactive`.
      listener(NativeAppState.currentState !== 'background');
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(status === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
