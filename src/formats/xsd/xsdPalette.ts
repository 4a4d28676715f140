import type { ChartDetails } from '@/domain/pattern';

import { PatternFileError } from '../patternFileError';
import {
  DEFAULT_BACKSTITCH_STRANDS,
  DEFAULT_STRANDS,
  getBlendIdentity,
  getMergeKey,
  type PaletteEntry,
} from '../threads';
import { getBrandName } from './brands';
import type { ByteReader, ByteRecord } from './byteReader';
import { createTextDecoder, type DecodeText } from './textDecoding';

const MAX_PALETTE_SIZE = 240;
const MAX_BLEND_PART_COUNT = 4;
const NOTES_PER_ENTRY = 9;
const DISPLAY_FORMATS_BYTES = 28_080;

const ENTRY = {
  bytes: 123,
  brand: 2,
  code: 3,
  name: 14,
  rgb: 55,
  partCount: 59,
  parts: 61,
  partStrands: 109,
};
const BLEND_PART_BYTES = 12;
const CODE_BYTES = 11;
const NAME_BYTES = 41;
/** The same offsets hold in an entry's strands and in the default strands. */
const STRANDS = { bytes: 16, full: 0, back: 6 };
const SETTINGS = {
  bytes: 20_179,
  clothRgb: 477,
  title: 545,
  author: 586,
  copyright: 668,
  notes: 869,
  strands: 3171,
};

export interface XsdPalette {
  /** Indexed by palette index. */
  entries: PaletteEntry[];
  details: Omit<ChartDetails, 'threads' | 'fabricCount'>;
}

function createEntry(
  record: ByteRecord,
  strands: ByteRecord,
  settings: ByteRecord,
  decodeText: DecodeText,
): PaletteEntry {
  const partCount = record.getUint16(ENTRY.partCount);
  if (partCount > MAX_BLEND_PART_COUNT) {
    throw new PatternFileError('corrupt', `partCount=${partCount}; the maximum is ${MAX_BLEND_PART_COUNT}`);
  }
  const readIdentity = (offset: number): { brand: string; code: string } => ({
    brand: getBrandName(record.getUint8(offset)),
    code: decodeText(record.getTextField(offset + 1, CODE_BYTES)),
  });
  const readStrands = (offset: number): number =>
    strands.getUint16(offset) || settings.getUint16(SETTINGS.strands + offset);
  const blendParts = Array.from({ length: partCount }, (_, index) => ({
    ...readIdentity(ENTRY.parts + index * BLEND_PART_BYTES),
    strands: record.getUint8(ENTRY.partStrands + index) || 1,
  }));
  const { brand, code } = partCount > 0 ? getBlendIdentity(blendParts) : readIdentity(ENTRY.brand);
  const thread = {
    brand,
    code,
    name: decodeText(record.getTextField(ENTRY.name, NAME_BYTES)),
    rgb: record.getRgb(ENTRY.rgb),
    strands: readStrands(STRANDS.full) || DEFAULT_STRANDS,
    backstitchStrands: readStrands(STRANDS.back) || DEFAULT_BACKSTITCH_STRANDS,
    blendParts,
  };
  // Without a code, only the color tells two threads apart.
  return { thread, key: code === '' ? `${brand} ${thread.rgb}` : getMergeKey(thread) };
}

/** Reads the sections from the palette entries to the pattern information. */
export function readPalette(reader: ByteReader, paletteSize: number): XsdPalette {
  if (paletteSize > MAX_PALETTE_SIZE) {
    throw new PatternFileError('corrupt', `paletteSize=${paletteSize}; the maximum is ${MAX_PALETTE_SIZE}`);
  }
  const records = Array.from({ length: paletteSize }, () => reader.readRecord(ENTRY.bytes));
  reader.skip(2 * paletteSize); // Display order
  for (let index = 0; index < NOTES_PER_ENTRY * paletteSize; index++) reader.skip(reader.readUint16());
  const strands = records.map(() => reader.readRecord(STRANDS.bytes));
  reader.skip(DISPLAY_FORMATS_BYTES);
  reader.skip(12 * paletteSize); // Symbols, which are positions in a font that the file does not embed
  const settings = reader.readRecord(SETTINGS.bytes);

  const detailFields = [
    settings.getTextField(SETTINGS.title, NAME_BYTES),
    settings.getTextField(SETTINGS.author, NAME_BYTES),
    settings.getTextField(SETTINGS.copyright, 201),
    settings.getTextField(SETTINGS.notes, 2049),
  ];
  const entryFields = records.flatMap((record) => [
    record.getTextField(ENTRY.code, CODE_BYTES),
    record.getTextField(ENTRY.name, NAME_BYTES),
  ]);
  const decodeText = createTextDecoder([...detailFields, ...entryFields]);
  const [title, author, copyright, notes] = detailFields.map((field) => decodeText(field) || null);
  return {
    entries: records.map((record, index) => createEntry(record, strands[index], settings, decodeText)),
    details: { title, author, copyright, notes, clothRgb: settings.getRgb(SETTINGS.clothRgb) },
  };
}
