import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPoint,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { getSymbolFont } from '@/domain/symbols';

/** Large, because the native `getGlyphIntercepts` truncates its results to integers. */
const FONT_SIZE = 128;
/** The font sizes of a full-size symbol, in cells. A glyph takes the first at which it fits `MAX_GLYPH_SIZE`. */
const EM_SIZES = [0.78, 0.68, 0.58];
const MAX_GLYPH_SIZE = 0.64;
const ORIGIN = [{ x: 0, y: 0 }];

export type SymbolTypefaces = Record<ReturnType<typeof getSymbolFont>, SkTypeface>;

/** Copies of one symbol. */
export interface SymbolSet {
  symbol: string;
  /** Relative to the symbol of a full cross. */
  scale: number;
  /** x, y pairs, in cells. */
  centers: readonly number[];
}

interface Glyph {
  id: number;
  fontName: keyof SymbolTypefaces;
  /** The center of the glyph's bounds, in font units. */
  centerX: number;
  centerY: number;
  emSize: number;
}

/** Glyphs that one call can draw. */
interface GlyphRun {
  font: SkFont;
  cellsPerFontUnit: number;
  ids: number[];
  positions: SkPoint[];
}

/** Bisects `start .. start + FONT_SIZE`, to within 1 unit, for the value at which `isReached` becomes true. */
function findThreshold(start: number, isReached: (value: number) => boolean): number {
  let [low, high] = [start, start + FONT_SIZE];
  while (high - low > 2) {
    const middle = (low + high) / 2;
    if (isReached(middle)) high = middle;
    else low = middle;
  }
  return (low + high) / 2;
}

/** Draws chart symbols centered by their bounds. */
export class SymbolPainter {
  private readonly glyphs = new Map<string, Glyph>();
  private readonly fonts: Record<keyof SymbolTypefaces, SkFont>;

  constructor(typefaces: SymbolTypefaces) {
    this.fonts = {
      symbols: Skia.Font(typefaces.symbols, FONT_SIZE),
      letters: Skia.Font(typefaces.letters, FONT_SIZE),
    };
    Object.values(this.fonts).forEach((font) => font.setHinting(FontHinting.None));
  }

  /** Draws on a canvas whose unit is one cell. The number of calls does not grow with the number of threads. */
  draw(canvas: SkCanvas, symbolSets: readonly SymbolSet[], paint: SkPaint): void {
    const runs = new Map<string, GlyphRun>();
    for (const { symbol, scale, centers } of symbolSets) {
      const { id, fontName, centerX, centerY, emSize } = this.getGlyph(symbol);
      const cellsPerFontUnit = (emSize * scale) / FONT_SIZE;
      const key = `${fontName}${cellsPerFontUnit}`;
      const run = runs.get(key) ?? { font: this.fonts[fontName], cellsPerFontUnit, ids: [], positions: [] };
      runs.set(key, run);
      for (let offset = 0; offset < centers.length; offset += 2) {
        run.ids.push(id);
        run.positions.push({
          x: centers[offset] / cellsPerFontUnit - centerX,
          y: centers[offset + 1] / cellsPerFontUnit - centerY,
        });
      }
    }
    for (const { font, cellsPerFontUnit, ids, positions } of runs.values()) {
      canvas.save();
      canvas.scale(cellsPerFontUnit, cellsPerFontUnit);
      canvas.drawGlyphs(ids, positions, 0, 0, font, paint);
      canvas.restore();
    }
  }

  private getGlyph(symbol: string): Glyph {
    const glyph = this.glyphs.get(symbol) ?? this.measureGlyph(symbol);
    this.glyphs.set(symbol, glyph);
    return glyph;
  }

  /** Finds the bounds from intercepts with horizontal bands, because CanvasKit lacks `measureText`. */
  private measureGlyph(symbol: string): Glyph {
    const fontName = getSymbolFont(symbol);
    const font = this.fonts[fontName];
    const [id] = font.getGlyphIDs(symbol);
    const getIntercepts = (top: number, bottom: number): number[] =>
      font.getGlyphIntercepts([id], ORIGIN, top, bottom);
    const limit = 2 * FONT_SIZE;
    const [left = 0, right = 0] = getIntercepts(-limit, limit);
    const top = findThreshold(-FONT_SIZE, (y) => getIntercepts(-limit, y).length > 0);
    const bottom = findThreshold(-FONT_SIZE / 2, (y) => getIntercepts(y, limit).length === 0);
    const extent = Math.max(right - left, bottom - top) / FONT_SIZE;
    const emSize = EM_SIZES.find((size) => size * extent <= MAX_GLYPH_SIZE) ?? MAX_GLYPH_SIZE / extent;
    return { id, fontName, centerX: (left + right) / 2, centerY: (top + bottom) / 2, emSize };
  }
}
