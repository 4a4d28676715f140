import type { Chart, PatternThread } from '@/domain/pattern';
import {
  estimateSkeins,
  getNearestCell,
  getStitchCenter,
  getThreadLabel,
  isBeadThread,
  type ChartPoint,
} from '@/domain/progress';
import { formatCount, formatHalves, formatQuantity } from '@/domain/text';

const CORNER_NAMES = ['top left', 'top right', 'bottom left', 'bottom right'];

/** Indexed by `StitchShape`. */
export const SHAPE_NAMES: readonly string[] = [
  'Full cross',
  'Half stitch, rising',
  'Half stitch, falling',
  ...CORNER_NAMES.map((corner) => `Three-quarter stitch, ${corner}`),
  ...CORNER_NAMES.map((corner) => `Quarter stitch, ${corner}`),
  ...CORNER_NAMES.map((corner) => `Petite stitch, ${corner}`),
  'Oversized cross',
  'Half-size cross',
  'Long three-quarter stitch',
  'Backstitch',
  'Lazy daisy',
  'French knot',
  'Bead',
  'Bugle bead',
];

/** Stitchers count columns and rows from 1. */
export function describeCell({ x, y }: ChartPoint): string {
  return `Column ${x + 1}, row ${y + 1}`;
}

export function describeStitch({ stitches, threads }: Chart, stitchIndex: number): string {
  const threadLabel = getThreadLabel(threads[stitches.threadIndices[stitchIndex]]);
  const cell = getNearestCell(stitches, getStitchCenter(stitches, stitchIndex));
  return `${SHAPE_NAMES[stitches.shapes[stitchIndex]]} in ${threadLabel}. ${describeCell(cell)}`;
}

/** Gives `201 of 342 left · about ½ skein`. */
export function describeThreadProgress(thread: PatternThread, doneCount: number): string {
  const total = formatCount(thread.stitchCount);
  const leftCount = thread.stitchCount - doneCount;
  const progress = leftCount === 0 ? `All ${total} done` : `${formatCount(leftCount)} of ${total} left`;
  if (isBeadThread(thread)) return `${progress} · beads`;
  const skeins = estimateSkeins(thread);
  return `${progress} · about ${formatHalves(skeins)} ${skeins > 1 ? 'skeins' : 'skein'}`;
}

/** Gives `2 strands`, or `1 strand of DMC 989 + 1 strand of DMC 3348` for a blend. */
export function describeStrands(thread: PatternThread): string {
  if (thread.blendParts.length === 0) return formatQuantity(thread.strands, 'strand');
  return thread.blendParts
    .map(({ brand, code, strands }) => `${formatQuantity(strands, 'strand')} of ${brand} ${code}`)
    .join(' + ');
}
