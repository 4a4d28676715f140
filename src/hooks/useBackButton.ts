import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while `isEnabled`. The most recently enabled handler takes precedence. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  // An effect event keeps the subscription, and so its precedence, when `onPress` changes.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
