import { z } from 'zod';

import { createTestServices } from '@dev/testing';

import { createStorage } from './index';

function createValues(storedEntries = {}) {
  const services = createTestServices();
  Object.entries(storedEntries).forEach(([key, text]) => services.keyValueStore.entries.set(key, text));
  const onFailingChange = jest.fn();
  const { values, writeQueue } = createStorage(services, onFailingChange);
  return { services, values, writeQueue, onFailingChange, entries: services.keyValueStore.entries };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['is not JSON', '{"version":1,"val'],
  ['fails validation', '{"version":1,"value":"text"}'],
  ['has a later version', '{"version":2,"value":7}'],
])('a value that %s is reported and left in the store', async (_, text) => {
  const { values, entries } = createValues({ count: text });
  expect(await values.read('count', z.number())).toBeNull();
  expect(values.listDamagedKeys()).toEqual(['count']);
  expect(entries.get('count')).toBe(text);
});

test('a write over a damaged value keeps a copy of it', async () => {
  const { values, entries } = createValues({ count: 'damaged text' });
  await values.read('count', z.number());
  await values.write('count', 1);
  expect([...entries.values()]).toContain('damaged text');
});

test('the last of several concurrent writes is the stored one', async () => {
  const { values, entries } = createValues();
  await Promise.all([values.write('count', 1), values.write('count', null), values.write('count', 3)]);
  expect(JSON.parse(entries.get('count')).value).toBe(3);
});

test('a failed write is retried until it succeeds', async () => {
  jest.useFakeTimers();
  const { services, values, entries, onFailingChange } = createValues();
  services.disk.isFull = true;
  await values.write('count', 1);
  await jest.advanceTimersByTimeAsync(20_000);
  services.disk.isFull = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(entries.has('count')).toBe(true);
  expect(onFailingChange.mock.calls).toEqual([[true], [false]]);
});
