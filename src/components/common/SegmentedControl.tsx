import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  variant?: 'surface' | 'header';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'surface',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const haptics = useHaptics();
  const unselectedTone = variant === 'header' ? 'onHeaderMuted' : 'muted';
  const selectValue = (nextValue: Value) => {
    if (nextValue === value) return;
    haptics.playSelection();
    onChange(nextValue);
  };
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, styles[variant], style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                tone={isSelected ? 'onSelectedSegment' : unselectedTone}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.md },
  surface: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.headerControl },
  // Segments grow from the width of their labels, so that a long word does not break.
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.sm },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: shadows.card },
}));
