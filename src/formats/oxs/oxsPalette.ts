import {
  normalizeThreadIdentity,
  processInBatches,
  type BlendPart,
  type Steps,
  type ThreadDraft,
  type ThreadIdentity,
} from '@/domain/pattern';

import {
  DEFAULT_BACKSTITCH_STRANDS,
  DEFAULT_STRANDS,
  getBlendIdentity,
  getMergeKey,
  type PaletteEntry,
} from '../threads';
import { KEEP_ATTRIBUTE } from './oxsNames';
import { createTagParser, type Attributes } from './parseTags';
import { parseDecimal } from '../xml/xmlText';

export const CLOTH_INDEX = 0;

const DEFAULT_BRAND = 'DMC';
const DEFAULT_CLOTH_RGB = '#FFFFFF';
const DEFAULT_THREAD_RGB = '#808080';
const BLEND_MARKER = '[+]';
const MAX_STRANDS = 99;
const ITEM_BATCH_SIZE = 16;

export interface PaletteTags {
  paletteTag?: string;
  items: { tag: string; blendTags: string[] }[];
}

export interface OxsPaletteEntry extends PaletteEntry {
  /** The value that `palindex` refers to. */
  index: number;
}

export interface OxsPalette {
  clothRgb: string;
  /** In file order, without the cloth. */
  entries: OxsPaletteEntry[];
}

const parseTags = createTagParser(
  new RegExp(
    `^(filename|index|number|name|color|blendcolor|strands|bsstrands|symbol|${KEEP_ATTRIBUTE})$`,
    'i',
  ),
);

function parseRgb(text = ''): string | undefined {
  const digits = /^#?([\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits && `#${digits.toUpperCase()}`;
}

function parseStrands(text: string | undefined, defaultStrands: number): number {
  const strands = Math.round(parseDecimal(text));
  return strands >= 1 && strands <= MAX_STRANDS ? strands : defaultStrands;
}

/** `<palette filename="C:\Ranges\Anchor.rng">` names the brand of the entries that have none. */
function getPaletteBrand(paletteTag: string | undefined): string {
  const path = paletteTag?.includes('=') ? (parseTags([paletteTag])[0].filename ?? '') : '';
  const fileName = path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
  return fileName.replace(/\.[^.]*$/, '').trim() || DEFAULT_BRAND;
}

/** The last token of `number` is the code and the rest is the brand. */
function parseIdentity(number: string, defaultBrand: string): ThreadIdentity {
  const tokens = number.trim().split(/\s+/);
  const code = (tokens.pop() ?? '').replace(defaultBrand === DEFAULT_BRAND ? /^dmc(?=b?\d)/i : /^$/, '');
  const identity = normalizeThreadIdentity({ brand: tokens.join(' ') || defaultBrand, code });
  // A long code with a leading zero is a bead's, even in a DMC palette, and the zero is part of it.
  return /^0\d{3}/.test(code) ? { ...identity, code } : identity;
}

function findBlendParts(
  { number = '', name = '' }: Attributes,
  blends: Attributes[],
  brand: string,
): BlendPart[] {
  if (blends.length === 0 && !number.includes('+') && !name.includes(BLEND_MARKER)) return [];
  const toParts = (numbers: string[]): Attributes[] => numbers.map((part) => ({ number: part }));
  const candidates = [blends, toParts(number.split(/\[\+\]|\+/)), toParts(name.split(BLEND_MARKER))];
  const parts = candidates
    .map((list) => list.filter((part) => part.number?.trim()))
    .find((list) => list.length >= 2);
  return (parts ?? []).map((part) => ({
    ...parseIdentity(part.number ?? '', brand),
    strands: parseStrands(part.strands, 1),
  }));
}

function createEntry(
  index: number,
  item: Attributes,
  blends: Attributes[],
  defaultBrand: string,
): OxsPaletteEntry {
  const { number = '', name = '', symbol = '' } = item;
  const blendParts = findBlendParts(item, blends, defaultBrand);
  const isBlend = blendParts.length > 0;
  const isAnonymous = !isBlend && (number.trim() === '' || number.includes(BLEND_MARKER));
  let identity: ThreadIdentity;
  if (isBlend) identity = getBlendIdentity(blendParts);
  else if (isAnonymous) identity = { brand: '', code: number.trim() };
  else identity = parseIdentity(number, defaultBrand);

  const thread: ThreadDraft = {
    brand: identity.brand,
    code: identity.code,
    name: name.trim().replace(/[\t\n\r]/g, ' '),
    rgb: parseRgb(item.color) ?? DEFAULT_THREAD_RGB,
    strands: parseStrands(item.strands, DEFAULT_STRANDS),
    backstitchStrands: parseStrands(item.bsstrands, DEFAULT_BACKSTITCH_STRANDS),
    blendParts,
    // A number is a position in the producer's own font.
    preferredSymbol: /^\d/.test(symbol) && !item[KEEP_ATTRIBUTE] ? undefined : symbol,
  };
  if (item[KEEP_ATTRIBUTE]) return { index, thread, key: `index ${index}` };
  return {
    index,
    thread,
    key: isAnonymous ? `${thread.rgb} ${parseRgb(item.blendcolor)}` : getMergeKey(thread),
  };
}

/** `isBeadIndex` tells whether only beads use a palette index; such an entry has no default brand. */
export function* readPalette(
  { paletteTag, items }: PaletteTags,
  isBeadIndex: (index: number) => boolean,
): Steps<OxsPalette> {
  const palette: OxsPalette = { clothRgb: DEFAULT_CLOTH_RGB, entries: [] };
  const paletteBrand = getPaletteBrand(paletteTag);
  const seenIndices = new Set<number>();
  const readRange = (start: number, end: number): void => {
    parseTags(items.slice(start, end).map(({ tag }) => tag)).forEach((item, offset) => {
      const index = item.index ? parseDecimal(item.index) : start + offset;
      if (Number.isNaN(index) || seenIndices.has(index)) return;
      seenIndices.add(index);
      if (index === CLOTH_INDEX) {
        palette.clothRgb = parseRgb(item.color) ?? DEFAULT_CLOTH_RGB;
        return;
      }
      const { blendTags } = items[start + offset];
      const blends = blendTags.length > 0 ? parseTags(blendTags) : [];
      palette.entries.push(createEntry(index, item, blends, isBeadIndex(index) ? '' : paletteBrand));
    });
  };
  yield* processInBatches(items.length, readRange, ITEM_BATCH_SIZE);
  return palette;
}
