import {
  COLLECTION_NAMES,
  createEmptyRecords,
  type CollectionName,
  type RecordChange,
  type RecordReference,
  type Records,
} from '../records';
import { isDeepEqual } from './isDeepEqual';
import { isRecordEdited, mergeRecord, type AnyRecord } from './mergeRecord';

export interface MergeInput {
  /** The last state that both sides had in common; empty if there is none. */
  base: Records;
  local: Records;
  remote: Records;
  /** Whether the user deleted a record that `local` lacks. Any other absence counts as "unchanged since `base`". */
  isDeletedLocally(reference: RecordReference): boolean;
  /** The projects whose done mask changed since `base`, on either side. */
  stitchedProjectIds: ReadonlySet<string>;
}

/** Widens the type of one collection, for code that treats all collections alike. */
export function getCollection(records: Records, collection: CollectionName): Record<string, AnyRecord> {
  return records[collection];
}

export function countRecords(records: Records): number {
  return COLLECTION_NAMES.reduce((count, collection) => count + Object.keys(records[collection]).length, 0);
}

/** Lists the changes that turn `before` into `after`. */
export function listRecordChanges(before: Records, after: Records): RecordChange[] {
  const changes: RecordChange[] = [];
  for (const collection of COLLECTION_NAMES) {
    const [previous, next] = [getCollection(before, collection), getCollection(after, collection)];
    if (previous === next) continue;
    for (const id in next)
      if (!isDeepEqual(previous[id], next[id])) changes.push({ collection, id, record: next[id] });
    for (const id in previous) if (!next[id]) changes.push({ collection, id, record: null });
  }
  return changes;
}

/** Returns undefined for a record that is deleted. */
function mergeReference(input: MergeInput, reference: RecordReference): AnyRecord | undefined {
  const { collection, id } = reference;
  const base: AnyRecord | undefined = input.base[collection][id];
  const remote: AnyRecord | undefined = input.remote[collection][id];
  const local: AnyRecord | undefined = input.local[collection][id];
  if (local && remote) return mergeRecord(base, local, remote);
  if (!local && !input.isDeletedLocally(reference)) return remote;

  // One side lacks the record: the other side added it, or its edit overrules the deletion.
  const remainingRecord = local ?? remote;
  const isStitched = collection === 'projects' && input.stitchedProjectIds.has(id);
  return isStitched || isRecordEdited(base, remainingRecord) ? remainingRecord : undefined;
}

/** Merges three ways. Edits win over deletions, and a project that survives keeps its pattern. */
export function mergeRecords(input: MergeInput): Records {
  const { base, local, remote } = input;
  const merged = createEmptyRecords();
  for (const collection of COLLECTION_NAMES) {
    for (const id of Object.keys({ ...local[collection], ...remote[collection] })) {
      const record = mergeReference(input, { collection, id });
      if (record) getCollection(merged, collection)[id] = record;
    }
  }
  for (const { patternId } of Object.values(merged.projects)) {
    const pattern = local.patterns[patternId] ?? remote.patterns[patternId] ?? base.patterns[patternId];
    if (pattern) merged.patterns[patternId] ??= pattern;
  }
  return merged;
}
