import type { z } from 'zod';

import { goalSchema, stitchLogSchema } from './goals';
import { patternSchema, projectSchema } from './project';
import { beadSchema, fabricSchema, threadSchema } from './supplies';

/** Every kind of record that a user creates. A collection listed here is stored, synced and exported. */
export const RECORD_SCHEMAS = {
  patterns: patternSchema,
  projects: projectSchema,
  logs: stitchLogSchema,
  goals: goalSchema,
  threads: threadSchema,
  fabrics: fabricSchema,
  beads: beadSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

/** The records of each collection, by id. */
export type Records = { [Name in CollectionName]: Record<string, RecordOf<Name>> };

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

/** A null `record` is a deletion. */
export interface RecordChange extends RecordReference {
  record: RecordOf<CollectionName> | null;
}

export function createEmptyRecords(): Records {
  return { patterns: {}, projects: {}, logs: {}, goals: {}, threads: {}, fabrics: {}, beads: {} };
}

/** Returns the change that creates or replaces `record`, stamped with the current time. */
export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: Omit<RecordOf<Name>, 'updatedAt'> & { id: string },
): RecordChange {
  return { collection, id: record.id, record: { ...record, updatedAt: Date.now() } as RecordOf<Name> };
}

export function deleteRecord(collection: CollectionName, id: string): RecordChange {
  return { collection, id, record: null };
}

/** Returns `records` with `changes` applied. Collections without a change keep their identity. */
export function applyRecordChanges(records: Records, changes: readonly RecordChange[]): Records {
  const result: Record<CollectionName, Record<string, unknown>> = { ...records };
  for (const { collection, id, record } of changes) {
    if (result[collection] === records[collection]) result[collection] = { ...records[collection] };
    if (record) result[collection][id] = record;
    else delete result[collection][id];
  }
  return result as Records;
}
