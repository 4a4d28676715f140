import { getThreadKey, type ThreadIdentity } from '../pattern';
import { MAX_SKEIN_COUNT } from '../records';
import { DMC_BRAND, findDmcColor, findDmcColorByName, resolveThreadIdentity } from './dmcColors';
import { skeinsField } from './forms';
import type { Inventory } from './ownership';
import type { ThreadAddition } from './stock';

export const MAX_LIST_LENGTH = 200_000;
const MAX_ITEM_LENGTH = 120;

export interface ThreadList {
  /** One per thread, in the order of first mention. */
  additions: ThreadAddition[];
  /** The parts that name no thread, as typed. */
  unknownTexts: string[];
  /** The parts whose quantity is not a number of half skeins, or exceeds `MAX_SKEIN_COUNT` with the stock. */
  invalidQuantityTexts: string[];
}

interface ListItem extends ThreadIdentity {
  name?: string;
  quantity?: string;
}

/** Recognized in front of a code, with the brands that the user already has. */
const COMMON_BRANDS = [
  DMC_BRAND,
  'Anchor',
  'Madeira',
  'Cosmo',
  'CXC',
  'Kreinik',
  'Olympus',
  'Sullivans',
  'Weeks Dye Works',
  'Gentle Art',
];

const CODE = String.raw`#?(?:[a-wyz]{0,2}\d{1,5}|blanc|white|[eé]cru)`;
const QUANTITY = String.raw`-?(?:\d+ ?½|½|(?:\d+ )?1/2|\d*[.,]\d+|\d+)`;
/** Without an `x`, only a number below 100 and without a leading zero is taken for a quantity. */
const BARE_QUANTITY = String.raw`-?(?:\d{0,2} ?½|(?:\d{1,2} )?1/2|\d{0,2}[.,]\d{1,2}|[1-9]?\d)`;
const TIMES = '[x×*]';
const NAME = String.raw`[a-zà-ÿ][a-zà-ÿ ,'’&/-]*?`;

const QUANTITY_SUFFIXES = [
  `${TIMES} ?(${QUANTITY})(?: skeins?)?`,
  String.raw`\((${QUANTITY})(?: skeins?)?\)`,
  `(?<=[ :=])(${QUANTITY}) ?skeins?`,
  `(?<=[ :=])(${BARE_QUANTITY})`,
];
const ITEM_PATTERN = new RegExp(
  `^(${CODE})(?:[ :–-]+(${NAME}))??(?:(?:[ :=]| [–-] )*(?:${QUANTITY_SUFFIXES.join('|')}))?\\.?$`,
  'i',
);
const LEADING_QUANTITY_PATTERN = new RegExp(
  `^(${BARE_QUANTITY}) ?(?:${TIMES}|skeins? (?:of )?) ?(?=\\d{3}|[a-z#])`,
  'i',
);
const NAME_PATTERN = new RegExp(`^(${NAME})(?: ${TIMES} ?(${QUANTITY}))?$`, 'i');
const CODE_WORD_PATTERN = new RegExp(`^(${CODE})(?:${TIMES}(${QUANTITY}))?$`, 'i');
const CSV_ROW_PATTERN = new RegExp(
  `^((?:${NAME}[ ,;]+)?${CODE}) ?[,;] ?(?:(${NAME}) ?[,;] ?)?(${BARE_QUANTITY})$`,
  'i',
);
const HEADER_PATTERN =
  /^(?:(?:brand|dmc|code|number|no|thread|floss|colou?r|name|description|skeins?|qty|quantity|owned)\b[\s,;.#]*)+$/i;
/** A comma separates items, except the decimal comma of `x1,5` or of `1,5 skeins`. */
const SEPARATOR_PATTERN = new RegExp(`;| and |(?<!${TIMES} ?\\d{1,3}(?=,[05]0?(?!\\d))),(?![05] skein)`, 'i');

/** Splits a leading brand from `text`. `brands` are sorted by descending length. */
function splitBrand(text: string, brands: readonly string[]): { brand?: string; rest: string } {
  const lowerCaseText = text.toLowerCase();
  const brand = brands.find(
    (candidate) =>
      lowerCaseText.startsWith(candidate.toLowerCase()) &&
      !/[a-z]/.test(lowerCaseText.charAt(candidate.length)),
  );
  return { brand, rest: brand ? text.slice(brand.length).replace(/^[ :,;-]+/, '') : text };
}

/** Reads `310`, `310 Black x2`, `2 x DMC 310`, `403 Anchor` or `Black`. */
function parseItem(text: string, defaultBrand: string, brands: readonly string[]): ListItem | undefined {
  if (text.length > MAX_ITEM_LENGTH) return undefined;
  const prefix = LEADING_QUANTITY_PATTERN.exec(text);
  const { brand = defaultBrand, rest } = splitBrand(text.slice(prefix?.[0].length), brands);
  const [, colorName = '', colorQuantity] = NAME_PATTERN.exec(rest) ?? [];
  const color = brand === DMC_BRAND ? findDmcColorByName(colorName) : undefined;
  if (color) return { brand, code: color.code, quantity: prefix?.[1] ?? colorQuantity };

  const match = ITEM_PATTERN.exec(rest);
  if (!match) return undefined;
  const [, code, words = '', ...quantities] = match;
  const { brand: trailingBrand, rest: name } = splitBrand(words, brands);
  return { brand: trailingBrand ?? brand, code, name, quantity: prefix?.[1] ?? quantities.find(Boolean) };
}

/** Reads codes that only spaces separate: `310 321x2 blanc`. */
function parseCodeWords(text: string, brand: string): ListItem[] | undefined {
  const words = text.replace(/ ?[x×*] ?(?=[\d½])/gi, 'x').split(' ');
  const matches = words.map((word) => CODE_WORD_PATTERN.exec(word)).filter((match) => match !== null);
  if (matches.length < words.length) return undefined;
  return matches.map(([, code, quantity]) => ({ brand, code, quantity }));
}

function isColorCode(word: string): boolean {
  return CODE_WORD_PATTERN.test(word);
}

/** Whether `item` reads the second code of `310 blanc` as a name. `Blanc White` is one thread. */
function hasCodeAsName(item: ListItem): boolean {
  const ownName = findDmcColor(getThreadKey(item))?.name;
  const { name = '' } = item;
  return name.split(' ').every(isColorCode) && name.toLowerCase() !== ownName?.toLowerCase();
}

/** Removes quotes, a bullet and repeated spaces. Tabs stay, because they mark a spreadsheet row. */
function cleanLine(line: string): string {
  return line
    .replaceAll('"', '')
    .replace(/[^\S\t]+/g, ' ')
    .trim()
    .replace(/^[-•*]\s/, '');
}

function matchCsvRow(line: string): RegExpExecArray | null {
  return line.length > MAX_ITEM_LENGTH ? null : CSV_ROW_PATTERN.exec(line);
}

/**
 * Splits a line into the texts of its items. A line with tabs is one spreadsheet row, and so is `310,Black,2`.
 * `310,2` is a row if `isCsv`, and otherwise names threads 310 and 2.
 */
function splitLine(line: string, isCsv: boolean): string[] {
  if (line.includes('\t')) return [line.replace(/\s+/g, ' ')];
  const row = matchCsvRow(line);
  if (row && (isCsv || (row[2] && !isColorCode(row[2])))) return [row.slice(1).filter(Boolean).join(' ')];
  return line
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
}

function listBrands(inventory: Inventory): string[] {
  const brands = new Set(COMMON_BRANDS);
  for (const thread of Object.values(inventory.threads)) if (thread?.brand) brands.add(thread.brand);
  return [...brands].sort((first, second) => second.length - first.length);
}

/** Reads a typed or pasted list. A brand applies until the end of its line, and defaults to DMC. */
export function parseThreadList(listText: string, inventory: Inventory): ThreadList {
  const brands = listBrands(inventory);
  const additions = new Map<string, ThreadAddition>();
  const unknownTexts: string[] = [];
  const invalidQuantityTexts: string[] = [];

  function addItem({ name = '', quantity = '1', ...typed }: ListItem, text: string): void {
    const identity = resolveThreadIdentity(typed);
    const id = getThreadKey(identity);
    const skeinCount = (additions.get(id)?.skeinCount ?? 0) + (skeinsField.safeParse(quantity).data ?? NaN);
    const owned = inventory.threads[id];
    const item = owned ?? findDmcColor(id) ?? { ...identity, name, rgb: null };
    if (skeinCount + (owned?.skeinsOwned ?? 0) <= MAX_SKEIN_COUNT) additions.set(id, { item, skeinCount });
    else invalidQuantityTexts.push(text);
  }

  const lines = listText
    .split(/[\r\n]+/)
    .map(cleanLine)
    .filter((line) => line !== '' && !HEADER_PATTERN.test(line));
  const isCsv = lines.length > 1 && lines.filter(matchCsvRow).length > lines.length / 2;
  for (const line of lines) {
    let lineBrand = DMC_BRAND;
    for (const text of splitLine(line, isCsv)) {
      const item = parseItem(text, lineBrand, brands);
      const { brand = lineBrand, rest } = splitBrand(text, brands);
      const items = item && !hasCodeAsName(item) ? [item] : parseCodeWords(rest, brand);
      if (items) items.forEach((listItem) => addItem(listItem, text));
      else unknownTexts.push(text);
      lineBrand = items?.[0].brand ?? lineBrand;
    }
  }
  return { additions: [...additions.values()], unknownTexts, invalidQuantityTexts };
}
