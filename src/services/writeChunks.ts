import { FileMode, type File } from 'expo-file-system';

/** Each native call copies its bytes, and Android's Java heap may not have room for a whole file. */
const MAX_WRITE_BYTES = 2 ** 20;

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
        handle.writeBytes(chunk.subarray(offset, offset + MAX_WRITE_BYTES));
      }
    }
  } finally {
    handle.close();
  }
}
