import { Skia, type SkFont } from '@shopify/react-native-skia';

import { SymbolPainter, type SymbolTypefaces } from './scene/SymbolPainter';

const RULER_FONT_SIZE = 11;

export interface ChartFonts {
  symbolPainter: SymbolPainter;
  rulerFont: SkFont;
}

export function createChartFonts(typefaces: SymbolTypefaces): ChartFonts {
  return {
    symbolPainter: new SymbolPainter(typefaces),
    rulerFont: Skia.Font(typefaces.letters, RULER_FONT_SIZE),
  };
}
