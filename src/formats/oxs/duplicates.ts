import {
  REMOVED,
  processInBatches,
  STITCH_TYPE_BY_SHAPE,
  StitchShape,
  type Steps,
  type StitchList,
} from '@/domain/pattern';

const BATCH_SIZE = 4096;
const PETITE_TO_QUARTER = StitchShape.PetiteTopLeft - StitchShape.QuarterTopLeft;

/** One bit per position in a cell, indexed by grid shape. A petite and a quarter in one corner share a bit. */
export const CELL_POSITION_BITS = Uint16Array.from(
  { length: StitchShape.FreeCross },
  (_, shape) => 1 << (shape >= StitchShape.PetiteTopLeft ? shape - PETITE_TO_QUARTER : shape),
);

/** The first shape of each stitch type, indexed by shape. */
const TYPE_IDS = STITCH_TYPE_BY_SHAPE.map((type) => STITCH_TYPE_BY_SHAPE.indexOf(type));

/**
 * A hash set of free stitches, in typed arrays. Two stitches are equal when they have the same type and points, in
 * either direction. Lines, knots and beads must also have the same thread.
 */
export class FreeStitchSet {
  /** Open addressing; each slot holds a free stitch's index plus 1, or 0. */
  private readonly slots: Uint32Array;
  private readonly kinds: Uint32Array;
  /** Coordinates are compared by their bits, so that NaN separators are equal. */
  private readonly bits: Int32Array;

  constructor(
    coordinates: Float32Array,
    private readonly offsets: Uint32Array,
    freeCount: number,
  ) {
    this.slots = new Uint32Array(2 ** Math.ceil(Math.log2(2 * freeCount + 1)));
    this.kinds = new Uint32Array(freeCount);
    this.bits = new Int32Array(coordinates.buffer, coordinates.byteOffset, coordinates.length);
  }

  /** Returns false when the set already has an equal stitch. */
  add(freeIndex: number, shape: StitchShape, threadIndex: number): boolean {
    const { slots, kinds, bits, offsets } = this;
    const kind = TYPE_IDS[shape] | (shape >= StitchShape.Line ? threadIndex << 8 : 0);
    kinds[freeIndex] = kind;
    // A sum over the points is the same in either direction.
    let hash = kind;
    for (let offset = offsets[freeIndex]; offset < offsets[freeIndex + 1]; offset += 2) {
      let pointHash = Math.imul(bits[offset] ^ (bits[offset] >>> 15), 0x85ebca6b) ^ bits[offset + 1];
      pointHash = Math.imul(pointHash ^ (pointHash >>> 15), 0xc2b2ae35);
      hash = (hash + (pointHash ^ (pointHash >>> 16))) | 0;
    }
    const slotMask = slots.length - 1;
    let slot = hash & slotMask;
    for (; slots[slot] !== 0; slot = (slot + 1) & slotMask) {
      const otherIndex = slots[slot] - 1;
      if (kinds[otherIndex] === kind && this.haveEqualPoints(freeIndex, otherIndex)) return false;
    }
    slots[slot] = freeIndex + 1;
    return true;
  }

  private haveEqualPoints(firstIndex: number, secondIndex: number): boolean {
    const { bits, offsets } = this;
    const first = offsets[firstIndex];
    const second = offsets[secondIndex];
    const length = offsets[firstIndex + 1] - first;
    if (offsets[secondIndex + 1] - second !== length) return false;
    let isEqual = true;
    let isReverse = true;
    for (let index = 0; index < length && (isEqual || isReverse); index++) {
      isEqual &&= bits[first + index] === bits[second + index];
      isReverse &&= bits[first + index] === bits[second + ((length - 1 - index) ^ 1)];
    }
    return isEqual || isReverse;
  }
}

interface RemovalOptions {
  width: number;
  height: number;
  /** The merged thread of each palette slot, or -1 when the palette lacks it. */
  threadIndexBySlot: Int32Array;
  keptIndices: ReadonlySet<number>;
}

/**
 * Removes the listed stitches that have no thread, and the stitches that a later one replaces. Returns the number of
 * replaced stitches in each palette slot.
 */
export function* removeUncountedStitches(list: StitchList, options: RemovalOptions): Steps<Uint32Array> {
  const { width, height, threadIndexBySlot, keptIndices } = options;
  const { shapes, paletteIndices, locations, listedCount } = list;
  const { Cross, FreeCross } = StitchShape;
  const cellPositions = new Uint16Array(listedCount > list.freeCount ? width * height : 0);
  const freeStitches = new FreeStitchSet(list.coordinates, list.coordinateOffsets, list.freeCount);
  const duplicateCounts = new Uint32Array(threadIndexBySlot.length);
  const hasKeptStitches = keptIndices.size > 0;

  /** Returns false when a later stitch has the position. A listed cross is later than the raster's. */
  const claimPosition = (shape: StitchShape, x: number, y: number): boolean => {
    const positions = cellPositions[y * width + x];
    if (positions & CELL_POSITION_BITS[shape]) return false;
    cellPositions[y * width + x] = positions | CELL_POSITION_BITS[shape];
    const replacedSlot = shape === Cross ? list.removeCross(x, y) : REMOVED;
    if (replacedSlot !== REMOVED) duplicateCounts[replacedSlot]++;
    return true;
  };

  const removeInRange = (start: number, end: number): void => {
    for (let index = listedCount - 1 - start; index >= listedCount - end; index--) {
      const slot = paletteIndices[index];
      const threadIndex = threadIndexBySlot[slot];
      if (threadIndex >= 0) {
        if (hasKeptStitches && keptIndices.has(index)) continue;
        const shape = shapes[index];
        const location = locations[index];
        const isLast =
          shape < FreeCross
            ? claimPosition(shape, location & 0xffff, location >>> 16)
            : freeStitches.add(location, shape, threadIndex);
        if (isLast) continue;
        duplicateCounts[slot]++;
      }
      paletteIndices[index] = REMOVED;
    }
  };
  yield* processInBatches(listedCount, removeInRange, BATCH_SIZE);
  return duplicateCounts;
}
