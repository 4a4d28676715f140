import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runSteps } from '@/domain/pattern';
import { restoreBackupFile } from '@/store/backup';
import { readProjectSnapshot } from '@/store/projects';
import { createExternalFile } from '@dev/standIns/memoryExternalFiles';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { TEST_EMAIL } from '@dev/testing/signInTestAccount';
import { startGuestDevice, startSyncedDevice } from '@dev/testing/TestDevice';

import { compress, decompress } from './gzip';
import { decodeMask, encodeMask, parseSnapshot } from './snapshot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The fixtures are what users have stored. Never regenerate one: add a file for each new version. */
const readFixture = (name) => new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', name)));
const readSnapshotFixture = () => JSON.parse(new TextDecoder().decode(readFixture('snapshot-v1.json')));

async function expectFixtureContent(device) {
  const { records } = readSnapshotFixture();
  const { id } = records.projects[0];
  const { chart } = await device.dispatch(readProjectSnapshot(id));
  for (const [collection, expected] of Object.entries(records)) {
    expect(Object.values(device.records[collection])).toMatchObject(expected);
  }
  expect(await device.listDoneStitches(id)).toEqual([0, 1, 9, 19]);
  expect(chart.stitches.threadIndices.join('')).toBe('00000010101111100111');
}

test('a version 1 snapshot and pattern package restore from the server', async () => {
  const server = new MemoryServer();
  const device = await startSyncedDevice(server);
  const account = server.findAccount(TEST_EMAIL);
  const snapshot = readSnapshotFixture();
  account.putFile(snapshot.records.patterns[0].id, readFixture('pattern-v1.zip'), 'checksum');
  account.putRecords({ baseRevision: 0, fileIds: [], projectCount: 1, snapshot });
  await device.sync();
  await expectFixtureContent(device);
});

test('a version 1 export restores', async () => {
  const device = await startGuestDevice(new MemoryServer());
  await device.dispatch(restoreBackupFile(createExternalFile('backup.zip', readFixture('export-v1.zip'))));
  await expectFixtureContent(device);
});

test('a snapshot from before a collection existed has that collection empty', () => {
  const snapshot = readSnapshotFixture();
  delete snapshot.records.beads;
  expect(runSteps(parseSnapshot(snapshot)).records.beads).toEqual({});
});

test.each(['../settings', '__proto__'])('a snapshot with the project id %s is refused', (id) => {
  const snapshot = readSnapshotFixture();
  snapshot.records.projects[0].id = id;
  expect(() => runSteps(parseSnapshot(snapshot))).toThrow(expect.objectContaining({ code: 'damaged' }));
});

test.each([0, 1, 32_768, 98_304, 500_001])('%i bytes survive compression', (byteCount) => {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => (index * index) >>> 9);
  const restored = runSteps(decompress(runSteps(compress(bytes)), byteCount));
  expect(Buffer.compare(restored, bytes)).toBe(0);
});

test('decompression stops at its limit', () => {
  const compressed = runSteps(compress(new Uint8Array(100_000)));
  expect(() => runSteps(decompress(compressed, 99_999))).toThrow('maxByteCount=99999');
});

test.each([
  ['too short', [0xff]],
  ['marked past its last stitch', [0xff, 0b100]],
])('a mask that is %s is refused', (_description, bytes) => {
  const text = runSteps(encodeMask(Uint8Array.from(bytes)));
  expect(() => runSteps(decodeMask(text, 10))).toThrow('stitchCount=10');
});
