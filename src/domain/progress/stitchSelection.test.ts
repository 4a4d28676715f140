import fc from 'fast-check';

import { buildChart, generateChart } from '@dev/charts';

import { createDoneMask, isStitchDone, StitchShape } from '../pattern';
import { getBlockArea } from './cellArea';
import { findStitchAt } from './hitTest';
import { findNearestUndoneStitch } from './nearestStitch';
import { StitchProgress } from './StitchProgress';
import { createStitchFilter, getStitchCenter, listStitchesAtCell, listStitchesInArea } from './stitchQuery';
import { listCellsOnSegment, Stroke } from './stroke';

const ALL = createStitchFilter([], null);

function createProgress(chart) {
  return new StitchProgress(chart, createDoneMask(chart.stitches.count));
}

function createLine(...points) {
  return { shape: StitchShape.Line, thread: 'b', points };
}

function getShapeAt(progress, x, y, filter = ALL) {
  const stitchIndex = findStitchAt(progress, filter, { x, y });
  return stitchIndex === null ? null : progress.table.shapes[stitchIndex];
}

describe('a tap', () => {
  const underDiagonal = buildChart(['a'], { stitches: [createLine(0, 0, 1, 1)] });

  test('in the middle of a cell hits the cross under a backstitch', () => {
    expect(getShapeAt(createProgress(underDiagonal), 0.5, 0.5)).toBe(StitchShape.Cross);
  });

  test('on a backstitch, away from the middle of the cell, hits the backstitch', () => {
    expect(getShapeAt(createProgress(underDiagonal), 0.2, 0.2)).toBe(StitchShape.Line);
  });

  test('does not hit a hidden layer', () => {
    expect(getShapeAt(createProgress(underDiagonal), 0.2, 0.2, createStitchFilter(['back'], null))).toBe(
      StitchShape.Cross,
    );
  });

  test('hits only the highlighted thread', () => {
    expect(getShapeAt(createProgress(underDiagonal), 0.5, 0.5, createStitchFilter([], 1))).toBe(
      StitchShape.Line,
    );
  });

  test('tells two part stitches of one cell apart', () => {
    const shapes = [StitchShape.ThreeQuarterTopLeft, StitchShape.QuarterBottomRight];
    const progress = createProgress(
      buildChart(['.'], { stitches: shapes.map((shape) => ({ shape, thread: 'a', x: 0, y: 0 })) }),
    );

    expect([getShapeAt(progress, 0.2, 0.6), getShapeAt(progress, 0.8, 0.8)]).toEqual(shapes);
  });

  test.each([
    [-0.5, 1.5],
    [2.5, 0.5],
    [0.5, 2.5],
  ])('at (%d, %d), outside the chart, hits nothing', (x, y) => {
    expect(getShapeAt(createProgress(buildChart(['aa', 'aa'])), x, y)).toBeNull();
  });

  test('hits the middle of a backstitch that spans the chart', () => {
    const chart = buildChart(Array(100).fill('.'.repeat(100)), { stitches: [createLine(0, 0, 100, 100)] });

    expect(getShapeAt(createProgress(chart), 70, 70)).toBe(StitchShape.Line);
  });

  test('at the center of each undone stitch completes any chart, however its stitches overlap', () => {
    const coordinate = fc.nat(6).map((halves) => halves / 2);
    const cell = fc.nat(2);
    const createFreeArbitrary = (shapes, length) =>
      fc.record({
        shape: fc.constantFrom(...shapes),
        thread: fc.constant('b'),
        points: fc.array(coordinate, { minLength: length, maxLength: length }),
      });
    const stitchArbitrary = fc.oneof(
      fc.record({ shape: fc.nat(StitchShape.PetiteBottomRight), thread: fc.constant('a'), x: cell, y: cell }),
      createFreeArbitrary([StitchShape.Line, StitchShape.Daisy, StitchShape.Bugle], 4),
      createFreeArbitrary([StitchShape.Knot, StitchShape.Bead], 2),
      fc
        .tuple(cell, cell)
        .map(([x, y]) => ({ shape: StitchShape.FreeHalfCross, thread: 'c', points: [x, y, x + 1, y + 0.5] })),
      fc.tuple(cell, cell).map(([x, y]) => ({
        shape: StitchShape.FreeTriangle,
        thread: 'c',
        points: [x, y, x + 1, y, x, y + 0.5],
      })),
    );
    fc.assert(
      fc.property(fc.array(stitchArbitrary, { minLength: 1, maxLength: 60, size: 'max' }), (stitches) => {
        const progress = createProgress(buildChart(['...', '...', '...'], { stitches }));
        const stitchIndices = [...Array(progress.table.count).keys()];

        for (let tapCount = 0; tapCount < stitchIndices.length; tapCount++) {
          const undoneIndex = stitchIndices.find((stitchIndex) => !isStitchDone(progress.mask, stitchIndex));
          progress.toggleStitches([
            findStitchAt(progress, ALL, getStitchCenter(progress.table, undoneIndex)),
          ]);
        }

        expect(progress.doneCount).toBe(stitchIndices.length);
      }),
    );
  });
});

describe('a stroke', () => {
  const outlined = buildChart(['aaa', 'aaa'], { stitches: [0, 1, 2].map((x) => createLine(x, 1, x + 1, 1)) });

  test('passes through the cell of every point of its segment', () => {
    const coordinate = fc.integer({ min: -3000, max: 3000 }).map((value) => value / 100 + 0.003);
    const point = fc.record({ x: coordinate, y: coordinate });
    fc.assert(
      fc.property(point, point, fc.nat(997), (start, end, step) => {
        const interpolate = (axis) => Math.floor(start[axis] + ((end[axis] - start[axis]) * step) / 997);

        expect(listCellsOnSegment(start, end)).toContainEqual({ x: interpolate('x'), y: interpolate('y') });
      }),
    );
  });

  test('that starts on a cross leaves the backstitch', () => {
    const stroke = new Stroke(createProgress(outlined), ALL, { x: 0.5, y: 0.5 });

    expect(stroke.extendTo({ x: 2.5, y: 0.9 })).toEqual([0, 1, 2]);
  });

  test('that starts on a backstitch leaves the crosses', () => {
    const stroke = new Stroke(createProgress(outlined), ALL, { x: 0.4, y: 1.02 });

    expect(stroke.extendTo({ x: 2.8, y: 0.9 })).toEqual([6, 7, 8]);
  });

  test('that starts on a done stitch unmarks', () => {
    const progress = createProgress(outlined);
    progress.toggleStitches([0, 2]);
    const stroke = new Stroke(progress, ALL, { x: 0.5, y: 0.5 });

    expect(stroke.extendTo({ x: 2.5, y: 0.5 })).toEqual([0, 2]);
    expect(stroke.isDone).toBe(false);
  });

  test('that starts on empty fabric takes the stitches that it reaches', () => {
    const stroke = new Stroke(createProgress(buildChart(['..aa'])), ALL, { x: 0.5, y: 0.5 });

    expect(stroke.extendTo({ x: 1.5, y: 0.5 })).toEqual([]);
    expect(stroke.extendTo({ x: 9.5, y: 0.5 })).toEqual([0, 1]);
  });
});

test('the 10 × 10 blocks of a chart hold each stitch exactly once', () => {
  const progress = createProgress(
    generateChart({ width: 40, height: 30, backstitchCount: 900, partStitchRatio: 0.2 }),
  );

  const stitchIndices = [0, 10, 20].flatMap((y) =>
    [0, 10, 20, 30].flatMap((x) => listStitchesInArea(progress, ALL, getBlockArea({ x, y }))),
  );

  expect(stitchIndices.sort((first, second) => first - second)).toEqual([
    ...Array(progress.table.count).keys(),
  ]);
});

test('a cell lists a backstitch on its edge and a knot on its corner, but not a line that only ends there', () => {
  const stitches = [
    createLine(0, 1, 1, 1),
    createLine(1, 1, 2, 1),
    { shape: StitchShape.Knot, thread: 'b', points: [1, 0] },
  ];

  expect(
    listStitchesAtCell(createProgress(buildChart(['a.', '..'], { stitches })), ALL, { x: 0, y: 0 }),
  ).toEqual([0, 1, 3]);
});

describe('the nearest undone stitch', () => {
  test('is as near as an exhaustive search finds', () => {
    const chart = generateChart({ width: 24, height: 24, threadCount: 3 });
    const allIndices = [...Array(chart.stitches.count).keys()];
    const coordinate = fc.double({ min: 0, max: 24, noNaN: true });
    fc.assert(
      fc.property(
        fc.subarray(allIndices, { minLength: 1, maxLength: 6 }),
        coordinate,
        coordinate,
        (undoneIndices, x, y) => {
          const progress = createProgress(chart);
          progress.setStitches(allIndices, true);
          progress.setStitches(undoneIndices, false);
          const measureDistance = (stitchIndex) => {
            const center = getStitchCenter(chart.stitches, stitchIndex);
            return Math.hypot(center.x - x, center.y - y);
          };

          const nearestIndex = findNearestUndoneStitch(progress, ALL, { x, y });

          expect(measureDistance(nearestIndex)).toBe(Math.min(...undoneIndices.map(measureDistance)));
        },
      ),
    );
  });

  test('can be a backstitch of the highlighted thread', () => {
    const progress = createProgress(buildChart(['aaa'], { stitches: [createLine(2, 0, 3, 1)] }));

    expect(findNearestUndoneStitch(progress, createStitchFilter([], 1), { x: 0, y: 0 })).toBe(3);
  });

  test('is not an excluded stitch', () => {
    expect(
      findNearestUndoneStitch(createProgress(buildChart(['aaa'])), ALL, { x: 0, y: 0 }, new Set([0])),
    ).toBe(1);
  });
});
