import { MAX_THREAD_COUNT } from '@/constants/limits';

import { assignSymbols } from './assignSymbols';
import { SYMBOL_FAMILIES, SYMBOLS } from './symbolSet';

function createRequests(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    rgb: `#${((index * 2654435) % 0x1000000).toString(16).padStart(6, '0')}`,
    stitchCount: 1,
  }));
}

function findFamily(symbol: string) {
  return SYMBOL_FAMILIES.find(({ primary, secondary }) => Array.from(primary + secondary).includes(symbol));
}

test.each([321, MAX_THREAD_COUNT])('%i threads get distinct symbols', (count) => {
  const symbols = assignSymbols(createRequests(count));

  expect(new Set(symbols).size).toBe(count);
  expect(SYMBOLS).toEqual(expect.arrayContaining(symbols));
});

test('twenty shades of one color get symbols of twenty families', () => {
  const shades = Array.from({ length: 20 }, (_, index) => ({ rgb: `#2040${80 + index}`, stitchCount: 1 }));

  const symbols = assignSymbols([...createRequests(30), ...shades]).slice(30);

  expect(new Set(symbols.map(findFamily)).size).toBe(20);
});

test('the thread with the most stitches gets the first symbol', () => {
  const symbols = assignSymbols([
    { rgb: '#000000', stitchCount: 1 },
    { rgb: '#FFFFFF', stitchCount: 900 },
  ]);

  expect(symbols[1]).toBe(SYMBOLS[0]);
});

test('a preferred symbol is kept and given to no other thread', () => {
  const symbols = assignSymbols([
    { rgb: '#000000', stitchCount: 900 },
    { rgb: '#FFFFFF', stitchCount: 1, preferredSymbol: SYMBOLS[0] },
  ]);

  expect(symbols.lastIndexOf(SYMBOLS[0])).toBe(1);
  expect(symbols[0]).not.toBe(SYMBOLS[0]);
});

test.each([
  ['repeated', ['♞', '♞']],
  ['outside the set', ['字', '']],
])('a preferred symbol that is %s is replaced', (_, preferredSymbols) => {
  const requests = preferredSymbols.map((preferredSymbol) => ({
    rgb: '#000000',
    stitchCount: 1,
    preferredSymbol,
  }));

  expect(assignSymbols(requests)).not.toContain(preferredSymbols[0]);
});
