import { saveThread, shareProject } from '@dev/testing/backupScenarios';

import { deleteProject, renameProject } from '../projects';
import { listBackupRevisions, restoreBackupRevision } from './thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('restoring a revision brings back a deleted project on every device', async () => {
  const { account, phone, tablet, project } = await shareProject();
  const revision = account.latestRevision;
  await phone.dispatch(deleteProject(project.id));
  await phone.sync();
  await tablet.sync();
  await phone.dispatch(restoreBackupRevision(revision));
  await tablet.sync();
  expect((await tablet.readContent()).doneStitches).toEqual({ [project.id]: [0, 1] });
});

test('restoring a revision undoes later edits and keeps later additions', async () => {
  const { account, phone, project } = await shareProject();
  const revision = account.latestRevision;
  await phone.mark(project.id, [2, 3]);
  phone.dispatch(renameProject(project.id, 'Mistake'));
  await saveThread(phone);
  await phone.dispatch(restoreBackupRevision(revision));
  expect(phone.records.projects[project.id]).toMatchObject({ name: 'Robin', doneCount: 2 });
  expect(Object.keys(phone.records.threads)).toEqual(['dmc 310']);
});

test('the revision before a restore undoes the restore', async () => {
  const { account, phone, project } = await shareProject();
  await phone.mark(project.id, [2, 3]);
  await phone.dispatch(restoreBackupRevision(account.latestRevision));
  const [, previous] = await phone.dispatch(listBackupRevisions());
  await phone.dispatch(restoreBackupRevision(previous.revision));
  expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2, 3]);
});

test('restoring a revision keeps marks that cannot be backed up first', async () => {
  const { account, phone, project } = await shareProject();
  const revision = account.latestRevision;
  await phone.mark(project.id, [2]);
  await phone.sync();
  phone.services.billing.expirePlan();
  await phone.mark(project.id, [3]);
  await phone.dispatch(restoreBackupRevision(revision));
  expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 3]);
});

test('the oldest kept revision can be restored while changes are waiting', async () => {
  const { account, phone, project } = await shareProject();
  for (let count = 0; count < 29; count++) {
    phone.dispatch(renameProject(project.id, `Name ${count}`));
    await phone.sync();
  }
  await phone.mark(project.id, [2]);
  await phone.dispatch(restoreBackupRevision(account.revisions[29].revision));
  expect(phone.records.projects[project.id]).toMatchObject({ name: 'Robin', doneCount: 2 });
});

test('restoring a revision offline is refused and changes nothing', async () => {
  const { account, phone, project } = await shareProject();
  await phone.mark(project.id, [2]);
  phone.api.connection.failure = 'offline';
  await expect(phone.dispatch(restoreBackupRevision(account.latestRevision))).rejects.toMatchObject({
    code: 'offline',
  });
  expect(await phone.listDoneStitches(project.id)).toEqual([0, 1, 2]);
});
