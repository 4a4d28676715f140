import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing();
const zipFile = { name: 'Backup.zip', mimeType: 'application/zip', chunks: [Uint8Array.of(1)] };

function listCachedNames() {
  const directory = new Directory(Paths.cache, 'shared');
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

beforeEach(() => shareAsync.mockClear());

test('the shared file holds every chunk in order', async () => {
  await sharing.shareFile({ ...zipFile, chunks: [Uint8Array.of(1, 2), new Uint8Array(), Uint8Array.of(3)] });
  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('the share sheet gets the extension for iOS and the MIME type for Android', async () => {
  await sharing.shareFile(zipFile);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/), { mimeType: 'application/zip' });
});

test('a share replaces the previous file', async () => {
  await sharing.shareFile(zipFile);
  await sharing.shareFile({ ...zipFile, name: 'Rød stjerne.oxs' });
  expect(listCachedNames()).toEqual(['Rød stjerne.oxs']);
});

test('a failed export leaves no partial file', async () => {
  async function* streamChunks() {
    yield Uint8Array.of(1);
    throw new Error('ENOSPC');
  }
  await expect(sharing.shareFile({ ...zipFile, chunks: streamChunks() })).rejects.toThrow('ENOSPC');
  expect(listCachedNames()).toEqual([]);
});
