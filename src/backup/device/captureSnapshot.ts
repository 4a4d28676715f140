import { getCollection, isDeepEqual, isRecordEdited, type AnyRecord } from '@/domain/merge';
import type { DoneMask, Steps } from '@/domain/pattern';
import {
  COLLECTION_NAMES,
  createEmptyRecords,
  RECORD_SCHEMAS,
  type Project,
  type RecordReference,
  type Records,
} from '@/domain/records';
import { runInSlices } from '@/formats';

import type { BackupContext } from '../context';
import { findMask } from './deviceFiles';
import { encodeMask, type Snapshot } from '../formats/snapshot';

export interface Capture {
  snapshot: Snapshot;
  /** The snapshot includes every queued change up to this sequence number. */
  sequence: number;
  /** Local changes that the snapshot lacks, because a record or one of its files is unusable. */
  skippedRecords: RecordReference[];
}

/** Whether the mask of `project` may differ from that of `base`. No other mask is ever read. */
export function isProjectChanged({ queue }: BackupContext, base: Snapshot, project: Project): boolean {
  return (
    queue.has({ collection: 'projects', id: project.id }) ||
    isRecordEdited(base.records.projects[project.id], project)
  );
}

/** Returns `base` with the local edits and deletions. A record that the device merely lacks stays. */
function overlayRecords(
  { local, queue }: BackupContext,
  base: Records,
  isUsable: (reference: RecordReference) => boolean,
): { records: Records; skippedRecords: RecordReference[] } {
  const localRecords = local.getRecords();
  const records = createEmptyRecords();
  const skippedRecords: RecordReference[] = [];
  for (const collection of COLLECTION_NAMES) {
    const target = getCollection(records, collection);
    for (const [id, record] of Object.entries(getCollection(base, collection))) {
      // A pattern goes only together with its project, which `captureSnapshot` sees to.
      if (collection === 'patterns' || localRecords[collection][id] || !queue.isDeleted({ collection, id }))
        target[id] = record;
    }
    for (const [id, record] of Object.entries(getCollection(localRecords, collection))) {
      // Sharing the device's object makes later comparisons with this snapshot identity checks.
      if (isDeepEqual(target[id], record)) target[id] = record;
      if (!isRecordEdited(target[id], record)) continue;
      // One invalid record would make every device refuse the whole snapshot.
      const validRecord: AnyRecord | undefined = RECORD_SCHEMAS[collection].safeParse(record).data;
      if (validRecord && isUsable({ collection, id })) target[id] = validRecord;
      else skippedRecords.push({ collection, id });
    }
  }
  return { records, skippedRecords };
}

function* encodeMasks(masks: ReadonlyMap<string, DoneMask>): Steps<Record<string, string>> {
  const texts: Record<string, string> = {};
  for (const [projectId, mask] of masks) texts[projectId] = yield* encodeMask(mask);
  return texts;
}

/** Keeps the projects that `isIncluded` accepts, and only the patterns and masks that they use. */
export function filterProjects(snapshot: Snapshot, isIncluded: (project: Project) => boolean): Snapshot {
  const records: Records = { ...snapshot.records, projects: {}, patterns: {} };
  const masks: Snapshot['masks'] = {};
  for (const project of Object.values(snapshot.records.projects).filter(isIncluded)) {
    records.projects[project.id] = project;
    records.patterns[project.patternId] = snapshot.records.patterns[project.patternId];
    masks[project.id] = snapshot.masks[project.id];
  }
  return { ...snapshot, records, masks };
}

/** Captures the device's state at one instant, as changes to `base`. No project of `excludedPatternIds` is added. */
export async function captureSnapshot(
  context: BackupContext,
  base: Snapshot,
  excludedPatternIds: ReadonlySet<string> = new Set(),
): Promise<Capture> {
  const { local, queue, storage } = context;
  const sharedMasks = new Map<string, DoneMask | null>();
  const listUnopenedProjects = (): Project[] =>
    Object.values(local.getRecords().projects).filter(
      (project) => !sharedMasks.has(project.id) && isProjectChanged(context, base, project),
    );
  // The user can change another project while a mask is being opened.
  for (let projects = listUnopenedProjects(); projects.length > 0; projects = listUnopenedProjects()) {
    for (const project of projects) sharedMasks.set(project.id, await findMask(storage, project));
  }

  const { sequence } = queue;
  const { patterns, projects } = local.getRecords();
  const masks = new Map<string, DoneMask>();
  for (const [id, mask] of sharedMasks) {
    if (!mask || !projects[id]) continue;
    const { patternId } = projects[id];
    const isPatternUsable =
      base.records.patterns[patternId] || (patterns[patternId] && !excludedPatternIds.has(patternId));
    if (isPatternUsable) masks.set(id, mask.slice());
  }
  const isUsable = ({ collection, id }: RecordReference): boolean =>
    collection !== 'projects' || masks.has(id);
  const { records, skippedRecords } = overlayRecords(context, base.records, isUsable);

  const encodedMasks = await runInSlices(encodeMasks(masks), {});
  const snapshot = { records, masks: { ...base.masks, ...encodedMasks }, uploads: base.uploads };
  return {
    snapshot: filterProjects(snapshot, (project) => project.patternId in records.patterns),
    sequence,
    skippedRecords,
  };
}
