import { format } from 'date-fns/format';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card, Text } from '@/components/common';
import {
  formatGoalAmount,
  getAmount,
  parseLocalDate,
  type DayProgress,
  type LocalDate,
} from '@/domain/goals';
import type { Goal } from '@/domain/records';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

interface RecentDaysChartProps {
  /** Oldest first, ending with today. */
  days: DayProgress[];
  goal: Goal | null;
}

function describeDay({ total, isMet }: DayProgress, type: Goal['type']): string {
  return `${formatGoalAmount(getAmount(total, type), type)}${isMet ? ' · goal met' : ''}`;
}

export function RecentDaysChart({ days, goal }: RecentDaysChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const type = goal?.type ?? 'stitches';
  const amounts = days.map((day) => getAmount(day.total, type));
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  const scale = PLOT_HEIGHT / Math.max(...amounts, (goal?.target ?? 1) * 1.25);
  const targetY = PLOT_HEIGHT - (goal?.target ?? 0) * scale;
  const selectedDay = days.find((day) => day.date === selectedDate);

  function getBarColor(day: DayProgress, index: number): string {
    if (index === days.length - 1) return colors.accent;
    if (day === selectedDay) return colors.primary;
    return day.isMet || (!day.goal && amounts[index] > 0) ? colors.primary : colors.barMuted;
  }

  function toggleDay(date: LocalDate): void {
    haptics.playSelection();
    setSelectedDate(date === selectedDate ? null : date);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Text variant="name" accessibilityRole="header">
          {selectedDay ? format(parseLocalDate(selectedDay.date), 'EEE d MMM') : `Last ${days.length} days`}
        </Text>
        <Text variant="caption" tone="muted">
          {selectedDay ? describeDay(selectedDay, type) : formatGoalAmount(sum, type)}
        </Text>
      </View>
      <View style={styles.plot}>
        {days.map((day, index) => (
          <Pressable
            key={day.date}
            accessibilityRole="button"
            accessibilityLabel={`${format(parseLocalDate(day.date), 'd MMMM')}: ${describeDay(day, type)}`}
            onPress={() => toggleDay(day.date)}
            style={[styles.column, selectedDay && day !== selectedDay && styles.unselectedColumn]}
          >
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, amounts[index] * scale),
                  backgroundColor: getBarColor(day, index),
                },
              ]}
            />
          </Pressable>
        ))}
        {goal && (
          <View style={styles.overlay}>
            <Svg width="100%" height={PLOT_HEIGHT}>
              <Line
                x1="0"
                x2="100%"
                y1={targetY}
                y2={targetY}
                stroke={colors.borderStrong}
                strokeDasharray="3 3"
              />
            </Svg>
          </View>
        )}
        {sum === 0 && (
          <View style={[styles.overlay, styles.invitation]}>
            <Text variant="caption" tone="muted" align="center">
              Open a project and mark a stitch.{'\n'}Each day grows a bar here.
            </Text>
          </View>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="caption" tone="muted">
          {format(parseLocalDate(days[0].date), 'd MMM')}
        </Text>
        <Text variant="caption" tone="muted">
          Today
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  card: { gap: spacing.sm, borderRadius: radii.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  unselectedColumn: { opacity: 0.35 },
  bar: { width: '64%', maxWidth: 12, borderRadius: radii.pill },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  invitation: { justifyContent: 'center', paddingTop: spacing.lg },
}));
