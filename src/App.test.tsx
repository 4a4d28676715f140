import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/store/settings';
import { buildChart } from '@dev/charts';
import { createTestServices, seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';

const SAVE_FAILURE_TEXT = 'Your latest changes are not saved yet';

async function renderWithDamagedProject() {
  return renderApp({
    async seed(runtime, services) {
      const project = await seedProject(runtime, buildChart(['a']));
      await runtime.storage.writeQueue.flush();
      services.keyValueStore.entries.set(`records/projects/${project.id}`, '{"version":1,"value":{}}');
    },
  });
}

test('a failed save is shown until a retry succeeds', async () => {
  const { services, runtime } = await renderApp();
  services.disk.isFull = true;
  await act(async () => runtime.store.dispatch(updateSettings({ unit: 'cm' })));
  expect(await screen.findByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();
  services.disk.isFull = false;
  await act(() => runtime.storage.writeQueue.flush());
  expect(screen.queryByText(SAVE_FAILURE_TEXT)).not.toBeOnTheScreen();
});

test('a record that fails validation is reported', async () => {
  await renderWithDamagedProject();
  expect(await screen.findByText('1 saved item could not be read')).toBeOnTheScreen();
});

test('damage that the user has acknowledged is not reported at the next launch', async () => {
  const app = await renderWithDamagedProject();
  await app.user.press(await screen.findByRole('button', { name: 'OK' }));
  await app.restart();
  expect(screen.queryByText('1 saved item could not be read')).not.toBeOnTheScreen();
});

test('the files of a damaged record are kept', async () => {
  const { services } = await renderWithDamagedProject();
  expect(await services.files.list('projects')).toHaveLength(1);
});

test('unreadable storage offers a retry that opens the app', async () => {
  const services = createTestServices();
  services.disk.isReadable = false;
  const { user } = await renderApp({ services });
  services.disk.isReadable = true;
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});
