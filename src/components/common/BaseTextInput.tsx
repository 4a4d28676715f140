import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library declares its ref with the gesture handler's wrapper type, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** A themed input without a frame. Inside a sheet it reports focus, so that the sheet avoids the keyboard. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The enclosing field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
