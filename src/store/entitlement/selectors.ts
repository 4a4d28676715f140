import { createSelector } from '@reduxjs/toolkit';

import {
  getAllowance,
  listReadOnlyProjectIds,
  listReadOnlySupplyIds,
  type PremiumFeature,
} from '@/domain/entitlement';

import { selectBeads, selectFabrics, selectProjects, selectThreads } from '../records';
import type { RootState } from '../types';

export function selectIsPremium(state: RootState): boolean {
  return state.entitlement.active;
}

/** Whether the user may use `feature`, or add `addedCount` items to the collection that it names. */
export function selectIsAllowed(state: RootState, feature: PremiumFeature, addedCount = 1): boolean {
  const usedCount =
    feature === 'layers' || feature === 'backup' ? 0 : Object.keys(state.records[feature]).length;
  return addedCount === 0 || usedCount + addedCount <= getAllowance(feature, selectIsPremium(state));
}

export const selectReadOnlyProjectIds = createSelector(
  selectProjects,
  selectIsPremium,
  listReadOnlyProjectIds,
);

export const selectReadOnlyThreadIds = createSelector(selectThreads, selectIsPremium, (threads, isPremium) =>
  listReadOnlySupplyIds('threads', threads, isPremium),
);

export const selectReadOnlyFabricIds = createSelector(selectFabrics, selectIsPremium, (fabrics, isPremium) =>
  listReadOnlySupplyIds('fabrics', fabrics, isPremium),
);

export const selectReadOnlyBeadIds = createSelector(selectBeads, selectIsPremium, (beads, isPremium) =>
  listReadOnlySupplyIds('beads', beads, isPremium),
);
