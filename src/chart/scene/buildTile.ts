import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkPictureRecorder,
  type SkRect,
} from '@shopify/react-native-skia';

import { isStitchDone, StitchShape, type PatternThread } from '@/domain/pattern';
import {
  forEachGridRow,
  getFreeGeometry,
  GRID_GEOMETRIES,
  listFreeStitches,
  type CellArea,
  type IndexedStitches,
  type StitchFilter,
  type StitchGeometry,
} from '@/domain/progress';

import { DONE_FLAG, FLAGS_BY_SHAPE, PIXELS_PER_CELL, TileCells } from './cellShader';
import type { ThreadColors } from './palette';
import { Level, ShapeBatch } from './ShapeBatch';
import { addStitch, translateGeometry } from './stitchShapes';
import type { SymbolPainter } from './SymbolPainter';
import { TILE_SIZE } from './tiles';

/** Tiles at the chart's edges draw this many cells beyond it. */
export const OVERHANG = 2;

export interface TileSource {
  stitches: IndexedStitches;
  threads: readonly PatternThread[];
  palette: readonly ThreadColors[];
  /** Selects the visible layers, of every thread. */
  filter: StitchFilter;
  symbolPainter: SymbolPainter | null;
}

/** Only the JavaScript thread uses these objects. A scene that draws them holds its own native references. */
export interface Tile {
  area: CellArea;
  /** Null if the tile has no cross or half stitch. */
  cells: TileCells | null;
  /** Symbols and part stitches, drawn below the grid. */
  lower: SkPicture | null;
  /** Lines, knots and beads, drawn above the grid. */
  upper: SkPicture | null;
}

/** Shared, because Skia reports each recorder to the garbage collector as 1 MB of external memory. */
let recorder: SkPictureRecorder | null = null;

/** `draw` must not call `recordPicture`. */
export function recordPicture(bounds: SkRect, draw: (canvas: SkCanvas) => void): SkPicture {
  recorder ??= Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  return recorder.finishRecordingAsPicture();
}

/** A stitch that spans several tiles is drawn in each, clipped to it. */
function recordBatch(batch: ShapeBatch, area: CellArea, { table }: IndexedStitches): SkPicture | null {
  if (batch.isEmpty) return null;
  const x = area.left === 0 ? -OVERHANG : area.left;
  const y = area.top === 0 ? -OVERHANG : area.top;
  const right = area.right >= table.width ? area.right + OVERHANG : area.right;
  const bottom = area.bottom >= table.height ? area.bottom + OVERHANG : area.bottom;
  const bounds = { x, y, width: right - x, height: bottom - y };
  return recordPicture(bounds, (canvas) => {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    batch.draw(canvas);
  });
}

/**
 * Encodes the first stitch of each cell, if it is a cross or a half stitch, and adds its symbol to `batch`.
 * Passes every other grid stitch to `addVectorStitch`. This loop is the main cost of a tile.
 */
function encodeCells(
  { stitches: { table, mask }, threads, palette, filter }: TileSource,
  area: CellArea,
  symbolBatch: ShapeBatch | null,
  addVectorStitch: (stitchIndex: number, geometry: StitchGeometry) => void,
): Uint32Array | null {
  const { cells, shapes, threadIndices } = table;
  const pixels = new Uint32Array(TILE_SIZE * TILE_SIZE * PIXELS_PER_CELL);
  const shapeCount = FLAGS_BY_SHAPE.length;
  /** By `threadIndex * shapeCount + shape`. */
  const symbolCenters = new Map<number, number[]>();
  let encodedCell = -1;

  forEachGridRow(table, area, (y, start, end) => {
    const rowStart = y * table.width;
    for (let stitchIndex = start; stitchIndex < end; stitchIndex++) {
      const shape = shapes[stitchIndex];
      if (!filter.isShapeVisible[shape]) continue;
      const cell = cells[stitchIndex];
      const x = cell - rowStart;
      if (shape >= shapeCount || cell === encodedCell) {
        addVectorStitch(stitchIndex, translateGeometry(GRID_GEOMETRIES[shape], x, y));
        continue;
      }
      encodedCell = cell;
      const threadIndex = threadIndices[stitchIndex];
      const colors = palette[threadIndex].pixels;
      const offset = ((y - area.top) * TILE_SIZE + x - area.left) * PIXELS_PER_CELL;
      if (isStitchDone(mask, stitchIndex)) {
        pixels[offset] = colors.ground;
        pixels[offset + 1] = colors.thread;
        pixels[offset + 2] = FLAGS_BY_SHAPE[shape] | DONE_FLAG;
        continue;
      }
      pixels[offset] = symbolBatch ? colors.fill : colors.overviewFill;
      pixels[offset + 2] = FLAGS_BY_SHAPE[shape];
      if (!symbolBatch) continue;
      const key = threadIndex * shapeCount + shape;
      const centers = symbolCenters.get(key);
      if (centers) centers.push(x + 0.5, y + 0.5);
      else symbolCenters.set(key, [x + 0.5, y + 0.5]);
    }
  });

  for (const [key, centers] of symbolCenters) {
    const threadIndex = Math.floor(key / shapeCount);
    const { ink } = palette[threadIndex];
    const { symbolScale } = GRID_GEOMETRIES[key % shapeCount];
    if (ink) symbolBatch?.addSymbols(Level.Symbol, ink, threads[threadIndex].symbol, symbolScale, centers);
  }
  return encodedCell >= 0 ? pixels : null;
}

export function buildTile(source: TileSource, column: number, row: number, hasSymbols: boolean): Tile {
  const { stitches, threads, palette, filter, symbolPainter } = source;
  const { table, mask } = stitches;
  const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
  const area = { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
  const lowerBatch = new ShapeBatch(symbolPainter);
  const upperBatch = new ShapeBatch(symbolPainter);

  const addVectorStitch = (stitchIndex: number, geometry: StitchGeometry): void => {
    const shape = table.shapes[stitchIndex];
    const threadIndex = table.threadIndices[stitchIndex];
    addStitch(shape < StitchShape.Line ? lowerBatch : upperBatch, {
      shape,
      geometry,
      isDone: isStitchDone(mask, stitchIndex),
      colors: palette[threadIndex],
      symbol: hasSymbols ? threads[threadIndex].symbol : null,
    });
  };

  const pixels = encodeCells(source, area, hasSymbols ? lowerBatch : null, addVectorStitch);
  for (const stitchIndex of listFreeStitches(stitches, filter, area)) {
    addVectorStitch(stitchIndex, getFreeGeometry(table, stitchIndex));
  }
  return {
    area,
    cells: pixels && new TileCells(pixels),
    lower: recordBatch(lowerBatch, area, stitches),
    upper: recordBatch(upperBatch, area, stitches),
  };
}

export function disposeTile(tile: Tile): void {
  tile.cells?.dispose();
  tile.lower?.dispose();
  tile.upper?.dispose();
}
