import { useTypeface } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { FONT_FAMILIES, FONT_SOURCES } from '@/constants/fonts';

import { createChartFonts, type ChartFonts } from './chartFonts';

/** Kept for the life of the app, so that later charts open with their symbols loaded and measured. */
let cachedFonts: ChartFonts | null = null;

/** Returns null until both bundled typefaces are loaded. */
export function useChartFonts(): ChartFonts | null {
  const symbols = useTypeface(cachedFonts ? null : FONT_SOURCES[FONT_FAMILIES.symbols]);
  const letters = useTypeface(cachedFonts ? null : FONT_SOURCES[FONT_FAMILIES.figure]);
  const fonts = useMemo(
    () => cachedFonts ?? (symbols && letters ? createChartFonts({ symbols, letters }) : null),
    [letters, symbols],
  );
  useEffect(() => {
    cachedFonts ??= fonts;
  }, [fonts]);
  return fonts;
}
