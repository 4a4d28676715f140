import { createKeystream } from '@/formats/xsd/cellGrid';

/** ASCII text, or the bytes of text in another encoding. */
type Text = string | number[];

export interface XsdThread {
  brandId?: number;
  code: Text;
  name?: Text;
  /** 0xRRGGBB. */
  rgb?: number;
  strands?: number;
  blendParts?: { brandId?: number; code: string; strands: number }[];
}

export interface XsdContent {
  width: number;
  height: number;
  majorVersion?: number;
  title?: Text;
  palette?: XsdThread[];
  /** Row-major. A full stitch is its palette index; see also `XSD_EMPTY_CELL` and `XSD_PARTIAL_CELL`. */
  cells?: ArrayLike<number>;
  /** Each has the two flag bytes, then up to six palette indices. */
  partialRecords?: number[][];
  /** From `encodeXsdModel`. */
  models?: number[][];
  /** From the `encodeXsd…` functions. */
  objects?: number[][];
}

export const XSD_EMPTY_CELL = 0x0f00;
/** Add the index of a partial record. */
export const XSD_PARTIAL_CELL = 0x8000;

const SIGNATURE = 0x0510;
const SEEDS = [0x389569b4, 0x16717e97, 0x2f03075c, 0x14e66e38];
const CELLS_PER_BLOCK = 4096;
const RUN_MARKER = 0x4000;

function encodeUint16(...values: number[]): number[] {
  return values.flatMap((value) => [value & 0xff, (value >> 8) & 0xff]);
}

function encodeUint32(value: number): number[] {
  return encodeUint16(value, value >>> 16);
}

function encodeText(text: Text): number[] {
  return typeof text === 'string' ? Array.from(text, (character) => character.charCodeAt(0)) : text;
}

function encodeHalfUnits(points: number[]): number[] {
  return encodeUint16(...points.map((coordinate) => 2 * coordinate));
}

/** Returns `length` zero bytes with `fields` written at their offsets. */
function encodeRecord(length: number, fields: Record<number, number[]> = {}): number[] {
  const record = new Uint8Array(length);
  for (const [offset, bytes] of Object.entries(fields)) record.set(bytes, Number(offset));
  return [...record];
}

/** Coordinates are in cells, here and below. */
export function encodeXsdLine(points: number[], paletteIndex = 0, tag = 2): number[] {
  return encodeRecord(14, { 0: [tag], 4: encodeHalfUnits(points), 12: [paletteIndex] });
}

export function encodeXsdKnot(point: number[], paletteIndex = 0): number[] {
  return encodeXsdLine(point, paletteIndex, 1);
}

export function encodeXsdBead(point: number[], paletteIndex = 0): number[] {
  return encodeRecord(12, { 0: [6], 4: encodeHalfUnits(point), 8: [paletteIndex, 0xff] });
}

export function encodeXsdCurve(points: number[], paletteIndex = 0): number[] {
  return [
    3,
    0,
    0,
    0,
    paletteIndex,
    ...encodeUint16(points.length / 2, ...points.map((coordinate) => 30 * coordinate)),
  ];
}

export function encodeXsdSpecial(point: number[], modelIndex: number, matrix = [1, 0, 0, 1]): number[] {
  return encodeRecord(25, {
    0: [4],
    9: encodeHalfUnits(point),
    13: encodeUint16(...matrix),
    23: encodeUint16(modelIndex),
  });
}

/** `parts` holds the objects of the motif, the repeat unit and the finish. `origin` is the motif's top left. */
export function encodeXsdModel(parts: number[][][], origin = [0, 0]): number[] {
  const encodedParts = [0, 1, 2].flatMap((index) => {
    const objects = parts[index] ?? [];
    return [
      ...encodeRecord(14, { 2: encodeHalfUnits(origin), 10: encodeUint16(SIGNATURE, objects.length) }),
      ...objects.flat(),
    ];
  });
  return [...encodeRecord(522, { 0: [4], 4: encodeText('sps1') }), ...encodedParts];
}

function encodeThread({ brandId = 0, code, name = '', rgb = 0, blendParts = [] }: XsdThread): number[] {
  return encodeRecord(123, {
    2: [brandId, ...encodeText(code)],
    14: encodeText(name),
    55: encodeUint32(rgb).slice(0, 3).reverse(),
    59: [blendParts.length],
    61: blendParts.flatMap((part) => encodeRecord(12, { 0: [part.brandId ?? 0, ...encodeText(part.code)] })),
    109: blendParts.map((part) => part.strands),
  });
}

function encodeGrid(cells: ArrayLike<number>): number[][] {
  const getMask = createKeystream(SEEDS);
  const blocks = [SEEDS.flatMap(encodeUint32)];
  for (let start = 0; start < cells.length; start += CELLS_PER_BLOCK) {
    const end = Math.min(cells.length, start + CELLS_PER_BLOCK);
    const values: number[] = [];
    for (let cell = start, runEnd = start; cell < end; cell = runEnd) {
      while (runEnd < end && cells[runEnd] === cells[cell]) runEnd++;
      if (runEnd - cell > 1 || cells[cell] & RUN_MARKER) values.push(RUN_MARKER + runEnd - cell);
      values.push(cells[cell]);
    }
    blocks.push([values.length, ...values.map((value) => (value << 16) ^ getMask())].flatMap(encodeUint32));
  }
  return blocks;
}

/** Builds a Pattern Maker file, without the trailer. Cells that `cells` lacks are empty. */
export function buildXsd(content: XsdContent): Uint8Array {
  const { width, height, title = '', cells = [], partialRecords = [], models = [], objects = [] } = content;
  const { palette = [{ code: '310', name: 'Black' }] } = content;
  const grid = new Uint16Array(width * height).fill(XSD_EMPTY_CELL);
  grid.set(cells);
  const sections = [
    encodeRecord(763, {
      0: encodeUint16(SIGNATURE),
      8: encodeUint16(content.majorVersion ?? 4),
      741: encodeUint16(width, height, partialRecords.length, 0, objects.length, 14, 14),
      761: encodeUint16(palette.length),
    }),
    ...palette.map(encodeThread),
    encodeUint16(...palette.keys()),
    ...palette.map(() => Array.from({ length: 9 }, () => [1, 0, 0]).flat()),
    ...palette.map(({ strands = 0 }) => encodeRecord(16, { 0: [strands] })),
    encodeRecord(28_080 + 12 * palette.length),
    encodeRecord(20_179, {
      477: [255, 255, 255],
      545: encodeText(title),
      3171: encodeUint16(2, 2, 2, 1, 2, 2, 1),
    }),
    ...encodeGrid(grid),
    ...partialRecords.map((record) => encodeRecord(10, { 0: record })),
    encodeUint16(1, models.length),
    ...models,
    ...objects,
  ];
  const bytes = new Uint8Array(sections.reduce((length, section) => length + section.length, 0));
  let offset = 0;
  for (const section of sections) {
    bytes.set(section, offset);
    offset += section.length;
  }
  return bytes;
}
