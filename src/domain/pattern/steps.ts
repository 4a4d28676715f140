/**
 * A long computation that yields after each few milliseconds of work, so that its caller can return to the event
 * loop. A yielded number is the completed fraction, from 0 to 1.
 */
export type Steps<Result> = Generator<number | undefined, Result, void>;

/** Iterations of a simple loop body that take a few milliseconds without a JIT compiler. */
const DEFAULT_BATCH_SIZE = 16_384;

/** Calls `processRange` for consecutive ranges that cover `0 .. count`, and yields after each. */
export function* processInBatches(
  count: number,
  processRange: (start: number, end: number) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Steps<void> {
  for (let start = 0; start < count; start += batchSize) {
    const end = Math.min(count, start + batchSize);
    processRange(start, end);
    yield end / count;
  }
}

/** Maps the progress of `steps` onto `startFraction .. endFraction`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  startFraction: number,
  endFraction: number,
): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield startFraction + (step.value ?? 0) * (endFraction - startFraction);
  }
}

/** Runs `steps` to completion without returning to the event loop. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
