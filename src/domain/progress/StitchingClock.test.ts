import { StitchingClock } from './StitchingClock';

const NOON = new Date(2027, 2, 10, 12).getTime();

function startClock(time = NOON) {
  const clock = new StitchingClock();
  clock.start(time);
  return clock;
}

test('an idle period counts for two minutes', () => {
  const clock = startClock();
  clock.recordActivity(NOON + 600_000);

  expect(clock.takeTime(NOON + 610_000)).toEqual([{ date: '2027-03-10', seconds: 130 }]);
});

test('time across midnight is split between the two days', () => {
  const start = new Date(2027, 2, 10, 23, 59, 50).getTime();

  expect(startClock(start).takeTime(start + 15_000)).toEqual([
    { date: '2027-03-10', seconds: 10 },
    { date: '2027-03-11', seconds: 5 },
  ]);
});

test('a fraction of a second is carried to the next batch', () => {
  const clock = startClock();
  clock.takeTime(NOON + 1600);

  expect(clock.takeTime(NOON + 3000)).toEqual([{ date: '2027-03-10', seconds: 2 }]);
});

test('an activity does not restart a stopped clock', () => {
  const clock = startClock();
  clock.stop(NOON);
  clock.recordActivity(NOON + 1000);

  expect(clock.takeTime(NOON + 60_000)).toEqual([]);
});

test('setting the system clock back does not extend the idle cutoff', () => {
  const clock = startClock();
  clock.takeTime(NOON - 3_600_000);

  expect(clock.takeTime(NOON)).toEqual([{ date: '2027-03-10', seconds: 120 }]);
});
