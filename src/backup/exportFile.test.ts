import { strToU8, unzipSync, zipSync } from 'fflate';

import { StitchShape } from '@/domain/pattern';
import { putRecord } from '@/domain/records';
import { deleteAccount } from '@/store/account';
import { exportBackup, restoreBackupFile } from '@/store/backup';
import { saveGoal } from '@/store/goals';
import { deleteProject, renameProject } from '@/store/projects';
import { saveRecords, updateProject } from '@/store/records';
import { buildChart } from '@dev/charts';
import { createExternalFile } from '@dev/standIns/memoryExternalFiles';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { saveThread, shareProject, syncInOrder } from '@dev/testing/backupScenarios';
import { startGuestDevice } from '@dev/testing/TestDevice';

import { MAX_ARCHIVE_BYTES } from './formats/archive';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function exportBytes(device) {
  await device.dispatch(exportBackup());
  return device.services.sharing.sharedFiles.at(-1).bytes;
}

const restoreBytes = (device, bytes) =>
  device.dispatch(restoreBackupFile(createExternalFile('backup.zip', bytes)));

function editEntries(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync({ ...entries });
}

async function createFullDevice() {
  const { phone, project } = await shareProject();
  await phone.addProject('Tulips 🌷');
  await saveThread(phone);
  phone.dispatch(saveGoal({ type: 'stitches', target: 100 }));
  phone.dispatch(updateProject(project.id, { lastViewport: { x: 1, y: 2, zoom: 3 } }));
  const supply = { notes: null, createdAt: 1, color: 'White' };
  await phone.dispatch(
    saveRecords([
      putRecord('fabrics', {
        ...supply,
        id: 'fabric',
        kind: 'aida',
        count: 14,
        widthCm: 30,
        heightCm: 45.5,
        quantity: 1,
      }),
      putRecord('beads', {
        ...supply,
        id: 'bead',
        brand: 'Mill Hill',
        code: '479',
        size: '11/0',
        quantityGrams: null,
        packs: 2,
      }),
    ]),
  );
  return phone;
}

test('export, erase and restore gives identical projects, masks, logs, goals and supplies', async () => {
  const device = await createFullDevice();
  const content = await device.readContent();
  const bytes = await exportBytes(device);
  await device.dispatch(deleteAccount({ shouldEraseDevice: true }));
  expect(await restoreBytes(device, bytes)).toEqual({
    projectCount: 2,
    addedProjectCount: 2,
    hasChanges: true,
  });
  await device.restart();
  expect(await device.readContent()).toEqual(content);
});

test('restoring a file twice changes nothing the second time', async () => {
  const bytes = await exportBytes(await createFullDevice());
  const device = await startGuestDevice(new MemoryServer());
  await restoreBytes(device, bytes);
  const content = await device.readContent();
  expect(await restoreBytes(device, bytes)).toEqual({
    projectCount: 2,
    addedProjectCount: 0,
    hasChanges: false,
  });
  expect(await device.readContent()).toEqual(content);
});

test('restoring keeps the marks and edits made since the export', async () => {
  const { phone, project } = await shareProject();
  const bytes = await exportBytes(phone);
  jest.setSystemTime(Date.now() + 1000);
  await phone.mark(project.id, [2]);
  phone.dispatch(renameProject(project.id, 'Renamed'));
  const content = await phone.readContent();
  await restoreBytes(phone, bytes);
  expect(await phone.readContent()).toEqual(content);
});

test('an old copy of a deleted project does not undo its backed-up marks', async () => {
  const { phone, tablet, project } = await shareProject();
  const bytes = await exportBytes(phone);
  await phone.mark(project.id, [2]);
  await phone.sync();
  await phone.dispatch(deleteProject(project.id));
  await restoreBytes(phone, bytes);
  await syncInOrder(phone, tablet);
  expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2]);
});

test('an export leaves out a project with a damaged chart and counts it', async () => {
  const { phone } = await shareProject();
  const { patternId } = await phone.addProject('Tulips');
  phone.services.files.entries.delete(`patterns/${patternId}/chart`);
  expect(await phone.dispatch(exportBackup())).toEqual({ skippedProjectCount: 1 });
  const device = await startGuestDevice(new MemoryServer());
  expect(await restoreBytes(device, phone.services.sharing.sharedFiles[0].bytes)).toMatchObject({
    projectCount: 1,
  });
});

test('a later export reads no source file', async () => {
  const device = await createFullDevice();
  const bytes = await exportBytes(device);
  device.services.files.readPaths.length = 0;
  expect(await exportBytes(device)).toEqual(bytes);
  expect(device.services.files.readPaths.filter((path) => path.endsWith('/source'))).toEqual([]);
});

test('the first export after a restore reads no source file', async () => {
  const device = await startGuestDevice(new MemoryServer());
  await restoreBytes(device, await exportBytes(await createFullDevice()));
  device.services.files.readPaths.length = 0;
  await exportBytes(device);
  expect(device.services.files.readPaths.filter((path) => path.endsWith('/source'))).toEqual([]);
});

test('a damaged cached package is built again', async () => {
  const device = await createFullDevice();
  const bytes = await exportBytes(device);
  for (const [path, content] of device.services.files.entries)
    if (path.includes('/package-')) content[200] ^= 1;
  expect(await exportBytes(device)).toEqual(bytes);
});

test('export progress rises to 1', async () => {
  const fractions = [];
  await (
    await createFullDevice()
  ).dispatch(exportBackup({ onProgress: (fraction) => fractions.push(fraction) }));
  expect([...new Set(fractions)]).toEqual([0.5, 1]);
});

const findLastChart = (entries) => Object.keys(entries).findLast((name) => name.endsWith('chart.gz'));

test.each([
  ['an empty file', 'not-a-backup', () => new Uint8Array(0)],
  ['a text file', 'not-a-backup', () => strToU8('<chart/>')],
  ['another ZIP file', 'not-a-backup', () => zipSync({ 'notes.txt': strToU8('Notes') })],
  ['a truncated file', 'damaged', (bytes) => bytes.slice(0, -200)],
  [
    'a file without its last chart',
    'damaged',
    (bytes) => editEntries(bytes, (entries) => delete entries[findLastChart(entries)]),
  ],
  [
    'a changed byte in a chart',
    'damaged',
    (bytes) => editEntries(bytes, (entries) => (entries[findLastChart(entries)][60] ^= 1)),
  ],
  [
    'a changed byte in the snapshot',
    'damaged',
    (bytes) => editEntries(bytes, (entries) => (entries['snapshot.json.gz'][300] ^= 1)),
  ],
  [
    'a later version',
    'newer-version',
    (bytes) =>
      editEntries(
        bytes,
        (entries) => (entries['manifest.json'] = strToU8('{"format":"crosslet-backup","version":2}')),
      ),
  ],
])('%s is refused as %s and changes nothing', async (_description, code, damage) => {
  const bytes = damage(await exportBytes(await createFullDevice()));
  const device = await startGuestDevice(new MemoryServer());
  const { records } = device;
  await expect(restoreBytes(device, bytes)).rejects.toMatchObject({ name: 'BackupError', code });
  expect(device.records).toBe(records);
  expect(device.services.files.entries.size).toBe(0);
});

test.each([
  ['an unknown thread', (stitches) => (stitches.threadIndices[0] = 9)],
  ['an unknown shape', (stitches) => (stitches.shapes[2] = 200)],
  ['a free shape in a cell', (stitches) => (stitches.shapes[0] = StitchShape.Line)],
  ['a cell outside the grid', (stitches) => (stitches.cells[1] = 2)],
  ['unordered cells', (stitches) => stitches.cells.reverse()],
  ['a width past the limit', (stitches) => (stitches.width = 2 ** 30)],
  ['coordinates past the end', (stitches) => (stitches.coordinateOffsets[1] = 100)],
  ['an infinite coordinate', (stitches) => (stitches.coordinates[0] = Infinity)],
])('a chart with %s is refused although its checksum matches', async (_description, damage) => {
  const chart = buildChart(['ab'], {
    stitches: [{ shape: StitchShape.Line, thread: 'a', points: [0, 0, 1, 1] }],
  });
  damage(chart.stitches);
  const source = await startGuestDevice(new MemoryServer());
  await source.addProject('Robin', chart);
  const device = await startGuestDevice(new MemoryServer());
  await expect(restoreBytes(device, await exportBytes(source))).rejects.toMatchObject({ code: 'damaged' });
});

test('an oversized file is refused without being read, and is released', async () => {
  const device = await startGuestDevice(new MemoryServer());
  const file = createExternalFile('backup.zip', '', { size: MAX_ARCHIVE_BYTES + 1 });
  await expect(device.dispatch(restoreBackupFile(file))).rejects.toMatchObject({ code: 'too-large' });
  expect(file).toMatchObject({ isRead: false, isReleased: true });
});
