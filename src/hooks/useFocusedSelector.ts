import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore, useRef } from 'react';

import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/types';

/**
 * Like `useAppSelector`, but the selector does not run while another screen covers this one.
 * Screens under the viewer use it so that marking a stitch costs them nothing.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const lastState = useRef(store.getState());
  const getSnapshot = useCallback(() => {
    if (isFocused) lastState.current = store.getState();
    return selector(lastState.current);
  }, [isFocused, selector, store]);
  return useSyncExternalStore(store.subscribe, getSnapshot);
}
