import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';
import type { Streaks } from '@/domain/goals';
import { formatQuantity } from '@/domain/text';

function StreakCard({ icon, label, dayCount }: { icon: IconName; label: string; dayCount: number }) {
  const days = formatQuantity(dayCount, 'day');
  return (
    <Card style={styles.card}>
      <View accessible accessibilityLabel={`${label}: ${days}`}>
        <View style={styles.value}>
          <Icon name={icon} tone="accent" />
          <Text variant="name" style={styles.days}>
            {days}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StreakCards({ streaks }: { streaks: Streaks }) {
  return (
    <View style={styles.row}>
      <StreakCard icon="flame-outline" label="Current streak" dayCount={streaks.current} />
      <StreakCard icon="trophy-outline" label="Best streak" dayCount={streaks.best} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, paddingVertical: SPACING.md, borderRadius: RADII.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xxs },
  days: { flex: 1 },
});
