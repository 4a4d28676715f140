import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { useToneColor, type Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph, hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = 'default', color, style }: IconProps) {
  const toneColor = useToneColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} style={style} />;
}
