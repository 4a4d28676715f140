import { MAX_CHART_SIDE } from '@/constants/limits';

import { StitchShape } from './stitchShape';

const INITIAL_CAPACITY = 256;
const INITIAL_ROW_COUNT = 64;
const MAX_CELL_COORDINATE = 0xffff;

/** The `paletteIndices` value of a stitch that is left out of the chart. */
export const REMOVED = -1;

type GrowableArray = Uint8Array | Uint16Array | Int32Array | Uint32Array | Float32Array;

function resizeArray<Values extends GrowableArray>(
  values: Values,
  ArrayType: new (length: number) => Values,
  length: number,
): Values {
  const resized = new ArrayType(length);
  resized.set(values);
  return resized;
}

/** `x` and `y` saturate at 65535, far past any valid chart. */
function packCell(x: number, y: number): number {
  return (
    ((y < MAX_CELL_COORDINATE ? y : MAX_CELL_COORDINATE) << 16) |
    (x < MAX_CELL_COORDINATE ? x : MAX_CELL_COORDINATE)
  );
}

/**
 * The stitches that a reader has found, before `assembleChart` orders them. Most stitches of a chart are crosses, so
 * the first cross of each cell goes into a raster, which needs no sorting. All others are listed in file order.
 * A palette index is the reader's own number for a thread, from 0 to 32766.
 */
export class StitchList {
  /** Rows of `MAX_CHART_SIDE` cells, each 0 or `(paletteIndex + 1) << 1 | isDone`. Trailing rows can be absent. */
  crosses = new Uint16Array(INITIAL_ROW_COUNT * MAX_CHART_SIDE);
  /** The number of stitches added, in the raster and listed. */
  count = 0;
  listedCount = 0;
  freeCount = 0;
  shapes = new Uint8Array(INITIAL_CAPACITY);
  /** Per listed stitch, its palette index or `REMOVED`. */
  paletteIndices = new Int32Array(INITIAL_CAPACITY);
  doneFlags = new Uint8Array(INITIAL_CAPACITY);
  /** `y << 16 | x` for a grid stitch; an index into `coordinateOffsets` for a free stitch. */
  locations = new Uint32Array(INITIAL_CAPACITY);
  coordinateOffsets = new Uint32Array(INITIAL_CAPACITY);
  coordinates = new Float32Array(INITIAL_CAPACITY);

  addCross(x: number, y: number, paletteIndex: number, isDone = false): void {
    const offset = y * MAX_CHART_SIDE + x;
    if (x < MAX_CHART_SIDE && this.crosses[offset] === 0) {
      this.crosses[offset] = isDone ? 2 * paletteIndex + 3 : 2 * paletteIndex + 2;
      this.count++;
    } else if (offset >= this.crosses.length && x < MAX_CHART_SIDE && y < MAX_CHART_SIDE) {
      this.crosses = resizeArray(this.crosses, Uint16Array, Math.min(2 * y, MAX_CHART_SIDE) * MAX_CHART_SIDE);
      this.addCross(x, y, paletteIndex, isDone);
    } else {
      this.addListedStitch(StitchShape.Cross, packCell(x, y), paletteIndex, isDone);
    }
  }

  /** Empties a cell of the raster. Returns the palette index of the cross that it held, or `REMOVED`. */
  removeCross(x: number, y: number): number {
    const value = this.crosses[y * MAX_CHART_SIDE + x];
    this.crosses[y * MAX_CHART_SIDE + x] = 0;
    return (value >> 1) - 1;
  }

  /** Adds a stitch whose `shape` is below `FreeCross`. */
  addGridStitch(shape: StitchShape, x: number, y: number, paletteIndex: number, isDone = false): void {
    if (shape === StitchShape.Cross) this.addCross(x, y, paletteIndex, isDone);
    else this.addListedStitch(shape, packCell(x, y), paletteIndex, isDone);
  }

  /** Adds a stitch whose `shape` is `FreeCross` or above. `points` holds x, y pairs. */
  addFreeStitch(shape: StitchShape, points: ArrayLike<number>, paletteIndex: number, isDone = false): void {
    this.addListedStitch(shape, this.freeCount++, paletteIndex, isDone);
    if (this.freeCount === this.coordinateOffsets.length) {
      this.coordinateOffsets = resizeArray(this.coordinateOffsets, Uint32Array, 2 * this.freeCount);
    }
    this.coordinateOffsets[this.freeCount] = this.coordinateOffsets[this.freeCount - 1];
    this.appendPoints(points);
  }

  /** Appends x, y pairs to the most recently added free stitch. */
  appendPoints(points: ArrayLike<number>): void {
    const start = this.coordinateOffsets[this.freeCount];
    const end = start + points.length;
    if (end > this.coordinates.length)
      this.coordinates = resizeArray(this.coordinates, Float32Array, 2 * end);
    const { coordinates } = this;
    for (let offset = start; offset < end; offset++) coordinates[offset] = points[offset - start];
    this.coordinateOffsets[this.freeCount] = end;
  }

  private addListedStitch(shape: StitchShape, location: number, paletteIndex: number, isDone: boolean): void {
    const index = this.listedCount++;
    if (index === this.shapes.length) this.grow();
    this.shapes[index] = shape;
    this.paletteIndices[index] = paletteIndex;
    this.locations[index] = location;
    if (isDone) this.doneFlags[index] = 1;
    this.count++;
  }

  private grow(): void {
    const capacity = 2 * this.shapes.length;
    this.shapes = resizeArray(this.shapes, Uint8Array, capacity);
    this.paletteIndices = resizeArray(this.paletteIndices, Int32Array, capacity);
    this.doneFlags = resizeArray(this.doneFlags, Uint8Array, capacity);
    this.locations = resizeArray(this.locations, Uint32Array, capacity);
  }
}
