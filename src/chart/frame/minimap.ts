import { FilterMode, MipmapMode, type SkCanvas, type SkRect } from '@shopify/react-native-skia';

import type { ChartPoint } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

import { getVisibleArea, type Size, type ViewPoint } from '../viewport';
import type { FrameResources } from './frameResources';
import { TOP_RULER_HEIGHT } from './grid';

// In points.
const CARD_SIZE = 78;
const CARD_MARGIN = 10;
const CARD_RADIUS = 14;
const FABRIC_INSET = 4;
const IMAGE_INSET = 9;
const MIN_WINDOW_SIZE = 5;

interface MinimapLayout {
  card: SkRect;
  image: SkRect;
  pointsPerCell: number;
}

/** Returns null while the whole chart is in view, when the minimap is hidden. */
export function getMinimapLayout(viewport: Viewport, viewSize: Size, chartSize: Size): MinimapLayout | null {
  'worklet';
  const { left, top, right, bottom } = getVisibleArea(viewport, viewSize);
  if (left <= 0 && top <= 0 && right >= chartSize.width && bottom >= chartSize.height) return null;
  const x = viewSize.width - CARD_MARGIN - CARD_SIZE;
  const y = TOP_RULER_HEIGHT + CARD_MARGIN;
  const pointsPerCell = (CARD_SIZE - 2 * IMAGE_INSET) / Math.max(chartSize.width, chartSize.height);
  const width = chartSize.width * pointsPerCell;
  const height = chartSize.height * pointsPerCell;
  return {
    card: { x, y, width: CARD_SIZE, height: CARD_SIZE },
    image: { x: x + (CARD_SIZE - width) / 2, y: y + (CARD_SIZE - height) / 2, width, height },
    pointsPerCell,
  };
}

/** Returns the chart point that the minimap shows at `point`, or null if `point` is not on the minimap. */
export function getMinimapTarget(
  viewport: Viewport,
  viewSize: Size,
  chartSize: Size,
  point: ViewPoint,
): ChartPoint | null {
  'worklet';
  const layout = getMinimapLayout(viewport, viewSize, chartSize);
  if (!layout) return null;
  const { card, image, pointsPerCell } = layout;
  if (point.x < card.x || point.x > card.x + card.width) return null;
  if (point.y < card.y || point.y > card.y + card.height) return null;
  return { x: (point.x - image.x) / pointsPerCell, y: (point.y - image.y) / pointsPerCell };
}

export function drawMinimap(
  canvas: SkCanvas,
  resources: FrameResources,
  viewport: Viewport,
  viewSize: Size,
): void {
  'worklet';
  const { chartSize, minimapImage, paints } = resources;
  const layout = getMinimapLayout(viewport, viewSize, chartSize);
  if (!layout) return;
  const { card, image, pointsPerCell } = layout;
  const cardShape = { rect: card, rx: CARD_RADIUS, ry: CARD_RADIUS };
  canvas.drawRRect(cardShape, paints.minimapCard);
  canvas.drawRRect(cardShape, paints.minimapBorder);
  const fabricSize = CARD_SIZE - 2 * FABRIC_INSET;
  const fabricRadius = CARD_RADIUS - FABRIC_INSET;
  const fabric = {
    x: card.x + FABRIC_INSET,
    y: card.y + FABRIC_INSET,
    width: fabricSize,
    height: fabricSize,
  };
  canvas.drawRRect({ rect: fabric, rx: fabricRadius, ry: fabricRadius }, paints.minimapFabric);
  const source = { x: 0, y: 0, width: minimapImage.width(), height: minimapImage.height() };
  canvas.drawImageRectOptions(
    minimapImage,
    source,
    image,
    FilterMode.Nearest,
    MipmapMode.None,
    paints.minimapCard,
  );

  const area = getVisibleArea(viewport, viewSize);
  const [left, right] = [Math.max(0, area.left), Math.min(chartSize.width, area.right)];
  const [top, bottom] = [Math.max(0, area.top), Math.min(chartSize.height, area.bottom)];
  const width = Math.max(MIN_WINDOW_SIZE, (right - left) * pointsPerCell);
  const height = Math.max(MIN_WINDOW_SIZE, (bottom - top) * pointsPerCell);
  const x = image.x + ((left + right) * pointsPerCell - width) / 2;
  const y = image.y + ((top + bottom) * pointsPerCell - height) / 2;
  const windowShape = { rect: { x, y, width, height }, rx: 2, ry: 2 };
  canvas.drawRRect(windowShape, paints.minimapWindowHalo);
  canvas.drawRRect(windowShape, paints.minimapWindow);
}
