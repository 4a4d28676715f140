import fc from 'fast-check';

import { buildChart, generateChart } from '@dev/charts';

import { countDoneStitches, createDoneMask, isStitchDone } from '../pattern';
import { StitchProgress } from './StitchProgress';

const CHART = generateChart({
  width: 9,
  height: 7,
  threadCount: 5,
  backstitchCount: 10,
  partStitchRatio: 0.2,
});
const { count, threadIndices } = CHART.stitches;

const stitchIndicesArbitrary = fc.array(fc.nat(count - 1), { minLength: 1, maxLength: 12 });
const actionArbitrary = fc.oneof(
  stitchIndicesArbitrary.map((stitchIndices) => (progress) => progress.toggleStitches(stitchIndices)),
  fc.constant((progress) => progress.undo()),
  fc.constant((progress) => progress.redo()),
  stitchIndicesArbitrary.map((stitchIndices) => (progress) => {
    for (const stitchIndex of stitchIndices) progress.mask[stitchIndex >>> 3] ^= 1 << (stitchIndex & 7);
    progress.recount();
  }),
);

function createProgress(chart = CHART) {
  return new StitchProgress(chart, createDoneMask(chart.stitches.count));
}

function runActions(check) {
  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 80, size: 'max' }), (actions) => {
      const progress = createProgress();
      for (const action of actions) action(progress);
      check(progress);
    }),
  );
}

test('doneCount equals the set bits after any marks, undos, redos and outside changes', () => {
  runActions((progress) => expect(progress.doneCount).toBe(countDoneStitches(progress.mask)));
});

test('the thread counts match the mask and sum to doneCount after any actions', () => {
  runActions((progress) => {
    const expectedCounts = CHART.threads.map(
      (_, threadIndex) =>
        threadIndices.filter(
          (other, stitchIndex) => other === threadIndex && isStitchDone(progress.mask, stitchIndex),
        ).length,
    );
    expect([...progress.threadDoneCounts]).toEqual(expectedCounts);
    expect(expectedCounts.reduce((sum, threadCount) => sum + threadCount)).toBe(progress.doneCount);
  });
});

test('undoing every step clears the mask, and redoing every step restores it', () => {
  fc.assert(
    fc.property(fc.array(stitchIndicesArbitrary, { maxLength: 50 }), (steps) => {
      const progress = createProgress();
      steps.forEach((stitchIndices) => progress.toggleStitches(stitchIndices));
      const finalMask = progress.mask.slice();

      steps.forEach(() => progress.undo());
      expect(countDoneStitches(progress.mask)).toBe(0);
      steps.forEach(() => progress.redo());
      expect(progress.mask).toEqual(finalMask);
    }),
  );
});

test('undo reaches back 50 steps', () => {
  const progress = createProgress();
  for (let stitchIndex = 0; stitchIndex < 53; stitchIndex++) progress.toggleStitches([stitchIndex]);

  while (progress.canUndo) progress.undo();

  expect(progress.doneCount).toBe(3);
});

test('undoing a partly done area leaves the stitches that were done before', () => {
  const progress = createProgress(buildChart(['aaaa']));
  progress.toggleStitches([1]);
  progress.toggleStitches([0, 1, 2]);

  progress.undo();

  expect(progress.mask).toEqual(Uint8Array.of(0b0010));
});

test('a new step discards the steps that could be redone', () => {
  const progress = createProgress();
  progress.toggleStitches([0]);
  progress.undo();

  progress.toggleStitches([1]);

  expect(progress.canRedo).toBe(false);
});

test('undo skips a step that another writer has already reverted', () => {
  const progress = createProgress(buildChart(['aaaa']));
  progress.toggleStitches([0]);
  progress.toggleStitches([1]);
  progress.mask.set([0b0001]);
  progress.recount();

  expect(progress.undo()).toEqual({ stitchIndices: Uint32Array.of(0), isDone: false });
});
