import { buildChart } from '@dev/charts';

import { searchLegend, sortByNumber } from './legend';

function createEntries(...threads) {
  const [base] = buildChart(['a']).threads;
  return threads.map((fields, threadIndex) => ({
    threadIndex,
    isOwned: false,
    thread: { ...base, ...fields },
  }));
}

test('codes sort by their value, after the names, as in the supplies', () => {
  const entries = createEntries({ code: 'Blanc' }, { code: '3801' }, { code: '666' }, { code: '12' });

  expect(sortByNumber(entries).map(({ thread }) => thread.code)).toEqual(['Blanc', '12', '666', '3801']);
});

test('a search finds a blend by one of its parts', () => {
  const entries = createEntries(
    { code: '310' },
    { brand: 'Blend', code: '1', blendParts: [{ brand: 'DMC', code: '989', strands: 1 }] },
  );

  expect(searchLegend(entries, 'dmc 989')).toEqual([entries[1]]);
});

test('a search for "grey" finds a thread that the chart names "Gray"', () => {
  const entries = createEntries({ name: 'Black' }, { name: 'Pearl Gray' });

  expect(searchLegend(entries, 'grey')).toEqual([entries[1]]);
});

test('a search lists the exact code before the codes that contain it', () => {
  const entries = createEntries({ code: '3310' }, { code: '310' });

  expect(searchLegend(entries, '310')).toEqual([entries[1], entries[0]]);
});
