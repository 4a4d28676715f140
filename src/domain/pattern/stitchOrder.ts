import { processInBatches, type Steps } from './steps';
import { REMOVED, type StitchList } from './stitchList';
import { STITCH_TYPE_BY_SHAPE, StitchShape } from './stitchShape';

/**
 * Identifies the order of a stitch table: grid stitches by cell (row-major) and then by shape, followed by free
 * stitches by shape and then in file order. A done mask is meaningful only against the order that it was made for,
 * so a change to it, or to which stitches a reader counts, needs a new version and a migration of stored masks.
 */
export const STITCH_ORDER_VERSION = 1;

/** A grid stitch's sort key is `cell << SHAPE_BITS | shape`. */
export const SHAPE_BITS = 4;

export interface SortedStitches {
  /** Indices into the `StitchList`. */
  listIndices: Uint32Array;
  /** The sort key of each stitch, by list index. */
  keys: Uint32Array;
  gridCount: number;
}

/** One stable pass of a radix sort, on `bitCount` bits of the keys from bit `shift`. */
function* sortByDigit(
  indices: Uint32Array,
  keys: Uint32Array,
  shift: number,
  bitCount: number,
): Steps<Uint32Array> {
  const mask = (1 << bitCount) - 1;
  const offsets = new Uint32Array(mask + 2);
  yield* processInBatches(indices.length, (start, end) => {
    for (let rank = start; rank < end; rank++) offsets[((keys[indices[rank]] >>> shift) & mask) + 1]++;
  });
  for (let digit = 0; digit < mask; digit++) offsets[digit + 1] += offsets[digit];
  const sorted = new Uint32Array(indices.length);
  yield* processInBatches(indices.length, (start, end) => {
    for (let rank = start; rank < end; rank++) {
      const index = indices[rank];
      sorted[offsets[(keys[index] >>> shift) & mask]++] = index;
    }
  });
  return sorted;
}

/** Sorts the listed stitches that are not `REMOVED` into the order of a stitch table, in linear time. */
export function* sortListedStitches(list: StitchList, width: number, height: number): Steps<SortedStitches> {
  const { shapes, paletteIndices, locations } = list;
  const firstFreeShape = StitchShape.FreeCross;
  const firstFreeKey = (width * height) << SHAPE_BITS;
  const keys = new Uint32Array(list.listedCount);
  const indices = new Uint32Array(list.listedCount);
  let count = 0;
  let gridCount = 0;
  let previousKey = 0;
  let isSorted = true;
  yield* processInBatches(list.listedCount, (start, end) => {
    for (let index = start; index < end; index++) {
      if (paletteIndices[index] === REMOVED) continue;
      const shape = shapes[index];
      let key = firstFreeKey + shape;
      if (shape < firstFreeShape) {
        const location = locations[index];
        key = (((location >>> 16) * width + (location & 0xffff)) << SHAPE_BITS) | shape;
        gridCount++;
      }
      if (key < previousKey) isSorted = false;
      keys[index] = previousKey = key;
      indices[count++] = index;
    }
  });

  let listIndices: Uint32Array = indices.subarray(0, count);
  if (!isSorted) {
    const digitBits = Math.ceil(Math.log2(firstFreeKey + STITCH_TYPE_BY_SHAPE.length) / 2);
    listIndices = yield* sortByDigit(listIndices, keys, 0, digitBits);
    listIndices = yield* sortByDigit(listIndices, keys, digitBits, digitBits);
  }
  return { listIndices, keys, gridCount };
}
