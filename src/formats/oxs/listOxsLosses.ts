import { processInBatches, StitchShape, type Chart, type Steps, type StitchTable } from '@/domain/pattern';

import { runInSlices } from '../runInSlices';
import { CELL_POSITION_BITS, FreeStitchSet } from './duplicates';

const BATCH_SIZE = 4096;
const SEGMENT_COORDINATE_COUNT = 4;

/** Stitches that other programs read differently from an exported file. Crosslet reads them back unchanged. */
export interface OxsLoss {
  /**
   * `special-stitches`: curves and special stitches, which become several backstitches each.
   * `repeated-stitches`: stitches that repeat another one or have no length, which are dropped.
   */
  kind: 'special-stitches' | 'repeated-stitches';
  count: number;
}

/** The indices of the stitches that OXS cannot hold as one plain element, by the kind of loss. */
export type LossIndices = Record<OxsLoss['kind'], Set<number>>;

export function* findLossIndices(table: StitchTable): Steps<LossIndices> {
  const { shapes, cells, threadIndices, gridCount, coordinates, coordinateOffsets } = table;
  const specialIndices = new Set<number>();
  const repeatedIndices = new Set<number>();

  let cellPositions = 0;
  yield* processInBatches(gridCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const bit = CELL_POSITION_BITS[shapes[index]];
      if (index > 0 && cells[index] !== cells[index - 1]) cellPositions = 0;
      if (cellPositions & bit) repeatedIndices.add(index);
      cellPositions |= bit;
    }
  });

  const freeCount = table.count - gridCount;
  const freeStitches = new FreeStitchSet(coordinates, coordinateOffsets, freeCount);
  const inspectRange = (start: number, end: number): void => {
    for (let freeIndex = start; freeIndex < end; freeIndex++) {
      const index = gridCount + freeIndex;
      const offset = coordinateOffsets[freeIndex];
      const length = coordinateOffsets[freeIndex + 1] - offset;
      const hasNoLength =
        length === SEGMENT_COORDINATE_COUNT &&
        coordinates[offset] === coordinates[offset + 2] &&
        coordinates[offset + 1] === coordinates[offset + 3];
      if (shapes[index] === StitchShape.Line && length > SEGMENT_COORDINATE_COUNT) specialIndices.add(index);
      else if (hasNoLength || !freeStitches.add(freeIndex, shapes[index], threadIndices[index]))
        repeatedIndices.add(index);
    }
  };
  yield* processInBatches(freeCount, inspectRange, BATCH_SIZE);
  return { 'special-stitches': specialIndices, 'repeated-stitches': repeatedIndices };
}

/** Lists what OXS cannot hold of `chart`. The list is empty for most charts. */
export async function listOxsLosses(chart: Chart): Promise<OxsLoss[]> {
  const indices = await runInSlices(findLossIndices(chart.stitches), {});
  return (['special-stitches', 'repeated-stitches'] as const)
    .map((kind) => ({ kind, count: indices[kind].size }))
    .filter(({ count }) => count > 0);
}
