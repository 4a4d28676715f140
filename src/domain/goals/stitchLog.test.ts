import { addToLog, getDayTotal, getProjectTotal } from './stitchLog';

const DATE = '2027-01-10';

function buildLogs(...additions) {
  const logs = {};
  for (const { deviceId = 'phone', ...fields } of additions) {
    const log = addToLog(logs, deviceId, {
      date: DATE,
      projectId: 'robin',
      stitchesAdded: 0,
      seconds: 0,
      ...fields,
    });
    logs[log.id] = log;
  }
  return logs;
}

test('unmarking subtracts from the day', () => {
  expect(getDayTotal(buildLogs({ stitchesAdded: 10 }, { stitchesAdded: -1 }), DATE).stitches).toBe(9);
});

test('unmarking below zero does not reduce later marks', () => {
  expect(getDayTotal(buildLogs({ stitchesAdded: -50 }, { stitchesAdded: 4 }), DATE).stitches).toBe(4);
});

test('unmarking in one project leaves the stitches of another', () => {
  const logs = buildLogs({ stitchesAdded: 10 }, { projectId: 'fox', stitchesAdded: -5 });
  expect(getDayTotal(logs, DATE).stitches).toBe(10);
});

test('unmarking on a second device subtracts from the marks of the first', () => {
  const logs = buildLogs({ stitchesAdded: 10 }, { deviceId: 'tablet', stitchesAdded: -3 });
  expect(getDayTotal(logs, DATE).stitches).toBe(7);
});

test('unmarking today leaves yesterday as it was', () => {
  const logs = buildLogs({ date: '2027-01-09', stitchesAdded: 10 }, { stitchesAdded: -10 });
  expect(getDayTotal(logs, '2027-01-09').stitches).toBe(10);
});

test('a project total spans months and counts only the days with stitches', () => {
  const logs = buildLogs(
    { date: '2026-12-31', stitchesAdded: 5, seconds: 60 },
    { date: '2027-01-01', seconds: 30 },
    { stitchesAdded: 2, seconds: 10 },
    { projectId: 'fox', stitchesAdded: 99 },
  );
  expect(getProjectTotal(logs, 'robin')).toEqual({ stitches: 7, seconds: 100, dayCount: 2 });
});
