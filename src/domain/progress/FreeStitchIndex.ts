import { StitchShape, type StitchTable } from '../pattern';
import type { CellArea } from './cellArea';
import { getFreeGeometry } from './stitchGeometry';

const BUCKET_SIZE = 16;
/** Added to each side of a stitch's points. It covers the widest stroke and its outline. */
const BOUNDS_MARGIN = 0.5;

/**
 * A spatial index of the free stitches of a table. Each is listed once, in the bucket of the top left corner of
 * its bounds. Stitches larger than a bucket are in one separate list.
 */
export class FreeStitchIndex {
  /** left, top, right, bottom per free stitch. */
  private readonly bounds: Float32Array;
  private readonly buckets = new Map<number, number[]>();
  private readonly oversizedIndices: number[] = [];
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor(private readonly table: StitchTable) {
    this.columnCount = Math.ceil(table.width / BUCKET_SIZE);
    this.rowCount = Math.ceil(table.height / BUCKET_SIZE);
    this.bounds = new Float32Array((table.count - table.gridCount) * 4);
    for (let stitchIndex = table.gridCount; stitchIndex < table.count; stitchIndex++)
      this.insert(stitchIndex);
  }

  getBounds(stitchIndex: number): CellArea {
    const { bounds } = this;
    const offset = (stitchIndex - this.table.gridCount) * 4;
    return {
      left: bounds[offset],
      top: bounds[offset + 1],
      right: bounds[offset + 2],
      bottom: bounds[offset + 3],
    };
  }

  /** Lists the free stitches whose bounds intersect `area`, in drawing order. */
  listIntersecting(area: CellArea): number[] {
    const { bounds, table } = this;
    const matches: number[] = [];
    const addIfIntersecting = (stitchIndex: number): void => {
      const offset = (stitchIndex - table.gridCount) * 4;
      if (bounds[offset] > area.right || bounds[offset + 2] < area.left) return;
      if (bounds[offset + 1] <= area.bottom && bounds[offset + 3] >= area.top) matches.push(stitchIndex);
    };
    const lastRow = toBucket(area.bottom, this.rowCount);
    const lastColumn = toBucket(area.right, this.columnCount);
    for (let row = toBucket(area.top - BUCKET_SIZE, this.rowCount); row <= lastRow; row++) {
      for (let column = toBucket(area.left - BUCKET_SIZE, this.columnCount); column <= lastColumn; column++) {
        this.buckets.get(row * this.columnCount + column)?.forEach(addIfIntersecting);
      }
    }
    this.oversizedIndices.forEach(addIfIntersecting);
    return matches.sort((first, second) => first - second);
  }

  private insert(stitchIndex: number): void {
    const { table, bounds } = this;
    const freeIndex = stitchIndex - table.gridCount;
    // A daisy's loop is wider than its two stored points.
    const loop =
      table.shapes[stitchIndex] === StitchShape.Daisy ? getFreeGeometry(table, stitchIndex).legs : null;
    const points = loop ?? table.coordinates;
    const end = loop ? loop.length : table.coordinateOffsets[freeIndex + 1];
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    // Every comparison with a NaN separator is false.
    for (let offset = loop ? 0 : table.coordinateOffsets[freeIndex]; offset < end; offset += 2) {
      const x = points[offset];
      const y = points[offset + 1];
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
    left -= BOUNDS_MARGIN;
    top -= BOUNDS_MARGIN;
    right += BOUNDS_MARGIN;
    bottom += BOUNDS_MARGIN;
    bounds[freeIndex * 4] = left;
    bounds[freeIndex * 4 + 1] = top;
    bounds[freeIndex * 4 + 2] = right;
    bounds[freeIndex * 4 + 3] = bottom;

    if (right - left > BUCKET_SIZE || bottom - top > BUCKET_SIZE) {
      this.oversizedIndices.push(stitchIndex);
      return;
    }
    const key = toBucket(top, this.rowCount) * this.columnCount + toBucket(left, this.columnCount);
    const bucket = this.buckets.get(key);
    if (bucket) bucket.push(stitchIndex);
    else this.buckets.set(key, [stitchIndex]);
  }
}

function toBucket(coordinate: number, bucketCount: number): number {
  return Math.max(0, Math.min(bucketCount - 1, Math.floor(coordinate / BUCKET_SIZE)));
}
