import type { BlendPart, ThreadDraft, ThreadIdentity } from '@/domain/pattern';

export const DEFAULT_STRANDS = 2;
export const DEFAULT_BACKSTITCH_STRANDS = 1;

export interface PaletteEntry {
  /** Equal for entries that are one thread. */
  key: string;
  thread: ThreadDraft;
}

function getComparableName({ brand, code }: ThreadIdentity): string {
  return `${brand}\n${code}`.toLowerCase();
}

/** Solid threads are equal by brand and code; blends by their parts, in any order. */
export function getMergeKey(thread: ThreadDraft): string {
  if (thread.blendParts.length === 0) return getComparableName(thread);
  return JSON.stringify(
    thread.blendParts.map((part) => `${getComparableName(part)}\n${part.strands}`).sort(),
  );
}

/** A blend's own code in a file is arbitrary and can equal a real thread's, so its parts name it. */
export function getBlendIdentity(parts: BlendPart[]): ThreadIdentity {
  return { brand: 'Blend', code: parts.map((part) => part.code).join(' + ') };
}

export interface MergedPalette {
  threads: ThreadDraft[];
  /** The index into `threads` per entry, or -1 when no stitch uses the entry's thread. */
  threadIndices: number[];
}

/** Merges entries with equal keys, of which the first supplies the details, and drops the unused threads. */
export function mergePalette(
  entries: PaletteEntry[],
  isUsed: (entryIndex: number) => boolean,
): MergedPalette {
  const usedKeys = new Set(entries.filter((_, index) => isUsed(index)).map(({ key }) => key));
  const threadIndexByKey = new Map<string, number>();
  const threads: ThreadDraft[] = [];
  const threadIndices = entries.map(({ key, thread }) => {
    if (usedKeys.has(key) && !threadIndexByKey.has(key)) threadIndexByKey.set(key, threads.push(thread) - 1);
    return threadIndexByKey.get(key) ?? -1;
  });
  return { threads, threadIndices };
}
