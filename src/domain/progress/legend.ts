import type { PatternThread } from '../pattern';
import {
  createIdentitySortKey,
  createIndexEntry,
  searchEntries,
  sortEntries,
  type IndexEntry,
} from '../supplies';

export type LegendView = 'most-left' | 'by-number' | 'not-owned';

export interface LegendEntry {
  threadIndex: number;
  thread: PatternThread;
  isOwned: boolean;
}

/** Gives `DMC 310`. A bead can lack a brand, and a thread a code. */
export function getThreadLabel({ brand, code, name }: PatternThread): string {
  return `${brand} ${code}`.trim() || name || 'Unnamed thread';
}

/** Gives `310`. */
export function getShortThreadLabel(thread: PatternThread): string {
  return thread.code || getThreadLabel(thread);
}

/** Adapts `entry` to the sort and search of the supplies, so that both lists behave alike. */
function toIndexEntry(entry: LegendEntry): IndexEntry & { entry: LegendEntry } {
  const { thread, threadIndex } = entry;
  const identities = [thread, ...thread.blendParts].flatMap(({ brand, code }) => [brand, code]);
  const sortKey = createIdentitySortKey(thread);
  return {
    ...createIndexEntry(String(threadIndex), thread.code, sortKey, [...identities, thread.name]),
    entry,
  };
}

export function sortByNumber(entries: readonly LegendEntry[]): LegendEntry[] {
  return sortEntries(entries.map(toIndexEntry)).map(({ entry }) => entry);
}

/** Lists the indices of `threads` from the most undone stitches to the fewest. */
export function listThreadsByMostLeft(
  threads: readonly PatternThread[],
  doneCounts: ArrayLike<number>,
): number[] {
  const leftCounts = threads.map(
    (thread, threadIndex) => thread.stitchCount - (doneCounts[threadIndex] ?? 0),
  );
  return [...threads.keys()].sort((first, second) => leftCounts[second] - leftCounts[first]);
}

/** Returns the entries whose brand, code, name or blend parts contain every word of `query`, exact codes first. */
export function searchLegend(entries: readonly LegendEntry[], query: string): readonly LegendEntry[] {
  if (query === '') return entries;
  return searchEntries(entries.map(toIndexEntry), query).map(({ entry }) => entry);
}
