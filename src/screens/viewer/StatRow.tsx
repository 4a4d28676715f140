import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
  /** Selects the text colors for the header gradient. */
  isOnHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ stats, isOnHeader = false, style }: StatRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible accessibilityLabel={`${value} ${label}`} style={styles.stat}>
          <Text variant="figure" tone={isOnHeader ? 'onHeader' : 'default'}>
            {value}
          </Text>
          <Text variant="caption" tone={isOnHeader ? 'onHeaderMuted' : 'muted'}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
  stat: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
});
