import { parseLocalDate, shiftLocalDate, toLocalDate, type LocalDate } from '../goals';

const IDLE_CUTOFF_MS = 120_000;

export interface StitchingTime {
  date: LocalDate;
  seconds: number;
}

/** Measures the time that lies within `IDLE_CUTOFF_MS` after an activity. Times are milliseconds since the epoch. */
export class StitchingClock {
  private readonly millisecondsByDate = new Map<LocalDate, number>();
  private isRunning = false;
  private countedUntil = 0;
  private idleFrom = 0;

  start(now: number): void {
    this.isRunning = true;
    this.recordActivity(now);
  }

  /** Has no effect unless the clock is running. */
  recordActivity(now: number): void {
    this.advance(now);
    if (this.isRunning) this.idleFrom = now + IDLE_CUTOFF_MS;
  }

  stop(now: number): void {
    this.advance(now);
    this.isRunning = false;
    this.idleFrom = 0;
  }

  /** Removes and returns the whole seconds counted so far, by local date. */
  takeTime(now: number): StitchingTime[] {
    this.advance(now);
    const times: StitchingTime[] = [];
    for (const [date, milliseconds] of this.millisecondsByDate) {
      if (milliseconds >= 1000) times.push({ date, seconds: Math.floor(milliseconds / 1000) });
      this.millisecondsByDate.set(date, milliseconds % 1000);
    }
    return times;
  }

  private advance(now: number): void {
    const end = Math.min(now, this.idleFrom);
    for (let start = this.countedUntil; start < end;) {
      const date = toLocalDate(start);
      const intervalEnd = Math.min(end, parseLocalDate(shiftLocalDate(date, 1)).getTime());
      this.millisecondsByDate.set(date, (this.millisecondsByDate.get(date) ?? 0) + intervalEnd - start);
      start = intervalEnd;
    }
    this.countedUntil = now;
    // If the system clock was set back, the idle cutoff must not lie further ahead than after an activity.
    this.idleFrom = Math.min(this.idleFrom, now + IDLE_CUTOFF_MS);
  }
}
