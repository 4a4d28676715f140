import { createRuntime } from '@/runtime';
import { buildChart } from '@dev/charts';
import { createTestServices, seedProject } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Importing it warns about Expo Go, which Jest resembles.
jest.mock('expo-notifications', () => ({}));

async function startRuntime() {
  const { files, keyValueStore } = createDeviceServices('http://localhost');
  const runtime = createRuntime({ ...createTestServices(), files, keyValueStore }, createTestApi());
  await runtime.start();
  runtime.stop();
  return runtime;
}

test('a marked stitch survives a restart on the production file and key-value stores', async () => {
  const runtime = await startRuntime();
  const { id } = await seedProject(runtime, buildChart(['aaaaaaaaaa']));
  const mask = await runtime.storage.masks.open({ id, totalCount: 10 });
  mask[1] = 0b10;
  await runtime.storage.masks.saveStitches(id, [9]);

  const { store, storage } = await startRuntime();

  expect(await storage.masks.open(store.getState().records.projects[id])).toEqual(Uint8Array.of(0, 0b10));
});
