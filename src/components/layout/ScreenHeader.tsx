import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, RADII, SPACING } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTheme } from '@/hooks/useTheme';

import { ContentColumn } from './ContentColumn';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton, type IconButtonProps } from '../common/IconButton';
import { Text } from '../common/Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: Pick<IconButtonProps, 'icon' | 'accessibilityLabel' | 'onPress' | 'isDisabled'>;
  /** Controls below the title. In a short window they are placed beside it. */
  children?: ReactNode;
}

/** The gradient header of the five tabs. */
export function ScreenHeader({ title, subtitle, action, children }: ScreenHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.44, y: 0 }}
      end={{ x: 0.56, y: 1 }}
      style={[styles.gradient, { paddingTop: insets.top }]}
    >
      <FocusedStatusBar style="light" />
      <ContentColumn>
        <View style={isCompact ? styles.compactContent : styles.content}>
          <View style={[styles.titleRow, isCompact && styles.compactTitleRow]}>
            <View style={styles.labels}>
              <Text
                variant={isCompact ? 'heading' : 'title'}
                tone="onHeader"
                accessibilityRole="header"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  tone="onHeaderMuted"
                  numberOfLines={isCompact ? 1 : 2}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {action && <IconButton variant="header" {...action} />}
          </View>
          {children ? (
            <View style={[styles.controls, isCompact && styles.compactControls]}>{children}</View>
          ) : null}
        </View>
      </ContentColumn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { borderBottomLeftRadius: RADII.xl, borderBottomRightRadius: RADII.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 18 },
  compactContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactTitleRow: { flex: 2 },
  labels: { flex: 1 },
  controls: { gap: SPACING.md },
  compactControls: { flex: 3, gap: SPACING.xs },
});
