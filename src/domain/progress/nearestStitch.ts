import { findFirstGridStitch, isStitchDone } from '../pattern';
import type { ChartPoint } from './cellArea';
import { getNearestCell, matchesFilter, type IndexedStitches, type StitchFilter } from './stitchQuery';

/** Returns the index of the undone stitch nearest to `origin` that is not in `excludedIndices`, or null. */
export function findNearestUndoneStitch(
  { table, mask, freeStitches }: IndexedStitches,
  filter: StitchFilter,
  origin: ChartPoint,
  excludedIndices: ReadonlySet<number> = new Set(),
): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = Infinity;

  const measureDistance = (stitchIndex: number): number => {
    if (stitchIndex >= table.gridCount) {
      const { left, top, right, bottom } = freeStitches.getBounds(stitchIndex);
      return Math.hypot((left + right) / 2 - origin.x, (top + bottom) / 2 - origin.y);
    }
    const cell = table.cells[stitchIndex];
    return Math.hypot((cell % table.width) + 0.5 - origin.x, Math.floor(cell / table.width) + 0.5 - origin.y);
  };

  const searchRange = (start: number, end: number): void => {
    for (let stitchIndex = start; stitchIndex < end; stitchIndex++) {
      if (mask[stitchIndex >>> 3] === 0xff) {
        // All 8 stitches of this byte are done: continue at the next byte.
        stitchIndex |= 7;
        continue;
      }
      if (!matchesFilter(table, filter, stitchIndex) || isStitchDone(mask, stitchIndex)) continue;
      const distance = measureDistance(stitchIndex);
      if (distance >= nearestDistance || excludedIndices.has(stitchIndex)) continue;
      nearestDistance = distance;
      nearestIndex = stitchIndex;
    }
  };

  const searchRow = (y: number): void => {
    if (y < 0 || y >= table.height) return;
    searchRange(
      findFirstGridStitch(table, y * table.width),
      findFirstGridStitch(table, (y + 1) * table.width),
    );
  };

  const originRow = getNearestCell(table, origin).y;
  searchRow(originRow);
  for (let rowOffset = 1; rowOffset < table.height && rowOffset - 1 < nearestDistance; rowOffset++) {
    searchRow(originRow - rowOffset);
    searchRow(originRow + rowOffset);
  }
  searchRange(table.gridCount, table.count);
  return nearestIndex;
}
