import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A value that does not fit beside its label wraps onto the next line. */
export function DetailRow({ label, value, style }: DetailRowProps) {
  return (
    <View accessible style={[styles.row, style]}>
      <Text tone="muted" style={styles.text}>
        {label}
      </Text>
      <Text variant="name" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
