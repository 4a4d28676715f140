import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TONE_TOKENS = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primary',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  onHeader: 'onHeader',
  onHeaderMuted: 'onHeaderMuted',
  onPrimary: 'onPrimary',
  onAccent: 'onAccent',
  onDanger: 'onDanger',
  onSelectedSegment: 'onSelectedSegment',
} as const satisfies Record<string, keyof ThemeColors>;

export type Tone = keyof typeof TONE_TOKENS;
export type TextVariant = keyof typeof TYPOGRAPHY;

const BODY_FONT_SCALE_LIMIT = 2;
const HEADING_FONT_SCALE_LIMIT = 1.5;

export function useToneColor(tone: Tone): string {
  return useTheme().colors[TONE_TOKENS[tone]];
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'default', align, style, ...textProps }: TextProps) {
  const color = useToneColor(tone);
  const typography = TYPOGRAPHY[variant];
  const isHeadingSize = typography.fontSize >= TYPOGRAPHY.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadingSize ? HEADING_FONT_SCALE_LIMIT : BODY_FONT_SCALE_LIMIT}
      style={[typography, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
