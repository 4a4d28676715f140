import { getCoordinates, StitchShape, type StitchTable } from '@/domain/pattern';

import { describeObject } from './objectShapes';
import { JOIN_ATTRIBUTE, JoinKind } from './oxsNames';

export const STITCH_SECTIONS = [
  'fullstitches',
  'partstitches',
  'backstitches',
  'ornaments_inc_knots_and_beads',
] as const;
export type StitchSection = (typeof STITCH_SECTIONS)[number];

/** Nine significant digits identify any 32-bit float. */
const MAX_FLOAT_DIGITS = 9;

const PART_STITCHES: Partial<Record<StitchShape, { direction: number; isSecond: boolean }>> = {
  [StitchShape.ThreeQuarterBottomLeft]: { direction: 1, isSecond: false },
  [StitchShape.ThreeQuarterTopRight]: { direction: 1, isSecond: true },
  [StitchShape.ThreeQuarterTopLeft]: { direction: 2, isSecond: false },
  [StitchShape.ThreeQuarterBottomRight]: { direction: 2, isSecond: true },
  [StitchShape.HalfSlash]: { direction: 3, isSecond: false },
  [StitchShape.HalfBackslash]: { direction: 4, isSecond: false },
};

const LINE_TYPES: Partial<Record<StitchShape, string>> = {
  [StitchShape.Line]: 'backstitch',
  [StitchShape.Daisy]: 'daisy',
  [StitchShape.Bugle]: 'bugle',
};

export function getStitchSection(shape: StitchShape): StitchSection {
  if (shape === StitchShape.Cross) return 'fullstitches';
  if (PART_STITCHES[shape]) return 'partstitches';
  return LINE_TYPES[shape] ? 'backstitches' : 'ornaments_inc_knots_and_beads';
}

/** Returns the shortest decimal that reads back as the 32-bit float `value`. */
function formatCoordinate(value: number): string {
  if (Number.isInteger(value * 16)) return String(value);
  let digitCount = 1;
  while (digitCount < MAX_FLOAT_DIGITS && Math.fround(Number(value.toPrecision(digitCount))) !== value)
    digitCount++;
  return String(Number(value.toPrecision(digitCount)));
}

/** Writes one element per segment, since few programs read `curvedstitch` and none a stitch of several lines. */
function formatLine(points: Float32Array, attributes: string): string {
  let text = '';
  let join = '';
  for (let offset = 0; offset + 3 < points.length; offset += 2) {
    if (Number.isNaN(points[offset]) || Number.isNaN(points[offset + 2])) {
      join = ` ${JOIN_ATTRIBUTE}="${JoinKind.NewPolyline}"`;
      continue;
    }
    const start = `x1="${formatCoordinate(points[offset])}" y1="${formatCoordinate(points[offset + 1])}"`;
    const end = `x2="${formatCoordinate(points[offset + 2])}" y2="${formatCoordinate(points[offset + 3])}"`;
    text += `<backstitch ${start} ${end} ${attributes}${join}/>\n`;
    join = ` ${JOIN_ATTRIBUTE}="${JoinKind.SamePolyline}"`;
  }
  return text;
}

/** Returns the elements of the stitch at `index`. `flags` holds further attributes, each after a space. */
export function formatStitch(table: StitchTable, index: number, flags: string): string {
  const shape: StitchShape = table.shapes[index];
  const paletteIndex = table.threadIndices[index] + 1;
  if (index >= table.gridCount) {
    const points = getCoordinates(table, index);
    const lineType = LINE_TYPES[shape];
    if (lineType)
      return formatLine(points, `palindex="${paletteIndex}" objecttype="${lineType}" sequence="0"${flags}`);
    const { x, y, objectType } = describeObject(shape, points);
    const position = `x1="${formatCoordinate(x)}" y1="${formatCoordinate(y)}"`;
    return `<object ${position} palindex="${paletteIndex}" objecttype="${objectType}"${flags}/>\n`;
  }

  const x = table.cells[index] % table.width;
  const y = (table.cells[index] - x) / table.width;
  if (shape === StitchShape.Cross) return `<stitch x="${x}" y="${y}" palindex="${paletteIndex}"${flags}/>\n`;
  const part = PART_STITCHES[shape];
  if (part) {
    const threads = part.isSecond
      ? `palindex1="0" palindex2="${paletteIndex}"`
      : `palindex1="${paletteIndex}" palindex2="0"`;
    return `<partstitch x="${x}" y="${y}" ${threads} direction="${part.direction}"${flags}/>\n`;
  }
  const corner = (shape - StitchShape.QuarterTopLeft) % 4;
  const position = `x1="${x + (corner % 2) / 2}" y1="${y + (corner >> 1) / 2}"`;
  const isPetite = shape >= StitchShape.PetiteTopLeft;
  return `<object ${position} palindex="${paletteIndex}" objecttype="quarter" petit="${isPetite}"${flags}/>\n`;
}
