import { getThreadKey, type ThreadIdentity } from '../pattern';
import type { Bead, Thread } from '../records';

/** A legend entry of a chart or of a catalog pattern. */
export interface LegendItem extends ThreadIdentity {
  blendParts: readonly ThreadIdentity[];
  isBead: boolean;
}

export interface Inventory {
  /** By thread key. */
  threads: Readonly<Record<string, Thread>>;
  beadsByKey: ReadonlyMap<string, Bead>;
}

export function indexBeads(beads: readonly Bead[]): Map<string, Bead> {
  return new Map(beads.map((bead) => [getThreadKey(bead), bead]));
}

/** A blend is owned when each of its parts is. */
export function isItemOwned(item: LegendItem, inventory: Inventory): boolean {
  const parts = item.blendParts.length > 0 ? item.blendParts : [item];
  return parts.every((part) => {
    const key = getThreadKey(part);
    return inventory.threads[key]?.skeinsOwned > 0 || (item.isBead && inventory.beadsByKey.has(key));
  });
}
