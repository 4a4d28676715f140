import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, isSelected = false, icon, style }: ChipProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const tone = isSelected ? 'onPrimary' : 'muted';
  const handlePress = () => {
    haptics.playSelection();
    onPress();
  };
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls horizontally, and extends over the gutter of its parent so that chips reach the screen edges. */
export function ChipRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 13 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
