import { buildChart } from '@dev/charts';

import { createDoneMask, runSteps, setStitchDone, StitchShape } from '../pattern';
import { indexBeads, isItemOwned } from './ownership';
import { getStitchesPerInch, listRequirements } from './requirements';
import { formatShoppingList, listShortages } from './shoppingList';

const BEAD_STITCH = { shape: StitchShape.Bead, thread: 'z', points: [0.5, 0.5] };
const BEAD = { brand: 'Mill Hill', code: '02013', packs: 1, quantityGrams: null };
const BLEND_PARTS = [
  { brand: 'DMC', code: '310', strands: 1 },
  { brand: 'DMC', code: '550', strands: 1 },
];

function createInventory(skeinsByCode = {}, beads = []) {
  const threads = Object.entries(skeinsByCode).map(([code, skeinsOwned]) => [`dmc ${code}`, { skeinsOwned }]);
  return { threads: Object.fromEntries(threads), beadsByCode: indexBeads(beads) };
}

function getRequirements(chart, doneCount = 0) {
  const mask = createDoneMask(chart.stitches.count);
  for (let index = 0; index < doneCount; index++) setStitchDone(mask, index, true);
  return runSteps(listRequirements(chart, mask));
}

function getAmounts(chart, doneCount) {
  return Object.fromEntries(getRequirements(chart, doneCount).map(({ id, amount }) => [id, amount]));
}

function buildCrosses(count) {
  return buildChart('a'.repeat(count).match(/.{1,100}/g));
}

function describeShortages(chart, inventory, stitchesPerInch = 14) {
  return listShortages(getRequirements(chart), stitchesPerInch, inventory).map(
    ({ kind, requirement, buyCount }) => `${kind} ${requirement.item.code} ${buyCount}`,
  );
}

describe('requirements', () => {
  test('counts only the stitches left', () => {
    expect(getAmounts(buildChart(['baaa']), 2)).toEqual({ 'dmc 310': 4 });
  });

  test.each([
    ['HalfSlash', 1],
    ['QuarterTopLeft', 0.5],
    ['ThreeQuarterTopLeft', 1.5],
    ['PetiteTopLeft', 1],
  ])('weighs a two-strand %s as %d', (shapeName, expected) => {
    const chart = buildChart(['.'], {
      stitches: [{ shape: StitchShape[shapeName], thread: 'a', x: 0, y: 0 }],
    });
    expect(getAmounts(chart)).toEqual({ 'dmc 310': expected });
  });

  test('weighs backstitch by its length and its own strands', () => {
    const stitches = [{ shape: StitchShape.Line, thread: 'a', points: [0, 0, 7, 0] }];
    expect(getAmounts(buildChart(['.......'], { stitches }))).toEqual({ 'dmc 310': 3 });
  });

  test('adds the parts of a blend to the solid threads', () => {
    const chart = buildChart(['abbb'], { threads: { b: { brand: 'Blend', blendParts: BLEND_PARTS } } });
    expect(getAmounts(chart)).toEqual({ 'dmc 310': 5, 'dmc 550': 3 });
  });

  test('keeps threads without a code apart', () => {
    const anonymous = { brand: '', code: '', name: '' };
    expect(getRequirements(buildChart(['ab'], { threads: { a: anonymous, b: anonymous } }))).toHaveLength(2);
  });

  test('prefers the planned fabric to the pattern, and assumes 14 without either', () => {
    const plan = { fabricCount: 32, threadsOver: 2 };
    expect([
      getStitchesPerInch(plan, 18),
      getStitchesPerInch(null, 18),
      getStitchesPerInch(null, null),
    ]).toEqual([16, 18, 14]);
  });
});

describe('shortages', () => {
  test.each([
    [1574, 14, 1],
    [1575, 14, 2],
    [1575, 18, 1],
  ])('buys for %d crosses on %d-count %d skeins', (crossCount, stitchesPerInch, expected) => {
    const shortages = describeShortages(buildCrosses(crossCount), createInventory(), stitchesPerInch);
    expect(shortages).toEqual([`missing 310 ${expected}`]);
  });

  test('takes half a skein as enough for a few stitches', () => {
    expect(describeShortages(buildCrosses(700), createInventory({ 310: 0.5 }))).toEqual([]);
  });

  test('subtracts the stock before rounding up', () => {
    expect(describeShortages(buildCrosses(2300), createInventory({ 310: 0.5 }))).toEqual(['low 310 1']);
  });

  test('lists missing threads before those that run low', () => {
    const chart = buildChart([...Array(10).fill('a'.repeat(100)), 'b']);
    expect(describeShortages(chart, createInventory({ 310: 0.5, 666: 0 }))).toEqual([
      'missing 666 1',
      'low 310 1',
    ]);
  });

  test('counts missing beads', () => {
    const stitches = [BEAD_STITCH, { ...BEAD_STITCH, points: [1.5, 0.5] }];
    const chart = buildChart(['..'], { stitches, threads: { z: BEAD } });
    expect(describeShortages(chart, createInventory())).toEqual(['beads 02013 2']);
  });

  test('omits beads that are in stock', () => {
    const chart = buildChart(['.'], { stitches: [BEAD_STITCH], threads: { z: BEAD } });
    expect(describeShortages(chart, createInventory({}, [BEAD]))).toEqual([]);
  });

  test('formats one line per item for sharing', () => {
    const shortages = listShortages(getRequirements(buildChart(['ab'])), 14, createInventory());
    expect(formatShoppingList('Robin', shortages, 14).split('\n')).toEqual([
      'Shopping list for Robin',
      '',
      'DMC 310 Black: 1 skein',
      'DMC 666 Bright Red: 1 skein',
      '',
      'Stitches left, 14 to the inch, allowing for waste.',
    ]);
  });
});

describe('ownership', () => {
  const thread = { brand: 'dmc', code: '0310', blendParts: [], isBead: false };
  const blend = { brand: 'Blend', code: '310 + 550', blendParts: BLEND_PARTS, isBead: false };
  const bead = { brand: 'MH', code: '2013', blendParts: [], isBead: true };

  test.each([
    ['a thread however it is spelled', thread, createInventory({ 310: 0.5 }), true],
    ['a thread with no skeins left', thread, createInventory({ 310: 0 }), false],
    ['a blend with every part', blend, createInventory({ 310: 1, 550: 1 }), true],
    ['a blend with one part', blend, createInventory({ 310: 1 }), false],
    ['a bead however it is spelled', bead, createInventory({}, [BEAD]), true],
    ['a bead without a brand', { ...bead, brand: '' }, createInventory({}, [BEAD]), true],
    ['a bead of another brand', { ...bead, brand: 'Miyuki' }, createInventory({}, [BEAD]), false],
    ['a bead that has run out', bead, createInventory({}, [{ ...BEAD, packs: 0 }]), false],
    ['a bead kept by weight', bead, createInventory({}, [{ ...BEAD, packs: 0, quantityGrams: 2 }]), true],
    ['a bead with the code of a thread', { ...thread, isBead: true }, createInventory({ 310: 1 }), false],
  ])('decides on %s', (_description, item, inventory, expected) => {
    expect(isItemOwned(item, inventory)).toBe(expected);
  });
});
