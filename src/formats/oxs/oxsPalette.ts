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
import { CLOTH_INDEX, type BlendItem, type PaletteCollector, type PaletteItem } from './paletteCollector';

const DEFAULT_BRAND = 'DMC';
const DEFAULT_CLOTH_RGB = '#FFFFFF';
const DEFAULT_THREAD_RGB = '#808080';
const BLEND_MARKER = '[+]';
const MAX_STRANDS = 99;
const ITEM_BATCH_SIZE = 64;

export interface OxsPaletteEntry extends PaletteEntry {
  /** The value that `palindex` refers to. */
  index: number;
}

export interface OxsPalette {
  clothRgb: string;
  /** In file order, without the cloth. */
  entries: OxsPaletteEntry[];
}

function normalizeHexColor(text: string): string | undefined {
  const digits = /^#?([\da-f]{6})$/i.exec(text)?.[1];
  return digits && `#${digits.toUpperCase()}`;
}

function toStrandCount(value: number, defaultCount: number): number {
  const strandCount = Math.round(value);
  return strandCount >= 1 && strandCount <= MAX_STRANDS ? strandCount : defaultCount;
}

/** `<palette filename="C:\Ranges\Anchor.rng">` names the brand of the entries that have none. */
function getPaletteBrand(path: string): string {
  const fileName = path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
  return fileName.replace(/\.[^.]*$/, '').trim() || DEFAULT_BRAND;
}

/** The last token of `number` is the code and the rest is the brand. `DMC310` equals `DMC 310`. */
function parseIdentity(number: string, defaultBrand: string): ThreadIdentity {
  const tokens = number
    .trim()
    .replace(/^dmc(?=b?\d)/i, 'DMC ')
    .split(/\s+/);
  const code = tokens.pop() ?? '';
  const identity = normalizeThreadIdentity({ brand: tokens.join(' ') || defaultBrand, code });
  // A long code with a leading zero is a bead's, even in a DMC palette, and the zero is part of it.
  return /^0\d{3}/.test(code) ? { ...identity, code } : identity;
}

function findBlendParts({ number, name, blends }: PaletteItem, defaultBrand: string): BlendPart[] {
  if (blends.length === 0 && !number.includes('+') && !name.includes(BLEND_MARKER)) return [];
  const toItems = (numbers: string[]): BlendItem[] => numbers.map((part) => ({ number: part, strands: 1 }));
  const candidates = [blends, toItems(number.split(/\[\+\]|\+/)), toItems(name.split(BLEND_MARKER))];
  const parts = candidates
    .map((items) => items.filter((part) => part.number.trim() !== ''))
    .find((items) => items.length >= 2);
  return (parts ?? []).map((part) => ({
    ...parseIdentity(part.number, defaultBrand),
    strands: toStrandCount(part.strands, 1),
  }));
}

function createEntry(item: PaletteItem, defaultBrand: string): OxsPaletteEntry {
  const { index, number, symbol, isKept } = item;
  const blendParts = findBlendParts(item, defaultBrand);
  const isBlend = blendParts.length > 0;
  const isAnonymous = !isBlend && (number === '' || number.includes(BLEND_MARKER));
  let identity: ThreadIdentity;
  if (isBlend) identity = getBlendIdentity(blendParts);
  else if (isAnonymous) identity = { brand: '', code: number };
  else identity = parseIdentity(number, defaultBrand);

  const thread: ThreadDraft = {
    brand: identity.brand,
    code: identity.code,
    name: item.name.replace(/\r\n|[\t\n\r]/g, ' '),
    rgb: normalizeHexColor(item.color) ?? DEFAULT_THREAD_RGB,
    strands: toStrandCount(item.strands, DEFAULT_STRANDS),
    backstitchStrands: toStrandCount(item.backstitchStrands, DEFAULT_BACKSTITCH_STRANDS),
    blendParts,
    // A number is a position in the producer's own font.
    preferredSymbol: /^\d/.test(symbol) && !isKept ? undefined : symbol,
  };
  if (isKept) return { index, thread, key: `index ${index}` };
  if (isAnonymous) return { index, thread, key: `${thread.rgb} ${normalizeHexColor(item.blendColor)}` };
  return { index, thread, key: getMergeKey(thread) };
}

/** `isBeadIndex` tells whether only beads use a palette index; such an entry has no default brand. */
export function* readPalette(
  { fileName, items }: PaletteCollector,
  isBeadIndex: (index: number) => boolean,
): Steps<OxsPalette> {
  const palette: OxsPalette = { clothRgb: DEFAULT_CLOTH_RGB, entries: [] };
  const paletteBrand = getPaletteBrand(fileName);
  const seenIndices = new Set<number>();
  const readRange = (start: number, end: number): void => {
    for (const item of items.slice(start, end)) {
      if (Number.isNaN(item.index) || seenIndices.has(item.index)) continue;
      seenIndices.add(item.index);
      if (item.index === CLOTH_INDEX) palette.clothRgb = normalizeHexColor(item.color) ?? DEFAULT_CLOTH_RGB;
      else palette.entries.push(createEntry(item, isBeadIndex(item.index) ? '' : paletteBrand));
    }
  };
  yield* processInBatches(items.length, readRange, ITEM_BATCH_SIZE);
  return palette;
}
