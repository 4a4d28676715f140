import type { z } from 'zod';

import type { KeyValueStore } from '@/services';

import type { WriteQueue } from './WriteQueue';

const VALUE_VERSION = 1;
export const QUARANTINE_PREFIX = 'quarantine/';

function decodeValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    const envelope = JSON.parse(text) as { version?: unknown; value?: unknown };
    return envelope.version === VALUE_VERSION ? schema.parse(envelope.value) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Versioned, validated JSON values in the key-value store.
 * A value that fails validation stays where it is, and is copied to a quarantine key before a write replaces it.
 */
export class ValueStore {
  /** The text of each value that failed validation, by key. */
  private readonly damagedTexts = new Map<string, string>();
  /** Values that are not saved yet, by key. Null is a deletion. */
  private readonly pendingValues = new Map<string, unknown>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly queue: WriteQueue,
  ) {}

  listKeys(): Promise<readonly string[]> {
    return this.store.getAllKeys();
  }

  listDamagedKeys(): string[] {
    return [...this.damagedTexts.keys()];
  }

  /** Resolves to null if `key` has no valid value. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    if (this.pendingValues.has(key)) return this.pendingValues.get(key) as Value | null;
    return (await this.readMany([key], schema))[0] ?? null;
  }

  /** Resolves to the valid saved values of `keys`. */
  async readMany<Value>(keys: readonly string[], schema: z.ZodType<Value>): Promise<Value[]> {
    if (keys.length === 0) return [];
    const values: Value[] = [];
    for (const [key, text] of await this.store.multiGet(keys)) {
      if (text === null) continue;
      const value = decodeValue(text, schema);
      if (value === undefined) this.damagedTexts.set(key, text);
      else values.push(value);
    }
    return values;
  }

  /** A null `value` deletes `key`. Resolves to whether it is saved; if not, the write is retried. */
  write(key: string, value: unknown): Promise<boolean> {
    return this.writeMany([[key, value]]);
  }

  /** Like `write`, with all values set in one call to the store. */
  writeMany(entries: Iterable<readonly [string, unknown]>): Promise<boolean> {
    for (const [key, value] of entries) this.pendingValues.set(key, value);
    return this.queue.enqueue('values', () => this.writePendingValues());
  }

  private async writePendingValues(): Promise<void> {
    const entries = [...this.pendingValues];
    const setEntries: [string, string][] = [];
    const deletedKeys: string[] = [];
    for (const [key, value] of entries) {
      const damagedText = this.damagedTexts.get(key);
      if (damagedText !== undefined)
        setEntries.push([`${QUARANTINE_PREFIX}${Date.now()}/${key}`, damagedText]);
      if (value === null) deletedKeys.push(key);
      else setEntries.push([key, JSON.stringify({ version: VALUE_VERSION, value })]);
    }

    if (setEntries.length > 0) await this.store.multiSet(setEntries);
    if (deletedKeys.length > 0) await this.store.multiRemove(deletedKeys);

    for (const [key, value] of entries) {
      this.damagedTexts.delete(key);
      if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
    }
  }
}
