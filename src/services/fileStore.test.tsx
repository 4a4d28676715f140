import { randomUUID } from 'node:crypto';

import { createFileStore } from './fileStore';

// expo-file-system ships an in-memory mock of its native module, so its JavaScript half runs here.
const files = createFileStore();
let directory;
let path;

beforeEach(() => {
  directory = `projects/${randomUUID()}`;
  path = `${directory}/mask`;
});

test('a missing file reads as null', async () => {
  expect(await files.read(path)).toBeNull();
});

test('a write creates its parent directories', async () => {
  await files.write(path, Uint8Array.of(1, 2));
  expect(await files.read(path)).toEqual(Uint8Array.of(1, 2));
});

test('a write replaces the whole of a longer file', async () => {
  await files.write(path, Uint8Array.of(1, 2, 3));
  await files.write(path, Uint8Array.of(9));
  expect(await files.read(path)).toEqual(Uint8Array.of(9));
});

test('a file of several native writes reads back unchanged', async () => {
  const bytes = new Uint8Array(9 * 2 ** 20).map((_, index) => index % 251);
  await files.write(path, bytes);
  expect(Buffer.compare(await files.read(path), bytes)).toBe(0);
});

test('timers run during a large write', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await files.write(path, new Uint8Array(9 * 2 ** 20));
  expect(onTimeout).toHaveBeenCalled();
});

test('writeAt changes only the bytes at its offset', async () => {
  await files.write(path, Uint8Array.of(1, 2, 3, 4));
  await files.writeAt(path, 1, Uint8Array.of(8, 9));
  expect(await files.read(path)).toEqual(Uint8Array.of(1, 8, 9, 4));
});

test('list gives the names of the direct children', async () => {
  await files.write(path, Uint8Array.of(1));
  await files.write(`${directory}/thumbnails/0.png`, Uint8Array.of(1));
  expect((await files.list(directory)).sort()).toEqual(['mask', 'thumbnails']);
});

test('a missing directory lists as empty', async () => {
  expect(await files.list(directory)).toEqual([]);
});

test('deleting a file keeps its siblings', async () => {
  await files.write(path, Uint8Array.of(1));
  await files.write(`${directory}/chart`, Uint8Array.of(1));
  await files.delete(path);
  expect(await files.list(directory)).toEqual(['chart']);
});

test('deleting a directory deletes its files', async () => {
  await files.write(path, Uint8Array.of(1));
  await files.delete(directory);
  expect(await files.getUri(path)).toBeNull();
});

test('deleting a missing path is not an error', async () => {
  await expect(files.delete(path)).resolves.toBeUndefined();
});

test('a file is stored under the document directory', async () => {
  await files.write(path, Uint8Array.of(1));
  expect(await files.getUri(path)).toBe(`file:///mock/document/crosslet/${path}`);
});
