import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text, useToneColor, type Tone } from './Text';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onPrimary',
  accent: 'onAccent',
  secondary: 'primary',
  danger: 'onDanger',
  plain: 'primary',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isSmall?: boolean;
  /** Limits the growth of the label with the system's text size, for a button in a header. */
  isInBar?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isSmall = false,
  isInBar = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  const contentColor = useToneColor(tone);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isSmall && styles.small, isLoading && styles.loading, style]}
    >
      {isLoading && <ActivityIndicator color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} tone={tone} />}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        tone={tone}
        align="center"
        style={styles.label}
        {...(isInBar && { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT })}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  small: { minHeight: SIZES.touchTarget, borderRadius: radii.sm },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  plain: { minHeight: SIZES.touchTarget },
}));
