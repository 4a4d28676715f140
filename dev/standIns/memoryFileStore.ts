import type { FileStore } from '@/services';

import { Disk } from './disk';

export class MemoryFileStore implements FileStore {
  /** File contents by path. */
  readonly entries = new Map<string, Uint8Array<ArrayBuffer>>();
  /** The path of every `read` call, in order. */
  readonly readPaths: string[] = [];

  constructor(private readonly disk = new Disk()) {}

  async read(path: string): Promise<Uint8Array | null> {
    this.disk.assertReadable(path);
    this.readPaths.push(path);
    return this.entries.get(path)?.slice() ?? null;
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.disk.beginWrite(path, bytes.length);
    this.entries.set(path, new Uint8Array(bytes));
  }

  async writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const content = this.entries.get(path);
    if (!content) throw new Error(`ENOENT: no file at path=${path}`);
    this.disk.beginWrite(path, bytes.length);
    content.set(bytes, offset);
  }

  async delete(path: string): Promise<void> {
    this.disk.beginChange(path);
    for (const filePath of this.listPathsAt(path)) this.entries.delete(filePath);
  }

  async list(directoryPath: string): Promise<string[]> {
    this.disk.assertReadable(directoryPath);
    const childNames = this.listPathsAt(directoryPath).map(
      (path) => path.slice(directoryPath.length + 1).split('/')[0],
    );
    return [...new Set(childNames)];
  }

  async getUri(path: string): Promise<string | null> {
    return this.entries.has(path) ? `memory:///${path}` : null;
  }

  /** Lists the file at `path`, or every file below it. */
  protected listPathsAt(path: string): string[] {
    return [...this.entries.keys()].filter(
      (filePath) => filePath === path || filePath.startsWith(`${path}/`),
    );
  }
}
