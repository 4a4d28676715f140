import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { RecordChange } from '@/domain/records';
import {
  areEntriesEqual,
  createBeadEntry,
  createFabricEntry,
  createThreadEntry,
  indexBeads,
  sortEntries,
  SUPPLY_COLLECTIONS,
  type IndexEntry,
  type Inventory,
  type SupplyCollection,
} from '@/domain/supplies';

import {
  selectIsAllowed,
  selectReadOnlyBeadIds,
  selectReadOnlyFabricIds,
  selectReadOnlyThreadIds,
} from '../entitlement';
import { selectBeads, selectFabrics, selectThreads } from '../records';
import type { RootState } from '../types';

function areEntryListsEqual(first: IndexEntry[], second: IndexEntry[]): boolean {
  return (
    first.length === second.length &&
    first.every((entry, index) => entry === second[index] || areEntriesEqual(entry, second[index]))
  );
}

/** Only a changed record is indexed again. A change of quantity keeps the identity of the sorted result. */
function createIndexSelector<Item extends object>(
  selectItems: (state: RootState) => Item[],
  createEntry: (item: Item) => IndexEntry,
): (state: RootState) => IndexEntry[] {
  const entriesByItem = new WeakMap<Item, IndexEntry>();
  function getEntry(item: Item): IndexEntry {
    let entry = entriesByItem.get(item);
    if (!entry) {
      entry = createEntry(item);
      entriesByItem.set(item, entry);
    }
    return entry;
  }
  const selectEntries = createSelector([selectItems], (items) => items.map(getEntry), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: areEntryListsEqual },
  });
  return createSelector(selectEntries, sortEntries);
}

const INDEX_SELECTORS = {
  threads: createIndexSelector(selectThreads, createThreadEntry),
  fabrics: createIndexSelector(selectFabrics, createFabricEntry),
  beads: createIndexSelector(selectBeads, createBeadEntry),
};

const READ_ONLY_ID_SELECTORS = {
  threads: selectReadOnlyThreadIds,
  fabrics: selectReadOnlyFabricIds,
  beads: selectReadOnlyBeadIds,
};

/** The total skeins, pieces or packs. */
const STOCK_TOTAL_SELECTORS = {
  threads: createSelector(selectThreads, (items) => items.reduce((sum, item) => sum + item.skeinsOwned, 0)),
  fabrics: createSelector(selectFabrics, (items) => items.reduce((sum, item) => sum + item.quantity, 0)),
  beads: createSelector(selectBeads, (items) => items.reduce((sum, item) => sum + item.packs, 0)),
};

export function selectSupplyIndex(state: RootState, collection: SupplyCollection): IndexEntry[] {
  return INDEX_SELECTORS[collection](state);
}

export function selectReadOnlySupplyIds(state: RootState, collection: SupplyCollection): Set<string> {
  return READ_ONLY_ID_SELECTORS[collection](state);
}

export function selectStockTotal(state: RootState, collection: SupplyCollection): number {
  return STOCK_TOTAL_SELECTORS[collection](state);
}

export const selectInventory = createSelector(
  (state: RootState) => state.records.threads,
  createSelector(selectBeads, indexBeads),
  (threads, beadsByCode): Inventory => ({ threads, beadsByCode }),
);

/** Returns the organizer in which `changes` exceed the free limit or edit a read-only item, if there is one. */
export function selectBlockedCollection(
  state: RootState,
  changes: readonly RecordChange[],
): SupplyCollection | undefined {
  return SUPPLY_COLLECTIONS.find((collection) => {
    const ownChanges = changes.filter((change) => change.collection === collection);
    const puts = ownChanges.filter(({ record }) => record !== null);
    const newCount = puts.filter(({ id }) => !state.records[collection][id]).length;
    const deletedCount = ownChanges.length - puts.length;
    return (
      !selectIsAllowed(state, collection, Math.max(0, newCount - deletedCount)) ||
      puts.some(({ id }) => selectReadOnlySupplyIds(state, collection).has(id))
    );
  });
}
