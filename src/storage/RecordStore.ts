import {
  applyRecordChanges,
  COLLECTION_NAMES,
  createEmptyRecords,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordChange,
  type RecordOf,
  type RecordReference,
  type Records,
} from '@/domain/records';

import type { ValueStore } from './ValueStore';

function getKeyPrefix(collection: CollectionName): string {
  return `records/${collection}/`;
}

/** The user's records, one key each. */
export class RecordStore {
  constructor(private readonly values: ValueStore) {}

  /** Reads every valid record. `listDamaged` then names the others. */
  async readAll(): Promise<Records> {
    const keys = await this.values.listKeys();
    const changesByCollection = await Promise.all(
      COLLECTION_NAMES.map(async (collection): Promise<RecordChange[]> => {
        const prefix = getKeyPrefix(collection);
        const collectionKeys = keys.filter((key) => key.startsWith(prefix));
        const records = await this.values.readMany<RecordOf<CollectionName>>(
          collectionKeys,
          RECORD_SCHEMAS[collection],
        );
        return records.map((record) => ({ collection, id: record.id, record }));
      }),
    );
    return applyRecordChanges(createEmptyRecords(), changesByCollection.flat());
  }

  /** Lists the stored records that failed validation. They are absent from `readAll`, but not deleted. */
  listDamaged(): RecordReference[] {
    const damagedKeys = this.values.listDamagedKeys();
    return COLLECTION_NAMES.flatMap((collection) => {
      const prefix = getKeyPrefix(collection);
      return damagedKeys
        .filter((key) => key.startsWith(prefix))
        .map((key) => ({ collection, id: key.slice(prefix.length) }));
    });
  }

  /** Resolves to whether `changes` are saved; if not, the write is retried. */
  write(changes: readonly RecordChange[]): Promise<boolean> {
    return this.values.writeMany(
      changes.map(({ collection, id, record }) => [getKeyPrefix(collection) + id, record]),
    );
  }
}
