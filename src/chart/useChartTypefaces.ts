import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { FONT_FAMILIES, FONT_SOURCES } from '@/constants/fonts';

export interface ChartTypefaces {
  symbols: SkTypeface;
  letters: SkTypeface;
}

/** Returns null until both bundled fonts are loaded. */
export function useChartTypefaces(): ChartTypefaces | null {
  const symbols = useTypeface(FONT_SOURCES[FONT_FAMILIES.symbols]);
  const letters = useTypeface(FONT_SOURCES[FONT_FAMILIES.figure]);
  return useMemo(() => (symbols && letters ? { symbols, letters } : null), [letters, symbols]);
}
