import { processInBatches, type Steps } from './steps';
import { REMOVED, type StitchList } from './stitchList';
import { STITCH_TYPE_BY_SHAPE, StitchShape } from './stitchShape';

/**
 * Identifies the stitch order below. A done mask is meaningful only against the order that it was made for, so a
 * change to the order, or to which stitches a reader counts, needs a new version and a migration of stored masks.
 */
export const STITCH_ORDER_VERSION = 1;

const SHAPE_COUNT = STITCH_TYPE_BY_SHAPE.length;

export interface StitchOrder {
  /** The index in the `StitchList` of each stitch of the table. */
  listIndices: Uint32Array;
  gridCount: number;
}

/** Replaces each count by the sum of the counts before it, and returns the total. */
function* accumulateCounts(counts: Uint32Array): Steps<number> {
  let total = 0;
  yield* processInBatches(counts.length, (start, end) => {
    let sum = total;
    for (let index = start; index < end; index++) {
      const count = counts[index];
      counts[index] = sum;
      sum += count;
    }
    total = sum;
  });
  return total;
}

/**
 * Orders the stitches of `list` that are not `REMOVED`: grid stitches by cell (row-major) and then by shape,
 * followed by free stitches by shape. Ties keep the list's order. Two stable counting sorts make it linear.
 */
export function* orderStitches(list: StitchList, width: number, height: number): Steps<StitchOrder> {
  const { shapes, paletteIndices, locations } = list;
  const firstFreeShape = StitchShape.FreeCross;
  const shapeOffsets = new Uint32Array(SHAPE_COUNT);
  const cellOffsets = new Uint32Array(width * height);
  yield* processInBatches(list.count, (start, end) => {
    for (let index = start; index < end; index++) {
      if (paletteIndices[index] === REMOVED) continue;
      const shape = shapes[index];
      shapeOffsets[shape]++;
      if (shape < firstFreeShape)
        cellOffsets[(locations[index] >>> 16) * width + (locations[index] & 0xffff)]++;
    }
  });
  const count = yield* accumulateCounts(shapeOffsets);
  const gridCount = yield* accumulateCounts(cellOffsets);

  const indicesByShape = new Uint32Array(count);
  yield* processInBatches(list.count, (start, end) => {
    for (let index = start; index < end; index++) {
      if (paletteIndices[index] !== REMOVED) indicesByShape[shapeOffsets[shapes[index]]++] = index;
    }
  });

  const listIndices = new Uint32Array(count);
  listIndices.set(indicesByShape.subarray(gridCount), gridCount);
  yield* processInBatches(gridCount, (start, end) => {
    for (let rank = start; rank < end; rank++) {
      const index = indicesByShape[rank];
      const location = locations[index];
      listIndices[cellOffsets[(location >>> 16) * width + (location & 0xffff)]++] = index;
    }
  });
  return { listIndices, gridCount };
}
