import { createSelector } from '@reduxjs/toolkit';

import { selectSortedProjects } from '../projects';
import type { RootState } from '../types';

/** Maps the id of each downloaded catalog entry to the id of its most recently used project. */
export const selectProjectIdsByCatalogId = createSelector(
  selectSortedProjects,
  (state: RootState) => state.records.patterns,
  (projects, patterns): ReadonlyMap<string, string> => {
    const projectIds = new Map<string, string>();
    for (const project of projects) {
      const catalogId = patterns[project.patternId]?.sourceCatalogId;
      if (catalogId && !projectIds.has(catalogId)) projectIds.set(catalogId, project.id);
    }
    return projectIds;
  },
);
