import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  findCards,
  holdRequests,
  listCardTitles,
  openCatalog,
  renderCachedCatalog,
  renderWithCatalog,
  typeSearch,
  waitForCardTitles,
} from '@dev/testing/renderCatalog';
import { buildCatalogEntries, buildCatalogEntry, seedCatalog } from '@dev/testing/seedCatalog';

const FLOWERS = { id: 'flowers', title: 'Flowers' };
const ENTRIES = [
  buildCatalogEntry('Robin', { tags: ['bird'] }),
  buildCatalogEntry('Fox', { format: 'xsd' }),
  buildCatalogEntry('Tulip', { collection: FLOWERS }),
];

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('browsing', () => {
  test('shows a skeleton until the first page arrives', async () => {
    const app = await renderWithCatalog(ENTRIES);
    const releaseRequests = holdRequests(app, 'listEntries');
    await openCatalog(app);
    expect(screen.getByLabelText('Loading patterns')).toBeOnTheScreen();

    await releaseRequests();

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  test('filters by the selected collection', async () => {
    const { user } = await renderCachedCatalog(ENTRIES);

    await user.press(getButton('Flowers'));

    await waitForCardTitles(['Tulip']);
  });

  test('filters by the selected format', async () => {
    const { user } = await renderCachedCatalog(ENTRIES);

    await user.press(getButton('Format'));
    await user.press(await screen.findByRole('button', { name: 'XSD' }));

    await waitForCardTitles(['Fox']);
  });

  test('opens a collection from its See all button', async () => {
    const { user } = await renderCachedCatalog([...ENTRIES, ...buildCatalogEntries(8)]);

    await user.press(getButton('See all: Flowers'));

    await waitForCardTitles(['Tulip']);
  });

  test('lists the beginner patterns from the See all button of the easy row', async () => {
    const heart = buildCatalogEntry('Heart', { difficulty: 'beginner' });
    const { user } = await renderCachedCatalog([heart, ...buildCatalogEntries(8)]);

    await user.press(await screen.findByRole('button', { name: 'See all: Easy first projects' }));

    await waitForCardTitles(['Heart']);
  });

  test('loads further pages at the end of the list', async () => {
    const app = await renderWithCatalog(ENTRIES);
    app.api.server.catalog.pageSize = 1;
    // Without collections there is no snapshot, so every entry must come from the list's own pages.
    holdRequests(app, 'listCollections');

    await openCatalog(app);

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });

  test('says so when the catalog is empty', async () => {
    await openCatalog(await renderWithCatalog([]));

    expect(await screen.findByText('No patterns here yet')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  function getRefreshControl() {
    return screen.UNSAFE_getByType(RefreshControl);
  }

  function pullToRefresh() {
    return act(async () => {
      fireEvent(getRefreshControl(), 'refresh');
    });
  }

  function waitForIndicatorToStop() {
    return waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  }

  test('shows added and withdrawn entries', async () => {
    const { api } = await renderCachedCatalog(ENTRIES);
    api.server.catalog.withdrawEntry('fox');
    seedCatalog(api, [buildCatalogEntry('Wren')]);

    await pullToRefresh();

    await waitForCardTitles(['Robin', 'Tulip', 'Wren']);
  });

  test('shows its indicator until the reply arrives', async () => {
    const releaseRequests = holdRequests(await renderCachedCatalog(ENTRIES), 'listEntries');

    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);
    await releaseRequests();

    await waitForIndicatorToStop();
  });

  test('is followed by the next page if the end of the list was reached meanwhile', async () => {
    const app = await renderWithCatalog(buildCatalogEntries(121));
    app.api.server.catalog.pageSize = 120;
    // Without a snapshot, only the list requests the second page.
    jest.spyOn(app.api.catalog, 'listCollections').mockReturnValue(new Promise(() => undefined));
    await openCatalog(app);
    await findCards('Pattern 1');
    const listEntries = jest.spyOn(app.api.catalog, 'listEntries');
    const releaseRequests = holdRequests(app, 'listEntries');
    await pullToRefresh();

    await app.user.scrollTo(screen.getByTestId('catalog-list'), { y: 3000 });
    await releaseRequests();

    await waitFor(() => expect(listEntries.mock.calls.map(([query]) => query.page)).toEqual([1, 2]));
  });

  test('keeps the entries when it fails', async () => {
    const { api } = await renderCachedCatalog(ENTRIES);
    api.connection.failure = 'offline';

    await pullToRefresh();
    await waitForIndicatorToStop();
    await screen.findByText('You’re offline');

    expect(listCardTitles()).toEqual(['Robin', 'Fox', 'Tulip']);
  });
});

describe('search', () => {
  test('sends one request for a word that is typed without a pause', async () => {
    const { api } = await renderCachedCatalog(ENTRIES);
    const listEntries = jest.spyOn(api.catalog, 'listEntries');

    ['b', 'bi', 'bir', 'bird'].forEach(typeSearch);

    await waitForCardTitles(['Robin']);
    expect(listEntries.mock.calls.map(([query]) => query.q)).toEqual(['bird']);
  });

  test('finds an entry that is not cached', async () => {
    const { api } = await renderCachedCatalog(ENTRIES);
    seedCatalog(api, [buildCatalogEntry('Wren')]);

    typeSearch('wren');

    await waitForCardTitles(['Wren']);
  });

  test('returns from no matches to the whole catalog', async () => {
    const { user } = await renderCachedCatalog(ENTRIES);
    typeSearch('zebra');

    await user.press(await screen.findByRole('button', { name: 'Show all patterns' }));

    await waitForCardTitles(['Robin', 'Fox', 'Tulip']);
  });
});
