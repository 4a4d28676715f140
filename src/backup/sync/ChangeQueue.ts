import { z } from 'zod';

import type { RecordChange, RecordReference } from '@/domain/records';
import type { Storage } from '@/storage';

const QUEUE_KEY = 'backup/queue';

/** Whether each queued record was deleted, by `collection/id`. */
const queueSchema = z.record(z.string(), z.boolean());

interface QueueEntry {
  isDeletion: boolean;
  sequence: number;
}

function getKey({ collection, id }: RecordReference): string {
  return `${collection}/${id}`;
}

/**
 * The records that changed on this device and are not backed up yet. It is the only evidence of a deletion.
 * It is written when a record joins it and not on each tap, in the same batch as the change itself.
 */
export class ChangeQueue {
  /** Increases with each change, so that an upload can tell the changes that came after its snapshot. */
  sequence = 0;
  private readonly entries = new Map<string, QueueEntry>();

  constructor(private readonly values: Storage['values']) {}

  get isEmpty(): boolean {
    return this.entries.size === 0;
  }

  async load(): Promise<void> {
    const stored = (await this.values.read(QUEUE_KEY, queueSchema)) ?? {};
    for (const [key, isDeletion] of Object.entries(stored))
      this.entries.set(key, { isDeletion, sequence: 0 });
  }

  has(reference: RecordReference): boolean {
    return this.entries.has(getKey(reference));
  }

  isDeleted(reference: RecordReference): boolean {
    return this.entries.get(getKey(reference))?.isDeletion ?? false;
  }

  enqueue(changes: readonly RecordChange[]): void {
    let needsWrite = false;
    for (const change of changes) {
      const isDeletion = change.record === null;
      needsWrite ||= this.entries.get(getKey(change))?.isDeletion !== isDeletion;
      this.entries.set(getKey(change), { isDeletion, sequence: ++this.sequence });
    }
    if (needsWrite) this.save();
  }

  /** Removes the entries whose last change has at most `sequence`. */
  acknowledge(sequence: number): void {
    const previousSize = this.entries.size;
    for (const [key, entry] of this.entries) if (entry.sequence <= sequence) this.entries.delete(key);
    if (this.entries.size < previousSize) this.save();
  }

  private save(): void {
    const stored = [...this.entries].map(([key, entry]) => [key, entry.isDeletion]);
    void this.values.write(QUEUE_KEY, Object.fromEntries(stored));
  }
}
