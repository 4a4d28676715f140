import * as Haptics from 'expo-haptics';
import { createContext, useContext, useMemo } from 'react';

export const HapticsEnabledContext = createContext(false);

export interface HapticFeedback {
  playSelection: () => void;
  playImpact: () => void;
  playSuccess: () => void;
  playError: () => void;
}

export function useHaptics(): HapticFeedback {
  const isEnabled = useContext(HapticsEnabledContext);
  return useMemo(() => {
    const createPlayer = (playFeedback: () => Promise<void>) => () => {
      // The promise rejects on a device without a vibration motor, which needs no handling.
      if (isEnabled) playFeedback().catch(() => undefined);
    };
    return {
      playSelection: createPlayer(async () => Haptics.selectionAsync()),
      playImpact: createPlayer(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
      playSuccess: createPlayer(async () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      ),
      playError: createPlayer(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
    };
  }, [isEnabled]);
}
