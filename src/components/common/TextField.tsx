import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BaseTextInputProps, 'style'> {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        <BaseTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          style={inputProps.multiline && styles.multilineInput}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
      </View>
      {error ? (
        <Text variant="caption" tone="danger" accessibilityRole="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: SIZES.control,
    paddingHorizontal: 14,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.barMuted,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
