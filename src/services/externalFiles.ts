import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { PATTERN_FORMATS } from '@/domain/records';

/** A file that comes from outside the app. */
export interface ExternalFile {
  name: string;
  /** In bytes; known before the content is read. 0 if the file's provider does not report it. */
  size: number;
  /** Rejects if access to the file is denied. */
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the system made for the app, if there is one. */
  release(): Promise<void>;
}

export interface ExternalFiles {
  /** Opens the system picker. Resolves to null if the user cancels; rejects if access is denied. */
  pick(): Promise<ExternalFile | null>;
  /** Reports each file opened with the app, the one that launched it included. Returns the unsubscriber. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

/** The extension only passes the import's name check: the content selects the reader. */
const UNNAMED_FILE_NAME = 'Untitled chart.oxs';

function wrapFile(file: File, name: string, isTemporaryCopy: boolean): ExternalFile {
  return {
    name,
    // The native property is null for an unreadable file, although its type says otherwise.
    size: file.size ?? 0,
    readBytes: () => file.bytes(),
    async release() {
      if (isTemporaryCopy && file.exists) file.delete();
    },
  };
}

/**
 * `File.name` is the last segment of the URI. For an Android content URI that is a file name, a document id
 * (`primary:robin.oxs`) or, from mail apps, an opaque id.
 */
function getContentFileName(file: File): string {
  const name = file.name.replace(/^\w+:/, '');
  const hasPatternExtension = PATTERN_FORMATS.some((format) => name.toLowerCase().endsWith(`.${format}`));
  return hasPatternExtension ? name : UNNAMED_FILE_NAME;
}

/** iOS copies an opened file to an inbox directory of the app's container. Any other file is the user's original. */
function isInboxCopy(file: File): boolean {
  // `/var` is a symbolic link to `/private/var`, and iOS uses both spellings.
  const normalizeUri = (uri: string): string => uri.replace('file:///private/', 'file:///');
  const directoryUri = normalizeUri(file.parentDirectory.uri);
  const containerUri = normalizeUri(Paths.document.parentDirectory.uri);
  return directoryUri.startsWith(containerUri) && /Inbox\/?$/.test(directoryUri);
}

/** Returns null for a URL that is not a file, and for an inbox copy that an earlier import released. */
function openUrl(url: string): ExternalFile | null {
  if (!/^(file|content):/.test(url)) return null;
  const file = new File(url);
  if (url.startsWith('content:')) return wrapFile(file, getContentFileName(file), false);
  const isTemporaryCopy = isInboxCopy(file);
  return isTemporaryCopy && !file.exists ? null : wrapFile(file, file.name, isTemporaryCopy);
}

export function createExternalFiles(): ExternalFiles {
  /** The launch URL can also arrive as an event, so a URL is ignored until its file is released. */
  const unreleasedUrls = new Set<string>();

  return {
    async pick() {
      // The picker filters by MIME type, and iOS has none for pattern files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ uri, name }] = result.assets;
      return wrapFile(new File(uri), name, true);
    },
    subscribe(listener) {
      let isSubscribed = true;
      const handleUrl = (url: string | null): void => {
        if (!isSubscribed || !url || unreleasedUrls.has(url)) return;
        const file = openUrl(url);
        if (!file) return;
        unreleasedUrls.add(url);
        listener({ ...file, release: () => file.release().finally(() => unreleasedUrls.delete(url)) });
      };
      void Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', (event) => handleUrl(event.url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
