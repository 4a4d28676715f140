import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { Icon, Text } from '@/components/common';
import { formatGoalAmount, type LocalDate } from '@/domain/goals';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { selectStreaks, selectTodayProgress } from '@/store/goals';
import { useAppStore } from '@/store/hooks';

const DISPLAY_DURATION_MS = 4500;
const TITLE = 'Daily goal met';

/** Appears briefly, once a day, when the goal becomes met. It takes no touches. */
export function GoalMoment(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const store = useAppStore();
  const haptics = useHaptics();
  const [detail, setDetail] = useState<string | null>(null);

  useEffect(() => {
    const initial = selectTodayProgress(store.getState());
    let metDate: LocalDate | null = initial.isMet ? initial.date : null;
    return store.subscribe(() => {
      const { date, goal, isMet } = selectTodayProgress(store.getState());
      if (!goal || !isMet || date === metDate) return;
      metDate = date;
      const streak = selectStreaks(store.getState()).current;
      const amount = formatGoalAmount(goal.target, goal.type);
      setDetail(streak > 1 ? `${amount} · ${streak} days in a row` : amount);
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(TITLE);
    });
  }, [haptics, store]);

  useEffect(() => {
    if (detail === null) return undefined;
    const timeoutId = setTimeout(() => setDetail(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [detail]);

  if (detail === null) return null;
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOut} pointerEvents="none" style={styles.container}>
      <View style={styles.pill}>
        <Icon name="flame" size={24} color={colors.flame} />
        <View style={styles.labels}>
          <Text variant="label" tone="onHeader">
            {TITLE}
          </Text>
          <Text variant="caption" tone="onHeaderMuted">
            {detail}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  container: {
    position: 'absolute',
    top: spacing.xxl,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.headerEnd,
    boxShadow: shadows.floating,
  },
  labels: { flexShrink: 1 },
}));
