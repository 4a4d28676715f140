import type { StyleProp, ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  muted: 'default',
  header: 'onHeader',
  accent: 'onAccent',
  surface: 'default',
  plain: 'muted',
} as const satisfies Record<string, Tone>;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  /** The diameter, at least `SIZES.touchTarget`. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  size = SIZES.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} tone={VARIANT_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  muted: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.headerControl },
  accent: { backgroundColor: colors.accent },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  plain: {},
}));
