import type { LogEntry, Records, StitchLog } from '../records';
import type { LocalDate } from './localDate';

export interface DayTotal {
  stitches: number;
  seconds: number;
}

export const EMPTY_DAY_TOTAL: DayTotal = { stitches: 0, seconds: 0 };

type Logs = Records['logs'];

function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

function listEntriesOfDay(logs: Logs, date: LocalDate): LogEntry[] {
  const month = getMonth(date);
  return Object.values(logs)
    .filter((log) => log.id.startsWith(month))
    .flatMap((log) => log.entries.filter((entry) => entry.date === date));
}

/** Sums `entries` by date. Each project's stitches of a day, over all devices, are floored at 0. */
function sumByDate(entries: readonly LogEntry[]): Map<LocalDate, DayTotal> {
  const projectStitches = new Map<string, number>();
  const totals = new Map<LocalDate, DayTotal>();
  for (const { date, projectId, stitchesAdded, seconds } of entries) {
    const before = projectStitches.get(date + projectId) ?? 0;
    const after = before + stitchesAdded;
    projectStitches.set(date + projectId, after);
    const total = totals.get(date) ?? EMPTY_DAY_TOTAL;
    totals.set(date, {
      stitches: total.stitches + Math.max(after, 0) - Math.max(before, 0),
      seconds: total.seconds + seconds,
    });
  }
  return totals;
}

/** The totals of every logged day, for all projects or for `projectId` alone. */
export function getDayTotals(logs: Logs, projectId?: string): Map<LocalDate, DayTotal> {
  const entries = Object.values(logs).flatMap((log) => log.entries);
  return sumByDate(projectId ? entries.filter((entry) => entry.projectId === projectId) : entries);
}

/** The total of one day. Reads only that month's logs, so it is cheap enough to run on each tap. */
export function getDayTotal(logs: Logs, date: LocalDate, projectId?: string): DayTotal {
  const entries = listEntriesOfDay(logs, date).filter((entry) => !projectId || entry.projectId === projectId);
  return sumByDate(entries).get(date) ?? EMPTY_DAY_TOTAL;
}

export interface ProjectTotal extends DayTotal {
  /** The number of days with at least one stitch. */
  dayCount: number;
}

export function getProjectTotal(logs: Logs, projectId: string): ProjectTotal {
  const total = { stitches: 0, seconds: 0, dayCount: 0 };
  for (const day of getDayTotals(logs, projectId).values()) {
    total.stitches += day.stitches;
    total.seconds += day.seconds;
    if (day.stitches > 0) total.dayCount += 1;
  }
  return total;
}

/** Returns the log of `deviceId` with `addition` added. Unmarking never takes the project's day below 0. */
export function addToLog(logs: Logs, deviceId: string, addition: LogEntry): Omit<StitchLog, 'updatedAt'> {
  const { date, projectId } = addition;
  const isSameEntry = (entry: LogEntry): boolean => entry.date === date && entry.projectId === projectId;
  const id = `${getMonth(date)}/${deviceId}`;
  const entries = logs[id]?.entries ?? [];
  const previous = entries.find(isSameEntry);

  const loggedStitches = listEntriesOfDay(logs, date)
    .filter(isSameEntry)
    .reduce((sum, entry) => sum + entry.stitchesAdded, 0);
  const nextStitches = Math.max(Math.max(loggedStitches, 0) + addition.stitchesAdded, 0);

  const entry: LogEntry = {
    date,
    projectId,
    stitchesAdded: (previous?.stitchesAdded ?? 0) + nextStitches - loggedStitches,
    seconds: (previous?.seconds ?? 0) + addition.seconds,
  };
  return { id, entries: [...entries.filter((other) => other !== previous), entry] };
}
