import { act, screen } from '@testing-library/react-native';

import { deleteProject } from '@/store/projects';
import { buildChart } from '@dev/charts';
import { createExternalFile, seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';
import { signInTestAccount } from '@dev/testing/signInTestAccount';

function listProjects({ runtime }) {
  return Object.values(runtime.store.getState().records.projects);
}

async function openMore({ isSignedIn = true, isPremium = true } = {}) {
  const app = await renderApp({
    async seed(runtime, services) {
      if (isPremium) services.billing.grantPlan('yearly');
      await seedProject(runtime, buildChart(['aa']), { name: 'Robin', doneCount: 1 });
    },
  });
  if (isSignedIn) await act(() => signInTestAccount(app.runtime, app.api));
  await app.user.press(screen.getByRole('tab', { name: 'More' }));
  return app;
}

async function deleteRobin(app) {
  await act(() => app.runtime.store.dispatch(deleteProject(listProjects(app)[0].id)));
}

test('a subscriber sees that everything is backed up', async () => {
  await openMore();
  expect(await screen.findByText('1 project · just now')).toBeOnTheScreen();
});

test('a change shows as waiting until it is uploaded', async () => {
  await deleteRobin(await openMore());
  expect(screen.getByText('Waiting to back up')).toBeOnTheScreen();
});

test('losing the connection shows as offline', async () => {
  const { services } = await openMore();
  await act(async () => services.network.setOnline(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a lapse shows as paused', async () => {
  const { services } = await openMore();
  await act(async () => services.billing.expirePlan());
  expect(screen.getByText('Backup is paused')).toBeOnTheScreen();
});

test('a server fault shows as failed', async () => {
  const { api, runtime } = await openMore();
  api.connection.failure = 'service_unavailable';
  await act(() => runtime.backup.requestSync());
  expect(screen.getByText('Backup didn’t finish')).toBeOnTheScreen();
});

test('backing up without Premium completes after a purchase', async () => {
  const { user } = await openMore({ isPremium: false });
  await user.press(screen.getByRole('button', { name: /Cloud backup is off/ }));
  await user.press(screen.getByRole('button', { name: 'Back up with Premium' }));
  await user.press(await screen.findByRole('button', { name: /^Buy for/ }));
  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('an earlier version brings back a deleted project', async () => {
  const app = await openMore();
  await deleteRobin(app);
  await act(() => app.runtime.backup.requestSync());
  await app.user.press(screen.getByRole('button', { name: /Everything is backed up/ }));
  await app.user.press(screen.getByRole('button', { name: /Earlier versions/ }));
  await app.user.press(await screen.findByRole('button', { name: /Version 1 · 1 project/ }));
  await app.user.press(screen.getByRole('button', { name: 'Restore this version' }));
  await screen.findByText('That version is restored');
  expect(listProjects(app)).toMatchObject([{ name: 'Robin', doneCount: 1 }]);
});

test('a guest restores a deleted project from an exported file', async () => {
  const app = await openMore({ isSignedIn: false, isPremium: false });
  await app.user.press(screen.getByRole('button', { name: /Export backup/ }));
  await app.user.press(screen.getByRole('button', { name: 'Export backup' }));
  await screen.findByRole('button', { name: 'Restore from a file', disabled: false });
  await deleteRobin(app);
  const [{ name, bytes }] = app.services.sharing.sharedFiles;
  app.services.externalFiles.nextPick = createExternalFile(name, bytes);
  await app.user.press(screen.getByRole('button', { name: 'Restore from a file' }));
  await screen.findByText('Backup restored');
  expect(listProjects(app)).toMatchObject([{ name: 'Robin', doneCount: 1 }]);
});

test('a file that is not a backup is refused with the cause', async () => {
  const { services, user } = await openMore({ isSignedIn: false });
  await user.press(screen.getByRole('button', { name: /Export backup/ }));
  services.externalFiles.nextPick = createExternalFile('notes.zip', 'plain text');
  await user.press(screen.getByRole('button', { name: 'Restore from a file' }));
  expect(await screen.findByText(/This is not a Crosslet backup/)).toBeOnTheScreen();
});
