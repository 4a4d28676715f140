import * as Notifications from 'expo-notifications';

import { createReminders } from './reminders';

let mockScheduledRequests = [];

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  cancelAllScheduledNotificationsAsync: async () => (mockScheduledRequests = []),
  async scheduleNotificationAsync(request) {
    // iOS schedules a date as an interval from now, and rejects one that is not positive.
    if (request.trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0');
    mockScheduledRequests.push(request);
  },
}));

const reminders = createReminders();
const futureReminder = { date: new Date('2100-01-01'), title: 'Title', body: 'Body' };
const listScheduledDates = () => mockScheduledRequests.map((request) => request.trigger.date);

test('a refused prompt resolves to false', async () => {
  expect(await reminders.requestPermission()).toBe(false);
});

test('the Android channel is created before the prompt', async () => {
  await reminders.requestPermission();
  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

test('a reminder is a date trigger on the created channel', async () => {
  await reminders.requestPermission();
  await reminders.schedule([futureReminder]);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(mockScheduledRequests[0].trigger).toEqual({ type: 'date', date: futureReminder.date, channelId });
});

test('a schedule replaces the previous one', async () => {
  await reminders.schedule([futureReminder]);
  await reminders.schedule([]);
  expect(listScheduledDates()).toEqual([]);
});

test('a date that has passed does not prevent the later reminders', async () => {
  await reminders.schedule([{ ...futureReminder, date: new Date(0) }, futureReminder]);
  expect(listScheduledDates()).toEqual([futureReminder.date]);
});
