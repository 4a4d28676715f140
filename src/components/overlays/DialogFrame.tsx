import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from '../common/Text';

export interface DialogText {
  title: string;
  message?: string;
}

interface DialogFrameProps extends DialogText {
  onDismiss: () => void;
  isBackdropDismissible?: boolean;
  placement?: 'center' | 'bottom';
  children: ReactNode;
}

export function DialogFrame({
  title,
  message,
  onDismiss,
  isBackdropDismissible = true,
  placement = 'center',
  children,
}: DialogFrameProps) {
  const styles = useStyles();
  useBackButton(true, onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Animated.View
      entering={FadeIn.duration(140)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isBackdropDismissible}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <SafeAreaView pointerEvents="box-none" style={[styles.safeArea, styles[placement]]}>
          <View role="dialog" aria-label={title} style={styles.panel}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <View style={styles.labels}>
                <Text variant="section" accessibilityRole="header" numberOfLines={4}>
                  {title}
                </Text>
                {message ? <Text tone="muted">{message}</Text> : null}
              </View>
              {children}
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  safeArea: { flex: 1, alignItems: 'center', padding: spacing.lg },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  labels: { gap: spacing.sm },
}));
