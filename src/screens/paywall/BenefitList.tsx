import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'albums-outline', label: 'As many patterns as you like' },
  { icon: 'color-palette-outline', label: 'Every thread, fabric and bead' },
  { icon: 'cloud-done-outline', label: 'Cloud backup and sync' },
  { icon: 'layers-outline', label: 'Show and hide chart layers' },
];

export function BenefitList() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon name={icon} tone="accent" />
          <Text variant="name" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
