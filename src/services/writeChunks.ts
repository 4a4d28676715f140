import { FileMode, type File } from 'expo-file-system';

import { yieldToEventLoop } from '@/formats';

/** Each native call blocks the JavaScript thread and, on Android, copies its bytes to the Java heap. */
const MAX_WRITE_BYTES = 4 * 2 ** 20;

/**
 * Creates or overwrites `file`, with its parent directories. It uses a handle because `File.write` does not reject
 * reliably on a full disk: Android ignores a partial write, and an append on iOS raises an Objective-C exception.
 */
export async function writeChunks(
  file: File,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += MAX_WRITE_BYTES) {
        if (offset > 0) await yieldToEventLoop();
        handle.writeBytes(chunk.subarray(offset, offset + MAX_WRITE_BYTES));
      }
    }
  } finally {
    handle.close();
  }
}
