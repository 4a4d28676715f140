import { format } from 'date-fns/format';
import { useState } from 'react';

import { Button, EmptyState } from '@/components/common';
import { ScreenHeader, ScrollScreen } from '@/components/layout';
import { parseLocalDate } from '@/domain/goals';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectRecentDays, selectStreaks, selectTodayProgress } from '@/store/goals';

import { FinishedSection } from './FinishedSection';
import { GoalSheet } from './GoalSheet';
import { RecentDaysChart } from './RecentDaysChart';
import { StreakCards } from './StreakCards';
import { TodayRing } from './TodayRing';

export function GoalsScreen() {
  const [isEditing, setIsEditing] = useState(false);
  const { date, goal, total } = useFocusedSelector(selectTodayProgress);
  const streaks = useFocusedSelector(selectStreaks);
  const recentDays = useFocusedSelector(selectRecentDays);
  const hasRecentStitching = recentDays.some((day) => day.total.stitches > 0 || day.total.seconds > 0);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Goals"
          subtitle={format(parseLocalDate(date), 'EEEE d MMMM')}
          action={{
            icon: 'create-outline',
            accessibilityLabel: 'Edit goal',
            onPress: () => setIsEditing(true),
          }}
        >
          {goal && <TodayRing goal={goal} total={total} streakDayCount={streaks.current} />}
        </ScreenHeader>
      }
    >
      {!goal && (
        <EmptyState
          motif="flame"
          isCompact={hasRecentStitching}
          title="A little every day"
          message="Choose a number of stitches or minutes, and each day you reach it adds to your streak."
        >
          <Button label="Set a daily goal" icon="flag-outline" onPress={() => setIsEditing(true)} />
        </EmptyState>
      )}
      {(goal || hasRecentStitching) && <RecentDaysChart days={recentDays} goal={goal} />}
      {goal && <StreakCards streaks={streaks} />}
      <FinishedSection />
      <GoalSheet isOpen={isEditing} goal={goal} onClose={() => setIsEditing(false)} />
    </ScrollScreen>
  );
}
