import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DARK_THEME, LIGHT_THEME, type ThemePreference } from '@/constants/theme';
import { HapticsEnabledContext } from '@/hooks/useHaptics';
import { ThemeContext } from '@/hooks/useTheme';

import { ErrorBoundary } from './common/ErrorBoundary';
import { DialogProvider } from './overlays/DialogProvider';
import { SheetProvider } from './overlays/SheetProvider';
import { ToastProvider } from './overlays/ToastProvider';

interface UiProviderProps {
  themePreference: ThemePreference;
  isHapticsEnabled: boolean;
  children: ReactNode;
}

/**
 * Provides the theme, the overlay hosts and an error boundary. From back to front, the layers are `children`, sheets,
 * the dialog and the toast. Sheet content renders here, so it can read only contexts provided above this one.
 */
export function UiProvider({ themePreference, isHapticsEnabled, children }: UiProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <ThemeContext value={theme}>
      <HapticsEnabledContext value={isHapticsEnabled}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ToastProvider>
                <DialogProvider>
                  <ErrorBoundary>
                    <SheetProvider>{children}</SheetProvider>
                  </ErrorBoundary>
                </DialogProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </HapticsEnabledContext>
    </ThemeContext>
  );
}
