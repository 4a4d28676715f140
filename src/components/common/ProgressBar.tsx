import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. NaN, the result of 0 / 0, is treated as 0. */
  fraction: number;
  accessibilityLabel: string;
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, accessibilityLabel, color, height = 6, style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  // Rounding must not announce 100 for incomplete progress.
  const announcedPercent = percent < 100 ? Math.min(99, Math.round(percent)) : 100;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={announcedPercent}
      style={[styles.track, { height }, style]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, minWidth: height, backgroundColor: color ?? colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
}));
