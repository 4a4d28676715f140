import { buildChart } from '@dev/charts';

import { listPendingMarkers, toggleParkingMarker } from './parking';
import { StitchProgress } from './StitchProgress';

const MARKER = { x: 0, y: 0, corner: 'topLeft', threadIndex: 0 } as const;

test('toggling a marker twice removes it', () => {
  expect(toggleParkingMarker(toggleParkingMarker([], MARKER), MARKER)).toEqual([]);
});

test('choosing another corner moves the thread’s marker', () => {
  const moved = { ...MARKER, corner: 'bottomRight' } as const;

  expect(toggleParkingMarker([MARKER], moved)).toEqual([moved]);
});

test('a marker is no longer pending once its stitch is done', () => {
  const progress = new StitchProgress(buildChart(['ab']), Uint8Array.of(0b01));
  const other = { ...MARKER, x: 1, threadIndex: 1 };

  expect(listPendingMarkers(progress, [MARKER, other])).toEqual([other]);
});
