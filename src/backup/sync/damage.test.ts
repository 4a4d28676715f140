import { getDayTotal } from '@/domain/goals';
import { backUpNow, repairProject } from '@/store/backup';
import { updateProject } from '@/store/records';
import { saveThread, shareProject, syncInOrder } from '@dev/testing/backupScenarios';
import { startSyncedDevice } from '@dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function changeEntries(entries, pattern, value) {
  const keys = [...entries.keys()].filter((key) => pattern.test(key));
  expect(keys).not.toEqual([]);
  keys.forEach((key) => (value === null ? entries.delete(key) : entries.set(key, value)));
}

function editLatestSnapshot(account, edit) {
  const [latest] = account.revisions;
  const snapshot = JSON.parse(latest.snapshotJson);
  edit(snapshot);
  account.revisions.unshift({
    ...latest,
    revision: latest.revision + 1,
    snapshotJson: JSON.stringify(snapshot),
  });
}

describe('damage on the device', () => {
  test.each([
    ['every record is missing', 'keyValueStore', /^records\//, null],
    ['every record is damaged', 'keyValueStore', /^records\//, '{'],
    ['the pattern record is damaged', 'keyValueStore', /^records\/patterns/, '{'],
    ['the journal is damaged', 'keyValueStore', /^backup\/journal/, '{'],
    ['every file is missing', 'files', /./, null],
    ['the project directory is missing', 'files', /^projects\//, null],
  ])(
    'the device is repaired and the backup unchanged when %s',
    async (_description, store, pattern, value) => {
      const { account, phone } = await shareProject();
      await saveThread(phone);
      await phone.sync();
      const [content, revision] = [await phone.readContent(), account.latestRevision];
      await phone.restart(() => changeEntries(phone.services[store].entries, pattern, value));
      expect(await phone.sync()).toBe('synced');
      expect(await phone.readContent()).toEqual(content);
      expect(account.latestRevision).toBe(revision);
    },
  );

  test.each(['mask', 'chart', 'source'])('repairProject replaces a damaged %s file', async (name) => {
    const { phone, project } = await shareProject();
    const content = await phone.readContent();
    await phone.restart(() =>
      changeEntries(phone.services.files.entries, new RegExp(`/${name}$`), new Uint8Array(3)),
    );
    expect(await phone.dispatch(repairProject(project.id))).toBe(true);
    expect(await phone.readContent()).toEqual(content);
  });

  test('marks that are not backed up survive damage to the project record', async () => {
    const { phone, project } = await shareProject();
    await phone.mark(project.id, [2]);
    await phone.restart(() => changeEntries(phone.services.keyValueStore.entries, /^records\/projects/, '{'));
    await phone.sync();
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2]);
  });

  test('a damaged base merges as a union', async () => {
    const { phone, tablet, project } = await shareProject();
    await phone.mark(project.id, [2]);
    await phone.restart(() => changeEntries(phone.services.files.entries, /^backup\//, new Uint8Array(3)));
    await tablet.mark(project.id, [3]);
    await syncInOrder(phone, tablet, phone);
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2, 3]);
  });

  test('a log started again after damage keeps its backed-up days', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 12));
    const { phone, project } = await shareProject();
    jest.setSystemTime(new Date(2027, 0, 11, 12));
    phone.api.connection.failure = 'offline';
    await phone.restart(() => changeEntries(phone.services.keyValueStore.entries, /^records\/logs/, '{'));
    await phone.mark(project.id, [2]);
    phone.api.connection.failure = null;
    await phone.sync();
    expect(
      ['2027-01-10', '2027-01-11'].map((date) => getDayTotal(phone.records.logs, date).stitches),
    ).toEqual([2, 1]);
  });

  test('a new project with a damaged chart does not hold back the others', async () => {
    const { phone, tablet, project } = await shareProject();
    const { patternId } = await phone.addProject('Tulips');
    changeEntries(phone.services.files.entries, new RegExp(`${patternId}/chart`), new Uint8Array(3));
    await phone.mark(project.id, [2]);
    await syncInOrder(phone, tablet);
    expect(phone.status).toMatchObject({ kind: 'failed', cause: 'pattern-damaged' });
    expect((await tablet.readContent()).doneStitches).toEqual({ [project.id]: [0, 1, 2] });
  });

  test('an invalid record is not uploaded', async () => {
    const { phone, tablet, project } = await shareProject();
    phone.dispatch(updateProject(project.id, { lastStitchedAt: NaN }));
    await saveThread(phone);
    await phone.sync();
    expect(await tablet.sync()).toBe('synced');
    expect(Object.keys(tablet.records.threads)).toEqual(['dmc 310']);
  });
});

describe('damage on the server', () => {
  test('a server that lost everything is filled again', async () => {
    const { server, account, phone } = await shareProject();
    const content = await phone.readContent();
    account.revisions = [];
    account.files.clear();
    await phone.sync();
    expect(await (await startSyncedDevice(server)).readContent()).toEqual(content);
  });

  test('a server that went back and then past the base erases nothing', async () => {
    const { account, phone, tablet, project } = await shareProject();
    const earlierRevisions = account.revisions;
    await phone.mark(project.id, [2]);
    await phone.sync();
    account.revisions = earlierRevisions;
    for (const index of [3, 4]) {
      await tablet.mark(project.id, [index]);
      await tablet.sync();
    }
    await phone.sync();
    expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2, 3, 4]);
  });

  test.each([
    ['a later version', 'app-outdated', (snapshot) => (snapshot.version = 2)],
    ['an unknown collection', 'app-outdated', (snapshot) => (snapshot.records.needles = [])],
    ['an unknown field', 'app-outdated', (snapshot) => (snapshot.records.projects[0].rating = 5)],
    ['an invalid record', 'backup-damaged', (snapshot) => (snapshot.records.projects[0].name = 5)],
    ['a project without its pattern', 'backup-damaged', (snapshot) => (snapshot.records.patterns = [])],
    [
      'an invalid mask',
      'backup-damaged',
      (snapshot) => (snapshot.masks[snapshot.records.projects[0].id] = 'AAAA'),
    ],
  ])('a snapshot with %s changes neither side', async (_description, cause, edit) => {
    const { account, phone, project } = await shareProject();
    await phone.mark(project.id, [2]);
    editLatestSnapshot(account, edit);
    const [content, revision] = [await phone.readContent(), account.latestRevision];
    await phone.sync();
    expect(phone.status).toMatchObject({ kind: 'failed', cause });
    expect(await phone.readContent()).toEqual(content);
    expect(account.latestRevision).toBe(revision);
  });

  test('a project whose file cannot be restored stays in the backup', async () => {
    const { server, account, project } = await shareProject();
    const file = account.files.get(project.patternId);
    account.files.set(project.patternId, { ...file, bytes: file.bytes.slice(0, 100) });
    const newPhone = await startSyncedDevice(server);
    await saveThread(newPhone);
    await newPhone.sync();
    expect(newPhone.status).toMatchObject({ kind: 'failed', cause: 'pattern-damaged' });

    account.files.set(project.patternId, file);
    await newPhone.dispatch(backUpNow());
    expect(await newPhone.listDoneStitches(project.id)).toEqual([0, 1]);
  });
});
