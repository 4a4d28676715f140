import { createStore, delMany, entries, set } from 'idb-keyval';

import { MemoryFileStore } from './memoryFileStore';

/** Mirrors the files to IndexedDB, so that they survive a reload. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly database = createStore('crosslet', 'files');
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  /** Call it once, before any other method. */
  async load(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array<ArrayBuffer>>(this.database)) {
      this.entries.set(path, bytes);
    }
  }

  override async write(path: string, bytes: Uint8Array): Promise<void> {
    await super.write(path, bytes);
    await set(path, this.entries.get(path), this.database);
  }

  override async writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    await super.writeAt(path, offset, bytes);
    await set(path, this.entries.get(path), this.database);
  }

  override async delete(path: string): Promise<void> {
    const filePaths = this.listPathsAt(path);
    await super.delete(path);
    await delMany(filePaths, this.database);
  }

  override async getUri(path: string): Promise<string | null> {
    const bytes = this.entries.get(path);
    if (!bytes) return null;
    const url = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    this.objectUrls.set(bytes, url);
    return url;
  }
}
