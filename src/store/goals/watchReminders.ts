import { createSelector, type Store } from '@reduxjs/toolkit';

import { formatGoalAmount, listReminderDates } from '@/domain/goals';
import type { Reminder, Reminders } from '@/services';

import type { RootState } from '../types';
import { selectToday, selectTodayProgress } from './selectors';

/** Returns a new array only when the schedule must change, not on each tap. */
function createRemindersSelector(): (state: RootState) => Reminder[] {
  return createSelector(
    (state: RootState) => state.settings.isReminderEnabled,
    (state: RootState) => state.settings.reminderTime,
    (state: RootState) => selectTodayProgress(state).goal,
    (state: RootState) => selectTodayProgress(state).isMet,
    selectToday,
    (state: RootState) => state.device.timeZoneOffset,
    (isEnabled, time, goal, isMet) => {
      if (!isEnabled) return [];
      const body = goal
        ? `Your goal for today is ${formatGoalAmount(goal.target, goal.type)}.`
        : 'Your chart is just where you left it.';
      return listReminderDates(time, isMet, Date.now()).map((date) => ({
        date,
        title: 'Time for a few stitches',
        body,
      }));
    },
  );
}

/** Keeps the system's scheduled reminders in line with the settings and today's goal. Returns the unsubscriber. */
export function watchReminders(store: Store<RootState>, reminders: Reminders): () => void {
  const selectReminders = createRemindersSelector();
  let scheduled: Reminder[] | null = null;
  let wasForeground = true;
  let scheduling = Promise.resolve();

  function updateSchedule(): void {
    const state = store.getState();
    const next = selectReminders(state);
    const hasReturned = state.device.isForeground && !wasForeground;
    wasForeground = state.device.isForeground;
    if (next === scheduled && !hasReturned) return;
    scheduled = next;
    // Scheduling fails without permission, which the user may have granted while the app was in the background.
    scheduling = scheduling.then(() => reminders.schedule(next)).catch(() => undefined);
  }

  updateSchedule();
  return store.subscribe(updateSchedule);
}
