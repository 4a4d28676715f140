import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, onLongPress, isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress && !onLongPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: 'More options' }]}
      onAccessibilityAction={onLongPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  card: { borderRadius: radii.md, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.lg },
}));
