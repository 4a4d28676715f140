import { isStitchDone, LAYER_BY_SHAPE } from '../pattern';
import { getAreaBetween, getCellArea, type ChartPoint } from './cellArea';
import { findStitchAt } from './hitTest';
import { measureDistanceToLegs } from './stitchGeometry';
import {
  getStitchCenter,
  listFreeStitches,
  listGridStitches,
  type IndexedStitches,
  type StitchFilter,
} from './stitchQuery';

/** A stroke takes a free stitch when it passes this close to the stitch's center, in cells. */
const FREE_STITCH_RADIUS = 0.35;

/** Lists every cell that the segment from `start` to `end` passes through, in order. */
export function listCellsOnSegment(start: ChartPoint, end: ChartPoint): ChartPoint[] {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const [endX, endY] = [Math.floor(end.x), Math.floor(end.y)];
  let [x, y] = [Math.floor(start.x), Math.floor(start.y)];
  const cells = [{ x, y }];
  while (x !== endX || y !== endY) {
    // The fraction of the segment at which it leaves the cell on each axis.
    const exitX = x === endX ? Infinity : (x + (dx > 0 ? 1 : 0) - start.x) / dx;
    const exitY = y === endY ? Infinity : (y + (dy > 0 ? 1 : 0) - start.y) / dy;
    if (exitX <= exitY) x += Math.sign(dx);
    if (exitY <= exitX) y += Math.sign(dy);
    cells.push({ x, y });
  }
  return cells;
}

/**
 * One drag of a finger. The first stitch that it touches decides whether it marks or unmarks, and whether it takes
 * filled stitches or one layer above them, so that a drag over crosses leaves their backstitch unchanged.
 */
export class Stroke {
  /** The state that the stroke gives to its stitches. */
  isDone = true;
  private layerFilter: StitchFilter | null = null;

  constructor(
    private readonly stitches: IndexedStitches,
    private readonly filter: StitchFilter,
    private lastPoint: ChartPoint,
  ) {}

  /** Returns the stitches between the previous point and `point`. */
  extendTo(point: ChartPoint): number[] {
    const { stitches, lastPoint } = this;
    this.lastPoint = point;
    const filter = this.layerFilter ?? this.selectLayers(lastPoint, point);
    if (!filter) return [];
    return this.listTouchedStitches(filter, lastPoint, point).filter(
      (stitchIndex) => isStitchDone(stitches.mask, stitchIndex) !== this.isDone,
    );
  }

  private selectLayers(start: ChartPoint, end: ChartPoint): StitchFilter | null {
    const { stitches, filter } = this;
    const firstIndex =
      findStitchAt(stitches, filter, start) ?? this.listTouchedStitches(filter, start, end).at(0);
    if (firstIndex === undefined) return null;
    const firstGroup = getLayerGroup(stitches.table.shapes[firstIndex]);
    this.isDone = !isStitchDone(stitches.mask, firstIndex);
    this.layerFilter = {
      ...filter,
      isShapeVisible: filter.isShapeVisible.map(
        (isVisible, shape) => isVisible && getLayerGroup(shape) === firstGroup,
      ),
    };
    return this.layerFilter;
  }

  private listTouchedStitches(filter: StitchFilter, start: ChartPoint, end: ChartPoint): number[] {
    const { table } = this.stitches;
    const gridIndices = listCellsOnSegment(start, end).flatMap((cell) =>
      listGridStitches(table, filter, getCellArea(cell)),
    );
    const freeIndices = listFreeStitches(this.stitches, filter, getAreaBetween(start, end)).filter(
      (stitchIndex) => {
        const { x, y } = getStitchCenter(table, stitchIndex);
        return measureDistanceToLegs([start.x, start.y, end.x, end.y], x, y) <= FREE_STITCH_RADIUS;
      },
    );
    return gridIndices.concat(freeIndices);
  }
}

function getLayerGroup(shape: number): string {
  const layerId = LAYER_BY_SHAPE[shape];
  return layerId === 'part' ? 'cross' : layerId;
}
