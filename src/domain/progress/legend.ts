import type { PatternThread } from '../pattern';
import { normalizeSearchText } from '../text';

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

/** Returns a key whose string order is the order of brand, then of code with its numbers compared by value. */
function getNumberSortKey({ brand, code }: PatternThread): string {
  return `${brand} ${code.replace(/\d+/g, (digits) => digits.padStart(8, '0'))}`.toLowerCase();
}

export function sortByNumber(entries: readonly LegendEntry[]): LegendEntry[] {
  return entries
    .map((entry) => ({ entry, key: getNumberSortKey(entry.thread) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);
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

/** Returns the entries whose brand, code, name or blend parts contain every word of `query`. */
export function searchLegend(entries: readonly LegendEntry[], query: string): readonly LegendEntry[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ thread }) => {
    const identities = [thread, ...thread.blendParts].map(({ brand, code }) => `${brand} ${code}`);
    const text = normalizeSearchText(`${identities.join(' ')} ${thread.name}`);
    return words.every((word) => text.includes(word));
  });
}
