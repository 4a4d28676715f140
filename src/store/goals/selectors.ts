import { createSelector } from '@reduxjs/toolkit';

import {
  getDayProgress,
  getDayTotal,
  getDayTotals,
  getStreaks,
  listRecentDays,
  type LocalDate,
} from '@/domain/goals';
import type { Project, Records } from '@/domain/records';

import { selectGoals, selectProjects } from '../records';
import type { RootState } from '../types';

const RECENT_DAY_COUNT = 30;

export type FinishedProject = Project & { completedAt: number };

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

/** Every project at 100%, archived or not, latest first. */
export const selectFinishedProjects = createSelector(selectProjects, (projects) =>
  projects
    .filter((project): project is FinishedProject => project.completedAt !== null)
    .sort((a, b) => b.completedAt - a.completedAt),
);
