import { isRecordEdited, isSameMask, listRecordChanges, mergeMasks, mergeRecords } from '@/domain/merge';
import { countDoneStitches, type DoneMask } from '@/domain/pattern';
import { applyDoneCount } from '@/domain/projectStatus';
import type { Project, RecordChange } from '@/domain/records';
import { runInSlices } from '@/formats';

import type { BackupContext } from '../context';
import { isProjectChanged } from './captureSnapshot';
import { findMask } from './deviceFiles';
import { decodeMask, type Snapshot } from '../formats/snapshot';

interface MaskVersions {
  base: DoneMask | null;
  /** The array that the viewer marks, so it always holds the latest marks. */
  local: DoneMask;
  remote: DoneMask | null;
}

/** Opens the mask of `project`, and first replaces a missing or damaged file by the backed-up mask. */
async function loadMaskVersions(
  { storage }: BackupContext,
  project: Project,
  baseText: string | undefined,
  remoteText: string | undefined,
): Promise<MaskVersions | null> {
  const decodeOptionalMask = async (text: string | undefined): Promise<DoneMask | null> =>
    text ? runInSlices(decodeMask(text, project.totalCount), {}) : null;
  const base = await decodeOptionalMask(baseText);
  const remote = remoteText === baseText ? base : await decodeOptionalMask(remoteText);

  let local = await findMask(storage, project);
  const replacement = base ?? remote;
  if (!local && replacement) {
    await storage.masks.create(project, replacement);
    local = await storage.masks.open(project);
  }
  return local && { base, local, remote };
}

function applyMerge(
  { local, queue, storage }: BackupContext,
  base: Snapshot,
  remote: Snapshot,
  maskVersions: ReadonlyMap<string, MaskVersions>,
): RecordChange[] {
  const records = local.getRecords();
  const stitchedProjectIds = new Set(
    Object.keys(remote.masks).filter((id) => remote.masks[id] !== base.masks[id]),
  );
  for (const [id, masks] of maskVersions) {
    if (records.projects[id] && !remote.masks[id] && masks.base && !isSameMask(masks.base, masks.local))
      stitchedProjectIds.add(id);
  }
  const merged = mergeRecords({
    base: base.records,
    local: records,
    remote: remote.records,
    isDeletedLocally: (reference) => queue.isDeleted(reference),
    stitchedProjectIds,
  });

  const replacedMasks = new Map<string, DoneMask>();
  for (const [id, masks] of maskVersions) {
    const project = merged.projects[id];
    if (!project || !records.projects[id]) continue;
    const mask =
      masks.remote && masks.remote !== masks.base
        ? mergeMasks(masks.base, masks.local, masks.remote)
        : masks.local;
    if (mask !== masks.local && !isSameMask(mask, masks.local)) replacedMasks.set(id, mask);
    merged.projects[id] = applyDoneCount(
      project,
      countDoneStitches(mask),
      project.lastStitchedAt ?? project.updatedAt,
    );
  }

  const allChanges = listRecordChanges(records, merged);
  const additions = allChanges.filter(({ collection, id }) => !records[collection][id]);
  const needingFiles = new Set(
    additions.filter(
      ({ collection, id }) =>
        (collection === 'projects' || collection === 'patterns') && remote.records[collection][id],
    ),
  );
  const changes = allChanges.filter((change) => !needingFiles.has(change));

  // Queueing first cancels the deletions that an edit overruled, and is saved before the masks change.
  const maskChanges = [...replacedMasks.keys()].map((id): RecordChange => ({
    collection: 'projects',
    id,
    record: merged.projects[id],
  }));
  queue.enqueue([...additions, ...maskChanges]);
  for (const [id, mask] of replacedMasks) void storage.masks.replace(id, mask);
  if (changes.length > 0) void local.saveRecords(changes);
  return [...changes, ...maskChanges];
}

/**
 * Reads and validates what is needed to merge `remote` into the device, and resolves to the function that does it.
 * That function is synchronous, so no mark falls between its reading and its writing. It returns the changes made,
 * whose writes are only queued. It leaves the projects that the device lacks to `installProject`.
 */
export async function prepareMerge(
  context: BackupContext,
  base: Snapshot,
  remote: Snapshot,
): Promise<() => RecordChange[]> {
  const maskVersions = new Map<string, MaskVersions>();
  for (const project of Object.values(context.local.getRecords().projects)) {
    const { id } = project;
    const remoteProject = remote.records.projects[id];
    const isChangedRemotely =
      remote.masks[id] !== base.masks[id] ||
      (remoteProject && isRecordEdited(base.records.projects[id], remoteProject));
    if (!isChangedRemotely && !isProjectChanged(context, base, project)) continue;
    const versions = await loadMaskVersions(context, project, base.masks[id], remote.masks[id]);
    if (versions) maskVersions.set(id, versions);
  }
  return () => applyMerge(context, base, remote, maskVersions);
}

/** Deletes the files of the records that `changes` deleted. Call it once the changes are saved. */
export async function deleteFilesOf(
  { storage }: BackupContext,
  changes: readonly RecordChange[],
): Promise<void> {
  for (const { collection, id, record } of changes) {
    if (!record && collection === 'projects') await storage.masks.delete(id);
    if (!record && collection === 'patterns') await storage.charts.delete(id);
  }
}
