import { findFirstGridStitch, isStitchDone } from '../pattern';
import { expandArea, getCellArea, type ChartPoint } from './cellArea';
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

  const considerStitch = (stitchIndex: number): void => {
    if (!matchesFilter(table, filter, stitchIndex) || isStitchDone(mask, stitchIndex)) return;
    const distance = measureDistance(stitchIndex);
    if (distance >= nearestDistance || excludedIndices.has(stitchIndex)) return;
    nearestDistance = distance;
    nearestIndex = stitchIndex;
  };

  const searchRange = (start: number, end: number): void => {
    const { threadIndices } = table;
    const { threadIndex } = filter;
    // Most stitches are rejected here without a function call. A full byte skips its 8 stitches at once.
    for (let stitchIndex = start; stitchIndex < end; stitchIndex++) {
      if (mask[stitchIndex >>> 3] === 0xff) stitchIndex |= 7;
      else if (threadIndex === null || threadIndices[stitchIndex] === threadIndex)
        considerStitch(stitchIndex);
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
  if (nearestDistance === Infinity) searchRange(table.gridCount, table.count);
  else
    freeStitches.listIntersecting(expandArea(getCellArea(origin), nearestDistance)).forEach(considerStitch);
  return nearestIndex;
}
