import { MAX_CHART_SIDE } from '@/constants/limits';
import {
  processInBatches,
  STITCH_TYPE_BY_SHAPE,
  StitchShape,
  type Chart,
  type StitchTable,
  type Steps,
} from '@/domain/pattern';

import { BackupError } from '../BackupError';

/** Far outside any chart, so that no reader's output is refused. */
const MAX_COORDINATE = 100 * MAX_CHART_SIDE;

function throwDamage(description: string): never {
  throw new BackupError('damaged', `The chart has an invalid ${description}`);
}

function validateGridStitches(table: StitchTable, threadCount: number, start: number, end: number): void {
  const { cells, shapes, threadIndices } = table;
  const cellCount = table.width * table.height;
  const firstFreeShape = StitchShape.FreeCross;
  let previousCell = start === 0 ? 0 : cells[start - 1];
  for (let index = start; index < end; index++) {
    const cell = cells[index];
    if (cell < previousCell || cell >= cellCount) throwDamage(`cell at stitchIndex=${index}`);
    if (shapes[index] >= firstFreeShape || threadIndices[index] >= threadCount)
      throwDamage(`shape or thread at stitchIndex=${index}`);
    previousCell = cell;
  }
}

function validateFreeStitches(table: StitchTable, threadCount: number, start: number, end: number): void {
  const { coordinateOffsets, coordinates, gridCount, shapes, threadIndices } = table;
  for (let freeIndex = start; freeIndex < end; freeIndex++) {
    const index = gridCount + freeIndex;
    const shape = shapes[index];
    if (shape < StitchShape.FreeCross || !STITCH_TYPE_BY_SHAPE[shape] || threadIndices[index] >= threadCount)
      throwDamage(`shape or thread at stitchIndex=${index}`);

    const startOffset = coordinateOffsets[freeIndex];
    const endOffset = coordinateOffsets[freeIndex + 1];
    if (endOffset < startOffset || endOffset > coordinates.length)
      throwDamage(`coordinate range at stitchIndex=${index}`);
    for (let offset = startOffset; offset < endOffset; offset++) {
      // NaN passes: it separates the polylines of one stitch.
      if (Math.abs(coordinates[offset]) > MAX_COORDINATE) throwDamage(`coordinate at stitchIndex=${index}`);
    }
  }
}

/** Throws a `BackupError` unless the chart has the invariants of `StitchTable`, which a checksum does not prove. */
export function* validateChart({ stitches, threads }: Chart): Steps<void> {
  const { count, gridCount, height, width } = stitches;
  if (Math.min(width, height) < 1 || Math.max(width, height) > MAX_CHART_SIDE)
    throwDamage(`size: width=${width}, height=${height}`);
  yield* processInBatches(gridCount, (start, end) =>
    validateGridStitches(stitches, threads.length, start, end),
  );
  yield* processInBatches(count - gridCount, (start, end) =>
    validateFreeStitches(stitches, threads.length, start, end),
  );
}
