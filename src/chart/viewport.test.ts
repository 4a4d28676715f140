import { getInitialViewport, getVisibleArea, toChartPoint, zoomViewport } from './viewport';

const VIEW_SIZE = { width: 400, height: 600 };
const VIEWPORT = { x: 50, y: 50, zoom: 1 };
const FOCUS = { x: 40, y: 460 };

test.each([
  [100, 8],
  [0.01, 0.25],
])(
  'a pinch by %d stops at zoom %d and keeps the point between the fingers in position',
  (scale, expectedZoom) => {
    const zoomed = zoomViewport(VIEWPORT, VIEW_SIZE, FOCUS, scale);

    expect(zoomed.zoom).toBe(expectedZoom);
    expect(toChartPoint(zoomed, VIEW_SIZE, FOCUS)).toEqual(toChartPoint(VIEWPORT, VIEW_SIZE, FOCUS));
  },
);

test('a small chart first opens whole', () => {
  const area = getVisibleArea(getInitialViewport({ width: 40, height: 40 }, VIEW_SIZE), VIEW_SIZE);

  expect(Math.max(area.left, area.top)).toBeLessThan(0);
  expect(Math.min(area.right, area.bottom)).toBeGreaterThan(40);
});

test('a large chart first opens at its center', () => {
  expect(getInitialViewport({ width: 300, height: 200 }, VIEW_SIZE)).toEqual({ x: 150, y: 100, zoom: 1 });
});
