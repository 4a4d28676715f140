import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ContentColumn } from './ContentColumn';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  trailing,
  children,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <ContentColumn>
        <View style={styles.row}>
          <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? navigation.goBack} />
          <View style={styles.labels}>
            {children ?? (
              <>
                {title ? (
                  <Text
                    variant="section"
                    accessibilityRole="header"
                    numberOfLines={subtitle ? 1 : 2}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  >
                    {title}
                  </Text>
                ) : null}
                {subtitle ? (
                  <Text
                    variant="caption"
                    tone="muted"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  >
                    {subtitle}
                  </Text>
                ) : null}
              </>
            )}
          </View>
          {trailing}
        </View>
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
