import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { MAX_STITCH_COUNT } from '@/constants/limits';
import { getCollection, type AnyRecord } from '@/domain/merge';
import { processInBatches, type DoneMask, type Steps } from '@/domain/pattern';
import {
  COLLECTION_NAMES,
  createEmptyRecords,
  RECORD_SCHEMAS,
  type CollectionName,
  type Records,
} from '@/domain/records';

import { BackupError, decodeOrThrow } from '../BackupError';
import { compress, decompress } from './gzip';

const SNAPSHOT_VERSION = 1;
const RECORD_BATCH_SIZE = 32;

const laterVersionSchema = z.object({ version: z.number().gt(SNAPSHOT_VERSION) });
const uploadSchema = z.object({ id: z.string(), revision: z.int() });

/** Everything that a user created, except the pattern files. Every project has its pattern and its mask. */
export interface Snapshot {
  records: Records;
  /** The result of `encodeMask`, by project id. */
  masks: Record<string, string>;
  /** The latest upload of each device that this snapshot includes, by device id. */
  uploads: Record<string, z.infer<typeof uploadSchema>>;
}

/** Strict, because stripping a collection or field of a later release would erase it with the next upload. */
const snapshotSchema = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  records: z.strictObject(
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.array(z.unknown()).optional()])),
  ),
  masks: z.record(z.string(), z.base64()),
  uploads: z.record(z.string(), uploadSchema),
});

export function createEmptySnapshot(): Snapshot {
  return { records: createEmptyRecords(), masks: {}, uploads: {} };
}

export function serializeSnapshot({ records, masks, uploads }: Snapshot): Record<string, unknown> {
  const lists = COLLECTION_NAMES.map((name) => [name, Object.values(records[name])]);
  return { version: SNAPSHOT_VERSION, records: Object.fromEntries(lists), masks, uploads };
}

function parseOrThrow<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const isNewer = error.issues.every((issue) => issue.code === 'unrecognized_keys');
  throw new BackupError(
    isNewer ? 'newer-version' : 'damaged',
    `Invalid snapshot: ${error.issues[0].message}`,
  );
}

function* parseCollection(name: CollectionName, list: unknown[], records: Records): Steps<void> {
  const schema: z.ZodType<AnyRecord> = RECORD_SCHEMAS[name].strict();
  const collection = getCollection(records, name);
  const parseRange = (start: number, end: number): void => {
    for (const json of list.slice(start, end)) {
      const record = parseOrThrow(schema, json);
      // `in` also finds the names of Object.prototype, which cannot be keys.
      if (record.id in collection)
        throw new BackupError('damaged', `Repeated or reserved id=${record.id} in ${name}`);
      collection[record.id] = record;
    }
  };
  yield* processInBatches(list.length, parseRange, RECORD_BATCH_SIZE);
}

/** Throws a `BackupError` if `json` is damaged or comes from a later release. */
export function* parseSnapshot(json: unknown): Steps<Snapshot> {
  if (laterVersionSchema.safeParse(json).success)
    throw new BackupError('newer-version', `The snapshot's version exceeds ${SNAPSHOT_VERSION}`);
  const data = parseOrThrow(snapshotSchema, json);
  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) yield* parseCollection(name, data.records[name] ?? [], records);
  for (const { id, patternId, totalCount } of Object.values(records.projects)) {
    if (!Object.hasOwn(records.patterns, patternId) || !data.masks[id] || totalCount > MAX_STITCH_COUNT) {
      throw new BackupError('damaged', `projectId=${id} lacks its pattern or mask, or has too many stitches`);
    }
  }
  return { records, masks: data.masks, uploads: data.uploads };
}

export function encodeSnapshot(snapshot: Snapshot): Uint8Array {
  return strToU8(JSON.stringify(serializeSnapshot(snapshot)));
}

export function* decodeSnapshot(bytes: Uint8Array): Steps<Snapshot> {
  return yield* parseSnapshot(decodeOrThrow('the snapshot', (): unknown => JSON.parse(strFromU8(bytes))));
}

/** Whether `snapshot` includes every upload of `ancestor`. If not, the server has lost revisions. */
export function isDescendant(snapshot: Snapshot, ancestor: Snapshot): boolean {
  return Object.entries(ancestor.uploads).every(([deviceId, upload]) => {
    const latest = snapshot.uploads[deviceId];
    return latest !== undefined && (latest.revision > upload.revision || latest.id === upload.id);
  });
}

export function* encodeMask(mask: DoneMask): Steps<string> {
  return fromByteArray(yield* compress(mask));
}

/** Throws a `BackupError` unless `text` holds a mask of exactly `stitchCount` stitches. */
export function* decodeMask(text: string, stitchCount: number): Steps<DoneMask> {
  const byteCount = Math.ceil(stitchCount / 8);
  const mask = yield* decompress(toByteArray(text), byteCount);
  const unusedBits = stitchCount % 8 === 0 ? 0 : mask[byteCount - 1] >>> (stitchCount % 8);
  if (mask.length !== byteCount || unusedBits !== 0) {
    throw new BackupError('damaged', `The mask does not hold stitchCount=${stitchCount} stitches`);
  }
  return mask;
}
