import type { DoneMask } from '@/domain/pattern';
import type { Pattern, Project } from '@/domain/records';
import { decodeChart, StorageError, type PatternFiles, type Storage } from '@/storage';

import { BackupError, decodeOrThrow } from '../BackupError';
import type { BackupContext } from '../context';

/** A file of a later release is neither missing nor damaged, and must not be replaced. */
function ignoreDamage(error: unknown): null {
  if (error instanceof StorageError && error.code !== 'newer-version') return null;
  throw error;
}

/** Resolves to the project's shared mask, or to null if its file is missing or damaged. */
export function findMask(storage: Storage, project: Project): Promise<DoneMask | null> {
  return storage.masks.open(project).catch(ignoreDamage);
}

/** Resolves to null if a file is missing or damaged. */
export function findPatternFiles(storage: Storage, pattern: Pattern): Promise<PatternFiles | null> {
  return storage.charts.readFiles(pattern).catch(ignoreDamage);
}

/** Resolves once every queued write is saved, and rejects if one fails. */
export async function flushWrites(storage: Storage): Promise<void> {
  if (!(await storage.writeQueue.flush())) throw new BackupError('device-storage', 'A queued write failed');
}

/** Rejects with a `BackupError` unless `files`, which come from outside, are those of `pattern` and `project`. */
export async function verifyPatternFiles(
  { services: { crypto } }: BackupContext,
  pattern: Pattern,
  project: Project,
  { source, chart }: PatternFiles,
): Promise<void> {
  const isValid =
    (await crypto.computeSha256(source)) === pattern.sourceChecksum &&
    (await crypto.computeSha256(chart)) === pattern.chartChecksum &&
    decodeOrThrow('the chart', () => decodeChart(chart)).stitches.count === project.totalCount;
  if (!isValid)
    throw new BackupError('damaged', `The files of patternId=${pattern.id} do not match its record`);
}
