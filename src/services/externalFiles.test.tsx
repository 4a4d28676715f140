import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';

import { createExternalFiles, type ExternalFile } from './externalFiles';

const CONTAINER_PATH = 'var/mobile/Containers/Data/Application/A1';
const INBOX_URL = `file:///private/${CONTAINER_PATH}/Documents/Inbox/Winter%20Robin.oxs`;
const mockExistingUris = new Set<string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Follows the library's `File`: `name` is the decoded last path segment, and a directory's URI ends in a slash.
jest.mock('expo-file-system', () => ({
  Paths: { document: { parentDirectory: { uri: 'file:///var/mobile/Containers/Data/Application/A1/' } } },
  File: class {
    uri: string;
    constructor(fileUri: string) {
      this.uri = fileUri;
    }
    get name() {
      return decodeURIComponent(this.uri.split('?')[0]).split('/').pop();
    }
    get parentDirectory() {
      return { uri: this.uri.replace(/[^/]*$/, '') };
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    delete() {
      mockExistingUris.delete(this.uri);
    }
  },
}));

async function launchWithUrl(launchUrl: string) {
  mockExistingUris.add(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const files: ExternalFile[] = [];
  createExternalFiles().subscribe((file) => files.push(file));
  await Linking.getInitialURL();
  const [, handleEvent] = addEventListener.mock.calls.at(-1)!;
  return { files, openUrl: (url: string) => handleEvent({ url }) };
}

test.each([
  [INBOX_URL, 'Winter Robin.oxs'],
  ['content://documents/document/primary%3ADownload%2FRobin.XSD', 'Robin.XSD'],
  ['content://documents/document/primary%3ARobin.oxs', 'Robin.oxs'],
  ['content://mail/attachments/17/0.1?type=download', 'Untitled chart.oxs'],
])('names the file at %s %j', async (url, expected) => {
  const { files } = await launchWithUrl(url);

  expect(files.map((file) => file.name)).toEqual([expected]);
});

test('ignores a link that is not a file', async () => {
  expect((await launchWithUrl('crosslet://projects')).files).toEqual([]);
});

test('reports the launch file once when it also arrives as an event', async () => {
  const { files, openUrl } = await launchWithUrl(INBOX_URL);

  openUrl(INBOX_URL);

  expect(files).toHaveLength(1);
});

test('reports a file that is opened again after its release', async () => {
  const url = 'content://mail/attachments/17';
  const { files, openUrl } = await launchWithUrl(url);
  await files[0].release();

  openUrl(url);

  expect(files).toHaveLength(2);
});

test('deletes an inbox copy on release', async () => {
  const { files } = await launchWithUrl(INBOX_URL);

  await files[0].release();

  expect(mockExistingUris.has(INBOX_URL)).toBe(false);
});

test.each([
  'file:///private/var/mobile/Library/Mobile%20Documents/Inbox/Robin.oxs',
  'content://downloads/Robin.oxs',
])('keeps the original at %s on release', async (url) => {
  const { files } = await launchWithUrl(url);

  await files[0].release();

  expect(mockExistingUris.has(url)).toBe(true);
});

test("deletes the picker's copy on release", async () => {
  const uri = 'file:///cache/DocumentPicker/1.oxs';
  mockExistingUris.add(uri);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Robin.oxs', lastModified: 0 }] });

  await (await createExternalFiles().pick())?.release();

  expect(mockExistingUris.has(uri)).toBe(false);
});
