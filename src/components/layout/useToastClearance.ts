import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useClearanceRegistry } from '../overlays/ToastProvider';

/** Keeps toasts above the bottom `height` points of the window, safe area included, while the screen is focused. */
export function useToastClearance(height: number): void {
  const registerClearance = useClearanceRegistry();
  useFocusEffect(useCallback(() => registerClearance(height), [height, registerClearance]));
}
