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

test('codes sort by their value, with names last', () => {
  const entries = createEntries({ code: 'Blanc' }, { code: '3801' }, { code: '666' }, { code: '12' });

  expect(sortByNumber(entries).map(({ thread }) => thread.code)).toEqual(['12', '666', '3801', 'Blanc']);
});

test('a search finds a blend by one of its parts', () => {
  const entries = createEntries(
    { code: '310' },
    { brand: 'Blend', code: '1', blendParts: [{ brand: 'DMC', code: '989', strands: 1 }] },
  );

  expect(searchLegend(entries, 'dmc 989')).toEqual([entries[1]]);
});
