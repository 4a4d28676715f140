import { getThreadKey, normalizeThreadIdentity } from '../pattern';
import { MAX_SKEIN_COUNT, putRecord, type RecordChange } from '../records';
import { findBead, type Inventory } from './ownership';
import type { SupplyItem } from './requirements';
import type { Shortage } from './shoppingList';

export const SUPPLY_COLLECTIONS = ['threads', 'fabrics', 'beads'] as const;
export type SupplyCollection = (typeof SUPPLY_COLLECTIONS)[number];

export const SKEIN_STEP = 0.5;

export interface ThreadAddition {
  item: SupplyItem;
  skeinCount: number;
}

/** Returns the change that adds `skeinCount`, which may be negative, to a thread, creating it if needed. */
export function addSkeins({ item, skeinCount }: ThreadAddition, inventory: Inventory): RecordChange {
  const id = getThreadKey(item);
  const thread = inventory.threads[id] ?? {
    id,
    ...normalizeThreadIdentity(item),
    name: item.name,
    rgb: item.rgb,
    skeinsOwned: 0,
    notes: null,
    createdAt: Date.now(),
  };
  const skeinsOwned = Math.min(MAX_SKEIN_COUNT, Math.max(0, thread.skeinsOwned + skeinCount));
  return putRecord('threads', { ...thread, skeinsOwned });
}

/** Returns the change that records buying the skeins of `shortage`, or one pack of its beads. */
export function recordPurchase(
  { requirement: { item, isBead }, buyCount }: Shortage,
  inventory: Inventory,
  createId: () => string,
): RecordChange {
  if (!isBead) return addSkeins({ item, skeinCount: buyCount }, inventory);
  const bead = findBead(item, inventory) ?? {
    id: createId(),
    brand: item.brand,
    code: item.code,
    color: item.name,
    size: '',
    quantityGrams: null,
    packs: 0,
    notes: null,
    createdAt: Date.now(),
  };
  return putRecord('beads', { ...bead, packs: bead.packs + 1 });
}
