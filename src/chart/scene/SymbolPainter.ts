import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPoint,
} from '@shopify/react-native-skia';

import { getSymbolFont } from '@/domain/symbols';

import type { ChartTypefaces } from '../useChartTypefaces';

/** Large, because the native `getGlyphIntercepts` truncates its results to integers. */
const FONT_SIZE = 128;
/** The font size of a full-size symbol, in cells. */
const EM_SIZE = 0.78;
/** A glyph whose bounds exceed this size, in cells, is scaled down to it. */
const MAX_GLYPH_SIZE = 0.62;
const ORIGIN = [{ x: 0, y: 0 }];

interface Glyph {
  id: number;
  font: SkFont;
  /** The center of the glyph's bounds, in font units. */
  centerX: number;
  centerY: number;
  cellsPerFontUnit: number;
}

/** Returns the lowest integer in `-2 * FONT_SIZE .. 2 * FONT_SIZE` for which the monotonic `isReached` holds. */
function findThreshold(isReached: (value: number) => boolean): number {
  let [low, high] = [-2 * FONT_SIZE, 2 * FONT_SIZE];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Finds the bounds from intercepts with horizontal bands, because CanvasKit lacks `measureText`. */
function measureGlyph(font: SkFont, symbol: string): Glyph {
  const [id] = font.getGlyphIDs(symbol);
  const getIntercepts = (top: number, bottom: number): number[] =>
    font.getGlyphIntercepts([id], ORIGIN, top, bottom);
  const limit = 3 * FONT_SIZE;
  const [left = 0, right = 0] = getIntercepts(-limit, limit);
  const top = findThreshold((y) => getIntercepts(-limit, y).length > 0) - 1;
  const bottom = findThreshold((y) => getIntercepts(y, limit).length === 0);
  return {
    id,
    font,
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    cellsPerFontUnit: Math.min(EM_SIZE / FONT_SIZE, MAX_GLYPH_SIZE / Math.max(1, right - left, bottom - top)),
  };
}

/** Draws chart symbols centered by their bounds. */
export class SymbolPainter {
  private readonly glyphs = new Map<string, Glyph>();
  private readonly fonts: Record<keyof ChartTypefaces, SkFont>;

  constructor(typefaces: ChartTypefaces) {
    this.fonts = {
      symbols: Skia.Font(typefaces.symbols, FONT_SIZE),
      letters: Skia.Font(typefaces.letters, FONT_SIZE),
    };
    Object.values(this.fonts).forEach((font) => font.setHinting(FontHinting.None));
  }

  /** Draws `symbol` at each x, y pair of `centers`, on a canvas whose unit is one cell. */
  draw(canvas: SkCanvas, symbol: string, centers: readonly number[], scale: number, paint: SkPaint): void {
    const { id, font, centerX, centerY, cellsPerFontUnit } = this.getGlyph(symbol);
    const unit = cellsPerFontUnit * scale;
    const positions: SkPoint[] = [];
    for (let offset = 0; offset < centers.length; offset += 2) {
      positions.push({ x: centers[offset] / unit, y: centers[offset + 1] / unit });
    }
    canvas.save();
    canvas.scale(unit, unit);
    canvas.drawGlyphs(Array<number>(positions.length).fill(id), positions, -centerX, -centerY, font, paint);
    canvas.restore();
  }

  private getGlyph(symbol: string): Glyph {
    let glyph = this.glyphs.get(symbol);
    if (!glyph) {
      glyph = measureGlyph(this.fonts[getSymbolFont(symbol)], symbol);
      this.glyphs.set(symbol, glyph);
    }
    return glyph;
  }
}
