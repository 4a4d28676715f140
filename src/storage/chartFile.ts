import { strFromU8, strToU8 } from 'fflate';

import { chartDetailsSchema, type Chart, type ChartDetails } from '@/domain/pattern';

import { getHeaderSize, readHeader, writeHeader, type FileFormat } from './fileHeader';
import { StorageError } from './StorageError';

/**
 * Header fields: width, height, stitch count, grid stitch count, coordinate count, byte length of the details.
 * The stitch table's arrays follow, widest elements first so that each is aligned, and then the details as JSON.
 */
const CHART_FORMAT: FileFormat = { signature: 'CLCH', version: 1, fieldCount: 6 };

export function encodeChart({ stitches, ...details }: Chart): Uint8Array {
  const { width, height, count, gridCount, cells, coordinateOffsets, coordinates, threadIndices, shapes } =
    stitches;
  const detailBytes = strToU8(JSON.stringify(details));
  const sections = [cells, coordinateOffsets, coordinates, threadIndices, shapes, detailBytes];

  let offset = getHeaderSize(CHART_FORMAT);
  const bytes = new Uint8Array(sections.reduce((size, section) => size + section.byteLength, offset));
  writeHeader(bytes, CHART_FORMAT, [width, height, count, gridCount, coordinates.length, detailBytes.length]);
  for (const section of sections) {
    bytes.set(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), offset);
    offset += section.byteLength;
  }
  return bytes;
}

function decodeDetails(bytes: Uint8Array): ChartDetails {
  try {
    return chartDetailsSchema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw new StorageError('damaged', `The chart details are invalid: ${String(error)}`);
  }
}

/** The arrays of the result are views of `bytes`, so decoding time does not depend on the stitch count. */
export function decodeChart(bytes: Uint8Array): Chart {
  const [width, height, count, gridCount, coordinateCount, detailSize] = readHeader(bytes, CHART_FORMAT);
  const offsetCount = count - gridCount + 1;
  const cellsStart = getHeaderSize(CHART_FORMAT);
  const offsetsStart = cellsStart + 4 * gridCount;
  const coordinatesStart = offsetsStart + 4 * offsetCount;
  const threadsStart = coordinatesStart + 4 * coordinateCount;
  const shapesStart = threadsStart + 2 * count;
  const detailsStart = shapesStart + count;
  if (gridCount > count || detailsStart + detailSize !== bytes.length) {
    throw new StorageError(
      'damaged',
      `Chart file length=${bytes.length}; expected ${detailsStart + detailSize}`,
    );
  }

  const { buffer } = bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes);
  return {
    ...decodeDetails(bytes.subarray(detailsStart)),
    stitches: {
      width,
      height,
      count,
      gridCount,
      cells: new Uint32Array(buffer, cellsStart, gridCount),
      coordinateOffsets: new Uint32Array(buffer, offsetsStart, offsetCount),
      coordinates: new Float32Array(buffer, coordinatesStart, coordinateCount),
      threadIndices: new Uint16Array(buffer, threadsStart, count),
      shapes: new Uint8Array(buffer, shapesStart, count),
    },
  };
}
