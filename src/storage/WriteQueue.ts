const RETRY_DELAY_MS = 5000;

type WriteJob = () => Promise<void>;

/**
 * Runs writes one at a time, in order. A write that fails (a full disk) stays queued and is retried,
 * so its data is saved as soon as the device allows.
 */
export class WriteQueue {
  private readonly jobs = new Map<string, WriteJob>();
  private lastFlush = Promise.resolve(true);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isFailing = false;
  private isStopped = false;

  constructor(private readonly onFailingChange: (isFailing: boolean) => void) {}

  /** Queues `job`, replacing a queued job with the same `key`. Resolves like `flush`. */
  enqueue(key: string, job: WriteJob): Promise<boolean> {
    this.jobs.set(key, job);
    return this.flush();
  }

  /** Runs the queued jobs. Resolves to whether all of them succeeded; never rejects. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.runJobs());
    return this.lastFlush;
  }

  /** Ends the retries. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runJobs(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    let hasFailed = false;
    for (const [key, job] of [...this.jobs]) {
      if (this.jobs.get(key) === job) this.jobs.delete(key);
      try {
        await job();
      } catch {
        hasFailed = true;
        if (!this.jobs.has(key)) this.jobs.set(key, job);
      }
    }
    if (hasFailed && !this.isStopped) this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    if (hasFailed !== this.isFailing) this.onFailingChange(hasFailed);
    this.isFailing = hasFailed;
    return !hasFailed;
  }
}
