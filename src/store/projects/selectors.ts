import { createSelector } from '@reduxjs/toolkit';

import { sortProjects } from '@/domain/projects';
import type { Project } from '@/domain/records';

import { selectProjects } from '../records';
import type { RootState } from '../types';

export const selectSortedProjects = createSelector(selectProjects, sortProjects);

/** Returns the most recently used project that was imported from a file with `sourceChecksum`. */
export function selectProjectBySource(state: RootState, sourceChecksum: string): Project | undefined {
  return selectSortedProjects(state).find(
    (project) => state.records.patterns[project.patternId]?.sourceChecksum === sourceChecksum,
  );
}
