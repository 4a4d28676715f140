import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkImage,
  type SkPaint,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Channels } from '@/domain/color';
import {
  isStitchDone,
  processInBatches,
  StitchShape,
  type DoneMask,
  type Steps,
  type StitchTable,
} from '@/domain/pattern';
import { getFreeGeometry, GRID_GEOMETRIES, type StitchGeometry } from '@/domain/progress';

import { createImage } from '../pixels';
import { fillCellPixels, type CellBounds } from './cellPixels';

/** Below this many pixels a cell is a square of color: a cross would be illegible. */
const MIN_CROSS_CELL_SIZE = 3;
/** Thread covers the fabric more thickly than a chart's crosses do. */
const LEG_WIDTH_FACTOR = 1.15;
const MIN_LEG_PIXELS = 0.8;
const SHADOW_BRIGHTNESS = 0.8;
const LOWER_LEG_BRIGHTNESS = 0.94;
/** The opacity of the thread's color between the legs, which keeps a small picture saturated. */
const SMALL_CELL_GAP_OPACITY = 0.65;
const LARGE_CELL_GAP_OPACITY = 0.35;
const MIN_LARGE_CELL_SIZE = 10;
const WHITE: Channels = [255, 255, 255];

/** Sized so that a step takes a few milliseconds. */
const PIXELS_PER_STEP = 100_000;
const LEGS_PER_STEP = 200;

export interface StitchDrawing {
  table: StitchTable;
  doneMask: DoneMask;
  /** See `PictureColors.threads`. */
  threadColors: readonly Channels[];
  bounds: CellBounds;
  /** In pixels; an integer from 1 up. */
  cellSize: number;
}

export function toSkiaColor(channels: Channels, brightness = 1, opacity = 1): SkColor {
  return Float32Array.from([...channels.map((channel) => (channel / 255) * brightness), opacity]);
}

/** A CPU surface, which needs no graphics context and so works on the JavaScript thread. */
export function createSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not create a surface with width=${width}, height=${height}`);
  return surface;
}

function createLegPaint(): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

/** Draws one leg as a dark edge under a narrower core. `points` is x1, y1, x2, y2. */
function drawLeg(canvas: SkCanvas, paint: SkPaint, points: number[], width: number, color: Channels): void {
  const [x1, y1, x2, y2] = points;
  paint.setStrokeWidth(width);
  paint.setColor(toSkiaColor(color, SHADOW_BRIGHTNESS));
  canvas.drawLine(x1, y1, x2, y2, paint);
  paint.setStrokeWidth(width * 0.8);
  paint.setColor(toSkiaColor(color));
  canvas.drawLine(x1, y1, x2, y2, paint);
}

/** A white cross of one cell. Multiplying a cell's color by it gives the stitched look. */
function createCrossTile(cellSize: number): SkImage {
  const surface = createSurface(cellSize, cellSize);
  const canvas = surface.getCanvas();
  const paint = createLegPaint();
  const { legs, legWidth } = GRID_GEOMETRIES[StitchShape.Cross];
  const lowerLegColor = WHITE.map((channel) => channel * LOWER_LEG_BRIGHTNESS);
  const gapOpacity = cellSize < MIN_LARGE_CELL_SIZE ? SMALL_CELL_GAP_OPACITY : LARGE_CELL_GAP_OPACITY;
  canvas.clear(toSkiaColor(WHITE, 1, gapOpacity));
  canvas.scale(cellSize, cellSize);
  drawLeg(canvas, paint, legs.slice(0, 4), legWidth * LEG_WIDTH_FACTOR, lowerLegColor);
  drawLeg(canvas, paint, legs.slice(4), legWidth * LEG_WIDTH_FACTOR, WHITE);
  const tile = surface.makeImageSnapshot();
  paint.dispose();
  surface.dispose();
  return tile;
}

/** Draws the full crosses with one shader, at a cost that depends on the picture's size alone. */
function* drawCells(canvas: SkCanvas, drawing: StitchDrawing): Steps<void> {
  const { table, doneMask, threadColors, bounds, cellSize } = drawing;
  const hasCrosses = cellSize >= MIN_CROSS_CELL_SIZE;
  const pixels = yield* fillCellPixels(table, doneMask, {
    bounds,
    threadColors,
    includesPartStitches: !hasCrosses,
  });
  const { width, height } = bounds;
  const cellImage = createImage(pixels, width, height);
  const tile = createCrossTile(cellSize);
  const createShader = (image: SkImage, scale: number) =>
    image.makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
      Skia.Matrix().scale(scale, scale),
    );
  const colorShader = createShader(cellImage, cellSize);
  const tileShader = createShader(tile, 1);
  const crossShader = Skia.Shader.MakeBlend(BlendMode.Modulate, colorShader, tileShader);
  const paint = Skia.Paint();
  paint.setShader(hasCrosses ? crossShader : colorShader);
  try {
    const pixelWidth = width * cellSize;
    yield* processInBatches(
      height * cellSize,
      (startY, endY) => canvas.drawRect(Skia.XYWHRect(0, startY, pixelWidth, endY - startY), paint),
      Math.ceil(PIXELS_PER_STEP / pixelWidth),
    );
  } finally {
    [paint, crossShader, tileShader, colorShader, tile, cellImage].forEach((item) => item.dispose());
  }
}

/** Draws, leg by leg, the stitches that `drawCells` omits. */
function* drawLegs(canvas: SkCanvas, drawing: StitchDrawing): Steps<void> {
  const { table, doneMask, threadColors, bounds, cellSize } = drawing;
  const paint = createLegPaint();
  let legCount = 0;

  function* drawStitch(
    index: number,
    geometry: StitchGeometry,
    originX: number,
    originY: number,
  ): Steps<void> {
    const color = threadColors[2 * table.threadIndices[index] + Number(isStitchDone(doneMask, index))];
    const width = Math.max(MIN_LEG_PIXELS, geometry.legWidth * LEG_WIDTH_FACTOR * cellSize);
    const origin = [originX - bounds.left, originY - bounds.top];
    for (let offset = 0; offset < geometry.legs.length; offset += 4) {
      const leg = geometry.legs.slice(offset, offset + 4);
      const points = leg.map((value, axis) => (value + origin[axis % 2]) * cellSize);
      drawLeg(canvas, paint, points, width, color);
      if (++legCount % LEGS_PER_STEP === 0) yield;
    }
  }

  try {
    const partStitchIndices: number[] = [];
    if (cellSize >= MIN_CROSS_CELL_SIZE) {
      yield* processInBatches(table.gridCount, (start, end) => {
        for (let index = start; index < end; index++) {
          if (table.shapes[index] !== StitchShape.Cross) partStitchIndices.push(index);
        }
      });
    }
    for (const index of partStitchIndices) {
      const cell = table.cells[index];
      const geometry = GRID_GEOMETRIES[table.shapes[index]];
      yield* drawStitch(index, geometry, cell % table.width, Math.floor(cell / table.width));
    }
    for (let index = table.gridCount; index < table.count; index++) {
      yield* drawStitch(index, getFreeGeometry(table, index), 0, 0);
    }
  } finally {
    paint.dispose();
  }
}

/** Draws every stitch, with the top left corner of `drawing.bounds` at the origin of `canvas`. */
export function* drawStitches(canvas: SkCanvas, drawing: StitchDrawing): Steps<void> {
  yield* drawCells(canvas, drawing);
  yield* drawLegs(canvas, drawing);
}
