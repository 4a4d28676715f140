import { isApiError } from '@/api';
import type { Project } from '@/domain/records';
import { runInSlices } from '@/formats';

import { isBackupError } from '../BackupError';
import type { BackupContext, Progress } from '../context';
import { findPatternFiles, verifyPatternFiles, writePatternFiles } from '../device/deviceFiles';
import { installProject, listMissingProjects } from '../device/installProject';
import { cachePackage } from '../device/packageCache';
import { unpackPattern } from '../formats/patternPackage';
import type { Snapshot } from '../formats/snapshot';

export interface RestoreOptions {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
  /** Projects that the device has, and whose pattern files are checked and downloaded again if damaged. */
  unverifiedProjectIds?: ReadonlySet<string>;
}

/** Why a project was not restored: its backed-up files are missing or damaged, or do not fit on the device. */
export type RestoreProblem = 'pattern-damaged' | 'device-storage';

async function restoreProject(
  context: BackupContext,
  snapshot: Snapshot,
  project: Project,
  signal: AbortSignal,
): Promise<void> {
  const { api, storage } = context;
  const pattern = snapshot.records.patterns[project.patternId];
  if (!(await findPatternFiles(storage, pattern))) {
    const bytes = await api.backup.getFile(pattern.id, { signal });
    const files = await runInSlices(unpackPattern(pattern, bytes), { signal });
    await verifyPatternFiles(context, pattern, project, files);
    await writePatternFiles(context, pattern.id, files);
    await cachePackage(context, pattern.id, bytes);
  }
  await installProject(context, snapshot, project);
}

/**
 * Downloads the projects of `snapshot` that the device lacks. Each is usable as soon as it arrives, and a later call
 * continues with the rest. A problem is not a rejection, so that the caller can still upload the device's own work.
 */
export async function restoreProjects(
  context: BackupContext,
  snapshot: Snapshot,
  { signal, onProgress, unverifiedProjectIds }: RestoreOptions,
): Promise<RestoreProblem | null> {
  const allProjects = Object.values(snapshot.records.projects);
  const unverifiedProjects = allProjects.filter(({ id }) => unverifiedProjectIds?.has(id));
  const projects = new Set([...unverifiedProjects, ...listMissingProjects(context, snapshot)]);

  let completedCount = 0;
  let problem: RestoreProblem | null = null;
  for (const project of projects) {
    onProgress({ completedCount: completedCount++, totalCount: projects.size });
    try {
      await restoreProject(context, snapshot, project, signal);
    } catch (error) {
      if (isBackupError(error, 'device-storage')) return 'device-storage';
      const isDamaged = isBackupError(error, 'damaged') || isBackupError(error, 'not-a-backup');
      if (!isDamaged && !isApiError(error, 'not_found')) throw error;
      problem = 'pattern-damaged';
    }
  }
  return problem;
}
