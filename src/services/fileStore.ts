import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { writeChunks } from './writeChunks';

/** The app's private files. Paths are relative, because the iOS container path changes between installs. */
export interface FileStore {
  /** Resolves to null if `path` does not exist. */
  read(path: string): Promise<Uint8Array | null>;
  /** Creates or overwrites `path`, with its parent directories. Not atomic: a crash can leave a partial file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites bytes of an existing file in place. */
  writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Lists the names of the direct children of `directoryPath`; empty if it does not exist. */
  list(directoryPath: string): Promise<string[]>;
  /** Resolves to a URI that an image view can load, or null if `path` does not exist. */
  getUri(path: string): Promise<string | null>;
}

export function createFileStore(): FileStore {
  const root = new Directory(Paths.document, 'crosslet');
  return {
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    write: async (path, bytes) => writeChunks(new File(root, path), [bytes]),
    async writeAt(path, offset, bytes) {
      const handle = new File(root, path).open(FileMode.ReadWrite);
      try {
        handle.offset = offset;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async delete(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (!exists) return;
      (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
    },
    async list(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
  };
}
