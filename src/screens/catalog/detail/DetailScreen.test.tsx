import { screen, waitFor } from '@testing-library/react-native';

import { FREE_PATTERN_COUNT } from '@/constants/limits';
import { selectPatterns } from '@/store/records';
import { updateSettings } from '@/store/settings';
import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import type { RenderedApp } from '@dev/testing/renderApp';
import {
  findCards,
  holdRequests,
  openCatalog,
  openEntry,
  renderWithCatalog,
  restartInAirplaneMode,
  setAirplaneMode,
} from '@dev/testing/renderCatalog';
import { buildCatalogEntry } from '@dev/testing/seedCatalog';

const ROBIN = buildCatalogEntry('Robin');

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function listSourceCatalogIds({ runtime }: RenderedApp) {
  return selectPatterns(runtime.store.getState()).map((pattern) => pattern.sourceCatalogId);
}

async function renderDetail(seed?: Parameters<typeof renderWithCatalog>[1]) {
  const app = await renderWithCatalog([ROBIN, buildCatalogEntry('Fox')], seed);
  await openCatalog(app);
  await openEntry(app, 'Robin');
  await screen.findByText('DMC 310');
  return app;
}

describe('content', () => {
  test('shows the size on 14-count in the user’s unit', async () => {
    await renderDetail(async (runtime) => runtime.store.dispatch(updateSettings({ unit: 'cm' })));

    expect(screen.getByText('12.7 × 10.16 cm')).toBeOnTheScreen();
  });

  test('counts a thread as owned once it is added from the list', async () => {
    const { user } = await renderDetail();

    await user.press(screen.getByText('DMC 310'));
    await user.press(await findButton('Save'));

    expect(await screen.findByText('You have 1 of 2')).toBeOnTheScreen();
  });
});

describe('a withdrawn entry', () => {
  async function openWithdrawnEntry() {
    const app = await renderWithCatalog([ROBIN]);
    await openCatalog(app);
    await findCards('Robin');
    app.api.server.catalog.withdrawEntry('robin');
    await openEntry(app, 'Robin');
    await screen.findByText('This pattern is no longer available');
    return app;
  }

  test('offers no download', async () => {
    await openWithdrawnEntry();

    expect(screen.queryByRole('button', { name: 'Download' })).not.toBeOnTheScreen();
  });

  test('is gone from the list after going back', async () => {
    const { user } = await openWithdrawnEntry();

    await user.press(await findButton('Back to patterns'));

    expect(await screen.findByText('No patterns here yet')).toBeOnTheScreen();
  });
});

describe('downloading', () => {
  test('imports the pattern and opens the viewer', async () => {
    const app = await renderDetail();

    await app.user.press(await findButton('Download'));

    expect(await screen.findByTestId('chart')).toBeOnTheScreen();
    expect(listSourceCatalogIds(app)).toEqual(['robin']);
  });

  test('shows the progress that the request reports', async () => {
    const app = await renderDetail();
    jest.spyOn(app.api.catalog, 'downloadFile').mockImplementation((_entry, options) => {
      options?.onProgress?.(0.4);
      return new Promise(() => undefined);
    });

    await app.user.press(await findButton('Download'));

    expect(await screen.findByText('Downloading… 40%')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('imports nothing after %s', async (buttonName) => {
    const app = await renderDetail();
    const releaseRequests = holdRequests(app, 'downloadFile');
    await app.user.press(await findButton('Download'));
    await screen.findByLabelText('Download progress');

    await app.user.press(await findButton(buttonName));
    await releaseRequests();

    await waitFor(() => expect(screen.queryByLabelText('Download progress')).not.toBeOnTheScreen());
    expect(screen.queryByText('Download failed')).not.toBeOnTheScreen();
    expect(listSourceCatalogIds(app)).toEqual([]);
  });

  test('imports nothing from a truncated file', async () => {
    const app = await renderDetail();
    app.api.connection.intercept = async (operation, send) =>
      operation === 'downloadFile' ? ((await send()) as Uint8Array).slice(0, -1) : send();

    await app.user.press(await findButton('Download'));

    expect(await screen.findByText(/arrived incomplete or damaged/)).toBeOnTheScreen();
    expect(listSourceCatalogIds(app)).toEqual([]);
  });

  test('succeeds on Retry after the connection dropped', async () => {
    const app = await renderDetail();
    app.api.connection.failure = 'offline';
    await app.user.press(await findButton('Download'));
    const retryButton = await findButton('Retry');
    app.api.connection.failure = null;

    await app.user.press(retryButton);

    await waitFor(() => expect(listSourceCatalogIds(app)).toEqual(['robin']));
  });

  test('shows the Paywall when the free plan is full', async () => {
    const app = await renderDetail(async (runtime) => {
      for (let index = 0; index < FREE_PATTERN_COUNT; index++)
        await seedProject(runtime, buildChart(['a'.repeat(index + 1)]));
    });

    await app.user.press(await findButton('Download'));

    expect(await screen.findByText('Stitch without limits')).toBeOnTheScreen();
  });

  test('is replaced by Open for a downloaded pattern, also offline', async () => {
    const app = await renderDetail((runtime) =>
      seedProject(runtime, buildChart(['ab']), { sourceCatalogId: 'robin' }),
    );
    await setAirplaneMode(app, true);

    await app.user.press(await findButton('Open'));

    expect(await screen.findByTestId('chart')).toBeOnTheScreen();
  });
});

describe('offline after a restart', () => {
  async function openEntryOffline(title: string) {
    const app = await renderDetail();
    await restartInAirplaneMode(app);
    await openEntry(app, title);
    return app;
  }

  test('shows the threads of an entry that was opened before', async () => {
    await openEntryOffline('Robin');

    expect(await screen.findByText('DMC 310')).toBeOnTheScreen();
  });

  test('shows the size but no threads of an entry that was never opened', async () => {
    await openEntryOffline('Fox');

    expect(screen.getByText('70 × 56 stitches')).toBeOnTheScreen();
    expect(screen.getByText('The thread list appears when you’re online')).toBeOnTheScreen();
  });

  test('enables Download on reconnection', async () => {
    const app = await openEntryOffline('Fox');

    await setAirplaneMode(app, false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled());
  });
});
