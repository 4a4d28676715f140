import { createRuntime } from '@/runtime';
import { buildChart } from '@dev/charts';
import { createTestServices, seedProject } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { deleteProject } from '../projects';
import { updateSettings } from '../settings';
import { recordStitches, saveGoal, selectDayTotals, selectStreaks, selectTodayProgress } from './index';

let runtime;

async function startAt(isoTime, timeZone = 'Europe/London') {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(isoTime) });
  const services = createTestServices();
  runtime = createRuntime(services, createTestApi());
  await runtime.start();
  const { store } = runtime;
  const project = await seedProject(runtime, buildChart(['aaaaaaaa']));
  store.dispatch(saveGoal({ type: 'stitches', target: 1 }));
  return {
    store,
    services,
    project,
    markStitch: () => store.dispatch(recordStitches(project.id, 1, 1)),
    listLoggedDates: () => [...selectDayTotals(store.getState()).keys()],
    async readFirstReminderTime() {
      await jest.advanceTimersByTimeAsync(0);
      return services.reminders.scheduledReminders[0]?.date.toISOString();
    },
  };
}

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

test('a stitch marked just after midnight counts for the new day', async () => {
  const { markStitch, listLoggedDates } = await startAt('2027-01-10T23:59:59Z');
  markStitch();
  jest.setSystemTime(new Date('2027-01-11T00:00:01Z'));
  markStitch();
  expect(listLoggedDates()).toEqual(['2027-01-10', '2027-01-11']);
});

test('after travel east, stitches count for the local date there', async () => {
  const { markStitch, listLoggedDates } = await startAt('2027-01-10T20:00:00Z');
  setTimeZone('Asia/Tokyo');
  markStitch();
  expect(listLoggedDates()).toEqual(['2027-01-11']);
});

test('travel west to the previous date keeps the streak', async () => {
  const { store, markStitch } = await startAt('2027-01-10T01:00:00Z', 'Asia/Tokyo');
  markStitch();
  jest.setSystemTime(new Date('2027-01-11T01:00:00Z'));
  markStitch();
  setTimeZone('America/Los_Angeles');
  markStitch();
  expect(selectStreaks(store.getState()).current).toBe(2);
});

test('a goal changed after travel west still applies on the next day', async () => {
  const { store } = await startAt('2027-01-11T01:00:00Z', 'Asia/Tokyo');
  setTimeZone('America/Los_Angeles');
  store.dispatch(saveGoal({ type: 'stitches', target: 50 }));
  jest.setSystemTime(new Date('2027-01-11T20:00:00Z'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectTodayProgress(store.getState()).goal.target).toBe(50);
});

test('deleting a project keeps the streak', async () => {
  const { store, project, markStitch } = await startAt('2027-01-10T12:00:00Z');
  markStitch();
  await store.dispatch(deleteProject(project.id));
  expect(selectStreaks(store.getState()).current).toBe(1);
});

test('the reminder is scheduled for today while the goal is unmet', async () => {
  const { store, readFirstReminderTime } = await startAt('2027-01-10T12:00:00Z');
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  expect(await readFirstReminderTime()).toBe('2027-01-10T19:00:00.000Z');
});

test('meeting the goal silences today’s reminder only', async () => {
  const { store, markStitch, readFirstReminderTime } = await startAt('2027-01-10T12:00:00Z');
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  markStitch();
  expect(await readFirstReminderTime()).toBe('2027-01-11T19:00:00.000Z');
});

test('the reminder keeps its local time when the clocks go forward', async () => {
  const { store, readFirstReminderTime } = await startAt('2027-03-27T20:00:00Z');
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  expect(await readFirstReminderTime()).toBe('2027-03-28T18:00:00.000Z');
});

test('after travel, the reminder follows the local time', async () => {
  const { store, readFirstReminderTime } = await startAt('2027-01-10T12:00:00Z');
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  setTimeZone('America/New_York');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await readFirstReminderTime()).toBe('2027-01-11T00:00:00.000Z');
});

test('a schedule that the system refused is set on the return to the foreground', async () => {
  const { store, services, readFirstReminderTime } = await startAt('2027-01-10T12:00:00Z');
  jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('Not authorized'));
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  await jest.advanceTimersByTimeAsync(0);
  services.appState.setForeground(false);
  services.appState.setForeground(true);
  expect(await readFirstReminderTime()).toBe('2027-01-10T19:00:00.000Z');
});

test('turning the reminder off cancels it', async () => {
  const { store, readFirstReminderTime } = await startAt('2027-01-10T12:00:00Z');
  store.dispatch(updateSettings({ isReminderEnabled: true }));
  store.dispatch(updateSettings({ isReminderEnabled: false }));
  expect(await readFirstReminderTime()).toBeUndefined();
});
