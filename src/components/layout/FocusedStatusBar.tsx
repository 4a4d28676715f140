import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Applies `style` only while the screen is focused, because unfocused screens stay mounted, and only while the
 * screen lies under the status bar, which it does not when a notice above it takes the top inset.
 */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return isFocused && insets.top > 0 ? <StatusBar style={style} /> : null;
}
