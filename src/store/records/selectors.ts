import { createSelector } from '@reduxjs/toolkit';

import type { CollectionName, Pattern, Project, RecordOf } from '@/domain/records';

import type { RootState } from '../types';

function createListSelector<Name extends CollectionName>(
  collection: Name,
): (state: RootState) => RecordOf<Name>[] {
  return createSelector(
    (state: RootState) => state.records[collection],
    (records) => Object.values(records) as RecordOf<Name>[],
  );
}

export const selectPatterns = createListSelector('patterns');
export const selectProjects = createListSelector('projects');
export const selectGoals = createListSelector('goals');
export const selectThreads = createListSelector('threads');
export const selectFabrics = createListSelector('fabrics');
export const selectBeads = createListSelector('beads');

export function selectProject(state: RootState, projectId: string): Project | undefined {
  return state.records.projects[projectId];
}

export function selectPattern(state: RootState, patternId: string): Pattern | undefined {
  return state.records.patterns[patternId];
}
