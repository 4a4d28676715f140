import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Assumed above the bottom safe area on a screen that does not call `useToastClearance`. */
const DEFAULT_BAR_HEIGHT = 76;

const TONE_APPEARANCES = {
  info: { icon: 'information-circle', color: 'onHeaderMuted' },
  success: { icon: 'checkmark-circle', color: 'headerSuccess' },
  error: { icon: 'alert-circle', color: 'headerAccent' },
} as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_APPEARANCES;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  /** The height of the focused screen's bottom bar, safe area included. */
  clearanceHeight: number | undefined;
  onHide: () => void;
}

export function Toast({ message, tone = 'info', action, clearanceHeight, onHide }: ToastProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const barHeight =
    clearanceHeight === undefined ? DEFAULT_BAR_HEIGHT : Math.max(0, clearanceHeight - insets.bottom);
  // A footer moves up with the keyboard.
  const bottom = Math.max(insets.bottom, keyboardHeight) + barHeight + SPACING.md;
  const { icon, color } = TONE_APPEARANCES[tone];
  return (
    // A toast without an action does not intercept touches on the controls below it. One with an action does, so a
    // tap on its message dismisses it.
    <Animated.View
      entering={FadeInDown.duration(180)}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.container, { bottom }]}
    >
      <BlurView tint="dark" intensity={40} style={styles.blur}>
        <View style={styles.content}>
          <Icon name={icon} color={colors[color]} />
          <Text
            variant="label"
            tone="onHeader"
            accessibilityRole="alert"
            suppressHighlighting
            onPress={onHide}
            style={styles.message}
          >
            {message}
          </Text>
          {action && (
            <Touchable
              onPress={() => {
                onHide();
                action.onPress();
              }}
              style={styles.action}
            >
              <Text variant="label" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </BlurView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  blur: {
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { alignItems: 'flex-end', justifyContent: 'center', maxWidth: '40%' },
  actionLabel: { color: colors.highlight },
}));
