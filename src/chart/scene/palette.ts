import { getContrastingInk, getContrastRatio } from '@/components/colorContrast';
import type { ThemeColors } from '@/constants/theme';
import { mixColors } from '@/domain/color';
import type { PatternThread } from '@/domain/pattern';
import type { Settings } from '@/domain/settings';

import { toPixel } from '../pixels';

/** Below this ratio against the chart's background, a thread needs another color to show its extent. */
const MIN_BACKGROUND_CONTRAST = 1.5;
/** Below this ratio, a filled cell looks empty. */
const MIN_FILL_CONTRAST = 1.2;

export interface ChartAppearance {
  colors: ThemeColors;
  chartStyle: Settings['chartStyle'];
  highlightedThreadIndex: number | null;
}

/** The `#RRGGBB` colors of one thread's stitches. */
export interface ThreadColors {
  thread: string;
  /** The outline of a done stitch. */
  edge: string;
  /** The reflection on a done knot or bead. */
  sheen: string;
  /** The area of an undone stitch. */
  fill: string;
  /** The symbol of an undone stitch, or null for none. */
  ink: string | null;
  /** An undone line, knot or bead. */
  line: string;
  /** The border that separates `line` from the cells below it. */
  halo: string;
  /** An undone line in the overview, which has no halo. */
  overviewLine: string;
  /** Results of `toPixel`. The ground lies under a done stitch. The overview has no symbols. */
  pixels: { thread: number; ground: number; fill: number; overviewFill: number };
}

type UndoneColors = Pick<ThreadColors, 'fill' | 'ink' | 'line' | 'halo'> & { overviewFill: string };

function getUndoneColors(rgb: string, threadIndex: number, appearance: ChartAppearance): UndoneColors {
  const { colors, chartStyle, highlightedThreadIndex } = appearance;
  const background = colors.chartBackground;
  if (threadIndex === highlightedThreadIndex) {
    const fill = colors.highlight;
    return { fill, overviewFill: fill, ink: colors.inkDark, line: colors.inkDark, halo: fill };
  }
  if (highlightedThreadIndex !== null) {
    const fill = mixColors(rgb, background, 0.87);
    const ink = mixColors(colors.textMuted, background, 0.38);
    return { fill, overviewFill: fill, ink: chartStyle === 'colors' ? null : ink, line: ink, halo: fill };
  }
  const lineColors = { line: rgb, halo: mixColors(rgb, getContrastingInk(rgb), 0.7) };
  const getVisibleFill = (fill: string): string =>
    getContrastRatio(fill, background) < MIN_FILL_CONTRAST ? mixColors(fill, colors.text, 0.08) : fill;
  if (chartStyle === 'colors') {
    const ink = getContrastRatio(rgb, background) < MIN_FILL_CONTRAST ? colors.borderStrong : null;
    return { fill: rgb, overviewFill: getVisibleFill(rgb), ink, ...lineColors };
  }
  const tint = getVisibleFill(mixColors(rgb, background, 0.42));
  const fill = chartStyle === 'symbols' ? mixColors(background, colors.text, 0.05) : tint;
  return { fill, overviewFill: tint, ink: getContrastingInk(fill), ...lineColors };
}

/** Indexed like `threads`. */
export function createPalette(
  threads: readonly PatternThread[],
  appearance: ChartAppearance,
): ThreadColors[] {
  const { chartBackground, text, inkDark, inkLight } = appearance.colors;
  return threads.map(({ rgb }, threadIndex) => {
    const { overviewFill, ...undone } = getUndoneColors(rgb, threadIndex, appearance);
    const isFaint = getContrastRatio(rgb, chartBackground) < MIN_BACKGROUND_CONTRAST;
    const ground = isFaint ? mixColors(rgb, text, 0.34) : mixColors(rgb, chartBackground, 0.62);
    return {
      ...undone,
      thread: rgb,
      edge: isFaint ? mixColors(rgb, text, 0.62) : mixColors(rgb, inkDark, 0.4),
      overviewLine: mixColors(undone.line, undone.halo, 0.55),
      sheen: mixColors(rgb, inkLight, 0.55),
      pixels: {
        thread: toPixel(rgb),
        ground: toPixel(ground),
        fill: toPixel(undone.fill),
        overviewFill: toPixel(overviewFill),
      },
    };
  });
}
