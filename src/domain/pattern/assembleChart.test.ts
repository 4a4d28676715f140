import { buildChart, describeStitches, generateChart } from '@dev/charts';

import { STITCH_ORDER_VERSION } from './stitchOrder';
import { StitchShape } from './stitchShape';

test('version 1 orders grid stitches by cell and shape, then free stitches by shape and file order', () => {
  const chart = buildChart(['.a', 'a.'], {
    stitches: [
      { shape: StitchShape.Bead, thread: 'b', points: [1, 1] },
      { shape: StitchShape.Line, thread: 'b', points: [2, 2, 1, 1] },
      { shape: StitchShape.QuarterTopLeft, thread: 'b', x: 1, y: 1 },
      { shape: StitchShape.HalfSlash, thread: 'b', x: 1, y: 1 },
      { shape: StitchShape.Knot, thread: 'b', points: [0.5, 0.5] },
      { shape: StitchShape.Line, thread: 'a', points: [0, 0, 1, 0] },
      { shape: StitchShape.HalfBackslash, thread: 'b', x: 1, y: 0 },
      { shape: StitchShape.PetiteBottomRight, thread: 'b', x: 0, y: 0 },
    ],
  });

  expect(STITCH_ORDER_VERSION).toBe(1);
  expect(describeStitches({ chart })).toEqual([
    'PetiteBottomRight 0,0 666',
    'Cross 1,0 310',
    'HalfBackslash 1,0 666',
    'Cross 0,1 310',
    'HalfSlash 1,1 666',
    'QuarterTopLeft 1,1 666',
    'Line 2,2,1,1 666',
    'Line 0,0,1,0 310',
    'Knot 0.5,0.5 666',
    'Bead 1,1 666',
  ]);
});

test('each thread counts its stitches by type', () => {
  const chart = buildChart(['aa'], { stitches: [{ shape: StitchShape.Knot, thread: 'a', points: [1, 1] }] });

  expect(chart.threads[0]).toMatchObject({ stitchCount: 3, stitchCounts: { full: 2, french: 1, back: 0 } });
});

test('a chart that outgrows every initial buffer keeps one stitch per cell, in order', () => {
  const { stitches } = generateChart({ width: 90, height: 300, partStitchRatio: 0.7, backstitchCount: 5000 });

  expect(stitches.count).toBe(32_000);
  expect(stitches.cells.every((cell, index) => cell === index)).toBe(true);
  expect(stitches.coordinates).toHaveLength(20_000);
});
