import type { Goal } from '../records';
import { shiftLocalDate, type LocalDate } from './localDate';
import { EMPTY_DAY_TOTAL, type DayTotal } from './stitchLog';

export interface DayProgress {
  date: LocalDate;
  total: DayTotal;
  /** The goal that applied on `date`. */
  goal: Goal | null;
  isMet: boolean;
}

export interface Streaks {
  current: number;
  best: number;
}

/** Returns the day's stitches or whole minutes. */
export function getAmount(total: DayTotal, type: Goal['type']): number {
  return type === 'stitches' ? total.stitches : Math.floor(total.seconds / 60);
}

/** Returns the latest goal set on or before `date`, so a change leaves past days as they were. */
function findGoal(goals: readonly Goal[], date: LocalDate): Goal | null {
  let latest: Goal | null = null;
  for (const goal of goals) {
    if (goal.activeFrom <= date && (!latest || goal.activeFrom > latest.activeFrom)) latest = goal;
  }
  return latest;
}

export function getDayProgress(goals: readonly Goal[], date: LocalDate, total: DayTotal): DayProgress {
  const goal = findGoal(goals, date);
  return { date, total, goal, isMet: goal !== null && getAmount(total, goal.type) >= goal.target };
}

/** Lists the `dayCount` days that end with `today`, oldest first. */
export function listRecentDays(
  goals: readonly Goal[],
  totals: ReadonlyMap<LocalDate, DayTotal>,
  today: LocalDate,
  dayCount: number,
): DayProgress[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftLocalDate(today, index - dayCount + 1);
    return getDayProgress(goals, date, totals.get(date) ?? EMPTY_DAY_TOTAL);
  });
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** A date-only ISO string parses as UTC, where every day has 24 hours. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Today extends the current streak once it is met, and does not break it before then. */
export function getStreaks(
  goals: readonly Goal[],
  totals: ReadonlyMap<LocalDate, DayTotal>,
  today: LocalDate,
): Streaks {
  const metDayNumbers = [...totals]
    .filter(([date, total]) => getDayProgress(goals, date, total).isMet)
    .map(([date]) => toDayNumber(date))
    .sort((a, b) => a - b);

  const yesterdayNumber = toDayNumber(today) - 1;
  const streaks = { current: 0, best: 0 };
  let runLength = 0;
  metDayNumbers.forEach((dayNumber, index) => {
    runLength = metDayNumbers[index - 1] === dayNumber - 1 ? runLength + 1 : 1;
    streaks.best = Math.max(streaks.best, runLength);
    // After travel west, the last met day can be tomorrow.
    if (dayNumber >= yesterdayNumber && dayNumber <= yesterdayNumber + 2) streaks.current = runLength;
  });
  return streaks;
}
