import type { ThreadIdentity } from '../pattern';
import type { Bead, Fabric, Thread } from '../records';
import { DMC_BRAND, findDmcColor } from './dmcColors';
import { createIndexEntry, createSortKey, type IndexEntry } from './searchIndex';
import { describeFabric } from './supplyText';

/** DMC comes first, then the other brands alphabetically. */
export function createIdentitySortKey({ brand, code }: ThreadIdentity): string {
  return createSortKey([brand === DMC_BRAND ? '' : brand, code]);
}

export function createThreadEntry(thread: Thread): IndexEntry {
  const { id, brand, code, name, notes } = thread;
  const searchFields = [brand, code, name, notes, findDmcColor(id)?.name];
  return createIndexEntry(id, code, createIdentitySortKey(thread), searchFields);
}

export function createFabricEntry(fabric: Fabric): IndexEntry {
  const { id, kind, count, color, notes } = fabric;
  const searchFields = [describeFabric(fabric), `${count}ct`, kind, color, notes];
  return createIndexEntry(id, String(count), createSortKey([kind, count, color]), searchFields);
}

export function createBeadEntry(bead: Bead): IndexEntry {
  const { id, brand, code, color, size, notes } = bead;
  return createIndexEntry(id, code, createIdentitySortKey(bead), [brand, code, color, size, notes]);
}
