import { buildCatalogEntries, buildCatalogEntry } from '@dev/testing/seedCatalog';

import {
  buildCarouselRows,
  buildGridRows,
  buildHomeRows,
  deduplicateEntries,
  filterEntries,
  limitJsonLength,
  toSearchText,
} from '.';

describe('search', () => {
  const entries = [
    buildCatalogEntry('Café Robin', { tags: ['bird', 'winter'] }),
    buildCatalogEntry('Poppy Field', { collection: { id: 'flowers', title: 'Flowers' } }),
    buildCatalogEntry('Winter Fox'),
    buildCatalogEntry('Celtic Cross'),
    buildCatalogEntry('Roses'),
    buildCatalogEntry('Tromsø Star'),
    buildCatalogEntry('Łowicz Rooster'),
    buildCatalogEntry("Shepherd's Hut"),
  ];

  test.each([
    ['  CAFE ', ['Café Robin']],
    ['winter', ['Café Robin', 'Winter Fox']],
    ['robin   winter', ['Café Robin']],
    ['Birds', ['Café Robin']],
    ['poppies', ['Poppy Field']],
    ['flowers', ['Poppy Field']],
    ['foxes', ['Winter Fox']],
    ['roses', ['Roses']],
    ['cross', ['Celtic Cross']],
    ['tromso', ['Tromsø Star']],
    ['TROMSØ', ['Tromsø Star']],
    ['lowicz', ['Łowicz Rooster']],
    ['shepherd’s', ["Shepherd's Hut"]],
    ['.*', []],
  ])('"%s" matches %j', (typedText, expectedTitles) => {
    const matches = filterEntries(entries, { searchText: toSearchText(typedText) });

    expect(matches.map((entry) => entry.title)).toEqual(expectedTitles);
  });

  test('truncates long text without splitting a surrogate pair', () => {
    expect(toSearchText(`a${'🌹'.repeat(300)}`)).toBe(`a${'🌹'.repeat(199)}`);
  });
});

test('lists an entry once when two pages contain it', () => {
  const [first, second] = buildCatalogEntries(2);

  expect(deduplicateEntries([first, second, { ...second }])).toEqual([first, second]);
});

test('omits an item that exceeds the JSON limit and keeps later ones', () => {
  expect(limitJsonLength(['a', 'x'.repeat(50), 'b'], 10)).toEqual(['a', 'b']);
});

describe('rows', () => {
  test('leaves the last grid row incomplete', () => {
    const entries = buildCatalogEntries(5);

    expect(buildGridRows(entries, 3)).toMatchObject([
      { entries: entries.slice(0, 3) },
      { entries: entries.slice(3) },
    ]);
  });

  test('orders the beginner carousel by stitch count', () => {
    const large = buildCatalogEntry('Large', { difficulty: 'beginner', stitchCount: 900 });
    const small = buildCatalogEntry('Small', { difficulty: 'beginner', stitchCount: 100 });

    const [row] = buildCarouselRows({ collections: [], entries: [large, buildCatalogEntry('Hard'), small] });

    expect(row.entries).toEqual([small, large]);
  });

  test('omits the carousel of a collection without cached entries', () => {
    const collections = [{ id: 'folk', title: 'Folk', description: '', entryCount: 3 }];

    expect(buildCarouselRows({ collections, entries: buildCatalogEntries(1) })).toEqual([]);
  });

  test('places every entry in the home grid exactly once', () => {
    const entries = buildCatalogEntries(11);

    const rows = buildHomeRows(entries, [], 2);

    expect(rows.flatMap((row) => (row.kind === 'grid' ? row.entries : []))).toEqual(entries);
  });
});
