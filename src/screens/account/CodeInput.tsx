import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export const CODE_LENGTH = 6;

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 55;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, which receives typing, pasting and autofill. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isInvalid)
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))));
  }, [isInvalid, offset]);

  return (
    <Animated.View style={[styles.container, shakeStyle]}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel="Six-digit code"
        value={code}
        // There is no `maxLength`, which would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2.5, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
