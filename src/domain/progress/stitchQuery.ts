import {
  findFirstGridStitch,
  LAYER_BY_SHAPE,
  type DoneMask,
  type LayerId,
  type StitchTable,
} from '../pattern';
import { getCellArea, type CellArea, type ChartPoint } from './cellArea';
import type { FreeStitchIndex } from './FreeStitchIndex';
import { getFreeGeometry, GRID_GEOMETRIES, measureDistanceToLegs } from './stitchGeometry';

/** The stitches of a chart and their done state. */
export interface IndexedStitches {
  readonly table: StitchTable;
  readonly freeStitches: FreeStitchIndex;
  readonly mask: DoneMask;
}

/** Selects the stitches that a gesture can reach. */
export interface StitchFilter {
  /** Indexed by `StitchShape`. */
  isShapeVisible: readonly boolean[];
  /** Null selects every thread. */
  threadIndex: number | null;
}

export function createStitchFilter(
  hiddenLayerIds: readonly LayerId[],
  threadIndex: number | null,
): StitchFilter {
  return { isShapeVisible: LAYER_BY_SHAPE.map((layerId) => !hiddenLayerIds.includes(layerId)), threadIndex };
}

export function matchesFilter(table: StitchTable, filter: StitchFilter, stitchIndex: number): boolean {
  return (
    (filter.threadIndex === null || table.threadIndices[stitchIndex] === filter.threadIndex) &&
    filter.isShapeVisible[table.shapes[stitchIndex]]
  );
}

export function getStitchCenter(table: StitchTable, stitchIndex: number): ChartPoint {
  if (stitchIndex >= table.gridCount) {
    const { centerX, centerY } = getFreeGeometry(table, stitchIndex);
    return { x: centerX, y: centerY };
  }
  const { centerX, centerY } = GRID_GEOMETRIES[table.shapes[stitchIndex]];
  const cell = table.cells[stitchIndex];
  return { x: (cell % table.width) + centerX, y: Math.floor(cell / table.width) + centerY };
}

/** Returns the cell of the chart that is nearest to `point`. */
export function getNearestCell({ width, height }: StitchTable, { x, y }: ChartPoint): ChartPoint {
  return {
    x: Math.max(0, Math.min(width - 1, Math.floor(x))),
    y: Math.max(0, Math.min(height - 1, Math.floor(y))),
  };
}

/** Calls `visitRow` with the range `start .. end` of grid stitch indices in each chart row of `area`. */
export function forEachGridRow(
  table: StitchTable,
  area: CellArea,
  visitRow: (y: number, start: number, end: number) => void,
): void {
  const left = Math.max(0, area.left);
  const right = Math.min(table.width, area.right);
  if (left >= right) return;
  for (let y = Math.max(0, area.top); y < Math.min(table.height, area.bottom); y++) {
    const rowStart = y * table.width;
    visitRow(y, findFirstGridStitch(table, rowStart + left), findFirstGridStitch(table, rowStart + right));
  }
}

export function listGridStitches(table: StitchTable, filter: StitchFilter, area: CellArea): number[] {
  const stitchIndices: number[] = [];
  forEachGridRow(table, area, (_y, start, end) => {
    for (let stitchIndex = start; stitchIndex < end; stitchIndex++) {
      if (matchesFilter(table, filter, stitchIndex)) stitchIndices.push(stitchIndex);
    }
  });
  return stitchIndices;
}

export function listFreeStitches(stitches: IndexedStitches, filter: StitchFilter, area: CellArea): number[] {
  return stitches.freeStitches
    .listIntersecting(area)
    .filter((stitchIndex) => matchesFilter(stitches.table, filter, stitchIndex));
}

/** Lists the stitches whose center is in `area`. Adjacent areas share no stitch. */
export function listStitchesInArea(
  stitches: IndexedStitches,
  filter: StitchFilter,
  area: CellArea,
): number[] {
  const { table } = stitches;
  const freeIndices = listFreeStitches(stitches, filter, area).filter((stitchIndex) => {
    const { x, y } = getNearestCell(table, getStitchCenter(table, stitchIndex));
    return x >= area.left && x < area.right && y >= area.top && y < area.bottom;
  });
  return listGridStitches(table, filter, area).concat(freeIndices);
}

/** Lists the stitches that lie in `cell`, cross it or run along one of its edges, and the knots at its corners. */
export function listStitchesAtCell(
  stitches: IndexedStitches,
  filter: StitchFilter,
  cell: ChartPoint,
): number[] {
  const area = getCellArea(cell);
  const freeIndices = listFreeStitches(stitches, filter, area).filter((stitchIndex) => {
    const { legs, legWidth } = getFreeGeometry(stitches.table, stitchIndex);
    return measureDistanceToLegs(legs, area.left + 0.5, area.top + 0.5) <= 0.5 + legWidth / 2;
  });
  return listGridStitches(stitches.table, filter, area).concat(freeIndices);
}
