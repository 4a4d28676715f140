import type { CellArea, ChartPoint } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

// A worklet captures the functions that it calls when it is defined, so each is declared before its callers.

const MIN_ZOOM = 0.25;
const MAX_ZOOM = 8;
/** The size of a cell at zoom 1, in points. */
export const BASE_CELL_SIZE = 16;
/** Symbols are drawn from this zoom up. */
export const MIN_SYMBOL_ZOOM = 0.5;

const MAX_INITIAL_ZOOM = 2;
const FIT_PADDING = 32;

export interface Size {
  width: number;
  height: number;
}

/** A position in points from the top left corner of the view. */
export interface ViewPoint {
  x: number;
  y: number;
}

export function getCellSize(viewport: Viewport): number {
  'worklet';
  return BASE_CELL_SIZE * viewport.zoom;
}

function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Keeps the center of the view on the chart, so that every cell can be moved to the center. */
export function clampViewport({ x, y, zoom }: Viewport, chartSize: Size): Viewport {
  'worklet';
  return {
    x: Math.max(0, Math.min(chartSize.width, x)),
    y: Math.max(0, Math.min(chartSize.height, y)),
    zoom: clampZoom(zoom),
  };
}

export function toChartPoint(viewport: Viewport, viewSize: Size, point: ViewPoint): ChartPoint {
  'worklet';
  const cellSize = getCellSize(viewport);
  return {
    x: viewport.x + (point.x - viewSize.width / 2) / cellSize,
    y: viewport.y + (point.y - viewSize.height / 2) / cellSize,
  };
}

export function toViewPoint(viewport: Viewport, viewSize: Size, point: ChartPoint): ViewPoint {
  'worklet';
  const cellSize = getCellSize(viewport);
  return {
    x: viewSize.width / 2 + (point.x - viewport.x) * cellSize,
    y: viewSize.height / 2 + (point.y - viewport.y) * cellSize,
  };
}

export function getVisibleArea(viewport: Viewport, viewSize: Size): CellArea {
  'worklet';
  const topLeft = toChartPoint(viewport, viewSize, { x: 0, y: 0 });
  const bottomRight = toChartPoint(viewport, viewSize, { x: viewSize.width, y: viewSize.height });
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** Moves the chart by `dx`, `dy` points. */
export function panViewport(viewport: Viewport, dx: number, dy: number): Viewport {
  'worklet';
  const cellSize = getCellSize(viewport);
  return { x: viewport.x - dx / cellSize, y: viewport.y - dy / cellSize, zoom: viewport.zoom };
}

/** Multiplies the zoom by `scale` and keeps the chart point under `focus` in position. */
export function zoomViewport(viewport: Viewport, viewSize: Size, focus: ViewPoint, scale: number): Viewport {
  'worklet';
  const anchor = toChartPoint(viewport, viewSize, focus);
  const zoom = clampZoom(viewport.zoom * scale);
  const ratio = viewport.zoom / zoom;
  return {
    x: anchor.x + (viewport.x - anchor.x) * ratio,
    y: anchor.y + (viewport.y - anchor.y) * ratio,
    zoom,
  };
}

/** Shows the whole chart if its symbols are then legible, and otherwise its center at zoom 1. */
export function getInitialViewport(chartSize: Size, viewSize: Size): Viewport {
  const fittingCellSize = Math.min(
    (viewSize.width - 2 * FIT_PADDING) / chartSize.width,
    (viewSize.height - 2 * FIT_PADDING) / chartSize.height,
  );
  const fittingZoom = fittingCellSize / BASE_CELL_SIZE;
  return {
    x: chartSize.width / 2,
    y: chartSize.height / 2,
    zoom: fittingZoom >= MIN_SYMBOL_ZOOM ? Math.min(MAX_INITIAL_ZOOM, fittingZoom) : 1,
  };
}
