import { ApiError, type CatalogEntryDetail } from '@/api';
import { createRuntime } from '@/runtime';
import { createTestServices } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';
import { buildCatalogEntries, buildCatalogEntry, seedCatalog } from '@dev/testing/seedCatalog';

import {
  cacheThumbnails,
  downloadEntryFile,
  DownloadMismatchError,
  fetchDetail,
  findCachedThumbnailUri,
  MAX_CACHED_PAGE_COUNT,
  readCachedDetail,
  readCachedSnapshot,
  refreshSnapshot,
} from '.';

const FILE_BYTES = Uint8Array.of(1, 2, 3);

function setUpCatalog(entries: CatalogEntryDetail[] = []) {
  const api = createTestApi();
  const services = createTestServices();
  seedCatalog(api, entries, FILE_BYTES);
  return { api, services, dispatch: createRuntime(services, api).store.dispatch };
}

describe('the snapshot', () => {
  test('holds only the first pages of a large catalog', async () => {
    const { api, dispatch } = setUpCatalog(buildCatalogEntries(1000));

    await dispatch(refreshSnapshot());

    const snapshot = await dispatch(readCachedSnapshot());
    expect(snapshot?.entries).toHaveLength(MAX_CACHED_PAGE_COUNT * api.server.catalog.pageSize);
  });

  test('stays as it was when a later page fails', async () => {
    const { api, dispatch } = setUpCatalog(buildCatalogEntries(2));
    const previousSnapshot = await dispatch(refreshSnapshot());
    seedCatalog(api, buildCatalogEntries(30));
    api.connection.intercept = async (operation, send) => {
      const reply = await send();
      if (operation === 'listEntries') api.connection.failure = 'offline';
      return reply;
    };

    await expect(dispatch(refreshSnapshot())).rejects.toThrow(ApiError);

    expect(await dispatch(readCachedSnapshot())).toEqual(previousSnapshot);
  });

  test('omits an entry whose text is too long to store', async () => {
    const longEntry = buildCatalogEntry('Long', { description: 'a'.repeat(3_000_000) });
    const { dispatch } = setUpCatalog([longEntry, buildCatalogEntry('Robin')]);

    const { entries } = await dispatch(refreshSnapshot());

    expect(entries.map((entry) => entry.id)).toEqual(['robin']);
  });

  test('counts as missing when the stored value is invalid', async () => {
    const { services, dispatch } = setUpCatalog();
    services.keyValueStore.entries.set('catalog/snapshot', '{"version":1,"value":{"entries":[{}]}}');

    expect(await dispatch(readCachedSnapshot())).toBeNull();
  });
});

test('evicts the least recently fetched detail when the cache is full', async () => {
  const description = 'a'.repeat(100_000);
  const { dispatch } = setUpCatalog(
    ['a', 'b', 'c'].map((title) => buildCatalogEntry(title, { description })),
  );

  for (const id of ['a', 'b', 'a', 'c']) await dispatch(fetchDetail(id));

  const details = await Promise.all(['a', 'b', 'c'].map((id) => dispatch(readCachedDetail(id))));
  expect(details.map((detail) => detail?.id)).toEqual(['a', undefined, 'c']);
});

describe('thumbnails', () => {
  test('are downloaded once', async () => {
    const { api, dispatch } = setUpCatalog();

    await dispatch(cacheThumbnails(['/robin']));
    await dispatch(cacheThumbnails(['/robin']));

    expect(api.connection.operations).toEqual(['downloadThumbnail']);
  });

  test('are stored under a name that contains nothing of their URL', async () => {
    const { services, dispatch } = setUpCatalog();

    await dispatch(cacheThumbnails(['https://crosslet.example/../../masks/robin']));

    expect([...services.files.entries.keys()]).toEqual([
      expect.stringMatching(/^catalog-thumbnails\/[0-9a-f]{64}$/),
    ]);
  });

  test('are deleted when their entry leaves the snapshot', async () => {
    const { dispatch } = setUpCatalog();
    await dispatch(cacheThumbnails(['/robin']));

    await dispatch(cacheThumbnails(['/fox']));

    expect(await dispatch(findCachedThumbnailUri('/robin'))).toBeNull();
  });

  test('are stored even if an earlier one is missing on the server', async () => {
    const { api, dispatch } = setUpCatalog();
    api.connection.intercept = () => {
      api.connection.intercept = null;
      return Promise.reject(new ApiError('not_found', 'No thumbnail'));
    };

    await dispatch(cacheThumbnails(['/robin', '/fox']));

    expect(await dispatch(findCachedThumbnailUri('/fox'))).not.toBeNull();
  });
});

describe('a download', () => {
  test.each([
    ['truncated', Uint8Array.of(1, 2)],
    ['altered', Uint8Array.of(1, 2, 4)],
  ])('rejects a %s file', async (_description, receivedBytes) => {
    const { api, dispatch } = setUpCatalog([buildCatalogEntry('Robin')]);
    const entry = await api.catalog.getEntry('robin');
    api.connection.intercept = async () => receivedBytes;

    await expect(dispatch(downloadEntryFile(entry, {}))).rejects.toThrow(DownloadMismatchError);
  });

  test('names the file after the title and format, without path characters', async () => {
    const { api, dispatch } = setUpCatalog([
      buildCatalogEntry('../Robin/Wren', { id: 'robin', format: 'xsd' }),
    ]);

    const file = await dispatch(downloadEntryFile(await api.catalog.getEntry('robin'), {}));

    expect(file.name).toBe('Robin Wren.xsd');
  });
});
