import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Card, type CardProps } from './Card';
import { Text } from './Text';

interface PictureCardProps extends Omit<CardProps, 'isPadded'> {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** Width divided by height of the picture area, which contains `children`. */
  aspectRatio?: number;
}

export function PictureCard({
  title,
  subtitle,
  badge,
  aspectRatio = 1.15,
  children,
  ...cardProps
}: PictureCardProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} {...cardProps}>
      <View aria-hidden style={[styles.picture, { aspectRatio }]}>
        {children}
      </View>
      <View style={styles.caption}>
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  picture: {
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.fabric,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
