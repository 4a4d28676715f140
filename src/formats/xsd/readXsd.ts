import { assembleChart, processInBatches, scaleProgress, StitchList, type Steps } from '@/domain/pattern';

import { checkChartSize, checkHasStitches, checkStitchCount } from '../chartLimits';
import type { PatternContent } from '../importedPattern';
import { PatternFileError } from '../patternFileError';
import { mergePalette } from '../threads';
import { ByteReader } from './byteReader';
import { readCellValues, readGridStitches } from './cellGrid';
import { readModels, readObjects } from './objectRecords';
import { readPalette } from './xsdPalette';

const HEADER = {
  bytes: 763,
  width: 741,
  height: 743,
  partialRecordCount: 745,
  objectCount: 749,
  fabricCount: 751,
  paletteSize: 761,
};

/** Returns 1 for each palette index that a stitch uses. An index is one byte. */
function* findUsedIndices({ paletteIndices, count }: StitchList, paletteSize: number): Steps<Uint8Array> {
  const usedFlags = new Uint8Array(256);
  yield* processInBatches(count, (start, end) => {
    for (let index = start; index < end; index++) usedFlags[paletteIndices[index]] = 1;
  });
  const invalidIndex = usedFlags.indexOf(1, paletteSize);
  if (invalidIndex >= 0)
    throw new PatternFileError('corrupt', `paletteIndex=${invalidIndex} with paletteSize=${paletteSize}`);
  return usedFlags;
}

/** Reads a Pattern Maker version 4 file. It has no offset table, so the sections are read in order. */
export function* readXsd(bytes: Uint8Array): Steps<PatternContent> {
  const reader = new ByteReader(bytes);
  const header = reader.readRecord(HEADER.bytes);
  const width = header.getUint16(HEADER.width);
  const height = header.getUint16(HEADER.height);
  if (width === 0 || height === 0) throw new PatternFileError('corrupt', `width=${width}, height=${height}`);
  checkChartSize(width, height);
  const { entries, details } = readPalette(reader, header.getUint16(HEADER.paletteSize));

  const values = yield* scaleProgress(readCellValues(reader, width * height), 0, 0.25);
  const objectCount = header.getUint16(HEADER.objectCount);
  const stitches = new StitchList(values.length + objectCount);
  const grid = { values, width, partialRecordCount: header.getUint32(HEADER.partialRecordCount) };
  yield* scaleProgress(readGridStitches(reader, grid, stitches), 0.25, 0.5);
  const models = yield* readModels(reader);
  const objects = yield* scaleProgress(readObjects(reader, objectCount, models, stitches), 0.5, 0.55);
  checkHasStitches(stitches.count);
  checkStitchCount(stitches.count);

  const usedFlags = yield* scaleProgress(findUsedIndices(stitches, entries.length), 0.55, 0.6);
  const { threads, threadIndices } = mergePalette(entries, (index) => usedFlags[index] === 1);
  const assembly = assembleChart({
    ...details,
    fabricCount: header.getUint16(HEADER.fabricCount) || null,
    // The chart grows to contain objects outside it, which could otherwise never be marked.
    width: Math.max(width, objects.width),
    height: Math.max(height, objects.height),
    stitches,
    threads,
    threadIndexByPaletteIndex: Int32Array.from(threadIndices),
  });
  return {
    ...(yield* scaleProgress(assembly, 0.6, 1)),
    omissions: objects.emptyCount > 0 ? [{ reason: 'invalid-coordinate', count: objects.emptyCount }] : [],
  };
}
