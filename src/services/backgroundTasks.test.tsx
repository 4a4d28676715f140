import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from './backgroundTasks';

const mockRegisteredNames = new Set();

// The JavaScript of expo-background-task runs here, above these replacements.
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async (name) => mockRegisteredNames.has(name),
}));
jest.mock('../../node_modules/expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => mockRegisteredNames.add(name),
  async unregisterTaskAsync(name) {
    await new Promise(setImmediate);
    if (!mockRegisteredNames.delete(name)) throw new Error(`No task with name=${name}`);
  },
}));

beforeEach(() => mockRegisteredNames.clear());

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('a task that resolves to %s reports result=%i', async (isSynced, expected) => {
  createBackgroundTasks().defineBackupTask(async () => isSynced);
  expect(await defineTask.mock.lastCall[1]()).toBe(expected);
});

test('disabling a task that is not registered succeeds', async () => {
  await expect(createBackgroundTasks().setBackupTaskEnabled(false)).resolves.toBeUndefined();
});

test('enabling the task while it is being disabled leaves it registered', async () => {
  const tasks = createBackgroundTasks();
  await tasks.setBackupTaskEnabled(true);
  await Promise.all([tasks.setBackupTaskEnabled(false), tasks.setBackupTaskEnabled(true)]);
  expect(mockRegisteredNames.size).toBe(1);
});
