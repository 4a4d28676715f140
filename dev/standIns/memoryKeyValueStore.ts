import type { KeyValueStore } from '@/services';

import { Disk } from './disk';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();

  constructor(private readonly disk = new Disk()) {}

  async getAllKeys(): Promise<string[]> {
    this.disk.assertReadable('all keys');
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.disk.assertReadable(`${keys.length} keys`);
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    const characterCount = entries.reduce((total, [, value]) => total + value.length, 0);
    this.disk.beginWrite(`${entries.length} keys`, characterCount);
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.disk.beginChange(`${keys.length} keys`);
    for (const key of keys) this.entries.delete(key);
  }
}
