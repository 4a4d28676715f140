import { ApiError } from '@/api';
import {
  DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
  MAX_DEBOUNCE_MS,
  SESSION_IDLE_MS,
} from '@/backup/sync/SyncScheduler';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { runDuringNext, saveThread, shareProject, syncInOrder } from '@dev/testing/backupScenarios';
import { startGuestDevice, startSyncedDevice } from '@dev/testing/TestDevice';

import { deleteProject, renameProject } from '../projects';
import { backUpNow } from './thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const countOperations = (device, name) =>
  device.api.connection.operations.filter((operation) => operation === name).length;
const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** Edits the project every 10 seconds. */
async function editForMinutes(device, projectId, minuteCount) {
  for (let step = 0; step < minuteCount * 6; step++) {
    device.dispatch(renameProject(projectId, `Name ${step}`));
    await jest.advanceTimersByTimeAsync(10_000);
  }
}

describe('scheduling', () => {
  test('a burst of taps becomes one upload', async () => {
    const { account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    for (let index = 2; index < 12; index++) {
      await phone.mark(project.id, [index]);
      await jest.advanceTimersByTimeAsync(DEBOUNCE_MS - 1);
    }
    expect(phone.status.kind).toBe('waiting');
    await jest.advanceTimersByTimeAsync(10 * DEBOUNCE_MS);
    expect(account.latestRevision).toBe(revision + 1);
    expect(phone.status.kind).toBe('up-to-date');
  });

  test('marking without a pause is uploaded too', async () => {
    const { account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    for (let second = 0; second <= MAX_DEBOUNCE_MS / 1000; second++) {
      await phone.mark(project.id, [5], second % 2 === 0);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(account.latestRevision).toBe(revision + 1);
  });

  test('the kept revisions still reach the start of an hour of work', async () => {
    const { account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    await editForMinutes(phone, project.id, 60);
    expect(account.revisions.map((entry) => entry.revision)).toContain(revision);
  });

  test('the first change after a break is uploaded after the shortest delay', async () => {
    const { phone, project } = await shareProject();
    await editForMinutes(phone, project.id, 10);
    await jest.advanceTimersByTimeAsync(SESSION_IDLE_MS);
    await phone.mark(project.id, [2]);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect(phone.status.kind).toBe('up-to-date');
  });

  test('a tap after the first of a burst writes nothing for backup', async () => {
    const { phone, project } = await shareProject();
    await phone.mark(project.id, [2]);
    const multiSet = jest.spyOn(phone.services.keyValueStore, 'multiSet');
    await phone.mark(project.id, [3]);
    expect(multiSet.mock.calls.flat(2).map(([key]) => key.split('/')[0])).toEqual(['records', 'records']);
  });

  test('a pattern file is uploaded once', async () => {
    const { phone, tablet, project } = await shareProject();
    await tablet.mark(project.id, [2]);
    await phone.mark(project.id, [3]);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect([countOperations(phone, 'putFile'), countOperations(tablet, 'putFile')]).toEqual([1, 0]);
  });

  test('a launch with no change on either side reads no file', async () => {
    const { phone } = await shareProject();
    await phone.restart(() => (phone.services.files.readPaths.length = 0));
    await runPendingWork();
    expect(phone.status.kind).toBe('up-to-date');
    expect(phone.services.files.readPaths).toEqual([]);
  });

  test('retries back off exponentially', async () => {
    const { phone } = await shareProject();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const attemptTimes = [];
    phone.api.connection.intercept = async () => {
      attemptTimes.push(Date.now());
      throw new ApiError('server_error', 'The server is down');
    };
    await phone.sync();
    await jest.advanceTimersByTimeAsync(15 * FIRST_RETRY_DELAY_MS);
    jest.mocked(Math.random).mockRestore();
    expect(attemptTimes.map((time) => (time - attemptTimes[0]) / FIRST_RETRY_DELAY_MS)).toEqual([
      0, 1, 3, 7, 15,
    ]);
    expect(phone.status).toMatchObject({ kind: 'failed', cause: 'server' });
  });

  test.each([
    ['a launch', (device) => device.restart()],
    [
      'a reconnection',
      ({ services }) => [false, true].forEach((isOnline) => services.network.setOnline(isOnline)),
    ],
    ['a move to the background', ({ services }) => services.appState.setForeground(false)],
    ['the background task', ({ services }) => services.backgroundTasks.runBackupTask()],
  ])('%s drains the queue', async (_description, trigger) => {
    const { phone, project } = await shareProject();
    await phone.mark(project.id, [2]);
    phone.api.connection.failure = 'offline';
    await phone.sync();
    expect(phone.status.kind).toBe('offline');
    phone.api.connection.failure = null;
    await trigger(phone);
    await runPendingWork();
    expect(phone.status).toEqual({ kind: 'up-to-date', lastSyncedAt: Date.now() });
  });

  test('a socket event brings the marks of another device', async () => {
    const { phone, tablet, project } = await shareProject();
    tablet.api.connection.hasEvents = true;
    await tablet.restart();
    await phone.mark(project.id, [2]);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2]);
  });

  test('a closed socket reconnects and fetches what it missed', async () => {
    const { server, phone, tablet, project } = await shareProject();
    tablet.api.connection.hasEvents = true;
    await tablet.restart();
    await runPendingWork();
    const [socket] = server.sockets;
    server.sockets.clear();
    socket.onClose();
    await phone.mark(project.id, [2]);
    await phone.sync();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2]);
  });
});

describe('subscription', () => {
  test('an account without Premium uploads nothing', async () => {
    const device = await startGuestDevice(new MemoryServer());
    await device.addProject();
    await device.signIn();
    expect(device.status.kind).toBe('needs-premium');
    expect(countOperations(device, 'putRecords')).toBe(0);
  });

  test('a device without Premium restores, and reports its progress', async () => {
    const { server, phone } = await shareProject();
    await phone.addProject('Tulips');
    await phone.sync();
    const device = await startGuestDevice(server);
    const statuses = [];
    device.api.connection.intercept = (operation, send) => {
      if (operation === 'getFile') statuses.push(device.status);
      return send();
    };
    await device.signIn();
    expect(statuses).toMatchObject(
      [0, 1].map((completedCount) => ({ kind: 'restoring', progress: { completedCount, totalCount: 2 } })),
    );
    expect(await device.readContent()).toEqual(await phone.readContent());
  });

  test('a lapse pauses uploads, and a renewal resumes them', async () => {
    const { account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    phone.services.billing.expirePlan();
    await phone.mark(project.id, [2]);
    await jest.advanceTimersByTimeAsync(MAX_DEBOUNCE_MS);
    expect(phone.status).toMatchObject({ kind: 'paused', cause: 'lapsed' });
    expect(account.latestRevision).toBe(revision);
    phone.services.billing.grantPlan('monthly');
    await runPendingWork();
    expect(account.latestRevision).toBe(revision + 1);
  });

  test('a deletion made during a lapse survives a merge and is uploaded on renewal', async () => {
    const { phone, tablet, project } = await shareProject();
    phone.services.billing.expirePlan();
    await phone.dispatch(deleteProject(project.id));
    await saveThread(tablet);
    await syncInOrder(tablet, phone);
    await phone.restart();
    phone.services.billing.grantPlan('monthly');
    await syncInOrder(phone, tablet);
    expect([phone.records.projects, tablet.records.projects]).toEqual([{}, {}]);
  });

  test('a 403 pauses uploads until a new transaction', async () => {
    const { account, phone, project } = await shareProject();
    account.subscriptionExpiresAt = 0;
    await phone.mark(project.id, [2]);
    await phone.sync();
    const uploadCount = countOperations(phone, 'putRecords');
    await phone.sync();
    expect(phone.status).toMatchObject({ kind: 'paused', cause: 'purchase-refused' });
    expect(countOperations(phone, 'putRecords')).toBe(uploadCount);
    phone.services.billing.grantPlan('monthly');
    await runPendingWork();
    expect(phone.status.kind).toBe('up-to-date');
  });

  test('a purchase that another account holds is named as the cause of the pause', async () => {
    const { phone } = await shareProject();
    await phone.signIn('other@example.com');
    expect(phone.status).toMatchObject({ kind: 'paused', cause: 'purchase-in-use' });
  });

  test('a pattern over the quota holds back no other work, and Back up now tries it again', async () => {
    const { phone, tablet, project } = await shareProject();
    phone.api.connection.intercept = (operation, send) =>
      operation === 'putFile'
        ? Promise.reject(new ApiError('quota_exceeded', 'The account is full'))
        : send();
    await phone.addProject('Tulips');
    await phone.mark(project.id, [2]);
    await phone.sync();
    await tablet.sync();
    expect(phone.status).toMatchObject({ kind: 'failed', cause: 'quota' });
    expect((await tablet.readContent()).doneStitches).toEqual({ [project.id]: [0, 1, 2] });
    phone.api.connection.intercept = null;
    expect(await phone.dispatch(backUpNow())).toBe(true);
  });
});

test('an interrupted restore downloads only the remaining patterns', async () => {
  const { server, phone } = await shareProject();
  await phone.addProject('Tulips');
  await phone.sync();
  const device = await startGuestDevice(server);
  runDuringNext(device, 'getFile', () => (device.api.connection.failure = 'offline'));
  await device.signIn();
  await device.restart();
  device.api.connection.failure = null;
  await device.sync();
  expect(countOperations(device, 'getFile')).toBe(1);
  expect(await device.readContent()).toEqual(await phone.readContent());
});

test('the background task is enabled only for an account with Premium', async () => {
  const { services } = await startSyncedDevice(new MemoryServer());
  expect(services.backgroundTasks.isBackupTaskEnabled).toBe(true);
  services.billing.expirePlan();
  expect(services.backgroundTasks.isBackupTaskEnabled).toBe(false);
});
