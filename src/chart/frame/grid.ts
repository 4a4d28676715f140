import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';

import { BLOCK_SIZE } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

import { getCellSize, MIN_SYMBOL_ZOOM, toViewPoint, type Size } from '../viewport';
import type { FrameResources } from './frameResources';

export const TOP_RULER_HEIGHT = 20;
export const LEFT_RULER_WIDTH = 26;
/** No label is centered this close to the corner where the rulers meet. */
const CORNER_CLEARANCE = 6;
const MIN_LABEL_SPACING = 36;
const LABEL_STEPS = [1, 5, 10];
/** Half the height of a ruler's digits. */
const LABEL_BASELINE_OFFSET = 4;

/** The grid lines of one direction. Line `n` is at `origin + n * cellSize` points. */
interface Axis {
  origin: number;
  cellSize: number;
  cellCount: number;
  firstLine: number;
  lastLine: number;
}

function getAxis(origin: number, cellSize: number, cellCount: number, viewLength: number): Axis {
  'worklet';
  const firstLine = Math.max(0, Math.floor(-origin / cellSize));
  const lastLine = Math.min(cellCount, Math.ceil((viewLength - origin) / cellSize));
  return { origin, cellSize, cellCount, firstLine, lastLine };
}

function getAxes(viewport: Viewport, viewSize: Size, chartSize: Size): { columns: Axis; rows: Axis } {
  'worklet';
  const origin = toViewPoint(viewport, viewSize, { x: 0, y: 0 });
  const cellSize = getCellSize(viewport);
  return {
    columns: getAxis(origin.x, cellSize, chartSize.width, viewSize.width),
    rows: getAxis(origin.y, cellSize, chartSize.height, viewSize.height),
  };
}

function getLinePosition(axis: Axis, line: number): number {
  'worklet';
  return axis.origin + line * axis.cellSize;
}

/** Draws each line as a rectangle aligned to device pixels, so that it is sharp. */
export function drawGrid(
  canvas: SkCanvas,
  resources: FrameResources,
  viewport: Viewport,
  viewSize: Size,
): void {
  'worklet';
  const { paints, pixelRatio } = resources;
  const { columns, rows } = getAxes(viewport, viewSize, resources.chartSize);
  const isDetailed = viewport.zoom >= MIN_SYMBOL_ZOOM;
  const toWholePixels = (points: number): number => Math.max(1, Math.round(points * pixelRatio)) / pixelRatio;
  const minorWidth = toWholePixels(viewport.zoom >= 2 ? 1 : 0.5);
  const majorWidth = toWholePixels(isDetailed ? Math.min(2, 0.6 + viewport.zoom * 0.5) : 0.4);

  const drawLines = (axis: Axis, crossAxis: Axis, isVertical: boolean): void => {
    const start = getLinePosition(crossAxis, crossAxis.firstLine);
    const length = getLinePosition(crossAxis, crossAxis.lastLine) - start;
    for (let line = axis.firstLine; line <= axis.lastLine; line++) {
      const isMajor = line % BLOCK_SIZE === 0 || line === axis.cellCount;
      if (!isMajor && !isDetailed) continue;
      const width = isMajor ? majorWidth : minorWidth;
      const position = Math.round((getLinePosition(axis, line) - width / 2) * pixelRatio) / pixelRatio;
      const rect = isVertical
        ? { x: position, y: start, width, height: length }
        : { x: start, y: position, width: length, height: width };
      canvas.drawRect(rect, isMajor ? paints.majorGrid : paints.minorGrid);
    }
  };
  drawLines(columns, rows, true);
  drawLines(rows, columns, false);
}

/** A label stands at its grid line, or in the middle of its cell when every cell has one. */
function forEachLabel(axis: Axis, drawLabel: (text: string, position: number) => void): void {
  'worklet';
  const step = LABEL_STEPS.find((candidate) => candidate * axis.cellSize >= MIN_LABEL_SPACING) ?? BLOCK_SIZE;
  const firstLine = Math.max(step, Math.ceil(axis.firstLine / step) * step);
  for (let line = firstLine; line <= axis.lastLine; line += step) {
    drawLabel(String(line), getLinePosition(axis, step === 1 ? line - 0.5 : line));
  }
}

/** Draws the rulers along the top and left edges of the view, with a mark at the center of the chart. */
export function drawRulers(
  canvas: SkCanvas,
  resources: FrameResources,
  rulerFont: SkFont | null,
  viewport: Viewport,
  viewSize: Size,
): void {
  'worklet';
  const { paints, centerMark } = resources;
  const { columns, rows } = getAxes(viewport, viewSize, resources.chartSize);
  const fillRect = (width: number, height: number, paint: SkPaint): void =>
    canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  const drawCenteredText = (text: string, x: number, y: number): void => {
    const isInCorner = x < LEFT_RULER_WIDTH + CORNER_CLEARANCE && y < TOP_RULER_HEIGHT + CORNER_CLEARANCE;
    if (!rulerFont || isInCorner) return;
    canvas.drawText(
      text,
      x - rulerFont.getTextWidth(text) / 2,
      y + LABEL_BASELINE_OFFSET,
      paints.rulerText,
      rulerFont,
    );
  };
  const drawCenterMark = (x: number, y: number, degrees: number): void => {
    if (x < LEFT_RULER_WIDTH || y < TOP_RULER_HEIGHT) return;
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(degrees, 0, 0);
    canvas.drawPath(centerMark, paints.accent);
    canvas.restore();
  };

  fillRect(viewSize.width, TOP_RULER_HEIGHT, paints.ruler);
  fillRect(LEFT_RULER_WIDTH, viewSize.height, paints.ruler);
  forEachLabel(columns, (text, x) => drawCenteredText(text, x, TOP_RULER_HEIGHT / 2));
  forEachLabel(rows, (text, y) => drawCenteredText(text, LEFT_RULER_WIDTH / 2, y));
  drawCenterMark(getLinePosition(columns, columns.cellCount / 2), TOP_RULER_HEIGHT + 4, 0);
  drawCenterMark(LEFT_RULER_WIDTH + 4, getLinePosition(rows, rows.cellCount / 2), -90);
}
