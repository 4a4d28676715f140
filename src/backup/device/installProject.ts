import { mergeMasks } from '@/domain/merge';
import { countDoneStitches } from '@/domain/pattern';
import { applyDoneCount } from '@/domain/projectStatus';
import type { Project, RecordChange } from '@/domain/records';
import { runInSlices } from '@/formats';

import type { BackupContext } from '../context';
import { findMask, flushWrites } from './deviceFiles';
import { decodeMask, type Snapshot } from '../formats/snapshot';

/** Lists the projects of `snapshot` whose records the device lacks without having deleted them, latest first. */
export function listMissingProjects({ local, queue }: BackupContext, snapshot: Snapshot): Project[] {
  const { patterns, projects } = local.getRecords();
  const getActivityTime = (project: Project): number => project.lastStitchedAt ?? project.createdAt;
  return Object.values(snapshot.records.projects)
    .filter(({ id, patternId }) =>
      projects[id] ? !patterns[patternId] : !queue.isDeleted({ collection: 'projects', id }),
    )
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

async function writeMask({ storage }: BackupContext, snapshot: Snapshot, project: Project): Promise<Project> {
  let mask = await runInSlices(decodeMask(snapshot.masks[project.id], project.totalCount), {});
  // The mask of a damaged record can hold marks that were never backed up.
  const isRecordDamaged = storage.records.listDamaged().some(({ id }) => id === project.id);
  const existingMask = isRecordDamaged ? await findMask(storage, project) : null;
  if (existingMask) mask = mergeMasks(null, existingMask, mask);
  await storage.masks.create(project, mask);
  return applyDoneCount(project, countDoneStitches(mask), project.lastStitchedAt ?? project.updatedAt);
}

/** Adds the records and the mask of `project` that the device lacks. Its pattern files must be stored already. */
export async function installProject(
  context: BackupContext,
  snapshot: Snapshot,
  project: Project,
): Promise<void> {
  const { local, queue, storage } = context;
  const { id, patternId } = project;
  const { patterns, projects } = local.getRecords();
  // The user can delete a project while its damaged pattern is being downloaded.
  if (!projects[id] && queue.isDeleted({ collection: 'projects', id })) return;

  const changes: RecordChange[] = [];
  if (!patterns[patternId])
    changes.push({ collection: 'patterns', id: patternId, record: snapshot.records.patterns[patternId] });
  if (!projects[id])
    changes.push({ collection: 'projects', id, record: await writeMask(context, snapshot, project) });
  if (changes.length > 0) void local.saveRecords(changes);
  await flushWrites(storage);
}
