import type { ChartWithProgress } from '@/domain/pattern';
import type { PatternFormat } from '@/domain/records';

export const OMISSION_REASONS = ['invalid-coordinate', 'unknown-type', 'unknown-thread'] as const;
export type OmissionReason = (typeof OMISSION_REASONS)[number];

/** Stitches that the file has and the chart lacks. */
export interface Omission {
  reason: OmissionReason;
  count: number;
}

export interface PatternContent extends ChartWithProgress {
  /** Only the reasons that occurred. */
  omissions: Omission[];
}

export interface ImportedPattern extends PatternContent {
  format: PatternFormat;
}
