import type { Channels } from '@/domain/color';
import { processInBatches, StitchShape, type DoneMask, type Steps, type StitchTable } from '@/domain/pattern';

/** A rectangle of whole cells. */
export interface CellBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Finds the smallest rectangle that holds every stitch of `table`. */
export function* findStitchedBounds(table: StitchTable): Steps<CellBounds> {
  const { cells, coordinates, gridCount, width } = table;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  if (gridCount > 0) {
    top = Math.floor(cells[0] / width);
    bottom = Math.floor(cells[gridCount - 1] / width) + 1;
  }
  yield* processInBatches(gridCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const x = cells[index] % width;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
    }
  });
  yield* processInBatches(coordinates.length / 2, (start, end) => {
    for (let index = start; index < end; index++) {
      // Every comparison is false for the NaN points that separate polylines.
      const x = coordinates[2 * index];
      const y = coordinates[2 * index + 1];
      if (x < left) left = Math.floor(x);
      if (x > right) right = Math.ceil(x);
      if (y < top) top = Math.floor(y);
      if (y > bottom) bottom = Math.ceil(y);
    }
  });
  return { left, top, width: Math.max(1, right - left), height: Math.max(1, bottom - top) };
}

interface CellPixelOptions {
  bounds: CellBounds;
  /** See `PictureColors.threads`. */
  threadColors: readonly Channels[];
  /** Whether a part stitch colors its whole cell. Otherwise only full crosses do. */
  includesPartStitches: boolean;
}

/** Returns one RGBA pixel per cell of `bounds`, transparent where the cell is empty. */
export function* fillCellPixels(
  table: StitchTable,
  doneMask: DoneMask,
  { bounds, threadColors, includesPartStitches }: CellPixelOptions,
): Steps<Uint32Array> {
  const { cells, shapes, threadIndices, width } = table;
  const palette = new Uint32Array(Uint8Array.from(threadColors.flatMap((color) => [...color, 255])).buffer);
  const pixels = new Uint32Array(bounds.width * bounds.height);
  const maxShape = includesPartStitches ? StitchShape.FreeCross : StitchShape.Cross;
  const skippedColumnCount = width - bounds.width;
  const originOffset = bounds.top * bounds.width + bounds.left;
  yield* processInBatches(table.gridCount, (start, end) => {
    for (let index = start; index < end; index++) {
      if (shapes[index] > maxShape) continue;
      const cell = cells[index];
      const y = (cell / width) | 0;
      // Inlines `isStitchDone`: a call per stitch dominates this loop without a JIT compiler.
      const doneBit = (doneMask[index >>> 3] >>> (index & 7)) & 1;
      pixels[cell - y * skippedColumnCount - originOffset] = palette[2 * threadIndices[index] + doneBit];
    }
  });
  return pixels;
}
