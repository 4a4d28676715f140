import { normalizeSearchText, removeLeadingZeros } from '../text';

/** What sorting and searching need of one item. It holds no quantity, so it survives a change of stock. */
export interface IndexEntry {
  id: string;
  sortKey: string;
  searchText: string;
  /** An entry whose code equals a word of the query ranks first. */
  code: string;
}

const NUMBER_WIDTH = 8;

/** Numbers sort by value and after letters: B5200, Blanc, 3, 310, 3865. */
export function createSortKey(fields: readonly (string | number)[]): string {
  return fields
    .join('\t')
    .toLowerCase()
    .replace(/\d+/g, (digits, offset: number, text: string) => {
      const isFieldStart = offset === 0 || text[offset - 1] === '\t';
      return (isFieldStart ? '~' : '') + digits.padStart(NUMBER_WIDTH, '0');
    });
}

export function createIndexEntry(
  id: string,
  code: string,
  sortKey: string,
  searchFields: readonly (string | null | undefined)[],
): IndexEntry {
  const text = normalizeSearchText(searchFields.join(' '));
  // The DMC table spells "gray", and the app's users "grey".
  const searchText = /gr[ae]y/.test(text) ? `${text} gray grey` : text;
  return { id, sortKey, searchText, code: removeLeadingZeros(code.toLowerCase()) };
}

export function areEntriesEqual(first: IndexEntry, second: IndexEntry): boolean {
  return first.id === second.id && first.sortKey === second.sortKey && first.searchText === second.searchText;
}

export function sortEntries<Entry extends IndexEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => {
    if (first.sortKey === second.sortKey) return first.id < second.id ? -1 : 1;
    return first.sortKey < second.sortKey ? -1 : 1;
  });
}

/** Returns the entries that contain every word of `query`: exact codes first, then in their given order. */
export function searchEntries<Entry extends IndexEntry>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = normalizeSearchText(query)
    .replace(/^dmc(?=b?\d)/, 'dmc ')
    .split(/[\s,#]+/)
    .filter(Boolean)
    .map(removeLeadingZeros);
  if (words.length === 0) return entries;
  const matches = words.reduce(
    (remaining, word) => remaining.filter((entry) => entry.searchText.includes(word)),
    entries,
  );
  const exactMatches: Entry[] = [];
  const partialMatches: Entry[] = [];
  for (const entry of matches) (words.includes(entry.code) ? exactMatches : partialMatches).push(entry);
  return exactMatches.concat(partialMatches);
}
