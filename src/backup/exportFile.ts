import { toLocalDate } from '@/domain/goals';
import { getCollection, mergeMasks, mergeRecord } from '@/domain/merge';
import type { Steps } from '@/domain/pattern';
import { COLLECTION_NAMES, createEmptyRecords, type Project } from '@/domain/records';
import { runInSlices, type TaskOptions } from '@/formats';
import type { ExternalFile } from '@/services';

import { BackupError } from './BackupError';
import type { BackupContext } from './context';
import { captureSnapshot, filterProjects } from './device/captureSnapshot';
import { findPatternFiles, flushWrites, verifyPatternFiles } from './device/deviceFiles';
import { installProject, listMissingProjects } from './device/installProject';
import { prepareMerge } from './device/mergeIntoDevice';
import { cachePackage, loadPackage } from './device/packageCache';
import { ArchiveReader, ArchiveWriter, MAX_ARCHIVE_BYTES } from './formats/archive';
import { copyPatternEntries, extractPackage, readPatternEntries } from './formats/patternPackage';
import {
  createEmptySnapshot,
  decodeMask,
  decodeSnapshot,
  encodeMask,
  encodeSnapshot,
  type Snapshot,
} from './formats/snapshot';
import { readBase } from './sync/pullRevision';

const SNAPSHOT_NAME = 'snapshot.json';
const CHECKSUM_NAME = 'snapshot.json.sha256';
const MAX_SNAPSHOT_BYTES = 64 * 1024 * 1024;

export interface ExportResult {
  /** Projects that the file lacks, because their files are unreadable. */
  skippedProjectCount: number;
}

export interface FileRestoreResult {
  projectCount: number;
  addedProjectCount: number;
  hasChanges: boolean;
}

/** Pairs each project with options that report its share of the whole task, weighted by its stitch count. */
function* divideTask(
  snapshot: Snapshot,
  { onProgress, signal }: TaskOptions,
): Generator<[Project, TaskOptions]> {
  const projects = Object.values(snapshot.records.projects);
  const totalCount = projects.reduce((count, project) => count + project.totalCount, 0);
  let completedCount = 0;
  for (const project of projects) {
    const startCount = completedCount;
    completedCount += project.totalCount;
    yield [
      project,
      {
        signal,
        onProgress: (fraction) => onProgress?.((startCount + fraction * project.totalCount) / totalCount),
      },
    ];
  }
}

/** Writes all records and pattern files as one ZIP file, one pattern at a time, and opens the share sheet. */
export async function exportFile(context: BackupContext, options: TaskOptions): Promise<ExportResult> {
  const { services } = context;
  const { signal } = options;
  const { snapshot, skippedRecords } = await captureSnapshot(context, createEmptySnapshot());
  const unreadableIds = new Set<string>();

  async function* streamChunks(): AsyncGenerator<Uint8Array> {
    const archive = new ArchiveWriter('crosslet-backup');
    for (const [project, taskOptions] of divideTask(snapshot, options)) {
      const pattern = snapshot.records.patterns[project.patternId];
      const packageBytes = await loadPackage(context, pattern, taskOptions);
      if (packageBytes) {
        const source = new ArchiveReader(packageBytes, 'crosslet-pattern');
        await runInSlices(copyPatternEntries(pattern, source, archive), { signal });
      } else {
        unreadableIds.add(project.id);
      }
      taskOptions.onProgress?.(1);
      yield* archive.takeChunks();
    }
    const bytes = encodeSnapshot(filterProjects(snapshot, ({ id }) => !unreadableIds.has(id)));
    await runInSlices(archive.addCompressed(SNAPSHOT_NAME, bytes), { signal });
    archive.addText(CHECKSUM_NAME, await services.crypto.computeSha256(bytes));
    archive.finish();
    yield* archive.takeChunks();
    options.onProgress?.(1);
  }

  const name = `Crosslet backup ${toLocalDate(Date.now())}.zip`;
  await services.sharing.shareFile({ name, mimeType: 'application/zip', chunks: streamChunks() });
  const skippedProjects = skippedRecords.filter(({ collection }) => collection === 'projects');
  return { skippedProjectCount: skippedProjects.length + unreadableIds.size };
}

async function openArchive(file: ExternalFile): Promise<ArchiveReader> {
  if (file.size > MAX_ARCHIVE_BYTES)
    throw new BackupError('too-large', `size=${file.size} exceeds ${MAX_ARCHIVE_BYTES}`);
  const bytes = await file.readBytes().catch((error: unknown) => {
    throw new BackupError('unreadable', `Cannot read name=${file.name}: ${String(error)}`);
  });
  return new ArchiveReader(bytes, 'crosslet-backup');
}

async function readSnapshot({ services }: BackupContext, archive: ArchiveReader): Promise<Snapshot> {
  const bytes = await runInSlices(archive.readCompressed(SNAPSHOT_NAME, MAX_SNAPSHOT_BYTES), {});
  if ((await services.crypto.computeSha256(bytes)) !== archive.readText(CHECKSUM_NAME)) {
    throw new BackupError('damaged', `${SNAPSHOT_NAME} does not match its checksum`);
  }
  return runInSlices(decodeSnapshot(bytes), {});
}

/**
 * Validates the masks of `snapshot`, and adds to its records what `base` knows of them. Otherwise an old copy of a
 * record that the device lacks at the moment would be uploaded as an edit that undoes the later work.
 */
function* addSyncedWork(snapshot: Snapshot, base: Snapshot): Steps<Snapshot> {
  const records = createEmptyRecords();
  for (const collection of COLLECTION_NAMES) {
    for (const [id, record] of Object.entries(getCollection(snapshot.records, collection))) {
      getCollection(records, collection)[id] = mergeRecord(
        undefined,
        record,
        base.records[collection][id] ?? record,
      );
    }
  }
  const masks = { ...snapshot.masks };
  for (const { id, totalCount } of Object.values(records.projects)) {
    const mask = yield* decodeMask(masks[id], totalCount);
    if (!base.masks[id] || base.masks[id] === masks[id]) continue;
    masks[id] = yield* encodeMask(mergeMasks(null, mask, yield* decodeMask(base.masks[id], totalCount)));
  }
  return { ...snapshot, records, masks };
}

/** Validates every pattern of `archive` and stores those that the device lacks. A failure leaves no new file. */
async function storePatternFiles(
  context: BackupContext,
  archive: ArchiveReader,
  snapshot: Snapshot,
  options: TaskOptions,
): Promise<void> {
  const { local, storage } = context;
  const addedIds: string[] = [];
  try {
    for (const [project, taskOptions] of divideTask(snapshot, options)) {
      const localPattern = local.getRecords().patterns[project.patternId];
      const pattern = localPattern ?? snapshot.records.patterns[project.patternId];
      const files = await runInSlices(readPatternEntries(archive, pattern), taskOptions);
      await verifyPatternFiles(context, pattern, project, files);
      if (await findPatternFiles(storage, pattern)) continue;
      if (!localPattern) addedIds.push(pattern.id);
      await storage.charts.writeFiles(pattern.id, files);
      await cachePackage(context, pattern.id, await runInSlices(extractPackage(pattern, archive), {}));
    }
  } catch (error) {
    await Promise.allSettled(addedIds.map((id) => storage.charts.delete(id)));
    throw error;
  }
}

/** Adds the content of an exported `file` to the device. The whole file is validated before any record changes. */
export async function restoreFile(
  context: BackupContext,
  file: ExternalFile,
  options: TaskOptions,
): Promise<FileRestoreResult> {
  const { local, storage } = context;
  const archive = await openArchive(file);
  const exported = await readSnapshot(context, archive);
  const snapshot = await runInSlices(addSyncedWork(exported, await readBase(context)), {
    signal: options.signal,
  });
  await storePatternFiles(context, archive, snapshot, options);

  const applyMerge = await prepareMerge(context, createEmptySnapshot(), snapshot);
  const changes = applyMerge();
  const missingProjects = listMissingProjects(context, snapshot);
  const addedProjectCount = missingProjects.filter(({ id }) => !local.getRecords().projects[id]).length;
  for (const project of missingProjects) await installProject(context, snapshot, project);
  await flushWrites(storage);
  options.onProgress?.(1);
  return {
    projectCount: Object.keys(snapshot.records.projects).length,
    addedProjectCount,
    hasChanges: changes.length + missingProjects.length > 0,
  };
}
