import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onActionPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, actionLabel = 'See all', onActionPress, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text variant="section" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      {onActionPress && (
        <Touchable
          accessibilityLabel={`${actionLabel}: ${title}`}
          onPress={onActionPress}
          style={styles.action}
        >
          <Text variant="label" tone="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
