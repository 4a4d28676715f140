import { ApiError } from '@/api';
import { createEmptyRecords } from '@/domain/records';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { runDuringNext, shareProject, syncInOrder } from '@dev/testing/backupScenarios';
import { TEST_EMAIL } from '@dev/testing/signInTestAccount';
import { startGuestDevice, startSyncedDevice } from '@dev/testing/TestDevice';

import { deleteProject } from '../projects';
import { selectAccount, selectIsSessionExpired } from './selectors';
import { sessionExpiryDismissed } from './slice';
import { deleteAccount, requestSignInCode, setDisplayName, signOut, verifySignInCode } from './thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getAccount = (device) => selectAccount(device.runtime.store.getState());
const isSessionExpired = (device) => selectIsSessionExpired(device.runtime.store.getState());

async function createExpiredDevice() {
  const { server, account, phone } = await shareProject();
  server.revokeTokens(account);
  await phone.sync();
  return phone;
}

async function verifyMailedCode(device, email, confirmMerge) {
  await device.dispatch(requestSignInCode(email));
  return device.dispatch(verifySignInCode({ email, code: device.server.getMailedCode(email), confirmMerge }));
}

test('a sign-in survives a restart, with the token in the token store only', async () => {
  const { phone } = await shareProject();
  await phone.restart();
  expect(getAccount(phone).email).toBe(TEST_EMAIL);
  expect(phone.api.session.token).toBe(phone.services.tokenStore.token);
  expect([...phone.services.keyValueStore.entries.values()].join()).not.toContain(phone.api.session.token);
});

test('a wrong code leaves the user a guest', async () => {
  const device = await startGuestDevice(new MemoryServer());
  await device.dispatch(requestSignInCode(TEST_EMAIL));
  const verifying = device.dispatch(
    verifySignInCode({ email: TEST_EMAIL, code: '000000', confirmMerge: jest.fn() }),
  );
  await expect(verifying).rejects.toMatchObject({ code: 'code_wrong' });
  expect(getAccount(device)).toBeNull();
});

test('a 401 returns to guest mode and keeps local data', async () => {
  const { server, account, phone } = await shareProject();
  const content = await phone.readContent();
  server.revokeTokens(account);
  await phone.sync();
  expect(phone.status.kind).toBe('guest');
  expect(isSessionExpired(phone)).toBe(true);
  expect(phone.services.tokenStore.token).toBeNull();
  expect(await phone.readContent()).toEqual(content);
});

test('an expired session is still reported after a restart', async () => {
  const phone = await createExpiredDevice();
  await phone.restart();
  expect(isSessionExpired(phone)).toBe(true);
});

test.each([
  ['a dismissal', (phone) => phone.dispatch(sessionExpiryDismissed())],
  ['a sign-in', (phone) => phone.signIn()],
])('an expired session is not reported after %s and a restart', async (_description, endNotice) => {
  const phone = await createExpiredDevice();
  await phone.restart();
  await endNotice(phone);
  await phone.runtime.storage.writeQueue.flush();
  await phone.restart();
  expect(isSessionExpired(phone)).toBe(false);
});

test('a locked keychain is not a sign-out', async () => {
  const { phone } = await shareProject();
  await phone.restart(() => (phone.services.tokenStore.isLocked = true));
  expect(await phone.services.backgroundTasks.runBackupTask()).toBe(false);
  phone.services.tokenStore.isLocked = false;
  expect(await phone.services.backgroundTasks.runBackupTask()).toBe(true);
});

test('a token that outlived a reinstall does not sign in', async () => {
  const { phone } = await shareProject();
  await phone.restart(() => phone.services.keyValueStore.entries.clear());
  expect([getAccount(phone), phone.api.session.token]).toEqual([null, null]);
});

test('signing out revokes the token', async () => {
  const { server, phone } = await shareProject();
  const { token } = phone.api.session;
  await phone.dispatch(signOut());
  expect(() => server.authenticate(token)).toThrow(ApiError);
});

test('signing out works offline', async () => {
  const { phone } = await shareProject();
  phone.api.connection.failure = 'offline';
  await phone.dispatch(signOut());
  await phone.restart();
  expect([getAccount(phone), phone.services.tokenStore.token]).toEqual([null, null]);
});

test('unmarks and deletions made while signed out sync after the next sign-in', async () => {
  const { phone, tablet, project } = await shareProject();
  const tulips = await phone.addProject('Tulips');
  await syncInOrder(phone, tablet);
  await phone.dispatch(signOut());
  await phone.unmark(project.id, [0]);
  await phone.dispatch(deleteProject(tulips.id));
  await phone.signIn();
  await tablet.sync();
  expect((await tablet.readContent()).doneStitches).toEqual({ [project.id]: [1] });
});

test('signing in to the same account again asks nothing', async () => {
  const { phone } = await shareProject();
  await phone.dispatch(signOut());
  const confirmMerge = jest.fn();
  expect(await verifyMailedCode(phone, ' Stitcher@Example.com ', confirmMerge)).toBe('signed-in');
  expect(confirmMerge).not.toHaveBeenCalled();
});

test('declining the merge into another account uploads nothing', async () => {
  const { server, phone } = await shareProject();
  await phone.dispatch(signOut());
  const confirmMerge = jest.fn(async () => false);
  expect(await verifyMailedCode(phone, 'other@example.com', confirmMerge)).toBe('cancelled');
  await phone.sync();
  expect(confirmMerge).toHaveBeenCalledWith(TEST_EMAIL);
  expect([getAccount(phone), server.findAccount('other@example.com').latestRevision]).toEqual([null, 0]);
});

test('accepting the merge uploads the device data to the other account', async () => {
  const { server, phone } = await shareProject();
  await phone.dispatch(signOut());
  phone.services.billing.grantPlan('monthly');
  await phone.signIn('other@example.com');
  expect(server.findAccount('other@example.com').revisions).toMatchObject([{ projectCount: 1 }]);
});

test('a sign-out stops the sync in flight', async () => {
  const { account, phone, project } = await shareProject();
  const revision = account.latestRevision;
  await phone.mark(project.id, [2]);
  runDuringNext(phone, 'getRecords', () => phone.dispatch(signOut()));
  expect(await phone.sync()).toBe('aborted');
  expect(account.latestRevision).toBe(revision);
});

test('a display name reaches another device at its next launch', async () => {
  const { phone, tablet } = await shareProject();
  await phone.dispatch(setDisplayName('  Stitcher '));
  await tablet.restart();
  await tablet.sync();
  expect([phone, tablet].map((device) => getAccount(device).displayName)).toEqual(['Stitcher', 'Stitcher']);
});

test('deleting the account keeps the data of the device', async () => {
  const { server, phone } = await shareProject();
  const content = await phone.readContent();
  await phone.dispatch(deleteAccount({ shouldEraseDevice: false }));
  expect([server.findAccount(TEST_EMAIL), getAccount(phone)]).toEqual([undefined, null]);
  expect(await phone.readContent()).toEqual(content);
});

test('deleting the account with erase leaves no record, file or address on the device', async () => {
  const { phone } = await shareProject();
  await phone.restart(() =>
    phone.services.keyValueStore.entries.set('records/threads/dmc 310', 'Damaged note'),
  );
  await phone.dispatch(deleteAccount({ shouldEraseDevice: true }));
  await phone.restart();
  expect(phone.records).toEqual(createEmptyRecords());
  expect(phone.services.files.entries.size).toBe(0);
  expect([...phone.services.keyValueStore.entries].join()).not.toMatch(/Robin|Damaged note|example\.com/);
});

test('deleting the account with erase removes the cached export', async () => {
  const { phone } = await shareProject();
  await phone.services.sharing.shareFile({ name: 'Backup.zip', mimeType: 'application/zip', chunks: [] });
  await phone.dispatch(deleteAccount({ shouldEraseDevice: true }));
  expect(phone.services.sharing.sharedFiles).toEqual([]);
});

test('a failed account deletion erases nothing', async () => {
  const { phone, project } = await shareProject();
  phone.api.connection.failure = 'offline';
  await expect(phone.dispatch(deleteAccount({ shouldEraseDevice: true }))).rejects.toMatchObject({
    code: 'offline',
  });
  expect(getAccount(phone)).not.toBeNull();
  expect(await phone.listDoneStitches(project.id)).toEqual([0, 1]);
});

test('the data kept from a deleted account joins another account only after confirmation', async () => {
  const { phone } = await shareProject();
  await phone.dispatch(deleteAccount({ shouldEraseDevice: false }));
  expect(await verifyMailedCode(phone, 'other@example.com', async () => false)).toBe('cancelled');
});

test('a device whose account was deleted elsewhere backs up everything to the next account', async () => {
  const { server, phone, tablet, project } = await shareProject();
  await phone.dispatch(deleteAccount({ shouldEraseDevice: true }));
  await tablet.sync();
  await tablet.signIn();
  const newPhone = await startSyncedDevice(server);
  expect(await newPhone.listDoneStitches(project.id)).toEqual([0, 1]);
});

test('an erase during a download leaves no record or file', async () => {
  const { phone, tablet } = await shareProject();
  await tablet.addProject('Tulips');
  await tablet.sync();
  let erasing;
  runDuringNext(phone, 'getFile', () => {
    erasing = phone.dispatch(deleteAccount({ shouldEraseDevice: true }));
  });
  await phone.sync();
  await erasing;
  expect([phone.records, phone.services.files.entries.size]).toEqual([createEmptyRecords(), 0]);
});
