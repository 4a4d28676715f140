import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

/** A file that comes from outside the app. */
export interface ExternalFile {
  name: string;
  /** In bytes; known before the content is read. */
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

function wrapFile(uri: string, name?: string): ExternalFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    size: file.size,
    readBytes: () => file.bytes(),
    async release() {
      if (uri.startsWith('file:') && file.exists) file.delete();
    },
  };
}

export function createExternalFiles(): ExternalFiles {
  return {
    async pick() {
      // The picker filters by MIME type, and iOS has none for pattern files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return result.canceled ? null : wrapFile(result.assets[0].uri, result.assets[0].name);
    },
    subscribe(listener) {
      const handleUrl = (url: string | null): void => {
        if (url && /^(file|content):/.test(url)) listener(wrapFile(url));
      };
      void Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', (event) => handleUrl(event.url));
      return () => subscription.remove();
    },
  };
}
