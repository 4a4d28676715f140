import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RenderedApp } from '@dev/testing/renderApp';
import {
  findCards,
  holdRequests,
  openCatalog,
  openEntry,
  renderWithCatalog,
  setAirplaneMode,
} from '@dev/testing/renderCatalog';
import { buildCatalogEntries, buildCatalogEntry, seedCatalog } from '@dev/testing/seedCatalog';

import { RETRY_INTERVAL_MS } from './queries/useRecovery';

const FLOWERS = { id: 'flowers', title: 'Flowers' };
const ENTRIES = [
  buildCatalogEntry('Robin', { tags: ['bird'] }),
  buildCatalogEntry('Fox', { format: 'xsd' }),
  buildCatalogEntry('Tulip', { collection: FLOWERS }),
];

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function listCardTitles() {
  return screen
    .queryAllByRole('button', { name: /, \d+ × / })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

function waitForCardTitles(expectedTitles: string[]) {
  return waitFor(() => expect(listCardTitles().sort()).toEqual([...expectedTitles].sort()));
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search free patterns'), text);
}

/** Opens the tab and waits until the snapshot and its thumbnails are stored. */
async function renderCachedCatalog(entries = ENTRIES) {
  const app = await renderWithCatalog(entries);
  await openCatalog(app);
  await waitFor(() => expect(app.services.files.entries.size).toBe(entries.length));
  await screen.findByLabelText('Animals');
  return app;
}

async function restartInAirplaneMode(app: RenderedApp) {
  await setAirplaneMode(app, true);
  await app.restart();
  await act(async () => app.services.appState.setForeground(true));
  await openCatalog(app);
}

describe('browsing', () => {
  it('shows a skeleton until the first page arrives', async () => {
    const app = await renderWithCatalog(ENTRIES);
    const releaseRequests = holdRequests(app, 'listEntries');
    await openCatalog(app);
    expect(screen.getByLabelText('Loading patterns')).toBeOnTheScreen();

    await releaseRequests();

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  it('filters by the selected collection', async () => {
    const { user } = await renderCachedCatalog();

    await user.press(getButton('Flowers'));

    await waitForCardTitles(['Tulip']);
  });

  it('filters by the selected format', async () => {
    const { user } = await renderCachedCatalog();

    await user.press(getButton('Format'));
    await user.press(await screen.findByRole('button', { name: 'XSD' }));

    await waitForCardTitles(['Fox']);
  });

  it('opens a collection from its See all button', async () => {
    const { user } = await renderCachedCatalog([...ENTRIES, ...buildCatalogEntries(8)]);

    await user.press(getButton('See all: Flowers'));

    await waitForCardTitles(['Tulip']);
  });

  it('lists the beginner patterns from the See all button of the easy row', async () => {
    const heart = buildCatalogEntry('Heart', { difficulty: 'beginner' });
    const { user } = await renderCachedCatalog([heart, ...buildCatalogEntries(8)]);

    await user.press(await screen.findByRole('button', { name: 'See all: Easy first projects' }));

    await waitForCardTitles(['Heart']);
  });

  it('loads further pages at the end of the list', async () => {
    const app = await renderWithCatalog(ENTRIES);
    app.api.server.catalog.pageSize = 1;
    // Without collections there is no snapshot, so every entry must come from the list's own pages.
    holdRequests(app, 'listCollections');

    await openCatalog(app);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  it('shows added and withdrawn entries after a pull to refresh', async () => {
    const { api } = await renderCachedCatalog();
    api.server.catalog.withdrawEntry('fox');
    seedCatalog(api, [buildCatalogEntry('Wren')]);

    await act(() => screen.getByTestId('catalog-list').props.refreshControl.props.onRefresh());

    await waitForCardTitles(['Robin', 'Tulip', 'Wren']);
  });

  it('says so when the catalog is empty', async () => {
    await openCatalog(await renderWithCatalog([]));

    expect(await screen.findByText('No patterns here yet')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends one request for a word that is typed without a pause', async () => {
    const { api } = await renderCachedCatalog();
    const listEntries = jest.spyOn(api.catalog, 'listEntries');

    ['b', 'bi', 'bir', 'bird'].forEach(typeSearch);

    await waitForCardTitles(['Robin']);
    expect(listEntries.mock.calls.map(([query]) => query.q)).toEqual(['bird']);
  });

  it('finds an entry that is not cached', async () => {
    const { api } = await renderCachedCatalog();
    seedCatalog(api, [buildCatalogEntry('Wren')]);

    typeSearch('wren');

    await waitForCardTitles(['Wren']);
  });

  it('returns from no matches to the whole catalog', async () => {
    const { user } = await renderCachedCatalog();
    typeSearch('zebra');

    await user.press(await screen.findByRole('button', { name: 'Show all patterns' }));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });
});

describe('offline', () => {
  it('acceptance 11: airplane mode shows the cached catalog with a banner, and Download is disabled', async () => {
    const app = await renderCachedCatalog();

    await restartInAirplaneMode(app);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    await openEntry(app, 'Robin');
    expect(getButton('Download')).toBeDisabled();
  });

  it('shows the stored thumbnail of an entry that was never on screen', async () => {
    const app = await renderCachedCatalog([...buildCatalogEntries(100), buildCatalogEntry('Wren')]);
    expect(screen.queryByText('Wren')).not.toBeOnTheScreen();
    await restartInAirplaneMode(app);

    typeSearch('wren');

    await screen.findByText('Wren');
    const thumbnail = await screen.findByTestId('catalog-thumbnail', { includeHiddenElements: true });
    await waitFor(() => expect(JSON.stringify(thumbnail.props.source)).toContain('catalog-thumbnails/'));
  });

  it('counts a failed request as offline although the device reports a connection', async () => {
    const app = await renderCachedCatalog();
    app.api.connection.failure = 'timeout';

    typeSearch('robin');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Robin']);
  });

  it('loads the catalog on reconnection after a first launch without a connection', async () => {
    const app = await renderWithCatalog(ENTRIES);
    await setAirplaneMode(app, true);
    await openCatalog(app);
    await screen.findByText('Connect to see free patterns');

    await setAirplaneMode(app, false);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  it('removes the banner on reconnection', async () => {
    const app = await renderCachedCatalog();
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

  it('is retried by the Try again button', async () => {
    const { user } = await renderFailedCatalog();

    await user.press(getButton('Try again'));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
    expect(await screen.findByRole('button', { name: 'Flowers' })).toBeOnTheScreen();
  });

  it('is retried automatically after an interval', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await renderFailedCatalog();

    const retryTimers = setIntervalSpy.mock.calls.filter(([, delay]) => delay === RETRY_INTERVAL_MS);
    await act(async () => retryTimers.forEach(([callback]) => callback()));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  it('leaves the cached entries on screen, below a warning', async () => {
    const { api } = await renderCachedCatalog();
    api.connection.failure = 'server_error';

    typeSearch('robin');

    expect(await screen.findByText('Couldn’t get the latest patterns.')).toBeOnTheScreen();
    expect(await findCards('Robin')).toHaveLength(1);
  });
});
