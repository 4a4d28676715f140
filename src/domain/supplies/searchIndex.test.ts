import { getThreadKey } from '../pattern';
import { approximateRgb, findDmcColor, listDmcEntries } from './dmcColors';
import { searchEntries, sortEntries } from './searchIndex';
import { createThreadEntry } from './supplyEntries';

function indexThreads(threads) {
  const records = threads.map((thread) => ({ brand: 'DMC', name: '', notes: null, ...thread }));
  return sortEntries(records.map((thread) => createThreadEntry({ ...thread, id: getThreadKey(thread) })));
}

const listIds = (entries) => entries.map(({ id }) => id);
const searchDmc = (query) => searchEntries(listDmcEntries(), query).map(({ color }) => color.code);

describe('sorting', () => {
  test('puts named codes first and numbers by value', () => {
    const entries = indexThreads(['3865', '310', 'Blanc', '3', 'B5200'].map((code) => ({ code })));
    expect(listIds(entries)).toEqual(['dmc b5200', 'dmc blanc', 'dmc 3', 'dmc 310', 'dmc 3865']);
  });

  test('puts DMC before the other brands', () => {
    const entries = indexThreads(['Madeira', 'Anchor', 'DMC'].map((brand) => ({ brand, code: '1' })));
    expect(listIds(entries)).toEqual(['dmc 1', 'anchor 1', 'madeira 1']);
  });
});

describe('searching', () => {
  test.each(['310', ' DMC 0310 ', 'dmc310', '#310', 'BLACK 310'])('finds DMC 310 for "%s"', (query) => {
    expect(searchDmc(query)).toEqual(['310']);
  });

  test('ranks an exact code above codes that contain it', () => {
    expect(searchDmc('33').slice(0, 2)).toEqual(['33', '333']);
    expect(searchDmc('801').slice(0, 2)).toEqual(['801', '3801']);
  });

  test('takes grey for gray', () => {
    expect(searchDmc('pearl grey')).toContain('415');
  });

  test('finds a thread by its notes, ignoring accents', () => {
    const entries = indexThreads([{ code: '310', notes: 'Boîte 2' }, { code: '321' }]);
    expect(listIds(searchEntries(entries, 'boite'))).toEqual(['dmc 310']);
  });
});

describe('the DMC table', () => {
  test('has 489 distinct threads', () => {
    expect(new Set(listIds(listDmcEntries())).size).toBe(489);
  });

  test('approximates a color from its last word', () => {
    expect(approximateRgb('Chalkboard black')).toBe(findDmcColor('dmc 310').rgb);
  });

  test('has no color for an unknown word', () => {
    expect(approximateRgb('Natural')).toBeUndefined();
  });
});
