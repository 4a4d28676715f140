import { LIGHT_THEME } from '@/constants/theme';
import { parseChannels, type Channels } from '@/domain/color';
import type { Chart } from '@/domain/pattern';

export interface PictureColors {
  /** As `#RRGGBB`. */
  fabricRgb: string;
  fabric: Channels;
  /** Entry `2 * threadIndex` is the thread's color while a stitch is not done, and the next one when it is. */
  threads: Channels[];
}

/** The opacity of unstitched thread just after the first stitch, and from `FULL_FADE_FRACTION` done. */
const INITIAL_OPACITY = 0.7;
const FINAL_OPACITY = 0.3;
const FULL_FADE_FRACTION = 0.3;

/** A project without progress shows its finished design. The fade then deepens as done stitches accumulate. */
function getUnstitchedOpacity(doneFraction: number): number {
  if (doneFraction === 0) return 1;
  return INITIAL_OPACITY + (FINAL_OPACITY - INITIAL_OPACITY) * Math.min(1, doneFraction / FULL_FADE_FRACTION);
}

export function getPictureColors(chart: Chart, doneFraction: number): PictureColors {
  // White is the default of design programs rather than a choice, and it would hide white stitches.
  const isWhiteCloth = parseChannels(chart.clothRgb).every((channel) => channel === 255);
  const fabricRgb = isWhiteCloth ? LIGHT_THEME.colors.fabric : chart.clothRgb;
  const fabric = parseChannels(fabricRgb);
  const opacity = getUnstitchedOpacity(doneFraction);
  const threads = chart.threads.flatMap((thread) => {
    const color = parseChannels(thread.rgb);
    return [
      color.map((channel, index) => Math.round(channel * opacity + fabric[index] * (1 - opacity))),
      color,
    ];
  });
  return { fabricRgb, fabric, threads };
}
