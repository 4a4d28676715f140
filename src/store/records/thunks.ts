import { putRecord, type Project, type RecordChange } from '@/domain/records';
import { PATTERNS_DIRECTORY, PROJECTS_DIRECTORY } from '@/storage';

import type { AppThunk } from '../types';
import { recordsChanged } from './slice';

/**
 * Applies `changes` to the state at once and saves them. Resolves to whether they are saved.
 * If not, the user is told and the write is retried, so most callers need not wait for the result.
 */
export function saveRecords(changes: readonly RecordChange[]): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { storage }) => {
    const saving = storage.records.write(changes);
    dispatch(recordsChanged(changes));
    return saving;
  };
}

/** Changes `fields` of a project. Does nothing if the project was deleted. */
export function updateProject(projectId: string, fields: Partial<Project>): AppThunk {
  return (dispatch, getState) => {
    const project = getState().records.projects[projectId];
    if (project) void dispatch(saveRecords([putRecord('projects', { ...project, ...fields })]));
  };
}

/** Deletes the directories that no record refers to, which an interrupted import or deletion leaves behind. */
export function deleteOrphanedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, storage }) => {
    const { patterns, projects } = getState().records;
    const damagedIds = new Set(storage.records.listDamaged().map((reference) => reference.id));
    const usedPatternIds = new Set(Object.values(projects).map((project) => project.patternId));
    for (const id of await services.files.list(PATTERNS_DIRECTORY)) {
      if (!patterns[id] && !usedPatternIds.has(id) && !damagedIds.has(id)) await storage.charts.delete(id);
    }
    for (const id of await services.files.list(PROJECTS_DIRECTORY)) {
      if (!projects[id] && !damagedIds.has(id)) await storage.masks.delete(id);
    }
  };
}
