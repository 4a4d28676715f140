import { assembleChart, processInBatches, scaleProgress, StitchList, type Steps } from '@/domain/pattern';

import { checkChartSize, checkHasStitches, checkStitchCount } from '../chartLimits';
import type { PatternContent } from '../importedPattern';
import { PatternFileError } from '../patternFileError';
import { mergePalette } from '../threads';
import { ByteReader, type ByteRecord } from './byteReader';
import { readCellValues, readGridStitches } from './cellGrid';
import { readModels, readObjects } from './objectRecords';
import { readPalette } from './xsdPalette';

const SUPPORTED_MAJOR_VERSION = 4;
const HEADER = {
  bytes: 763,
  majorVersion: 8,
  width: 741,
  height: 743,
  partialRecordCount: 745,
  objectCount: 749,
  fabricCount: 751,
  paletteSize: 761,
};

/** Sets the flag of each palette index that a listed stitch uses. */
function* flagListedIndices({ paletteIndices, listedCount }: StitchList, usedFlags: Uint8Array): Steps<void> {
  yield* processInBatches(listedCount, (start, end) => {
    for (let index = start; index < end; index++) usedFlags[paletteIndices[index]] = 1;
  });
}

/** The file has no offset table, so the sections are read in order. */
function* readSections(reader: ByteReader, header: ByteRecord): Steps<PatternContent> {
  const width = header.getUint16(HEADER.width);
  const height = header.getUint16(HEADER.height);
  if (width === 0 || height === 0) throw new PatternFileError('corrupt', `width=${width}, height=${height}`);
  checkChartSize(width, height);
  const { entries, details } = readPalette(reader, header.getUint16(HEADER.paletteSize));

  const values = yield* scaleProgress(readCellValues(reader, width * height), 0, 0.25);
  const objectCount = header.getUint16(HEADER.objectCount);
  const stitches = new StitchList();
  const grid = { values, width, partialRecordCount: header.getUint32(HEADER.partialRecordCount) };
  const usedFlags = yield* scaleProgress(readGridStitches(reader, grid, stitches), 0.25, 0.5);
  const models = yield* readModels(reader);
  const objects = yield* scaleProgress(readObjects(reader, objectCount, models, stitches), 0.5, 0.55);
  checkHasStitches(stitches.count);
  checkStitchCount(stitches.count);

  yield* scaleProgress(flagListedIndices(stitches, usedFlags), 0.55, 0.6);
  const invalidIndex = usedFlags.indexOf(1, entries.length);
  if (invalidIndex >= 0)
    throw new PatternFileError('corrupt', `paletteIndex=${invalidIndex} with paletteSize=${entries.length}`);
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

/** Reads a Pattern Maker file. One from another version is accepted when it has the layout of version 4. */
export function* readXsd(bytes: Uint8Array): Steps<PatternContent> {
  const reader = new ByteReader(bytes);
  const header = reader.readRecord(HEADER.bytes);
  try {
    return yield* readSections(reader, header);
  } catch (error) {
    const majorVersion = header.getUint16(HEADER.majorVersion);
    const isLayoutError = error instanceof PatternFileError && ['corrupt', 'cut-short'].includes(error.code);
    if (!isLayoutError || majorVersion === SUPPORTED_MAJOR_VERSION) throw error;
    throw new PatternFileError('unsupported-version', `majorVersion=${majorVersion}: ${error.message}`);
  }
}
