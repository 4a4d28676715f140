import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { TextInput, type FocusEvent, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Inside a sheet it reports focus, so that the sheet avoids the keyboard. */
export function BaseTextInput({ style, onFocus, ...inputProps }: BaseTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const enclosingSheet = useBottomSheetInternal(true);
  const handleFocus = (event: FocusEvent) => {
    const { target } = event.nativeEvent;
    // The target is not cleared on blur: a sheet is modal, so any later keyboard belongs to it too.
    enclosingSheet?.animatedKeyboardState.set((keyboardState) => ({ ...keyboardState, target }));
    onFocus?.(event);
  };
  return (
    <TextInput
      onFocus={handleFocus}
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
