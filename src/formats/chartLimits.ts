import { MAX_CHART_SIDE, MAX_STITCH_COUNT, MAX_THREAD_COUNT } from '@/constants/limits';

import { PatternFileError } from './patternFileError';

export function checkChartSize(width: number, height: number): void {
  if (width > MAX_CHART_SIDE || height > MAX_CHART_SIDE) {
    throw new PatternFileError(
      'chart-too-large',
      `width=${width}, height=${height}; the maximum is ${MAX_CHART_SIDE}`,
    );
  }
}

export function checkStitchCount(stitchCount: number): void {
  if (stitchCount > MAX_STITCH_COUNT) {
    throw new PatternFileError(
      'too-many-stitches',
      `stitchCount=${stitchCount}; the maximum is ${MAX_STITCH_COUNT}`,
    );
  }
}

export function checkHasStitches(stitchCount: number): void {
  if (stitchCount === 0) throw new PatternFileError('no-stitches', 'The chart has no stitches');
}

export function checkThreadCount(threadCount: number): void {
  if (threadCount > MAX_THREAD_COUNT) {
    throw new PatternFileError(
      'too-many-threads',
      `threadCount=${threadCount}; the maximum is ${MAX_THREAD_COUNT}`,
    );
  }
}
