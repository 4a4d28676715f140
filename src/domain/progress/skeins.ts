import type { PatternThread } from '../pattern';

/** 0.0013 m, in units of 0.1 mm so that the arithmetic is exact. */
const LENGTH_PER_STITCH_AND_STRAND = 13;
/** 4 m, in the same units. */
const HALF_SKEIN_LENGTH = 40_000;

export function isBeadThread({ stitchCount, stitchCounts }: PatternThread): boolean {
  return stitchCounts.bead === stitchCount;
}

/** The legend's approximate skein count, rounded up to 0.5. Beads use no skeins. */
export function estimateSkeins({ stitchCount, stitchCounts, strands }: PatternThread): number {
  const length = (stitchCount - stitchCounts.bead) * LENGTH_PER_STITCH_AND_STRAND * strands;
  return Math.ceil(length / HALF_SKEIN_LENGTH) / 2;
}
