import type { CollectionName, LogEntry, ParkingMarker, Project, RecordOf } from '../records';
import { isDeepEqual } from './isDeepEqual';

export type AnyRecord = RecordOf<CollectionName>;

/** Fields that change when a project is only looked at. A change to them alone is not an edit. */
const INCIDENTAL_FIELDS = new Set(['lastViewport', 'updatedAt']);

/** The three versions of one value. `base` is undefined if the two sides have no common ancestor. */
interface Versions<Value> {
  base: Value | undefined;
  local: Value;
  remote: Value;
  /** The side that wins if both changed the value: that of the record saved last. */
  newerSide: 'local' | 'remote';
}

function mergeValue<Value>(versions: Versions<Value>, conflictResult = versions[versions.newerSide]): Value {
  const { base, local, remote } = versions;
  if (isDeepEqual(local, base)) return remote;
  return isDeepEqual(remote, base) ? local : conflictResult;
}

function indexByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Map<string, Item> {
  return new Map(items.map((item) => [getKey(item), item]));
}

function getMarkerKey({ x, y, corner, threadIndex }: ParkingMarker): string {
  return `${x} ${y} ${corner} ${threadIndex}`;
}

function mergeParkingMarkers(versions: Versions<ParkingMarker[]>): ParkingMarker[] {
  const [base, local, remote] = [versions.base ?? [], versions.local, versions.remote].map((markers) =>
    indexByKey(markers, getMarkerKey),
  );
  const remainingEntries = [...new Map([...remote, ...local])].filter(
    ([key]) => !base.has(key) || (local.has(key) && remote.has(key)),
  );
  return mergeValue(
    versions,
    remainingEntries.map(([, marker]) => marker),
  );
}

/** The app never removes a log entry, so one that a side lacks was lost there and is kept. */
function mergeLogEntries(versions: Versions<LogEntry[]>): LogEntry[] {
  const [base, local, remote] = [versions.base ?? [], versions.local, versions.remote].map((entries) =>
    indexByKey(entries, (entry) => `${entry.date} ${entry.projectId}`),
  );
  return [...new Map([...remote, ...local])].map(([key, entry]) =>
    mergeValue({ ...versions, base: base.get(key), local: entry, remote: remote.get(key) ?? entry }),
  );
}

/** Only archiving is the user's choice. `applyDoneCount` then decides between active and completed. */
function mergeStatus({ base, local, remote, newerSide }: Versions<Project['status']>): Project['status'] {
  const isArchived = mergeValue({
    base: base && base === 'archived',
    local: local === 'archived',
    remote: remote === 'archived',
    newerSide,
  });
  return isArchived === (local === 'archived') ? local : remote;
}

/** The fields, of any collection, that `mergeValue` alone would merge badly. */
const FIELD_MERGERS: Record<string, (versions: Versions<never>) => unknown> = {
  entries: mergeLogEntries,
  parkingMarkers: mergeParkingMarkers,
  status: mergeStatus,
  lastViewport: ({ local }: Versions<Project['lastViewport']>) => local,
  lastStitchedAt: (versions: Versions<number | null>) =>
    mergeValue(versions, (versions.local ?? 0) > (versions.remote ?? 0) ? versions.local : versions.remote),
  createdAt: ({ local, remote }: Versions<number>) => Math.min(local, remote),
  updatedAt: ({ local, remote }: Versions<number>) => Math.max(local, remote),
};

function getField(record: AnyRecord | undefined, field: string): unknown {
  return (record as Record<string, unknown> | undefined)?.[field];
}

/** Whether `record` is new since `base`, or differs from it in more than incidental fields. */
export function isRecordEdited(base: AnyRecord | undefined, record: AnyRecord): boolean {
  if (base === record) return false;
  return Object.keys(record).some(
    (field) => !INCIDENTAL_FIELDS.has(field) && !isDeepEqual(getField(base, field), getField(record, field)),
  );
}

/** Merges two versions of one record field by field. Merging the result with `remote` again changes nothing. */
export function mergeRecord(base: AnyRecord | undefined, local: AnyRecord, remote: AnyRecord): AnyRecord {
  if (isDeepEqual(local, remote)) return local;
  const newerSide = local.updatedAt > remote.updatedAt ? 'local' : 'remote';
  const fields = Object.keys({ ...local, ...remote }).map((field) => {
    const versions = {
      base: getField(base, field),
      local: getField(local, field),
      remote: getField(remote, field),
      newerSide,
    };
    return [field, (FIELD_MERGERS[field] ?? mergeValue)(versions as Versions<never>)];
  });
  return Object.fromEntries(fields) as AnyRecord;
}
