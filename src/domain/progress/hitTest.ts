import { isStitchDone, LAYER_BY_SHAPE, type StitchTable } from '../pattern';
import { expandArea, getCellArea, type ChartPoint } from './cellArea';
import {
  getFreeGeometry,
  GRID_GEOMETRIES,
  isInsideOutline,
  measureDistanceToLegs,
  type StitchGeometry,
} from './stitchGeometry';
import { listFreeStitches, listGridStitches, type IndexedStitches, type StitchFilter } from './stitchQuery';

// A score is a weighted distance in cells. The stitch with the lowest score is hit.
const CENTER_DISTANCE_WEIGHT = 0.6;
const OUTSIDE_OUTLINE_PENALTY = 0.1;
/** Leaves the middle of a cell to its cross when a backstitch passes over it. */
const LINE_PENALTY = 0.08;
/**
 * Exceeds the score of any stitch at its own center. A tap at the center of an undone stitch therefore always
 * marks a stitch, so every chart can be completed however its stitches overlap.
 */
const DONE_PENALTY = 0.15;
/** The greatest distance from a line, knot or bead at which a tap hits it. */
const MAX_HIT_DISTANCE = 0.45;

function scoreFilledShape(geometry: StitchGeometry, x: number, y: number): number {
  const distance = Math.hypot(x - geometry.centerX, y - geometry.centerY) / Math.max(1, geometry.symbolScale);
  const penalty = isInsideOutline(geometry.outline, x, y) ? 0 : OUTSIDE_OUTLINE_PENALTY;
  return distance * CENTER_DISTANCE_WEIGHT + penalty;
}

function scoreStitch(table: StitchTable, stitchIndex: number, { x, y }: ChartPoint): number {
  const shape = table.shapes[stitchIndex];
  if (stitchIndex < table.gridCount) return scoreFilledShape(GRID_GEOMETRIES[shape], x % 1, y % 1);

  const geometry = getFreeGeometry(table, stitchIndex);
  if (geometry.outline.length > 0) {
    return isInsideOutline(geometry.outline, x, y) ? scoreFilledShape(geometry, x, y) : Infinity;
  }
  const distance = measureDistanceToLegs(geometry.legs, x, y);
  if (distance > MAX_HIT_DISTANCE) return Infinity;
  return LAYER_BY_SHAPE[shape] === 'back'
    ? distance + LINE_PENALTY
    : Math.max(0, distance - geometry.legWidth / 2);
}

/** Returns the index of the stitch that a tap at `point` hits, or null. Of equal scores, the topmost wins. */
export function findStitchAt(
  stitches: IndexedStitches,
  filter: StitchFilter,
  point: ChartPoint,
): number | null {
  const cellArea = getCellArea(point);
  const candidates = [
    ...listGridStitches(stitches.table, filter, cellArea),
    ...listFreeStitches(stitches, filter, expandArea(cellArea, MAX_HIT_DISTANCE)),
  ];
  let hitIndex: number | null = null;
  let lowestScore = Number.MAX_VALUE;
  for (const stitchIndex of candidates) {
    const penalty = isStitchDone(stitches.mask, stitchIndex) ? DONE_PENALTY : 0;
    const score = scoreStitch(stitches.table, stitchIndex, point) + penalty;
    if (score > lowestScore) continue;
    lowestScore = score;
    hitIndex = stitchIndex;
  }
  return hitIndex;
}
