import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { writeChunks } from './writeChunks';

export interface SharedFile {
  /** A name without directory separators (see `toFileName`). */
  name: string;
  mimeType: string;
  /** The content, in order. An iterable keeps a large export out of memory. */
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The last shared file stays in the cache, because the receiving app may read it after the sheet closes. */
  deleteSharedFile(): Promise<void>;
}

export function createSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared');

  async function deleteSharedFile(): Promise<void> {
    if (directory.exists) directory.delete();
  }

  return {
    deleteSharedFile,
    async shareFile({ name, mimeType, chunks }) {
      await deleteSharedFile();
      const file = new File(directory, name);
      try {
        await writeChunks(file, chunks);
      } catch (error) {
        // A partial export could hold the last free space.
        if (file.exists) file.delete();
        throw error;
      }
      // Android uses `mimeType`; iOS takes the type from the extension.
      await shareAsync(file.uri, { mimeType });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
