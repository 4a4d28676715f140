import { backUpNow, exportBackup, restoreBackupFile, restoreBackupRevision } from '@/store/backup';
import { deleteProject } from '@/store/projects';
import { createExternalFile } from '@dev/standIns/memoryExternalFiles';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { saveThread, shareProject, syncInOrder } from '@dev/testing/backupScenarios';
import { startGuestDevice, startSyncedDevice } from '@dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs `operation` and kills the app after `writeCount` writes. Resolves to whether the operation got that far. */
async function killAfterWrites(device, writeCount, operation) {
  const { disk } = device.services;
  disk.remainingChangeCount = writeCount;
  await operation().catch(() => undefined);
  const isKilled = disk.remainingChangeCount === 0;
  device.api.connection.failure = 'offline';
  await device.restart();
  await syncInOrder(device, device);
  device.api.connection.failure = null;
  return isKilled;
}

/** Runs `scenario` with 0, 1, 2, ... as its write count, until it reports that the app was not killed. */
async function repeatForEachWrite(scenario) {
  let writeCount = 0;
  while (await scenario(writeCount)) writeCount++;
  expect(writeCount).toBeGreaterThan(4);
}

async function divergeDevices() {
  const { phone, tablet, project } = await shareProject();
  const deleted = await tablet.addProject('Deleted');
  await syncInOrder(tablet, phone);
  await tablet.unmark(project.id, [0]);
  await tablet.mark(project.id, [2, 3]);
  await tablet.dispatch(deleteProject(deleted.id));
  const tulips = await tablet.addProject('Tulips');
  await tablet.mark(tulips.id, [7]);
  await saveThread(tablet);
  await tablet.sync();
  await phone.mark(project.id, [18, 19]);
  const lotus = await phone.addProject('Lotus');
  return { phone, tablet, project, tulips, lotus };
}

test('a sync killed at any write completes after a restart', () =>
  repeatForEachWrite(async (writeCount) => {
    const { phone, tablet, project, tulips, lotus } = await divergeDevices();
    const isKilled = await killAfterWrites(phone, writeCount, () => phone.sync());
    await syncInOrder(phone, tablet);
    const content = await phone.readContent();
    expect(content.doneStitches).toEqual({
      [project.id]: [1, 2, 3, 18, 19],
      [tulips.id]: [7],
      [lotus.id]: [],
    });
    expect(await tablet.readContent()).toEqual(content);
    return isKilled;
  }));

test('unmarks made on either device after a killed sync survive', () =>
  repeatForEachWrite(async (writeCount) => {
    const { phone, tablet, project } = await divergeDevices();
    const isKilled = await killAfterWrites(phone, writeCount, () => phone.sync());
    const hasRemoteMarks = (await phone.listDoneStitches(project.id)).includes(2);
    await phone.unmark(project.id, [2, 18]);
    await tablet.unmark(project.id, [3]);
    await syncInOrder(tablet, phone, tablet);
    expect(await tablet.listDoneStitches(project.id)).toEqual(hasRemoteMarks ? [1, 19] : [1, 2, 19]);
    return isKilled;
  }));

test('a restore killed at any write resumes and leaves the backup unchanged', () =>
  repeatForEachWrite(async (writeCount) => {
    const { server, account, phone } = await shareProject();
    await phone.addProject('Tulips');
    await saveThread(phone);
    await phone.sync();
    const revision = account.latestRevision;
    const newPhone = await startGuestDevice(server);
    newPhone.services.billing.grantPlan('yearly');
    newPhone.api.connection.intercept = (operation, send) =>
      operation === 'getRecords' ? Promise.reject(new Error('Postponed')) : send();
    await newPhone.signIn();
    newPhone.api.connection.intercept = null;

    const isKilled = await killAfterWrites(newPhone, writeCount, () => newPhone.sync());
    await newPhone.sync();
    expect(await newPhone.readContent()).toEqual(await phone.readContent());
    expect(account.latestRevision).toBe(revision);
    return isKilled;
  }));

test('a restore from a file killed at any write completes when it is repeated', () =>
  repeatForEachWrite(async (writeCount) => {
    const { phone } = await shareProject();
    await phone.addProject('Tulips');
    await phone.dispatch(exportBackup());
    const guest = await startGuestDevice(new MemoryServer());
    const restore = () =>
      guest.dispatch(
        restoreBackupFile(createExternalFile('a.zip', phone.services.sharing.sharedFiles[0].bytes)),
      );
    const isKilled = await killAfterWrites(guest, writeCount, restore);
    await restore();
    expect(await guest.readContent()).toEqual(await phone.readContent());
    return isKilled;
  }));

test('a return to a kept revision killed at any write completes when it is repeated', () =>
  repeatForEachWrite(async (writeCount) => {
    const { server, account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    await phone.mark(project.id, [5, 6]);
    const restore = () => phone.dispatch(restoreBackupRevision(revision));
    const isKilled = await killAfterWrites(phone, writeCount, restore);
    await restore();
    expect(await (await startSyncedDevice(server)).listDoneStitches(project.id)).toEqual([0, 1]);
    return isKilled;
  }));

test('a sync on a full disk fails, and succeeds once there is space', async () => {
  const { phone, project } = await divergeDevices();
  phone.services.disk.isFull = true;
  await phone.sync();
  expect(phone.status).toMatchObject({ kind: 'failed', cause: 'device-storage' });
  phone.services.disk.isFull = false;
  expect(await phone.dispatch(backUpNow())).toBe(true);
  expect(await phone.listDoneStitches(project.id)).toEqual([1, 2, 3, 18, 19]);
});

/** Leaves `phone` with a mark to upload, and a new project to download whose source file does not fit. */
async function syncWithoutSpaceForPattern() {
  const { phone, tablet, project } = await shareProject();
  const { patternId } = await tablet.addProject('Tulips');
  await tablet.sync();
  await phone.mark(project.id, [2]);
  const { files } = phone.services;
  const writeFile = files.write.bind(files);
  files.write = (path, bytes) =>
    path.endsWith('/source') ? Promise.reject(new Error('ENOSPC')) : writeFile(path, bytes);
  await phone.sync();
  return { phone, tablet, project, patternId };
}

test('a pattern that does not fit on the device holds back no upload', async () => {
  const { phone, tablet, project } = await syncWithoutSpaceForPattern();
  await tablet.sync();
  expect(phone.status).toMatchObject({ kind: 'failed', cause: 'device-storage' });
  expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2]);
});

test('a pattern that does not fit on the device leaves no partial file', async () => {
  const { phone, patternId } = await syncWithoutSpaceForPattern();
  expect(await phone.services.files.list(`patterns/${patternId}`)).toEqual([]);
});
