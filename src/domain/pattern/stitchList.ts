import type { StitchShape } from './stitchShape';

const INITIAL_CAPACITY = 1024;
const MAX_CELL_COORDINATE = 0xffff;

/** The `paletteIndices` value of a stitch that is left out of the chart. */
export const REMOVED = -1;

type GrowableArray = Uint8Array | Int32Array | Uint32Array | Float32Array;

function resizeArray<Values extends GrowableArray>(
  values: Values,
  ArrayType: new (length: number) => Values,
  length: number,
): Values {
  const resized = new ArrayType(length);
  resized.set(values);
  return resized;
}

/** Stitches in the order that a reader found them, in growable parallel arrays. `assembleChart` orders them. */
export class StitchList {
  count = 0;
  freeCount = 0;
  shapes: Uint8Array;
  /** The reader's own palette index per stitch, or `REMOVED`. */
  paletteIndices: Int32Array;
  doneFlags: Uint8Array;
  /** `y << 16 | x` for a grid stitch; an index into `coordinateOffsets` for a free stitch. */
  locations: Uint32Array;
  coordinateOffsets = new Uint32Array(INITIAL_CAPACITY);
  coordinates = new Float32Array(INITIAL_CAPACITY);

  constructor(capacity = INITIAL_CAPACITY) {
    this.shapes = new Uint8Array(capacity);
    this.paletteIndices = new Int32Array(capacity);
    this.doneFlags = new Uint8Array(capacity);
    this.locations = new Uint32Array(capacity);
  }

  /** Adds a stitch whose `shape` is below `FreeCross`. `x` and `y` saturate at 65535, far past any valid chart. */
  addGridStitch(shape: StitchShape, x: number, y: number, paletteIndex: number, isDone = false): void {
    const index = this.count++;
    if (index === this.shapes.length) this.grow();
    this.shapes[index] = shape;
    this.paletteIndices[index] = paletteIndex;
    this.locations[index] =
      ((y < MAX_CELL_COORDINATE ? y : MAX_CELL_COORDINATE) << 16) |
      (x < MAX_CELL_COORDINATE ? x : MAX_CELL_COORDINATE);
    if (isDone) this.doneFlags[index] = 1;
  }

  /** Adds a stitch whose `shape` is `FreeCross` or above. `points` holds x, y pairs. */
  addFreeStitch(shape: StitchShape, points: ArrayLike<number>, paletteIndex: number, isDone = false): void {
    const index = this.count++;
    if (index === this.shapes.length) this.grow();
    this.shapes[index] = shape;
    this.paletteIndices[index] = paletteIndex;
    this.locations[index] = this.freeCount++;
    if (isDone) this.doneFlags[index] = 1;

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

  private grow(): void {
    const capacity = Math.max(INITIAL_CAPACITY, 2 * this.shapes.length);
    this.shapes = resizeArray(this.shapes, Uint8Array, capacity);
    this.paletteIndices = resizeArray(this.paletteIndices, Int32Array, capacity);
    this.doneFlags = resizeArray(this.doneFlags, Uint8Array, capacity);
    this.locations = resizeArray(this.locations, Uint32Array, capacity);
  }
}
