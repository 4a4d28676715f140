import { act, screen, waitFor } from '@testing-library/react-native';

import { updateProject } from '@/store/records';
import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';

function findThumbnail() {
  return screen.findByTestId('project-thumbnail', { includeHiddenElements: true });
}

function listThumbnailPaths({ services }: RenderedApp) {
  return [...services.files.entries.keys()].filter((path) => path.includes('/thumbnail-'));
}

function changeProgress({ runtime: { store } }: RenderedApp) {
  const [projectId] = Object.keys(store.getState().records.projects);
  return act(async () => store.dispatch(updateProject(projectId, { doneCount: 1, lastStitchedAt: 5 })));
}

async function renderThumbnail(rows = ['ab']) {
  const app = await renderApp({ seed: (runtime) => seedProject(runtime, buildChart(rows)) });
  await findThumbnail();
  return app;
}

test.each([
  [['ab', 'ba'], 'cover'],
  [['a.', '.a'], 'contain'],
])('the thumbnail of %j has contentFit=%s', async (rows, contentFit) => {
  await renderThumbnail(rows);

  expect(await findThumbnail()).toHaveProp('contentFit', contentFit);
});

test('shows a stored thumbnail without reading the chart or the mask', async () => {
  const app = await renderThumbnail();
  app.services.files.readPaths.length = 0;

  await app.restart();
  await findThumbnail();

  expect(app.services.files.readPaths).toEqual([]);
});

test('replaces the thumbnail file when the progress changes', async () => {
  const app = await renderThumbnail();

  await changeProgress(app);

  await waitFor(() => expect(listThumbnailPaths(app)).toEqual([expect.stringContaining('-1-5_')]));
});

test('redraws a thumbnail only once its screen is focused again', async () => {
  const app = await renderThumbnail();
  await app.user.press(screen.getByRole('tab', { name: 'More' }));

  const listDirectory = jest.spyOn(app.services.files, 'list');

  await changeProgress(app);
  expect(listDirectory).not.toHaveBeenCalled();
  await app.user.press(screen.getByRole('tab', { name: 'Projects' }));

  await waitFor(() => expect(listThumbnailPaths(app)).toEqual([expect.stringContaining('-1-5_')]));
});

test('redraws a thumbnail whose file cannot be decoded', async () => {
  const app = await renderThumbnail();
  const [path] = listThumbnailPaths(app);
  const imageBytes = app.services.files.entries.get(path);
  app.services.files.entries.set(path, new Uint8Array(3));
  const image = await findThumbnail();

  await act(async () => image.props.onError({ nativeEvent: { error: 'truncated' } }));

  await waitFor(() => expect(app.services.files.entries.get(path)).toEqual(imageBytes));
});
