import { buildChart } from '@dev/charts';

import { createEmptyStitchCounts } from '../pattern';
import { getForecast } from './forecast';
import { estimateSkeins } from './skeins';

function createThread(stitchCount, strands, type = 'full') {
  const [thread] = buildChart(['a']).threads;
  return {
    ...thread,
    strands,
    stitchCount,
    stitchCounts: { ...createEmptyStitchCounts(), [type]: stitchCount },
  };
}

test.each([
  [1, 2, 0.5],
  [1538, 2, 0.5],
  [1539, 2, 1],
  [3077, 2, 1.5],
  [40_000, 1, 6.5],
])('%d stitches with %d strands need about %d skeins', (stitchCount, strands, expected) => {
  expect(estimateSkeins(createThread(stitchCount, strands))).toBe(expected);
});

test('beads need no skeins', () => {
  expect(estimateSkeins(createThread(500, 2, 'bead'))).toBe(0);
});

describe('the forecast', () => {
  const hour = { stitches: 100, seconds: 3600 };
  const createTotals = (...dates) => new Map(dates.map((date) => [date, hour]));

  test('derives the pace and the time to go from the logged time', () => {
    expect(getForecast(createTotals('2027-03-10'), 250, '2027-03-10')).toMatchObject({
      stitchesPerHour: 100,
      remainingSeconds: 9000,
    });
  });

  test('gives no pace after one minute', () => {
    const totals = new Map([['2027-03-10', { stitches: 500, seconds: 60 }]]);

    expect(getForecast(totals, 250, '2027-03-10').stitchesPerHour).toBeNull();
  });

  test('includes the days without stitching in the daily average', () => {
    expect(getForecast(createTotals('2027-03-07', '2027-03-10'), 500, '2027-03-10').finishDate).toBe(
      '2027-03-20',
    );
  });

  test('gives no date for a project that was not stitched in the last 30 days', () => {
    expect(getForecast(createTotals('2026-03-07', '2026-03-10'), 500, '2027-03-10').finishDate).toBeNull();
  });
});
