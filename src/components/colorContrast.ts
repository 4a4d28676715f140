import { LIGHT_THEME } from '@/constants/theme';
import { parseChannels } from '@/domain/color';

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = parseChannels(hexColor).map((level) => {
    const channel = level / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the ink color with the higher contrast against a `#RRGGBB` background. */
export function getContrastingInk(backgroundColor: string): string {
  const { inkDark, inkLight } = LIGHT_THEME.colors;
  return getContrastRatio(inkDark, backgroundColor) >= getContrastRatio(inkLight, backgroundColor)
    ? inkDark
    : inkLight;
}
