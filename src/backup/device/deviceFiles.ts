import type { DoneMask } from '@/domain/pattern';
import type { Pattern, Project } from '@/domain/records';
import { runInSlices } from '@/formats';
import { decodeChart, isRepairableError, type PatternFiles, type Storage } from '@/storage';

import { BackupError, decodeOrThrow } from '../BackupError';
import type { BackupContext } from '../context';
import { validateChart } from '../formats/validateChart';

function ignoreDamage(error: unknown): null {
  if (isRepairableError(error)) return null;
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
  files: PatternFiles,
): Promise<void> {
  const isIntact =
    (await crypto.computeSha256(files.source)) === pattern.sourceChecksum &&
    (await crypto.computeSha256(files.chart)) === pattern.chartChecksum;
  const chart = isIntact ? decodeOrThrow('the chart', () => decodeChart(files.chart)) : null;
  if (chart?.stitches.count !== project.totalCount)
    throw new BackupError('damaged', `The files of patternId=${pattern.id} do not match its record`);
  await runInSlices(validateChart(chart), {});
}

/** Rejects with a `BackupError` if the files do not fit, after deleting their parts, which could fill the disk. */
export async function writePatternFiles(
  { local, storage }: BackupContext,
  patternId: string,
  files: PatternFiles,
): Promise<void> {
  try {
    await storage.charts.writeFiles(patternId, files);
  } catch (error) {
    if (!local.getRecords().patterns[patternId]) await storage.charts.delete(patternId);
    throw new BackupError('device-storage', `Cannot write patternId=${patternId}: ${String(error)}`);
  }
}
