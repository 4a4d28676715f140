import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In points at a font scale of 1. The action wraps below a message that would be narrower. */
const MIN_CONTENT_WIDTH = 190;

const TONE_APPEARANCES = {
  info: { icon: 'information-circle', textTone: 'primary', background: 'primaryTint' },
  offline: { icon: 'cloud-offline', textTone: 'default', background: 'surfaceMuted' },
  warning: { icon: 'warning', textTone: 'warning', background: 'warningTint' },
  error: { icon: 'alert-circle', textTone: 'danger', background: 'dangerTint' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONE_APPEARANCES;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'info', title, message, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon, textTone, background } = TONE_APPEARANCES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        accessibilityRole="alert"
        aria-live="polite"
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon name={icon} size={20} tone={textTone} />
        <View style={styles.labels}>
          {title ? (
            <Text variant="label" tone={textTone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" tone={textTone}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone={textTone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.md,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
