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
}

export function createSharing(): Sharing {
  return {
    async shareFile({ name, mimeType, chunks }) {
      // The receiving app may read the file after the sheet closes, so it stays until the next share.
      const directory = new Directory(Paths.cache, 'shared');
      if (directory.exists) directory.delete();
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
