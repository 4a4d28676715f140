import { createSelector } from '@reduxjs/toolkit';

import {
  getDayProgress,
  getDayTotal,
  getDayTotals,
  getStreaks,
  listRecentDays,
  type LocalDate,
} from '@/domain/goals';
import type { Records } from '@/domain/records';

import { selectGoals } from '../records';
import type { RootState } from '../types';

const RECENT_DAY_COUNT = 30;

export function selectLogs(state: RootState): Records['logs'] {
  return state.records.logs;
}

export function selectToday(state: RootState): LocalDate {
  return state.device.today;
}

/** Cheap enough to run on each tap. */
export const selectTodayProgress = createSelector(
  selectGoals,
  selectLogs,
  selectToday,
  (goals, logs, today) => getDayProgress(goals, today, getDayTotal(logs, today)),
);

/** This and the selectors built on it read every log, so no screen under the viewer may subscribe to them. */
export const selectDayTotals = createSelector(selectLogs, (logs) => getDayTotals(logs));

export const selectStreaks = createSelector(selectGoals, selectDayTotals, selectToday, getStreaks);

export const selectRecentDays = createSelector(
  selectGoals,
  selectDayTotals,
  selectToday,
  (goals, totals, today) => listRecentDays(goals, totals, today, RECENT_DAY_COUNT),
);
