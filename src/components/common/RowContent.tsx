import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Both widths are in points at a font scale of 1.
const MIN_LABEL_WIDTH = 70;
const MIN_WINDOW_WIDTH_FOR_ICON = 220;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDanger?: boolean;
}

/** The layout shared by menu, switch and checkbox rows. With large text, `trailing` wraps below. */
export function RowContent({ title, subtitle, icon, leading, trailing, isDanger = false }: RowContentProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON;
  return (
    <View style={styles.row}>
      {leading}
      {icon && hasRoomForIcon && (
        <View style={[styles.iconBox, isDanger && styles.dangerIconBox]}>
          <Icon name={icon} size={20} tone={isDanger ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={[styles.labels, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant="name" tone={isDanger ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  iconBox: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  dangerIconBox: { backgroundColor: colors.dangerTint },
  labels: { flex: 1 },
}));
