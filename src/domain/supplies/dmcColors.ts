import dmcTable from '../../../data/dmc.json';
import { getThreadKey, normalizeThreadIdentity, type ThreadIdentity } from '../pattern';
import { normalizeSearchText } from '../text';
import { createIndexEntry, createSortKey, sortEntries, type IndexEntry } from './searchIndex';

export const DMC_BRAND = 'DMC';

export interface DmcColor extends ThreadIdentity {
  name: string;
  rgb: string;
}

/** The id is the thread key. */
export interface DmcEntry extends IndexEntry {
  color: DmcColor;
  nameWords: string[];
}

interface DmcIndex {
  entries: DmcEntry[];
  colorsByKey: Map<string, DmcColor>;
  colorsByName: Map<string, DmcColor>;
}

/** Sorted, so that "Dark Lemon" equals "Lemon Dark". */
function splitColorName(name: string): string[] {
  return (
    normalizeSearchText(name)
      .replaceAll('grey', 'gray')
      .match(/[a-z\d]+/g) ?? []
  ).sort();
}

function buildDmcIndex(): DmcIndex {
  const entries = dmcTable.map(({ code, name, rgb }) => {
    const color = { ...normalizeThreadIdentity({ brand: DMC_BRAND, code }), name, rgb };
    const sortKey = createSortKey([color.code]);
    const entry = createIndexEntry(getThreadKey(color), color.code, sortKey, [DMC_BRAND, color.code, name]);
    return { ...entry, color, nameWords: splitColorName(name) };
  });
  const colorsByName = new Map<string, DmcColor>();
  const ambiguousNames: string[] = [];
  for (const { color, nameWords } of entries) {
    const name = nameWords.join(' ');
    if (colorsByName.has(name)) ambiguousNames.push(name);
    colorsByName.set(name, color);
  }
  for (const name of ambiguousNames) colorsByName.delete(name);
  return {
    entries: sortEntries(entries),
    colorsByKey: new Map(entries.map(({ id, color }) => [id, color])),
    colorsByName,
  };
}

let dmcIndex: DmcIndex | undefined;

/** Built on first use, to keep it out of start-up. */
function getDmcIndex(): DmcIndex {
  dmcIndex ??= buildDmcIndex();
  return dmcIndex;
}

/** In natural order. */
export function listDmcEntries(): readonly DmcEntry[] {
  return getDmcIndex().entries;
}

export function findDmcColor(threadKey: string): DmcColor | undefined {
  return getDmcIndex().colorsByKey.get(threadKey);
}

/** Returns undefined unless exactly one color has the words of `name`. */
export function findDmcColorByName(name: string): DmcColor | undefined {
  return getDmcIndex().colorsByName.get(splitColorName(name).join(' '));
}

/** Normalizes a typed brand and code. A DMC code may also be typed as `DMC 310`, `#310` or `Black`. */
export function resolveThreadIdentity(typed: ThreadIdentity): ThreadIdentity {
  const code = typed.code.replace(/^\s*dmc/i, '').replace(/^\s*#/, '');
  const hasDmcPrefix = /^\s*dmc/i.test(typed.code);
  const identity = normalizeThreadIdentity({ brand: hasDmcPrefix ? DMC_BRAND : typed.brand, code });
  if (identity.brand !== DMC_BRAND) return identity;
  return { brand: DMC_BRAND, code: findDmcColorByName(code)?.code ?? identity.code };
}

/** Approximates a free-text color such as "Navy" by the DMC color with the shortest name that has its words. */
export function approximateRgb(colorName: string): string | undefined {
  const findShortest = (words: string[]): DmcEntry | undefined =>
    listDmcEntries()
      .filter(({ nameWords }) => words.length > 0 && words.every((word) => nameWords.includes(word)))
      .sort((first, second) => first.nameWords.length - second.nameWords.length)
      .at(0);
  const lastWord = colorName.trim().split(/\s+/).at(-1) ?? '';
  return (findShortest(splitColorName(colorName)) ?? findShortest(splitColorName(lastWord)))?.color.rgb;
}
