/** The first burst of changes in a session ends after this long without one. */
export const DEBOUNCE_MS = 5000;

/** No change waits longer than this for its upload. */
export const MAX_DEBOUNCE_MS = 180_000;

/** A stitching session ends after this long without a change. */
export const SESSION_IDLE_MS = 600_000;

export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** Doubles with each failure, less up to a quarter at random so that devices do not retry in step after an outage. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (1 - Math.random() / 4);
}

/**
 * Decides when the next sync starts: after a burst of changes, or after the backoff that follows a failure.
 * Each burst of a session doubles the debounce, because each upload displaces one of the server's kept revisions.
 */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private burstStartTime: number | null = null;
  private lastChangeTime = -Infinity;
  private debounceMs = DEBOUNCE_MS;
  private failureCount = 0;

  constructor(private readonly startSync: () => void) {}

  /** A change does not shorten a backoff: the retry uploads it. */
  scheduleAfterChange(): void {
    if (this.failureCount > 0) return;
    const now = Date.now();
    if (now - this.lastChangeTime >= SESSION_IDLE_MS) this.debounceMs = DEBOUNCE_MS;
    this.lastChangeTime = now;
    this.burstStartTime ??= now;
    this.setTimer(Math.min(this.debounceMs, this.burstStartTime + MAX_DEBOUNCE_MS - now), () => {
      this.debounceMs = Math.min(2 * this.debounceMs, MAX_DEBOUNCE_MS);
      this.startSync();
    });
  }

  scheduleRetry(): void {
    this.setTimer(getRetryDelay(++this.failureCount), this.startSync);
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
    this.burstStartTime = null;
  }

  reset(): void {
    this.cancelTimer();
    this.failureCount = 0;
  }

  private setTimer(delay: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delay);
  }
}
