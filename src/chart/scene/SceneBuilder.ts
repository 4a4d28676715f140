import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import type { LayerId, PatternThread } from '@/domain/pattern';
import { createStitchFilter, listPendingMarkers, type IndexedStitches } from '@/domain/progress';
import type { ParkingMarker } from '@/domain/records';

import { buildTile, disposeTile, OVERHANG, recordPicture, type Tile, type TileSource } from './buildTile';
import { createPalette, type ChartAppearance } from './palette';
import { drawParkingMarkers } from './parkingMarkers';
import type { SymbolPainter } from './SymbolPainter';
import { getTileRange, TILE_SIZE, type SceneRequest } from './tiles';

/** The number of tiles that are kept besides those of the current scene. */
export const SPARE_TILE_LIMIT = 64;

/**
 * The stitches around the view, in cells. The UI thread may draw a scene at any time after receiving it,
 * so it is never disposed: garbage collection frees it.
 */
export interface Scene {
  lower: SkPicture;
  upper: SkPicture;
}

export interface SceneOptions {
  stitches: IndexedStitches;
  threads: readonly PatternThread[];
  appearance: ChartAppearance;
  hiddenLayerIds: readonly LayerId[];
  symbolPainter: SymbolPainter | null;
  /** Device pixels per point. */
  pixelRatio: number;
}

function getTileKey(column: number, row: number, hasSymbols: boolean): number {
  return (row << 16) | (column << 1) | Number(hasSymbols);
}

/** Assembles scenes from a bounded cache of tiles. */
export class SceneBuilder {
  /** Ordered from the least to the most recently used. */
  private readonly tiles = new Map<number, Tile>();
  private readonly source: TileSource;

  constructor(private readonly options: SceneOptions) {
    const { stitches, threads, appearance, hiddenLayerIds, symbolPainter } = options;
    const filter = createStitchFilter(hiddenLayerIds, null);
    this.source = { stitches, threads, filter, symbolPainter, palette: createPalette(threads, appearance) };
  }

  get tileCount(): number {
    return this.tiles.size;
  }

  build(request: SceneRequest, parkingMarkers: readonly ParkingMarker[]): Scene {
    const { stitches, threads, appearance } = this.options;
    const tiles = this.getTiles(request);
    const { width, height } = stitches.table;
    const bounds = { x: -OVERHANG, y: -OVERHANG, width: width + 2 * OVERHANG, height: height + 2 * OVERHANG };
    return {
      lower: recordPicture(bounds, (canvas) => {
        this.drawCells(canvas, tiles, request.cellSize);
        tiles.forEach(({ lower }) => lower && canvas.drawPicture(lower));
      }),
      upper: recordPicture(bounds, (canvas) => {
        tiles.forEach(({ upper }) => upper && canvas.drawPicture(upper));
        drawParkingMarkers(canvas, listPendingMarkers(stitches, parkingMarkers), threads, appearance.colors);
      }),
    };
  }

  /** Discards the tiles that show any of `stitchIndices`. */
  invalidateStitches(stitchIndices: Uint32Array): void {
    const { table, freeStitches } = this.options.stitches;
    for (let index = 0; index < stitchIndices.length; index++) {
      const stitchIndex = stitchIndices[index];
      if (stitchIndex < table.gridCount) {
        const cell = table.cells[stitchIndex];
        this.invalidateTile(
          Math.floor((cell % table.width) / TILE_SIZE),
          Math.floor(cell / table.width / TILE_SIZE),
        );
        continue;
      }
      const range = getTileRange(freeStitches.getBounds(stitchIndex), table);
      for (let row = range.top; row < range.bottom; row++) {
        for (let column = range.left; column < range.right; column++) this.invalidateTile(column, row);
      }
    }
  }

  invalidateAll(): void {
    this.tiles.forEach(disposeTile);
    this.tiles.clear();
  }

  private invalidateTile(column: number, row: number): void {
    this.deleteTile(getTileKey(column, row, true));
    this.deleteTile(getTileKey(column, row, false));
  }

  private deleteTile(key: number): void {
    const tile = this.tiles.get(key);
    if (!tile) return;
    disposeTile(tile);
    this.tiles.delete(key);
  }

  private getTiles({ range, hasSymbols }: SceneRequest): Tile[] {
    const tiles: Tile[] = [];
    for (let row = range.top; row < range.bottom; row++) {
      for (let column = range.left; column < range.right; column++) {
        const key = getTileKey(column, row, hasSymbols);
        const tile = this.tiles.get(key) ?? buildTile(this.source, column, row, hasSymbols);
        this.tiles.delete(key);
        this.tiles.set(key, tile);
        tiles.push(tile);
      }
    }
    for (const key of this.tiles.keys()) {
      if (this.tiles.size <= tiles.length + SPARE_TILE_LIMIT) break;
      this.deleteTile(key);
    }
    return tiles;
  }

  private drawCells(canvas: SkCanvas, tiles: readonly Tile[], cellSize: number): void {
    const pixelSize = 1 / (cellSize * this.options.pixelRatio);
    const paint = Skia.Paint();
    // Antialiased edges would leave a seam between two tiles.
    paint.setAntiAlias(false);
    for (const { area, cells } of tiles) {
      if (!cells) continue;
      paint.setShader(cells.getShader(pixelSize));
      canvas.save();
      canvas.translate(area.left, area.top);
      canvas.drawRect({ x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE }, paint);
      canvas.restore();
    }
    paint.dispose();
  }
}
