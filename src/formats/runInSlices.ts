import type { Steps } from '@/domain/pattern';

const SLICE_MILLISECONDS = 25;
const ABORT_ERROR_NAME = 'AbortError';

export interface TaskOptions {
  /** Receives the completed fraction, which never decreases and ends at 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === ABORT_ERROR_NAME;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('The task was aborted'), { name: ABORT_ERROR_NAME });
}

/** Resolves in a later task, so that frames and taps are handled first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps`, returning to the event loop after each `SLICE_MILLISECONDS`. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: TaskOptions,
): Promise<Result> {
  throwIfAborted(signal);
  let fraction = 0;
  let sliceStartTime = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) {
      onProgress?.(1);
      return step.value;
    }
    fraction = Math.max(fraction, step.value ?? 0);
    if (performance.now() - sliceStartTime >= SLICE_MILLISECONDS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      throwIfAborted(signal);
      sliceStartTime = performance.now();
    }
  }
}
