import { createCatalogApi } from './catalog';

function setUpCatalogApi() {
  const sendPublic = jest.fn().mockResolvedValue(new ArrayBuffer(0));
  return { catalog: createCatalogApi({ sendPublic }), getRequest: () => sendPublic.mock.lastCall[0] };
}

const FILE = { id: 'robin', fileUrl: 'https://crosslet.example/robin', fileSize: 200 };

test.each([
  ['listEntries', {}],
  ['listCollections', undefined],
  ['getEntry', 'robin'],
  ['downloadFile', FILE],
])('%s bypasses the HTTP cache', async (operation, argument) => {
  const { catalog, getRequest } = setUpCatalogApi();

  await catalog[operation](argument);

  expect(getRequest().headers).toEqual({ 'Cache-Control': 'no-cache' });
});

test('an entry id stays one path segment', async () => {
  const { catalog, getRequest } = setUpCatalogApi();

  await catalog.getEntry('../account?a#b');

  expect(getRequest().url).toBe('/catalog/..%2Faccount%3Fa%23b');
});

test('download progress does not depend on a Content-Length header', async () => {
  const { catalog, getRequest } = setUpCatalogApi();
  const onProgress = jest.fn();
  await catalog.downloadFile(FILE, { onProgress });

  getRequest().onDownloadProgress({ loaded: 50, total: undefined });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
