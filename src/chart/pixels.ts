import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

/** Converts `#RRGGBB` to an opaque RGBA pixel in little-endian byte order. */
export function toPixel(hexColor: string): number {
  const rgb = parseInt(hexColor.slice(1), 16);
  return (0xff000000 | ((rgb & 0xff) << 16) | (rgb & 0xff00) | (rgb >>> 16)) >>> 0;
}

/** `pixels` must span its whole buffer. Each pixel is 0 or a result of `toPixel`. */
export function createImage(pixels: Uint32Array, width: number, height: number): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(info, data, width * 4);
  if (!image) throw new Error(`Could not create an image with width=${width}, height=${height}`);
  return image;
}
