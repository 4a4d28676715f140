import { normalizeSearchText } from '../text';
import type { CatalogEntry, CatalogFormat } from './schemas';

/** The server rejects a longer `q`. In code points. */
const MAX_SEARCH_LENGTH = 200;

export interface CatalogFacets {
  collectionId?: string;
  difficulty?: CatalogEntry['difficulty'];
  format?: CatalogFormat;
}

export interface CatalogFilter extends CatalogFacets {
  /** A result of `toSearchText`. */
  searchText: string;
}

/** An English plural ending after at least three letters: `popp|ies`, `fox|es`, `bird|s`. */
const PLURAL_SUFFIX = /^(.{3,}?)(ies|(?<=x|ch|sh)es|(?<!s)s)$/i;

/** Removes plural endings. Words match as substrings, so the remainder finds both the singular and the plural. */
export function toSearchText(typedText: string): string {
  const words = typedText.trim().split(/\s+/);
  const text = words.map((word) => word.replace(PLURAL_SUFFIX, '$1')).join(' ');
  return Array.from(text).slice(0, MAX_SEARCH_LENGTH).join('');
}

export function hasFacets({ collectionId, difficulty, format }: CatalogFacets): boolean {
  return Boolean(collectionId ?? difficulty ?? format);
}

/** The server's transliteration of the Latin letters and typed punctuation that have no Unicode decomposition. */
const ASCII_EQUIVALENTS: Partial<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'ng',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

function foldText(text: string): string {
  return normalizeSearchText(text).replace(
    /[^ -~]/g,
    (character) => ASCII_EQUIVALENTS[character] ?? character,
  );
}

/** Applies the server's rule: every word of `searchText` occurs in the title, the tags or the collection's id. */
export function filterEntries(
  entries: readonly CatalogEntry[],
  { searchText, collectionId, difficulty, format }: CatalogFilter,
): CatalogEntry[] {
  const words = foldText(searchText).split(' ');
  const containsWords = ({ title, tags, collection }: CatalogEntry): boolean => {
    const text = foldText([title, ...tags, collection.id].join(' '));
    return words.every((word) => text.includes(word));
  };
  return entries.filter(
    (entry) =>
      (!collectionId || entry.collection.id === collectionId) &&
      (!difficulty || entry.difficulty === difficulty) &&
      (!format || entry.format === format) &&
      (!searchText || containsWords(entry)),
  );
}

/** Keeps the first entry with each id. Pages overlap if the catalog changes between two requests. */
export function deduplicateEntries(entries: readonly CatalogEntry[]): CatalogEntry[] {
  const seenIds = new Set<string>();
  return entries.filter(({ id }) => {
    const isFirst = !seenIds.has(id);
    seenIds.add(id);
    return isFirst;
  });
}
