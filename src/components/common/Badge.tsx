import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'success' | 'warning' | 'danger' | 'accent' | 'primary';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'neutral' ? colors.surfaceMuted : colors[`${tone}Tint`];
  const textTone = tone === 'neutral' ? 'muted' : tone;
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} tone={textTone} />}
      <Text
        variant="small"
        tone={textTone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
