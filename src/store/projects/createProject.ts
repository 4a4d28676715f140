import { countDoneStitches } from '@/domain/pattern';
import { createUniqueName, getPatternTitle, normalizeName } from '@/domain/projects';
import { applyDoneCount } from '@/domain/projectStatus';
import { putRecord, type Pattern, type Project } from '@/domain/records';
import type { ImportedPattern } from '@/formats';
import { encodeChart, type Storage } from '@/storage';

import { recordsChanged, selectProjects } from '../records';
import type { AppThunk } from '../types';
import { deleteProjectFiles, listRecordDeletions } from './projectFiles';

export interface ProjectSource extends Omit<ImportedPattern, 'omissions'> {
  fileName: string;
  /** The content of the imported file. */
  bytes: Uint8Array;
  /** The SHA-256 of `bytes`, if the caller has computed it. */
  sourceChecksum?: string;
  sourceCatalogId?: string;
}

function buildProject(id: string, pattern: Pattern, name: string, source: ProjectSource): Project {
  const project: Project = {
    id,
    patternId: pattern.id,
    name,
    status: 'active',
    doneCount: 0,
    totalCount: source.chart.stitches.count,
    lastViewport: null,
    hiddenLayerIds: [],
    parkingMarkers: [],
    calc: null,
    lastStitchedAt: null,
    completedAt: null,
    createdAt: pattern.createdAt,
    updatedAt: pattern.createdAt,
  };
  return applyDoneCount(project, countDoneStitches(source.doneMask), pattern.createdAt);
}

async function rollBackProject(storage: Storage, project: Project): Promise<void> {
  // The deletions also replace a failed write that is queued for a retry.
  const isDeleted = await storage.records.write(listRecordDeletions(project));
  // A stored record keeps its files, so that it still opens if the app exits before the retry.
  if (isDeleted || !(await storage.records.readAll()).projects[project.id]) {
    await deleteProjectFiles(storage, project);
  }
}

/**
 * Stores `source` as a new pattern with its project. Files are written before the records that refer to them,
 * and the state changes last. Rejects if a write fails or `signal` aborts; no record or file remains then.
 * The caller checks the free limit.
 */
export function createProject(source: ProjectSource, signal?: AbortSignal): AppThunk<Promise<Project>> {
  return async (dispatch, getState, { services: { crypto }, storage }) => {
    const { chart, fileName, bytes } = source;
    const chartBytes = encodeChart(chart);
    const now = Date.now();
    const pattern: Pattern = {
      id: crypto.createUuid(),
      title: getPatternTitle(chart.title, fileName),
      author: chart.author && normalizeName(chart.author),
      format: source.format,
      width: chart.stitches.width,
      height: chart.stitches.height,
      fabricCount: chart.fabricCount,
      threadCount: chart.threads.length,
      fileName,
      sourceChecksum: source.sourceChecksum ?? (await crypto.computeSha256(bytes)),
      chartChecksum: await crypto.computeSha256(chartBytes),
      sourceCatalogId: source.sourceCatalogId ?? null,
      createdAt: now,
      updatedAt: now,
    };
    const existingNames = selectProjects(getState()).map((project) => project.name);
    const name = createUniqueName(pattern.title, existingNames);
    const project = buildProject(crypto.createUuid(), pattern, name, source);
    const changes = [putRecord('patterns', pattern), putRecord('projects', project)];

    const writeOperations = [
      () => storage.charts.writeFiles(pattern.id, { source: bytes, chart: chartBytes }),
      () => storage.masks.create(project, source.doneMask),
      async () => {
        const isSaved = await storage.records.write(changes);
        if (!isSaved) throw new Error(`Writing the records of projectId=${project.id} failed`);
      },
    ];
    try {
      for (const write of writeOperations) {
        await write();
        if (signal?.aborted) throw new Error(`The creation of projectId=${project.id} was aborted`);
      }
    } catch (error) {
      await rollBackProject(storage, project);
      throw error;
    }
    dispatch(recordsChanged(changes));
    return getState().records.projects[project.id];
  };
}
