import { processInBatches, StitchShape, type Steps, type StitchList } from '@/domain/pattern';

import { checkStitchCount } from '../chartLimits';
import { PatternFileError } from '../patternFileError';
import type { ByteReader, ByteRecord } from './byteReader';

const BATCH_SIZE = 4096;
const RUN_MARKER = 0x4000;
const EMPTY_CELL = 0x0f;
const PARTIAL_CELL = 0x8000;
const PARTIAL_RECORD_BYTES = 10;

/** The corners in the order of their flags. Corner `n` has its palette index at offset `4 + n`. */
const CORNERS = [
  [StitchShape.QuarterTopLeft, StitchShape.PetiteTopLeft, StitchShape.ThreeQuarterTopLeft],
  [StitchShape.QuarterBottomLeft, StitchShape.PetiteBottomLeft, StitchShape.ThreeQuarterBottomLeft],
  [StitchShape.QuarterTopRight, StitchShape.PetiteTopRight, StitchShape.ThreeQuarterTopRight],
  [StitchShape.QuarterBottomRight, StitchShape.PetiteBottomRight, StitchShape.ThreeQuarterBottomRight],
].map(([quarter, petite, threeQuarter]) => ({ quarter, petite, threeQuarter }));

/** Half `n` has its palette index at offset `2 + n`. `corners` are those off its diagonal, in order of preference. */
const HALVES = [
  { shape: StitchShape.HalfBackslash, corners: [1, 2] },
  { shape: StitchShape.HalfSlash, corners: [0, 3] },
];

/** Returns a function that gives the mask of each successive word of the grid. */
export function createKeystream(seeds: number[]): () => number {
  const [first, second, third, fourth] = seeds;
  const rotations = seeds.flatMap((seed) => [0, 1, 2, 3].map((shift) => (seed >>> shift) & 31));
  let key = (first << 24) | ((second & 0xff00) << 8) | ((third >>> 8) & 0xff00) | (fourth & 0xff);
  let sum = first | 0;
  let wordIndex = 0;
  return () => {
    const mask = key ^ sum;
    const rotation = rotations[wordIndex++ & 15];
    key = (key << rotation) | (key >>> (32 - rotation));
    sum = (sum + second) | 0;
    return mask;
  };
}

/** Unmasks and expands the grid. Returns the upper 16 bits of each cell value; the lower bits are unused. */
export function* readCellValues(reader: ByteReader, cellCount: number): Steps<Uint16Array> {
  const getMask = createKeystream(Array.from({ length: 4 }, () => reader.readUint32()));
  const values = new Uint16Array(cellCount);
  let cell = 0;
  let remainingWordCount = 0;

  const readBatch = (): void => {
    for (
      let iteration = 0;
      iteration < BATCH_SIZE && (cell < cellCount || remainingWordCount > 0);
      iteration++
    ) {
      if (remainingWordCount === 0) {
        remainingWordCount = reader.readUint32();
        continue;
      }
      let value = (reader.readUint32() ^ getMask()) >>> 16;
      let runLength = 1;
      remainingWordCount--;
      if (value & RUN_MARKER) {
        if (remainingWordCount-- === 0)
          throw new PatternFileError('corrupt', `The run at cell=${cell} has no value`);
        runLength = value & (RUN_MARKER - 1);
        value = (reader.readUint32() ^ getMask()) >>> 16;
      }
      const runEnd = cell + runLength;
      if (runEnd > cellCount)
        throw new PatternFileError('corrupt', `The grid exceeds cellCount=${cellCount}`);
      while (cell < runEnd) values[cell++] = value;
    }
  };
  while (cell < cellCount || remainingWordCount > 0) {
    readBatch();
    yield cell / cellCount;
  }
  return values;
}

/** A half and a quarter of one thread, off the half's diagonal, become one three-quarter stitch. */
function addPartStitches(
  stitches: StitchList,
  records: ByteRecord,
  offset: number,
  x: number,
  y: number,
): void {
  const halfFlags = records.getUint8(offset);
  const petiteFlags = records.getUint8(offset + 1);
  let quarterFlags = halfFlags >> 2;
  for (let half = 0; half < HALVES.length; half++) {
    if ((halfFlags & (1 << half)) === 0) continue;
    const paletteIndex = records.getUint8(offset + 2 + half);
    const corner = HALVES[half].corners.find(
      (index) => quarterFlags & (1 << index) && records.getUint8(offset + 4 + index) === paletteIndex,
    );
    if (corner !== undefined) quarterFlags &= ~(1 << corner);
    stitches.addGridStitch(
      corner === undefined ? HALVES[half].shape : CORNERS[corner].threeQuarter,
      x,
      y,
      paletteIndex,
    );
  }
  for (let corner = 0; corner < CORNERS.length; corner++) {
    if (((quarterFlags | petiteFlags) & (1 << corner)) === 0) continue;
    const paletteIndex = records.getUint8(offset + 4 + corner);
    if (quarterFlags & (1 << corner)) stitches.addGridStitch(CORNERS[corner].quarter, x, y, paletteIndex);
    if (petiteFlags & (1 << corner)) stitches.addGridStitch(CORNERS[corner].petite, x, y, paletteIndex);
  }
}

interface CellGrid {
  values: Uint16Array;
  width: number;
  partialRecordCount: number;
}

/** Reads the partial-stitch records and adds the stitches of every cell. Returns 1 per palette index of a cross. */
export function* readGridStitches(
  reader: ByteReader,
  grid: CellGrid,
  stitches: StitchList,
): Steps<Uint8Array> {
  const { values, width, partialRecordCount } = grid;
  const records = reader.readRecord(PARTIAL_RECORD_BYTES * partialRecordCount);
  const usedFlags = new Uint8Array(256);
  const addRange = (start: number, end: number): void => {
    for (let cell = start; cell < end; cell++) {
      const value = values[cell];
      if (value >> 8 === EMPTY_CELL) continue;
      const x = cell % width;
      const y = (cell - x) / width;
      if (value >> 8 === 0) {
        stitches.addCross(x, y, value);
        usedFlags[value] = 1;
      } else if (value >= PARTIAL_CELL && value - PARTIAL_CELL < partialRecordCount) {
        addPartStitches(stitches, records, PARTIAL_RECORD_BYTES * (value - PARTIAL_CELL), x, y);
      } else {
        throw new PatternFileError('corrupt', `cell=${cell} has the invalid value=0x${value.toString(16)}`);
      }
    }
    checkStitchCount(stitches.count);
  };
  yield* processInBatches(values.length, addRange, BATCH_SIZE / 2);
  return usedFlags;
}
