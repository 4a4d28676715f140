/** A position in cells from the chart's top left corner. The cell (x, y) covers x..x + 1, y..y + 1. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** A rectangle in cells. `right` and `bottom` are exclusive. */
export interface CellArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The number of cells between two heavy grid lines. */
export const BLOCK_SIZE = 10;

/** Returns the smallest area of whole cells that contains both points. */
export function getAreaBetween(first: ChartPoint, second: ChartPoint): CellArea {
  'worklet';
  return {
    left: Math.floor(Math.min(first.x, second.x)),
    top: Math.floor(Math.min(first.y, second.y)),
    right: Math.floor(Math.max(first.x, second.x)) + 1,
    bottom: Math.floor(Math.max(first.y, second.y)) + 1,
  };
}

export function getCellArea(point: ChartPoint): CellArea {
  return getAreaBetween(point, point);
}

export function getBlockArea({ x, y }: ChartPoint): CellArea {
  const left = Math.floor(x / BLOCK_SIZE) * BLOCK_SIZE;
  const top = Math.floor(y / BLOCK_SIZE) * BLOCK_SIZE;
  return { left, top, right: left + BLOCK_SIZE, bottom: top + BLOCK_SIZE };
}

export function expandArea({ left, top, right, bottom }: CellArea, margin: number): CellArea {
  'worklet';
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}
