import { applyEdits, revertSave } from './edits';

const ONE = { id: 'dmc 310', skeinsOwned: 1, notes: null, updatedAt: 1 };
const TWO = { ...ONE, skeinsOwned: 2 };
const FIVE = { ...ONE, skeinsOwned: 5 };

describe('applyEdits', () => {
  test('keeps the target’s value of a field that was not edited', () => {
    expect(applyEdits(ONE, { skeinsOwned: 1, notes: 'Box 4' }, FIVE)).toEqual({ ...FIVE, notes: 'Box 4' });
  });

  test('prefers the edit of a field that the target also changed', () => {
    expect(applyEdits(ONE, TWO, FIVE)).toEqual(TWO);
  });
});

describe('revertSave', () => {
  test.each([
    ['reverts an edit', ONE, TWO, TWO, ONE],
    ['reverts an addition', undefined, ONE, ONE, undefined],
    [
      'reverts an addition of which only the timestamp changed',
      undefined,
      ONE,
      { ...ONE, updatedAt: 2 },
      undefined,
    ],
    ['reverts a deletion', ONE, undefined, undefined, ONE],
    ['keeps a later edit of another field', ONE, TWO, { ...TWO, notes: 'Box 4' }, { ...ONE, notes: 'Box 4' }],
    ['keeps a later edit of the same field', ONE, TWO, FIVE, FIVE],
    ['keeps an added record that was edited later', undefined, ONE, FIVE, FIVE],
    ['keeps a later deletion', ONE, TWO, undefined, undefined],
    ['keeps a deleted record that was added again', ONE, undefined, FIVE, FIVE],
  ])('%s', (_title, previous, saved, current, expected) => {
    expect(revertSave({ previous, saved, current })).toEqual(expected);
  });
});
