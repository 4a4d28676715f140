import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/common';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';

import { useDamageReport } from './useDamageReport';

/** Reports damaged data once, and shows a bar above every screen for as long as saving fails. */
export function StorageNotices({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isSaveFailing = useAppSelector((state) => state.device.isSaveFailing);
  const contentInsets = useMemo(
    () => (isSaveFailing ? { ...insets, top: 0 } : insets),
    [insets, isSaveFailing],
  );

  useDamageReport();

  return (
    <View style={styles.fill}>
      {isSaveFailing && (
        <View
          style={[
            styles.bar,
            { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <StatusBar style={isDark ? 'dark' : 'light'} />
          <View
            accessible
            accessibilityRole="alert"
            accessibilityLiveRegion="assertive"
            style={styles.barContent}
          >
            <Icon name="warning" tone="onDanger" />
            <View style={styles.fill}>
              <Text variant="label" tone="onDanger">
                Your latest changes are not saved yet
              </Text>
              <Text variant="caption" tone="onDanger">
                Free up space on this device and keep Crosslet open. It will save them by itself.
              </Text>
            </View>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  bar: { backgroundColor: colors.danger },
  barContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
