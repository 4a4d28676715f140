import { isApiError } from '@/api';
import { countRecords, isDeepEqual } from '@/domain/merge';
import type { RecordChange } from '@/domain/records';
import { PATTERNS_DIRECTORY, PROJECTS_DIRECTORY } from '@/storage';

import type { BackupContext, Progress } from '../context';
import { finishInterruptedMerge, repairFromBase, pullRevision, readBase } from './pullRevision';
import { pushPatternFiles, pushSnapshot, type FileProblem } from './pushSnapshot';
import { restoreProjects, type RestoreProblem } from './restoreProjects';
import { captureSnapshot } from '../device/captureSnapshot';

/** Each attempt after the first follows another device's revision, or the upload of missing files. */
const MAX_ATTEMPT_COUNT = 6;

export interface SyncOptions {
  canUpload: boolean;
  signal: AbortSignal;
  /** The patterns that are not uploaded again, by id. The sync adds to it. */
  fileProblems: Map<string, FileProblem>;
  /** Projects whose files are known to be unreadable. */
  damagedProjectIds: readonly string[];
  onProgress(activity: 'syncing' | 'restoring', progress: Progress | null): void;
}

/** `upload-needed`: the device has the server's data, and changes that it may not upload. */
export type SyncResult = 'synced' | 'upload-needed' | FileProblem | RestoreProblem;

/** Queues the projects whose files need checking, so that their masks are read. Reads no file itself. */
async function queueUnverifiedProjects(
  { local, queue, services }: BackupContext,
  damagedProjectIds: readonly string[],
): Promise<Set<string>> {
  const projects = Object.values(local.getRecords().projects);
  const storedPatternIds = new Set(await services.files.list(PATTERNS_DIRECTORY));
  const storedProjectIds = new Set(await services.files.list(PROJECTS_DIRECTORY));
  const unverifiedProjects = projects
    .filter(
      ({ id, patternId }) =>
        damagedProjectIds.includes(id) || !storedProjectIds.has(id) || !storedPatternIds.has(patternId),
    )
    .filter(({ id }) => local.getRecords().projects[id]);
  queue.enqueue(
    unverifiedProjects.map((record): RecordChange => ({ collection: 'projects', id: record.id, record })),
  );
  return new Set(unverifiedProjects.map(({ id }) => id));
}

/** Resolves to false if neither side has changed since the last complete sync, which it tells without reading a file. */
async function pullChanges(context: BackupContext, signal: AbortSignal): Promise<boolean> {
  const { api, journal, local, queue } = context;
  let reply = await api.backup.getRecords({ since: journal.state.base?.revision }, { signal });
  if (!reply && queue.isEmpty && journal.state.syncedRecordCount === countRecords(local.getRecords()))
    return false;
  if (!reply && !(await journal.readSnapshot(journal.state.base)))
    reply = await api.backup.getRecords({}, { signal });
  await (reply ? pullRevision(context, reply, signal) : repairFromBase(context));
  return true;
}

async function attemptSync(context: BackupContext, options: SyncOptions): Promise<SyncResult> {
  const { journal, local, queue } = context;
  const { canUpload, fileProblems, onProgress, signal } = options;
  const unverifiedProjectIds = await queueUnverifiedProjects(context, options.damagedProjectIds);
  if (!(await pullChanges(context, signal))) return 'synced';

  const base = await readBase(context);
  const reportRestore = (progress: Progress): void => onProgress('restoring', progress);
  const restoreProblem = await restoreProjects(context, base, {
    signal,
    unverifiedProjectIds,
    onProgress: reportRestore,
  });
  onProgress('syncing', null);

  const unavailableIds = new Set(fileProblems.keys());
  const { snapshot, sequence, skippedRecords } = await captureSnapshot(context, base, unavailableIds);
  if (!isDeepEqual(snapshot, base)) {
    if (!canUpload) return restoreProblem ?? 'upload-needed';
    await pushSnapshot(context, snapshot, unavailableIds, signal);
  }

  const { patterns } = local.getRecords();
  const fileProblem = [...fileProblems].find(([patternId]) => patterns[patternId])?.[1];
  const result = restoreProblem ?? fileProblem ?? (skippedRecords.length > 0 ? 'pattern-damaged' : 'synced');
  queue.acknowledge(sequence);
  await journal.update({ syncedRecordCount: result === 'synced' ? countRecords(local.getRecords()) : null });
  return result;
}

/** Merges the server's revision, downloads what the device lacks, and uploads what the server lacks. */
export async function runSync(context: BackupContext, options: SyncOptions): Promise<SyncResult> {
  const { fileProblems, onProgress, signal } = options;
  await finishInterruptedMerge(context);
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptSync(context, options);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isApiError(error, 'revision_conflict', 'files_missing'))
        throw error;
      const reportUpload = (progress: Progress): void => onProgress('syncing', progress);
      await pushPatternFiles(context, error.details.missingFileIds ?? [], fileProblems, {
        signal,
        onProgress: reportUpload,
      });
    }
  }
}
