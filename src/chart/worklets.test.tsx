import { drawFrame } from './frame/drawFrame';
import { getMinimapTarget } from './frame/minimap';
import { getSceneRequest, isSameRequest } from './scene/tiles';
import { clampViewport, panViewport, zoomViewport } from './viewport';

/** Lists the captured values that a phone's UI thread could not use. Jest and the preview have one thread and run them. */
function listUnusableCaptures(value, path) {
  if (value === undefined) return [`${path} is captured before its declaration`];
  if (typeof value !== 'function') return [];
  if (!value.__workletHash) return [`${path} is not a worklet`];
  return Object.entries(value.__closure).flatMap(([name, captured]) =>
    listUnusableCaptures(captured, `${path} > ${name}`),
  );
}

test.each(
  Object.entries({
    drawFrame,
    getMinimapTarget,
    getSceneRequest,
    isSameRequest,
    clampViewport,
    panViewport,
    zoomViewport,
  }),
)('%s captures only worklets and defined values', (name, worklet) => {
  expect(listUnusableCaptures(worklet, name)).toEqual([]);
});
