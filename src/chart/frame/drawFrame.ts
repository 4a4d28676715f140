import type { SkCanvas, SkFont, SkRect } from '@shopify/react-native-skia';

import type { CellArea } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

import type { Scene } from '../scene/SceneBuilder';
import { getCellSize, toViewPoint, type Size } from '../viewport';
import type { FrameResources } from './frameResources';
import { drawGrid, drawRulers } from './grid';
import { drawMinimap } from './minimap';

export interface FrameState {
  viewport: Viewport;
  viewSize: Size;
  /** Null until the font is loaded. */
  rulerFont: SkFont | null;
  scene: Scene | null;
  /** An area to outline. */
  selection: CellArea | null;
}

function toViewRect({ viewport, viewSize }: FrameState, area: CellArea): SkRect {
  'worklet';
  const { x, y } = toViewPoint(viewport, viewSize, { x: area.left, y: area.top });
  const cellSize = getCellSize(viewport);
  return { x, y, width: (area.right - area.left) * cellSize, height: (area.bottom - area.top) * cellSize };
}

/** Draws the whole view, in points. It runs on the UI thread, and its cost depends only on the size of the view. */
export function drawFrame(canvas: SkCanvas, resources: FrameResources, state: FrameState): void {
  'worklet';
  const { viewport, viewSize, scene, selection } = state;
  const { paints, chartSize } = resources;
  const chartRect = toViewRect(state, { left: 0, top: 0, right: chartSize.width, bottom: chartSize.height });
  const drawSceneLayer = (layer: keyof Scene): void => {
    if (!scene) return;
    canvas.save();
    canvas.translate(chartRect.x, chartRect.y);
    canvas.scale(getCellSize(viewport), getCellSize(viewport));
    canvas.drawPicture(scene[layer]);
    canvas.restore();
  };

  canvas.drawRect({ x: 0, y: 0, width: viewSize.width, height: viewSize.height }, paints.surround);
  canvas.drawRect(chartRect, paints.background);
  drawSceneLayer('lower');
  drawGrid(canvas, resources, viewport, viewSize);
  drawSceneLayer('upper');
  if (selection) {
    const shape = { rect: toViewRect(state, selection), rx: 3, ry: 3 };
    canvas.drawRRect(shape, paints.selectionFill);
    canvas.drawRRect(shape, paints.selectionHalo);
    canvas.drawRRect(shape, paints.selectionOutline);
  }
  drawRulers(canvas, resources, state.rulerFont, viewport, viewSize);
  drawMinimap(canvas, resources, viewport, viewSize);
}
