/** A burst of changes ends after this long without one. */
export const DEBOUNCE_MS = 5000;

/** Steady marking is uploaded at least this often. */
export const MAX_DEBOUNCE_MS = 120_000;

export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** Doubles with each failure, less up to a quarter at random so that devices do not retry in step after an outage. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (1 - Math.random() / 4);
}

/** Decides when the next sync starts: after a burst of changes, or after the backoff that follows a failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private burstStartTime: number | null = null;
  private failureCount = 0;

  constructor(private readonly startSync: () => void) {}

  /** A change does not shorten a backoff: the retry uploads it. */
  scheduleAfterChange(): void {
    if (this.failureCount > 0) return;
    this.burstStartTime ??= Date.now();
    this.setTimer(Math.min(DEBOUNCE_MS, this.burstStartTime + MAX_DEBOUNCE_MS - Date.now()));
  }

  scheduleRetry(): void {
    this.setTimer(getRetryDelay(++this.failureCount));
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
    this.burstStartTime = null;
  }

  reset(): void {
    this.cancelTimer();
    this.failureCount = 0;
  }

  private setTimer(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.startSync, delay);
  }
}
