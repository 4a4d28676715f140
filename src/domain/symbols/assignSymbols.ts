import { RESERVE_SYMBOLS, SYMBOL_FAMILIES, SYMBOLS } from './symbolSet';

export interface SymbolRequest {
  /** `#RRGGBB`. */
  rgb: string;
  /** The pattern file's own symbol. It is kept when it is in the set and no other thread has it. */
  preferredSymbol?: string;
  stitchCount: number;
}

interface FamilyPool {
  /** The unassigned symbols, most legible first. A lower rank is more legible. */
  candidates: { symbol: string; rank: number }[];
  /** The colors, as 0xRRGGBB, of the threads that have a symbol of this family. */
  colors: number[];
}

/** Colors at least this far apart (see `getSquaredDistance`) are not confused, whatever their symbols. */
const DISTINCT_SQUARED_DISTANCE = 150 ** 2;
const SECONDARY_RANK = 100;

const SYMBOL_SET = new Set(SYMBOLS);
const RANKED_FAMILIES = SYMBOL_FAMILIES.map(({ primary, secondary }) => [
  ...Array.from(primary, (symbol, index) => ({ symbol, rank: index })),
  ...Array.from(secondary, (symbol, index) => ({ symbol, rank: SECONDARY_RANK + index })),
]);
const FAMILY_INDEX_BY_SYMBOL = new Map(
  RANKED_FAMILIES.flatMap((family, index) => family.map(({ symbol }) => [symbol, index] as const)),
);

/** Euclidean distance in RGB, weighted by the eye's sensitivity to each channel. */
function getSquaredDistance(first: number, second: number): number {
  const red = (first >> 16) - (second >> 16);
  const green = ((first >> 8) & 0xff) - ((second >> 8) & 0xff);
  const blue = (first & 0xff) - (second & 0xff);
  return 2 * red * red + 4 * green * green + 3 * blue * blue;
}

/** Picks the family whose colors are farthest from `color`; among those far enough, the most legible. */
function selectPool(pools: FamilyPool[], color: number): FamilyPool | undefined {
  let bestPool: FamilyPool | undefined;
  let bestDistance = -1;
  let bestRank = 0;
  for (const pool of pools) {
    if (pool.candidates.length === 0) continue;
    const { rank } = pool.candidates[0];
    let distance = DISTINCT_SQUARED_DISTANCE;
    for (let index = 0; index < pool.colors.length; index++) {
      distance = Math.min(distance, getSquaredDistance(color, pool.colors[index]));
    }
    if (distance > bestDistance || (distance === bestDistance && rank < bestRank)) {
      bestPool = pool;
      bestDistance = distance;
      bestRank = rank;
    }
  }
  return bestPool;
}

function findPreservedSymbols(requests: readonly SymbolRequest[]): Set<string> {
  const useCounts = new Map<string, number>();
  for (const { preferredSymbol = '' } of requests) {
    useCounts.set(preferredSymbol, (useCounts.get(preferredSymbol) ?? 0) + 1);
  }
  return new Set(
    [...useCounts.keys()].filter((symbol) => useCounts.get(symbol) === 1 && SYMBOL_SET.has(symbol)),
  );
}

/**
 * Returns one distinct symbol per request, for at most `SYMBOLS.length` requests. The threads with the most
 * stitches get the most legible symbols, and similar colors get symbols of different families.
 */
export function assignSymbols(requests: readonly SymbolRequest[]): string[] {
  if (requests.length > SYMBOLS.length) {
    throw new RangeError(
      `requests.length=${requests.length} exceeds the ${SYMBOLS.length} available symbols`,
    );
  }
  const preservedSymbols = findPreservedSymbols(requests);
  const pools = RANKED_FAMILIES.map((family): FamilyPool => ({
    candidates: family.filter(({ symbol }) => !preservedSymbols.has(symbol)),
    colors: [],
  }));
  const colors = requests.map(({ rgb }) => parseInt(rgb.slice(1), 16));
  const symbols = requests.map(({ preferredSymbol = '' }) =>
    preservedSymbols.has(preferredSymbol) ? preferredSymbol : '',
  );
  symbols.forEach((symbol, index) => {
    const familyIndex = FAMILY_INDEX_BY_SYMBOL.get(symbol);
    if (familyIndex !== undefined) pools[familyIndex].colors.push(colors[index]);
  });

  const pendingIndices = [...requests.keys()]
    .filter((index) => symbols[index] === '')
    .sort((first, second) => requests[second].stitchCount - requests[first].stitchCount || first - second);
  let reserveSymbols: string[] | undefined;
  for (const index of pendingIndices) {
    const pool = selectPool(pools, colors[index]);
    if (pool) {
      pool.colors.push(colors[index]);
      symbols[index] = pool.candidates.splice(0, 1)[0].symbol;
    } else {
      reserveSymbols ??= Array.from(RESERVE_SYMBOLS).filter((symbol) => !preservedSymbols.has(symbol));
      symbols[index] = reserveSymbols.splice(0, 1)[0];
    }
  }
  return symbols;
}
