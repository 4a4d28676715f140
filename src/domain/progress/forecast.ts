import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDate, shiftLocalDate, type DayTotal, type LocalDate } from '../goals';

const MIN_PACE_SECONDS = 300;
const FORECAST_WINDOW_DAYS = 30;
const MIN_FORECAST_DAY_COUNT = 2;

export interface Forecast {
  /** Null until `MIN_PACE_SECONDS` of stitching are logged. */
  stitchesPerHour: number | null;
  remainingSeconds: number | null;
  /** From the daily average of the last 30 days. Null unless at least two of them have stitches. */
  finishDate: LocalDate | null;
}

function forecastFinishDate(
  dayTotals: ReadonlyMap<LocalDate, DayTotal>,
  remainingCount: number,
  today: LocalDate,
): LocalDate | null {
  const windowStart = shiftLocalDate(today, 1 - FORECAST_WINDOW_DAYS);
  const stitchedDays = [...dayTotals].filter(([, total]) => total.stitches > 0);
  const recentDays = stitchedDays.filter(([date]) => date >= windowStart);
  if (recentDays.length < MIN_FORECAST_DAY_COUNT) return null;
  const [firstDate] = stitchedDays.map(([date]) => date).sort();
  const elapsedDayCount = differenceInCalendarDays(parseLocalDate(today), parseLocalDate(firstDate)) + 1;
  const dayCount = Math.max(recentDays.length, Math.min(FORECAST_WINDOW_DAYS, elapsedDayCount));
  const stitchCount = recentDays.reduce((sum, [, total]) => sum + total.stitches, 0);
  return shiftLocalDate(today, Math.ceil((remainingCount * dayCount) / stitchCount));
}

/** `dayTotals` are those of one project, which has `remainingCount` undone stitches. */
export function getForecast(
  dayTotals: ReadonlyMap<LocalDate, DayTotal>,
  remainingCount: number,
  today: LocalDate,
): Forecast {
  const totals = [...dayTotals.values()];
  const stitchCount = totals.reduce((sum, total) => sum + total.stitches, 0);
  const seconds = totals.reduce((sum, total) => sum + total.seconds, 0);
  const hasPace = seconds >= MIN_PACE_SECONDS && stitchCount > 0;
  const isFinished = remainingCount === 0;
  return {
    stitchesPerHour: hasPace ? Math.round((stitchCount * 3600) / seconds) : null,
    remainingSeconds: hasPace && !isFinished ? Math.max(60, (remainingCount * seconds) / stitchCount) : null,
    finishDate: isFinished ? null : forecastFinishDate(dayTotals, remainingCount, today),
  };
}
