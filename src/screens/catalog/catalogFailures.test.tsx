import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findCards,
  listCardTitles,
  openCatalog,
  openEntry,
  renderCachedCatalog,
  renderWithCatalog,
  restartInAirplaneMode,
  setAirplaneMode,
  typeSearch,
  waitForCardTitles,
} from '@dev/testing/renderCatalog';
import { buildCatalogEntries, buildCatalogEntry } from '@dev/testing/seedCatalog';

import { RETRY_INTERVAL_MS } from './queries/useAutomaticRetry';

const ENTRIES = ['Robin', 'Fox', 'Tulip'].map((title) => buildCatalogEntry(title));

describe('offline', () => {
  test('acceptance 11: airplane mode shows the cached catalog with a banner, and Download is disabled', async () => {
    const app = await renderCachedCatalog(ENTRIES);

    await restartInAirplaneMode(app);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    await openEntry(app, 'Robin');
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('shows the stored thumbnail of an entry that was never on screen', async () => {
    const app = await renderCachedCatalog([...buildCatalogEntries(100), buildCatalogEntry('Wren')]);
    expect(screen.queryByText('Wren')).not.toBeOnTheScreen();
    await restartInAirplaneMode(app);

    typeSearch('wren');

    await screen.findByText('Wren');
    const thumbnail = await screen.findByTestId('catalog-thumbnail', { includeHiddenElements: true });
    await waitFor(() => expect(JSON.stringify(thumbnail.props.source)).toContain('catalog-thumbnails/'));
  });

  test('counts a failed request as offline although the device reports a connection', async () => {
    const app = await renderCachedCatalog(ENTRIES);
    app.api.connection.failure = 'timeout';

    typeSearch('robin');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Robin']);
  });

  test('loads the catalog on reconnection after a first launch without a connection', async () => {
    const app = await renderWithCatalog(ENTRIES);
    await setAirplaneMode(app, true);
    await openCatalog(app);
    await screen.findByText('Connect to see free patterns');

    await setAirplaneMode(app, false);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  test('keeps the cached entries after the first page on reconnection', async () => {
    const app = await renderCachedCatalog(ENTRIES);
    await restartInAirplaneMode(app);
    await screen.findByText('You’re offline');
    app.api.server.catalog.pageSize = 1;
    const { listEntries } = app.api.catalog;
    jest
      .spyOn(app.api.catalog, 'listEntries')
      .mockImplementation((query) => (query.page === 1 ? listEntries(query) : new Promise(() => undefined)));

    await setAirplaneMode(app, false);
    await waitFor(() => expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen());

    expect(listCardTitles()).toEqual(['Robin', 'Fox', 'Tulip']);
  });

  test('removes the banner on reconnection', async () => {
    const app = await renderCachedCatalog(ENTRIES);
    await restartInAirplaneMode(app);
    await screen.findByText('You’re offline');

    await setAirplaneMode(app, false);

    await waitFor(() => expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen());
  });
});

describe('a server error', () => {
  async function renderFailedCatalog() {
    const app = await renderWithCatalog(ENTRIES);
    app.api.connection.failure = 'server_error';
    fireEvent.press(screen.getByRole('tab', { name: 'Patterns' }));
    await screen.findByText('The patterns didn’t load');
    app.api.connection.failure = null;
    return app;
  }

  test('is retried by the Try again button', async () => {
    const { user } = await renderFailedCatalog();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
    expect(await screen.findByRole('button', { name: 'Animals' })).toBeOnTheScreen();
  });

  test('is retried automatically after an interval', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await renderFailedCatalog();

    const retryTimers = setIntervalSpy.mock.calls.filter(([, delay]) => delay === RETRY_INTERVAL_MS);
    await act(async () => retryTimers.forEach(([callback]) => callback()));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  test('leaves the cached entries on screen, below a warning', async () => {
    const { api } = await renderCachedCatalog(ENTRIES);
    api.connection.failure = 'server_error';

    typeSearch('robin');

    expect(await screen.findByText('Couldn’t get the latest patterns.')).toBeOnTheScreen();
    expect(await findCards('Robin')).toHaveLength(1);
  });
});
