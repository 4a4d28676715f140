import { assignSymbols } from '../symbols';
import type { Chart, ChartDetails, PatternThread } from './chart';
import { createDoneMask, setStitchDone, type DoneMask } from './doneMask';
import { processInBatches, scaleProgress, type Steps } from './steps';
import type { StitchList } from './stitchList';
import { orderStitches, type StitchOrder } from './stitchOrder';
import { createEmptyStitchCounts, STITCH_TYPE_BY_SHAPE } from './stitchShape';
import type { StitchTable } from './stitchTable';

const SHAPE_COUNT = STITCH_TYPE_BY_SHAPE.length;
const FREE_STITCH_BATCH_SIZE = 2048;

export interface ThreadDraft extends Omit<PatternThread, 'symbol' | 'stitchCount' | 'stitchCounts'> {
  /** See `SymbolRequest`. */
  preferredSymbol?: string;
}

export interface ChartDraft extends Omit<ChartDetails, 'threads'> {
  width: number;
  height: number;
  /** Every grid stitch that is not `REMOVED` lies inside `width` × `height`. */
  stitches: StitchList;
  /** Each is used by at least one stitch. */
  threads: ThreadDraft[];
  /** The index into `threads` for each palette index that `stitches` uses. */
  threadIndexByPaletteIndex: ArrayLike<number>;
}

export interface ChartWithProgress {
  chart: Chart;
  doneMask: DoneMask;
}

function* copyCoordinates(
  list: StitchList,
  { listIndices, gridCount }: StitchOrder,
): Steps<Pick<StitchTable, 'coordinateOffsets' | 'coordinates'>> {
  const freeCount = listIndices.length - gridCount;
  const coordinateOffsets = new Uint32Array(freeCount + 1);
  const coordinates = new Float32Array(list.coordinateOffsets[list.freeCount]);
  const { locations, coordinateOffsets: sourceOffsets, coordinates: sourceCoordinates } = list;
  const copyRange = (start: number, end: number): void => {
    let length = coordinateOffsets[start];
    for (let freeIndex = start; freeIndex < end; freeIndex++) {
      const location = locations[listIndices[gridCount + freeIndex]];
      const sourceEnd = sourceOffsets[location + 1];
      for (let offset = sourceOffsets[location]; offset < sourceEnd; offset++) {
        coordinates[length++] = sourceCoordinates[offset];
      }
      coordinateOffsets[freeIndex + 1] = length;
    }
  };
  yield* processInBatches(freeCount, copyRange, FREE_STITCH_BATCH_SIZE);
  return { coordinateOffsets, coordinates: coordinates.slice(0, coordinateOffsets[freeCount]) };
}

/** `shapeCounts` holds `SHAPE_COUNT` stitch counts per thread. */
function completeThreads(drafts: ThreadDraft[], shapeCounts: Uint32Array): PatternThread[] {
  const countedThreads = drafts.map((draft, threadIndex) => {
    const stitchCounts = createEmptyStitchCounts();
    let stitchCount = 0;
    for (let shape = 0; shape < SHAPE_COUNT; shape++) {
      const count = shapeCounts[threadIndex * SHAPE_COUNT + shape];
      if (count === 0) continue;
      stitchCounts[STITCH_TYPE_BY_SHAPE[shape]] += count;
      stitchCount += count;
    }
    return { ...draft, stitchCount, stitchCounts };
  });
  const symbols = assignSymbols(countedThreads);
  return countedThreads.map(({ preferredSymbol, ...thread }, index) => ({
    symbol: symbols[index],
    ...thread,
  }));
}

/** Orders the stitches of `draft`, counts them per thread and assigns symbols, in linear time. */
export function* assembleChart(draft: ChartDraft): Steps<ChartWithProgress> {
  const { width, height, stitches: list, threads, threadIndexByPaletteIndex, ...details } = draft;
  const order = yield* scaleProgress(orderStitches(list, width, height), 0, 0.1);
  const { listIndices, gridCount } = order;
  const count = listIndices.length;

  const shapes = new Uint8Array(count);
  const threadIndices = new Uint16Array(count);
  const cells = new Uint32Array(gridCount);
  const doneMask = createDoneMask(count);
  const shapeCounts = new Uint32Array(threads.length * SHAPE_COUNT);
  const copyRange = (start: number, end: number): void => {
    const { shapes: sourceShapes, paletteIndices, locations, doneFlags } = list;
    for (let index = start; index < end; index++) {
      const listIndex = listIndices[index];
      const shape = sourceShapes[listIndex];
      const threadIndex = threadIndexByPaletteIndex[paletteIndices[listIndex]];
      shapes[index] = shape;
      threadIndices[index] = threadIndex;
      shapeCounts[threadIndex * SHAPE_COUNT + shape]++;
      if (index < gridCount)
        cells[index] = (locations[listIndex] >>> 16) * width + (locations[listIndex] & 0xffff);
      if (doneFlags[listIndex] === 1) setStitchDone(doneMask, index, true);
    }
  };
  yield* scaleProgress(processInBatches(count, copyRange), 0.1, 0.9);
  const freeStitches = yield* scaleProgress(copyCoordinates(list, order), 0.9, 1);

  const stitches = { width, height, count, gridCount, shapes, threadIndices, cells, ...freeStitches };
  return { chart: { ...details, threads: completeThreads(threads, shapeCounts), stitches }, doneMask };
}
