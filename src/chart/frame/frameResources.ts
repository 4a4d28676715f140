import { Skia, type SkImage, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import type { ThemeColors } from '@/constants/theme';
import { findFirstGridStitch, type Chart } from '@/domain/pattern';
import { getNearestCell, getStitchCenter } from '@/domain/progress';

import { createFillPaint, createStrokePaint } from '../paints';
import { getPictureColors } from '../picture/pictureColors';
import { createImage, toPixel } from '../pixels';
import type { Size } from '../viewport';

const MINIMAP_RESOLUTION = 96;
const MINIMAP_FREE_STITCH_LIMIT = 2000;

/** What `drawFrame` needs besides its state. The UI thread uses these objects, so they are never changed or disposed. */
export interface FrameResources {
  chartSize: Size;
  pixelRatio: number;
  minimapImage: SkImage;
  /** A triangle that points down at the origin. */
  centerMark: SkPath;
  paints: Record<
    | 'surround'
    | 'background'
    | 'minorGrid'
    | 'majorGrid'
    | 'ruler'
    | 'rulerText'
    | 'accent'
    | 'selectionFill'
    | 'selectionHalo'
    | 'selectionOutline'
    | 'minimapCard'
    | 'minimapBorder'
    | 'minimapFabric'
    | 'minimapWindowHalo'
    | 'minimapWindow',
    SkPaint
  >;
}

/** Samples the chart, so its cost does not grow with the number of stitches. */
function createMinimapImage({ stitches: table, threads }: Chart): SkImage {
  const scale = Math.min(1, MINIMAP_RESOLUTION / Math.max(table.width, table.height));
  const width = Math.max(1, Math.round(table.width * scale));
  const height = Math.max(1, Math.round(table.height * scale));
  const threadPixels = threads.map(({ rgb }) => toPixel(rgb));
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(((y + 0.5) * table.height) / height) * table.width;
    for (let x = 0; x < width; x++) {
      const stitchIndex = findFirstGridStitch(table, rowStart + Math.floor((x * table.width) / width));
      const isInPixel = table.cells[stitchIndex] < rowStart + Math.floor(((x + 1) * table.width) / width);
      if (isInPixel) pixels[y * width + x] = threadPixels[table.threadIndices[stitchIndex]];
    }
  }
  const step = Math.ceil((table.count - table.gridCount) / MINIMAP_FREE_STITCH_LIMIT);
  for (let stitchIndex = table.gridCount; stitchIndex < table.count; stitchIndex += step) {
    const { x, y } = getNearestCell(table, getStitchCenter(table, stitchIndex));
    const offset = Math.floor((y * height) / table.height) * width + Math.floor((x * width) / table.width);
    pixels[offset] ||= threadPixels[table.threadIndices[stitchIndex]];
  }
  return createImage(pixels, width, height);
}

export function createFrameResources(chart: Chart, colors: ThemeColors, pixelRatio: number): FrameResources {
  const selectionFill = createFillPaint(colors.accent);
  selectionFill.setAlphaf(0.14);
  const trianglePoints = [
    { x: 0, y: 0 },
    { x: -5, y: -6 },
    { x: 5, y: -6 },
  ];
  return {
    chartSize: { width: chart.stitches.width, height: chart.stitches.height },
    pixelRatio,
    minimapImage: createMinimapImage(chart),
    centerMark: Skia.Path.Polygon(trianglePoints, true),
    paints: {
      surround: createFillPaint(colors.background),
      background: createFillPaint(colors.chartBackground),
      minorGrid: createFillPaint(colors.chartGridMinor),
      majorGrid: createFillPaint(colors.chartGridMajor),
      ruler: createFillPaint(colors.chartRuler),
      rulerText: createFillPaint(colors.textMuted),
      accent: createFillPaint(colors.accent),
      selectionFill,
      selectionHalo: createStrokePaint(colors.surface, 6),
      selectionOutline: createStrokePaint(colors.accent, 3),
      minimapCard: createFillPaint(colors.surface),
      minimapBorder: createStrokePaint(colors.border, 1),
      minimapFabric: createFillPaint(getPictureColors(chart, 1).fabricRgb),
      minimapWindowHalo: createStrokePaint(colors.surface, 3),
      minimapWindow: createStrokePaint(colors.accent, 1.5),
    },
  };
}
