import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDanger?: boolean;
}

/** The layout shared by menu, switch and checkbox rows. */
export function RowContent({ title, subtitle, icon, leading, trailing, isDanger = false }: RowContentProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      {icon && (
        <View style={[styles.iconBox, isDanger && styles.dangerIconBox]}>
          <Icon name={icon} size={20} tone={isDanger ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.labels}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 52, paddingVertical: spacing.md },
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
