import { getThreadKey, type ThreadIdentity } from '../pattern';
import type { Bead, Thread } from '../records';

/** A legend entry of a chart or of a catalog pattern. */
export interface LegendItem extends ThreadIdentity {
  blendParts: readonly ThreadIdentity[];
  isBead: boolean;
  name?: string;
  rgb?: string;
}

export interface Inventory {
  /** By thread key. */
  threads: Readonly<Record<string, Thread | undefined>>;
  /** See `indexBeads`. */
  beadsByCode: ReadonlyMap<string, readonly Bead[]>;
}

function getCodeKey({ code }: ThreadIdentity): string {
  return getThreadKey({ brand: '', code });
}

export function indexBeads(beads: readonly Bead[]): Map<string, Bead[]> {
  const beadsByCode = new Map<string, Bead[]>();
  for (const bead of beads) {
    const codeKey = getCodeKey(bead);
    beadsByCode.set(codeKey, [...(beadsByCode.get(codeKey) ?? []), bead]);
  }
  return beadsByCode;
}

export function isBeadInStock(bead: Bead | undefined): boolean {
  return bead !== undefined && (bead.packs > 0 || (bead.quantityGrams ?? 0) > 0);
}

/** Prefers a bead in stock. Files often omit a bead's brand, so an empty brand matches any brand. */
export function findBead(identity: ThreadIdentity, inventory: Inventory): Bead | undefined {
  const matches = (inventory.beadsByCode.get(getCodeKey(identity)) ?? []).filter(
    (bead) => identity.brand === '' || bead.brand === '' || getThreadKey(bead) === getThreadKey(identity),
  );
  return matches.find(isBeadInStock) ?? matches.at(0);
}

export function isThreadInStock(identity: ThreadIdentity, inventory: Inventory): boolean {
  return (inventory.threads[getThreadKey(identity)]?.skeinsOwned ?? 0) > 0;
}

/** A legend entry without a code is identified by its name, or else by its color. */
export function getLegendIdentity(item: Omit<LegendItem, 'blendParts' | 'isBead'>): ThreadIdentity {
  return { brand: item.brand, code: item.code || item.name || `Colour ${item.rgb?.slice(1) ?? ''}` };
}

/** A blend is owned when each of its parts is. A bead matches only the bead organizer. */
export function isItemOwned(item: LegendItem, inventory: Inventory): boolean {
  if (item.isBead) return isBeadInStock(findBead(getLegendIdentity(item), inventory));
  const parts = item.blendParts.length > 0 ? item.blendParts : [getLegendIdentity(item)];
  return parts.every((part) => isThreadInStock(part, inventory));
}
