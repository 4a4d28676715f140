import { getStreaks, listRecentDays } from './goalProgress';

function buildGoal(activeFrom, target, type = 'stitches') {
  return { id: activeFrom, activeFrom, type, target, updatedAt: 0 };
}

function buildTotals(stitchesByDate) {
  return new Map(Object.entries(stitchesByDate).map(([date, stitches]) => [date, { stitches, seconds: 0 }]));
}

const goals = [buildGoal('2026-01-01', 100)];

test('an unmet today does not break the streak', () => {
  const totals = buildTotals({ '2027-01-08': 100, '2027-01-09': 100, '2027-01-10': 99 });
  expect(getStreaks(goals, totals, '2027-01-10').current).toBe(2);
});

test('today counts once it is met', () => {
  const totals = buildTotals({ '2027-01-09': 100, '2027-01-10': 100 });
  expect(getStreaks(goals, totals, '2027-01-10').current).toBe(2);
});

test('a missed yesterday ends the current streak and keeps the best', () => {
  const totals = buildTotals({ '2027-01-07': 100, '2027-01-08': 100 });
  expect(getStreaks(goals, totals, '2027-01-10')).toEqual({ current: 0, best: 2 });
});

test('raising the goal today leaves past days met', () => {
  const totals = buildTotals({ '2027-01-08': 100, '2027-01-09': 100, '2027-01-10': 100 });
  expect(getStreaks([...goals, buildGoal('2027-01-10', 500)], totals, '2027-01-10').current).toBe(2);
});

test('lowering the goal today leaves past days unmet', () => {
  const totals = buildTotals({ '2027-01-09': 50, '2027-01-10': 50 });
  expect(getStreaks([...goals, buildGoal('2027-01-10', 10)], totals, '2027-01-10').current).toBe(1);
});

test('days before the first goal are not met', () => {
  const totals = buildTotals({ '2027-01-09': 500 });
  expect(getStreaks([buildGoal('2027-01-10', 10)], totals, '2027-01-10').best).toBe(0);
});

test.each([
  [1799, 0],
  [1800, 1],
])('%i seconds give a streak of %i on a 30-minute goal', (seconds, expected) => {
  const totals = new Map([['2027-01-10', { stitches: 0, seconds }]]);
  expect(getStreaks([buildGoal('2027-01-01', 30, 'minutes')], totals, '2027-01-10').current).toBe(expected);
});

test.each([
  ['23', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['25', ['2027-10-30', '2027-10-31', '2027-11-01']],
])('a %s-hour day is one day of the streak and of the chart', (_, dates) => {
  setTimeZone('Europe/London');
  const totals = buildTotals(Object.fromEntries(dates.map((date) => [date, 100])));
  expect(getStreaks(goals, totals, dates[2]).current).toBe(3);
  expect(listRecentDays(goals, totals, dates[2], 3).map((day) => day.date)).toEqual(dates);
});
