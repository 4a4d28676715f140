import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, Text } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { formatGoalAmount, getAmount, type DayTotal } from '@/domain/goals';
import type { Goal } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const FILL_DURATION_MS = 700;

interface TodayRingProps {
  goal: Goal;
  total: DayTotal;
  streakDayCount: number;
}

export function TodayRing({ goal, total, streakDayCount }: TodayRingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const isCompact = useIsCompactHeight();
  const isShort = useIsShortWindow();
  const size = isCompact ? 88 : isShort ? 108 : 138;

  const amount = getAmount(total, goal.type);
  const isMet = amount >= goal.target;
  const otherType = goal.type === 'stitches' ? 'minutes' : 'stitches';

  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={`Today: ${formatCount(amount)} of ${formatGoalAmount(goal.target, goal.type)}`}
        accessibilityValue={{ min: 0, max: goal.target, now: Math.min(amount, goal.target) }}
      >
        <AnimatedCircularProgress
          size={size}
          width={Math.round(size / 10)}
          fill={Math.min(100, (amount * 100) / goal.target)}
          duration={isReducedMotion ? 0 : FILL_DURATION_MS}
          rotation={0}
          lineCap="round"
          tintColor={isMet ? colors.headerSuccess : colors.headerAccent}
          backgroundColor={colors.headerControl}
        >
          {() => (
            <>
              <Text
                variant={size > 120 && amount < 1000 ? 'figureLarge' : 'figure'}
                tone="onHeader"
                maxFontSizeMultiplier={1}
              >
                {formatCount(amount)}
              </Text>
              <Text variant="caption" tone="onHeaderMuted" maxFontSizeMultiplier={1}>
                of {formatCount(goal.target)}
              </Text>
            </>
          )}
        </AnimatedCircularProgress>
      </View>
      <View style={styles.labels}>
        <Text variant="section" tone="onHeader" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {isMet ? 'Goal met today' : `${formatGoalAmount(goal.target - amount, goal.type)} to go`}
        </Text>
        <Text variant="caption" tone="onHeaderMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatGoalAmount(getAmount(total, otherType), otherType)} so far today
        </Text>
        <View style={styles.streak}>
          <Icon name={streakDayCount > 0 ? 'flame' : 'flame-outline'} size={18} color={colors.flame} />
          <Text variant="label" tone="onHeader" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {streakDayCount > 0 ? `${formatCount(streakDayCount)}-day streak` : 'Start a streak'}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  labels: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
