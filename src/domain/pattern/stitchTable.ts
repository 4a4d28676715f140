/**
 * Every stitch of a chart, as parallel typed arrays. A stitch index addresses these arrays and the done mask.
 *
 * Indices below `gridCount` are grid stitches, which lie inside one cell, ordered by cell and then by shape.
 * The remaining indices are free stitches, which carry points.
 */
export interface StitchTable {
  width: number;
  height: number;
  count: number;
  gridCount: number;
  /** One `StitchShape` per stitch. */
  shapes: Uint8Array;
  /** One index into `Chart.threads` per stitch. */
  threadIndices: Uint16Array;
  /** `y * width + x` per grid stitch, ascending. */
  cells: Uint32Array;
  /** Free stitch `n` owns `coordinates[coordinateOffsets[n] .. coordinateOffsets[n + 1])`. */
  coordinateOffsets: Uint32Array;
  /** x, y pairs in cells from the top left corner. Integers are grid intersections. */
  coordinates: Float32Array;
}

/** Returns the index of the first grid stitch whose cell is at least `cell`, or `gridCount`. */
export function findFirstGridStitch(table: StitchTable, cell: number): number {
  const { cells } = table;
  let low = 0;
  let high = table.gridCount;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (cells[middle] < cell) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a view of the x, y pairs of the free stitch at `stitchIndex`. */
export function getCoordinates(table: StitchTable, stitchIndex: number): Float32Array {
  const freeIndex = stitchIndex - table.gridCount;
  return table.coordinates.subarray(
    table.coordinateOffsets[freeIndex],
    table.coordinateOffsets[freeIndex + 1],
  );
}
