import type { Chart, DoneMask } from '@/domain/pattern';
import { normalizeName } from '@/domain/projects';
import { getUnarchivedStatus } from '@/domain/projectStatus';
import type { Project } from '@/domain/records';
import { StorageError } from '@/storage';

import { saveRecords, selectPattern, selectProject, updateProject } from '../records';
import type { AppThunk } from '../types';
import { deleteProjectFiles, listRecordDeletions } from './projectFiles';

export interface ProjectContent {
  project: Project;
  chart: Chart;
  doneMask: DoneMask;
}

export function renameProject(projectId: string, name: string): AppThunk {
  return updateProject(projectId, { name: normalizeName(name) });
}

export function setProjectArchived(projectId: string, isArchived: boolean): AppThunk {
  return (dispatch, getState) => {
    const project = selectProject(getState(), projectId);
    if (!project) return;
    dispatch(updateProject(projectId, { status: isArchived ? 'archived' : getUnarchivedStatus(project) }));
  };
}

/** Deletes the records of a project and its pattern, then their files. The stitch logs stay. */
export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const project = selectProject(getState(), projectId);
    if (!project) return;
    const isSaved = await dispatch(saveRecords(listRecordDeletions(project)));
    if (isSaved) await deleteProjectFiles(storage, project);
  };
}

/**
 * Resolves to the project with its shared done mask, which marking changes in place.
 * Rejects with a `StorageError` if a record or file of the project is missing or damaged.
 */
export function openProjectContent(projectId: string): AppThunk<Promise<ProjectContent>> {
  return async (_dispatch, getState, { storage }) => {
    const project = selectProject(getState(), projectId);
    const pattern = project && selectPattern(getState(), project.patternId);
    if (!pattern)
      throw new StorageError('missing', `No project or pattern record for projectId=${projectId}`);
    const [chart, doneMask] = await Promise.all([
      storage.charts.readChart(pattern),
      storage.masks.open(project),
    ]);
    return { project, chart, doneMask };
  };
}

/** Like `openProjectContent`, but with a copy of the done mask, which later marking does not change. */
export function readProjectSnapshot(projectId: string): AppThunk<Promise<ProjectContent>> {
  return async (dispatch) => {
    const content = await dispatch(openProjectContent(projectId));
    return { ...content, doneMask: content.doneMask.slice() };
  };
}
