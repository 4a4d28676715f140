import { ApiError } from '@/api';
import { getDayTotal } from '@/domain/goals';
import { deleteRecord } from '@/domain/records';
import { deleteProject, renameProject, setProjectArchived } from '@/store/projects';
import { saveRecords, updateProject } from '@/store/records';
import { MemoryServer } from '@dev/standIns/memoryServer';
import {
  dropNextReply,
  runDuringNext,
  saveThread,
  shareProject,
  syncInOrder,
} from '@dev/testing/backupScenarios';
import { startGuestDevice, startSyncedDevice } from '@dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const range = (start, end) => Array.from({ length: end - start }, (_, offset) => start + offset);

describe('marks', () => {
  test('a new device restores every record, mask and file', async () => {
    const { phone, tablet } = await shareProject();
    expect(await tablet.readContent()).toEqual(await phone.readContent());
  });

  test('marks made on two devices end up on both', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, [2]);
    await tablet.mark(project.id, [3]);
    await syncInOrder(phone, tablet, phone);
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2, 3]);
    expect(await tablet.readContent()).toEqual(await phone.readContent());
  });

  test('an unmark survives marks made on another device', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.unmark(project.id, [0]);
    await tablet.mark(project.id, [3]);
    await syncInOrder(phone, tablet);
    expect(await tablet.listDoneStitches(project.id)).toEqual([1, 3]);
  });

  test('a project that only the union finishes is completed', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, range(2, 10));
    await tablet.mark(project.id, range(10, 20));
    await syncInOrder(phone, tablet, phone);
    expect(phone.records.projects[project.id]).toMatchObject({ doneCount: 20, status: 'completed' });
  });

  test('repeated syncs count each logged stitch once', async () => {
    const { phone, tablet, project } = await shareProject();
    await tablet.mark(project.id, [2, 3, 4]);
    await syncInOrder(tablet, phone, tablet, phone);
    expect(getDayTotal(phone.records.logs, phone.runtime.store.getState().device.today).stitches).toBe(5);
  });

  test('a merge updates the array of an open viewer and notifies it', async () => {
    const { phone, tablet, project } = await shareProject();
    const mask = await phone.runtime.storage.masks.open(project);
    const listener = jest.fn();
    phone.runtime.storage.masks.subscribeToReplacements(listener);
    await tablet.mark(project.id, [2]);
    await syncInOrder(tablet, phone);
    expect(mask[0]).toBe(0b111);
    expect(listener.mock.calls).toEqual([[project.id]]);
  });

  test.each(['getRecords', 'putRecords'])('a mark made while %s is in flight is kept', async (operation) => {
    const { phone, tablet, project } = await shareProject();
    await tablet.mark(project.id, [2]);
    await tablet.sync();
    await phone.mark(project.id, [3]);
    runDuringNext(phone, operation, () => phone.mark(project.id, [4]));
    await syncInOrder(phone, phone, tablet);
    expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2, 3, 4]);
  });

  test('an upload against a stale revision is merged and repeated', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, [2]);
    await tablet.mark(project.id, [3]);
    runDuringNext(phone, 'getRecords', () => tablet.sync());
    expect(await phone.sync()).toBe('synced');
    await tablet.sync();
    expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2, 3]);
  });

  test('an unmark after an upload whose reply was lost survives a restart', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, [2]);
    dropNextReply(phone, 'putRecords');
    await syncInOrder(phone, tablet);
    await tablet.mark(project.id, [3]);
    await tablet.sync();
    await phone.unmark(project.id, [2]);
    await phone.restart();
    await phone.sync();
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 3]);
  });

  test('an upload that reaches the server after a later one was sent is recognized', async () => {
    const { phone, project } = await shareProject();
    let sendDelayedUpload;
    phone.api.connection.intercept = async (operation, send) => {
      if (operation !== 'putRecords') return send();
      sendDelayedUpload = send;
      throw new ApiError('timeout', 'The upload is delayed');
    };
    await phone.mark(project.id, [2]);
    await phone.sync();
    await phone.mark(project.id, [3]);
    await phone.unmark(project.id, [2]);
    runDuringNext(phone, 'getRecords', () => sendDelayedUpload());
    await phone.sync();
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 3]);
  });
});

describe('records', () => {
  test('edits to different fields of one record are both kept', async () => {
    const { phone, tablet } = await shareProject();
    await saveThread(phone);
    await syncInOrder(phone, tablet);
    await saveThread(phone, { skeinsOwned: 3 });
    await saveThread(tablet, { notes: 'Top drawer' });
    await syncInOrder(phone, tablet, phone);
    expect(phone.records.threads['dmc 310']).toMatchObject({ skeinsOwned: 3, notes: 'Top drawer' });
  });

  test('the later of two edits to one field wins, whichever syncs first', async () => {
    const { phone, tablet, project } = await shareProject();
    tablet.dispatch(renameProject(project.id, 'Earlier'));
    jest.setSystemTime(Date.now() + 1000);
    phone.dispatch(renameProject(project.id, 'Later'));
    await syncInOrder(phone, tablet);
    expect(tablet.records.projects[project.id].name).toBe('Later');
  });

  test('a project stays archived when another device completes it', async () => {
    const { phone, tablet, project } = await shareProject();
    phone.dispatch(setProjectArchived(project.id, true));
    jest.setSystemTime(Date.now() + 1000);
    await tablet.mark(project.id, range(2, 20));
    await syncInOrder(phone, tablet);
    expect(tablet.records.projects[project.id]).toMatchObject({ status: 'archived', doneCount: 20 });
  });

  test('parking markers merge as a set', async () => {
    const { phone, tablet, project } = await shareProject();
    const setMarkers = (device, columns) =>
      device.dispatch(
        updateProject(project.id, {
          parkingMarkers: columns.map((x) => ({ x, y: 0, corner: 'topLeft', threadIndex: 0 })),
        }),
      );
    setMarkers(phone, [0, 1]);
    await syncInOrder(phone, tablet);
    setMarkers(phone, [1, 2]);
    setMarkers(tablet, [0, 1, 3]);
    await syncInOrder(phone, tablet);
    expect(tablet.records.projects[project.id].parkingMarkers.map(({ x }) => x)).toEqual([1, 2, 3]);
  });

  test('one file imported on two devices gives two projects, each with its own marks', async () => {
    const { phone, tablet } = await shareProject();
    const [first, second] = [await phone.addProject('Tulips'), await tablet.addProject('Tulips')];
    await phone.mark(first.id, [3]);
    await tablet.mark(second.id, [4]);
    await syncInOrder(phone, tablet, phone);
    expect((await phone.readContent()).doneStitches).toMatchObject({ [first.id]: [3], [second.id]: [4] });
  });

  test('guest data joins the backup on sign-in', async () => {
    const { server, phone, project } = await shareProject();
    const guest = await startGuestDevice(server);
    const guestProject = await guest.addProject('Tulips');
    guest.services.billing.grantPlan('monthly');
    await guest.signIn();
    await phone.sync();
    expect(Object.keys(phone.records.projects)).toEqual([project.id, guestProject.id]);
    expect(await guest.readContent()).toEqual(await phone.readContent());
  });

  test('an empty device of a new account creates no revision', async () => {
    const device = await startSyncedDevice(new MemoryServer());
    expect(device.api.connection.operations).not.toContain('putRecords');
  });
});

describe('deletions', () => {
  test('a deleted project loses its records and files on the other device', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.dispatch(deleteProject(project.id));
    await syncInOrder(phone, tablet);
    expect([tablet.records.projects, tablet.records.patterns]).toEqual([{}, {}]);
    expect([...tablet.services.files.entries.keys()].filter((path) => !path.startsWith('backup/'))).toEqual(
      [],
    );
  });

  test('a deletion made offline is uploaded after a restart', async () => {
    const { phone, tablet } = await shareProject();
    await saveThread(phone);
    await syncInOrder(phone, tablet);
    await phone.dispatch(saveRecords([deleteRecord('threads', 'dmc 310')]));
    await phone.restart();
    await syncInOrder(phone, tablet);
    expect(tablet.records.threads).toEqual({});
  });

  test.each(['deletion', 'mark'])('a mark wins over a deletion when the %s syncs first', async (first) => {
    const { phone, tablet, project } = await shareProject();
    await phone.dispatch(deleteProject(project.id));
    await tablet.mark(project.id, [2]);
    await (first === 'deletion' ? syncInOrder(phone, tablet, phone) : syncInOrder(tablet, phone, tablet));
    expect((await phone.readContent()).doneStitches).toEqual({ [project.id]: [0, 1, 2] });
    expect(await tablet.readContent()).toEqual(await phone.readContent());
  });

  test('a project that survives its deletion has the marks made before the deletion', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, [2]);
    await phone.sync();
    await phone.dispatch(deleteProject(project.id));
    await tablet.mark(project.id, [3]);
    await syncInOrder(phone, tablet);
    expect(await tablet.listDoneStitches(project.id)).toEqual([0, 1, 2, 3]);
  });
});

describe('viewport', () => {
  const lastViewport = { x: 2, y: 3, zoom: 4 };

  test('a viewport change causes no upload', async () => {
    const { account, phone, project } = await shareProject();
    const revision = account.latestRevision;
    phone.dispatch(updateProject(project.id, { lastViewport }));
    expect(phone.status.kind).toBe('up-to-date');
    await phone.sync();
    expect(account.latestRevision).toBe(revision);
  });

  test('a viewport change does not bring back a deleted project', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.dispatch(deleteProject(project.id));
    tablet.dispatch(updateProject(project.id, { lastViewport }));
    await syncInOrder(phone, tablet);
    expect(tablet.records.projects).toEqual({});
  });

  test('the viewport of another device does not replace the local one', async () => {
    const { phone, tablet, project } = await shareProject();
    tablet.dispatch(updateProject(project.id, { lastViewport }));
    await tablet.mark(project.id, [2]);
    await syncInOrder(tablet, phone);
    expect(phone.records.projects[project.id]).toMatchObject({ doneCount: 3, lastViewport: null });
  });
});
