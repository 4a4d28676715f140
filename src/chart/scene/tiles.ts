import { expandArea, type CellArea } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

import { getCellSize, getVisibleArea, MIN_SYMBOL_ZOOM, type Size } from '../viewport';

/** The width and height of a tile, in cells. */
export const TILE_SIZE = 32;
/** Tiles this many points outside the view are prepared, so that they are ready when a pan reaches them. */
const PREFETCH_MARGIN = 128;

/** What a scene must contain. It stays equal while the view moves within the same tiles and half an octave of zoom. */
export interface SceneRequest {
  /** In tiles. */
  range: CellArea;
  /** The cell size in points, rounded down to a power of √2. */
  cellSize: number;
  hasSymbols: boolean;
}

/** Returns the tiles of the chart that intersect `area`. Cells outside the chart belong to the nearest tile. */
export function getTileRange(area: CellArea, chartSize: Size): CellArea {
  'worklet';
  const toTile = (coordinate: number, cellCount: number): number =>
    Math.floor(Math.max(0, Math.min(cellCount - 1, coordinate)) / TILE_SIZE);
  return {
    left: toTile(area.left, chartSize.width),
    top: toTile(area.top, chartSize.height),
    right: toTile(area.right, chartSize.width) + 1,
    bottom: toTile(area.bottom, chartSize.height) + 1,
  };
}

export function getSceneRequest(viewport: Viewport, viewSize: Size, chartSize: Size): SceneRequest {
  'worklet';
  const cellSize = getCellSize(viewport);
  const area = expandArea(getVisibleArea(viewport, viewSize), PREFETCH_MARGIN / cellSize);
  return {
    range: getTileRange(area, chartSize),
    cellSize: 2 ** (Math.floor(2 * Math.log2(cellSize)) / 2),
    hasSymbols: viewport.zoom >= MIN_SYMBOL_ZOOM,
  };
}

export function isSameRequest(first: SceneRequest, second: SceneRequest): boolean {
  'worklet';
  return (
    first.cellSize === second.cellSize &&
    first.hasSymbols === second.hasSymbols &&
    first.range.left === second.range.left &&
    first.range.top === second.range.top &&
    first.range.right === second.range.right &&
    first.range.bottom === second.range.bottom
  );
}
