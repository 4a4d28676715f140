import { AlphaType, ColorType, type SkPoint, type SkSurface } from '@shopify/react-native-skia';

const PIXEL_INFO = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Returns the color of `surface` at `point` as `#RRGGBB`. */
export function readPixel(surface: SkSurface, { x, y }: SkPoint): string {
  const channels = surface.getCanvas().readPixels(Math.floor(x), Math.floor(y), PIXEL_INFO);
  if (!channels) throw new Error(`No pixel at x=${x}, y=${y}`);
  return `#${Buffer.from(channels.slice(0, 3)).toString('hex').toUpperCase()}`;
}
