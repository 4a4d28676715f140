import {
  getDesignSize,
  getFabricPurchase,
  getMarginText,
  listFittingFabrics,
  parseCalculatorInput,
} from './index';

const plan = {
  stitchesWide: 140,
  stitchesHigh: 100,
  fabricCount: 14,
  fabricKind: 'aida',
  threadsOver: 1,
  marginInches: 3,
  unit: 'in',
};

const input = {
  ...plan,
  stitchesWide: '140',
  stitchesHigh: '100',
  fabricCount: '14',
  margin: { text: '3', unit: 'in' },
};

function buildFabric(fields) {
  return { kind: 'aida', count: 14, widthCm: 36, heightCm: 36, quantity: 1, ...fields };
}

test('stitching over two halves the count', () => {
  expect(getDesignSize({ ...plan, fabricCount: 28, threadsOver: 2 }).width).toBe(10);
});

test('a cut of exactly a fat quarter, turned, needs one', () => {
  expect(getFabricPurchase({ ...plan, stitchesWide: 217, stitchesHigh: 168 }).fatQuarterCount).toBe(1);
});

test('a cut one stitch larger than a fat quarter needs half a metre', () => {
  const purchase = getFabricPurchase({ ...plan, stitchesWide: 218, stitchesHigh: 168 });
  expect(purchase).toMatchObject({ fatQuarterCount: 2, singleCut: { name: '½ metre' } });
});

test('a long cut runs along the bolt', () => {
  const purchase = getFabricPurchase({ ...plan, stitchesWide: 700, stitchesHigh: 280 });
  expect(purchase).toMatchObject({ meterCount: 2, singleCut: { name: '1½ metres' } });
});

test('a cut wider than an aida bolt both ways fits only linen', () => {
  const largePlan = { ...plan, stitchesWide: 560, stitchesHigh: 560 };
  expect(getFabricPurchase(largePlan).singleCut).toBeNull();
  expect(getFabricPurchase({ ...largePlan, fabricKind: 'linen' }).singleCut).not.toBeNull();
});

test('an owned fabric is judged at its own count', () => {
  const fabrics = [buildFabric({ count: 14 }), buildFabric({ count: 18 })];
  expect(listFittingFabrics(plan, fabrics).map((match) => match.fabric.count)).toEqual([18]);
});

test('an owned fine linen is judged over two threads', () => {
  expect(listFittingFabrics(plan, [buildFabric({ kind: 'linen', count: 28 })])).toEqual([]);
});

test('a fabric with none left does not fit', () => {
  expect(listFittingFabrics(plan, [buildFabric({ count: 18, quantity: 0 })])).toEqual([]);
});

test('the margin is shown in the selected unit', () => {
  expect(getMarginText({ ...input, unit: 'cm' })).toBe('7.62');
});

test('a margin typed in centimetres keeps its exact length when shown in inches', () => {
  const { plan } = parseCalculatorInput({ ...input, margin: { text: '7,5', unit: 'cm' } });
  expect(plan.marginInches).toBe(7.5 / 2.54);
});

test('a negative margin gives an error at its field and no plan', () => {
  const result = parseCalculatorInput({ ...input, margin: { text: '-1', unit: 'in' } });
  expect(result).toEqual({ plan: null, errors: { margin: 'Enter a number from 0 to 20' } });
});
