import { act, screen } from '@testing-library/react-native';

import { sessionExpired } from '@/store/account';
import { renderApp } from '@dev/testing/renderApp';
import { signInTestAccount } from '@dev/testing/signInTestAccount';
import { startSyncedDevice } from '@dev/testing/TestDevice';

async function renderExpiredSession() {
  const app = await renderApp();
  await act(async () => app.runtime.store.dispatch(sessionExpired()));
  return app;
}

test('shows a running restore in place of the empty state', async () => {
  const { api, runtime } = await renderApp();
  const oldDevice = await startSyncedDevice(api.server);
  await oldDevice.addProject('Robin');
  await oldDevice.sync();
  oldDevice.runtime.stop();
  let resumeDownload = () => {};
  const downloadGate = new Promise<void>((resolve) => (resumeDownload = resolve));
  api.connection.intercept = (operation, send) =>
    /file/i.test(operation) ? downloadGate.then(send) : send();

  await act(async () => void signInTestAccount(runtime, api));

  expect(await screen.findByText('0 of 1 project fetched from your backup.')).toBeOnTheScreen();
  expect(screen.queryByText('Import a pattern or browse free ones')).not.toBeOnTheScreen();
  await act(async () => resumeDownload());
  expect(await screen.findByRole('button', { name: /^Robin,/ })).toBeOnTheScreen();
});

test('offers to sign in again after the session has expired', async () => {
  const { user } = await renderExpiredSession();

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('hides the notice of an expired session when it is dismissed', async () => {
  const { user } = await renderExpiredSession();

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Backup has stopped')).not.toBeOnTheScreen();
});
