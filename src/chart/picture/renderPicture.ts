import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { countDoneStitches, type Chart, type DoneMask, type Steps } from '@/domain/pattern';
import { runInSlices } from '@/formats';

import { findStitchedBounds } from './cellPixels';
import { createSurface, drawStitches, toSkiaColor } from './drawStitches';
import { getPictureColors } from './pictureColors';

const MAX_CELL_SIZE = 48;
/** From this share of stitched cells, a design counts as full coverage. */
const FULL_COVERAGE_FRACTION = 0.9;

interface PictureOptions {
  /** The maximum length of the design's longer side, in pixels. */
  maxSide: number;
  /** The fabric around the design, as a fraction of its longer side. */
  marginFraction?: number;
  signal?: AbortSignal;
}

interface Picture {
  /** The caller disposes it. */
  image: SkImage;
  /** As `#RRGGBB`. */
  fabricRgb: string;
  /** Whether stitches fill the design's rectangle, so that it can be cropped like a photograph. */
  isFullCoverage: boolean;
}

function* drawPicture(chart: Chart, doneMask: DoneMask, options: PictureOptions): Steps<Picture> {
  const table = chart.stitches;
  const colors = getPictureColors(chart, countDoneStitches(doneMask) / table.count);
  const bounds = yield* findStitchedBounds(table);
  const longerSide = Math.max(bounds.width, bounds.height);
  const cellSize = Math.min(MAX_CELL_SIZE, Math.max(1, Math.floor(options.maxSide / longerSide)));
  const isFullCoverage = table.gridCount >= FULL_COVERAGE_FRACTION * bounds.width * bounds.height;
  // Lines and knots on the edge of the bounds extend beyond it by up to half a cell.
  const overhang = isFullCoverage ? 0 : 0.5;
  const margin = Math.ceil((overhang + longerSide * (options.marginFraction ?? 0)) * cellSize);

  // Below 1 only for a design with more cells than `maxSide`.
  const scale = Math.min(1, options.maxSide / longerSide);
  const getPixelLength = (cellCount: number): number =>
    Math.max(1, Math.floor((cellCount * cellSize + 2 * margin) * scale));

  const surface = createSurface(getPixelLength(bounds.width), getPixelLength(bounds.height));
  try {
    const canvas = surface.getCanvas();
    canvas.clear(toSkiaColor(colors.fabric));
    canvas.scale(scale, scale);
    canvas.translate(margin, margin);
    yield* drawStitches(canvas, { table, doneMask, threadColors: colors.threads, bounds, cellSize });
    return { image: surface.makeImageSnapshot(), fabricRgb: colors.fabricRgb, isFullCoverage };
  } finally {
    surface.dispose();
  }
}

/**
 * Draws `chart` as stitches on fabric, cropped to the design, with the stitches that are not done faded.
 * It returns to the event loop as it works, and rejects with an `AbortError` if `options.signal` aborts.
 */
export async function renderImage(
  chart: Chart,
  doneMask: DoneMask,
  options: PictureOptions,
): Promise<Picture> {
  const steps: Steps<Picture | null> = drawPicture(chart, doneMask, options);
  try {
    return (await runInSlices(steps, { signal: options.signal })) as Picture;
  } finally {
    // After an abort, this runs the generators' `finally` blocks, which free their Skia objects.
    steps.return(null);
  }
}

/** Draws `chart` as `renderImage` does, and encodes it as PNG. */
export async function renderPicture(
  chart: Chart,
  doneMask: DoneMask,
  options: PictureOptions,
): Promise<Omit<Picture, 'image'> & { pngBytes: Uint8Array }> {
  const { image, ...details } = await renderImage(chart, doneMask, options);
  const pngBytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  return { pngBytes, ...details };
}
