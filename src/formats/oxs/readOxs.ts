import { assembleChart, scaleProgress, type Steps } from '@/domain/pattern';

import { checkChartSize, checkHasStitches, checkStitchCount, checkThreadCount } from '../chartLimits';
import { OMISSION_REASONS, type PatternContent } from '../importedPattern';
import { PatternFileError } from '../patternFileError';
import { mergePalette } from '../threads';
import { removeUncountedStitches } from './duplicates';
import { readPalette } from './oxsPalette';
import { scanDocument } from './scanDocument';
import type { XmlSource } from '../xml/xmlSource';

export function* readOxs(source: XmlSource): Steps<PatternContent> {
  const { properties, palette, collector } = yield* scaleProgress(scanDocument(source), 0, 0.8);
  const { stitches, usesByPaletteIndex, keptIndices, omissionCounts } = collector;
  const isBeadIndex = (index: number): boolean => {
    const use = usesByPaletteIndex.get(index);
    return use !== undefined && use.beadCount === use.stitchCount;
  };
  const { clothRgb, entries } = yield* scaleProgress(readPalette(palette, isBeadIndex), 0.8, 0.81);
  const uses = entries.map(({ index }) => usesByPaletteIndex.get(index));

  const mapSlotsToThreads = (threadIndices: number[]): Int32Array => {
    const threadIndexBySlot = new Int32Array(usesByPaletteIndex.size).fill(-1);
    uses.forEach((use, entryIndex) => {
      if (use) threadIndexBySlot[use.slot] = threadIndices[entryIndex];
    });
    return threadIndexBySlot;
  };

  // The chart grows to contain every stitch that has a thread.
  let { width, height } = properties;
  let resolvedCount = 0;
  for (const use of uses) {
    if (!use) continue;
    width = Math.max(width, use.width);
    height = Math.max(height, use.height);
    resolvedCount += use.stitchCount;
  }
  omissionCounts['unknown-thread'] = stitches.count - resolvedCount;
  checkChartSize(width, height);
  checkHasStitches(resolvedCount);
  if (width < 1 || height < 1) throw new PatternFileError('corrupt', `width=${width}, height=${height}`);

  // Duplicates are compared by merged thread, and removing them can leave a thread unused, so it merges twice.
  const threadIndexBySlot = mapSlotsToThreads(mergePalette(entries, () => true).threadIndices);
  const removal = removeUncountedStitches(stitches, { width, height, threadIndexBySlot, keptIndices });
  const duplicateCounts = yield* scaleProgress(removal, 0.81, 0.87);
  const stitchCounts = uses.map((use) => (use ? use.stitchCount - duplicateCounts[use.slot] : 0));
  checkStitchCount(stitchCounts.reduce((sum, count) => sum + count, 0));
  const { threads, threadIndices } = mergePalette(entries, (entryIndex) => stitchCounts[entryIndex] > 0);
  checkThreadCount(threads.length);

  const threadIndexByPaletteIndex = mapSlotsToThreads(threadIndices);
  const draft = { ...properties, width, height, clothRgb, stitches, threads, threadIndexByPaletteIndex };
  const omissions = OMISSION_REASONS.map((reason) => ({ reason, count: omissionCounts[reason] }));
  return {
    ...(yield* scaleProgress(assembleChart(draft), 0.87, 1)),
    omissions: omissions.filter(({ count }) => count > 0),
  };
}
