import { toLocalDate } from '@/domain/goals';
import { StitchShape } from '@/domain/pattern';
import { getStitchCenter } from '@/domain/progress';
import { recordStitchingTime, saveGoal } from '@/store/goals';
import { updateSettings } from '@/store/settings';
import { buildChart, generateChart } from '@dev/charts';
import { seedDesign } from '@dev/demo/seedDesign';
import { seedProject } from '@dev/testing';

import { defineScene } from '../support';
import { openProject, tapCell } from '../viewerChart';

const ROBIN = 'Winter Robin';

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 5, y: 5 } });
}

/** Every shape in an undone and a done column. */
function buildSampler() {
  const threads = 'bcdeaf';
  const gridStitches = [0, 4].flatMap((left) =>
    Array.from({ length: StitchShape.FreeCross }, (_, shape) => ({
      shape,
      thread: threads[shape % threads.length],
      x: left + (shape % 3),
      y: Math.floor(shape / 3),
    })),
  );
  const freeStitches = [0, 4].flatMap((left) => [
    { shape: StitchShape.Line, thread: 'a', points: [left, 6, left + 1, 5, left + 3, 6] },
    { shape: StitchShape.Daisy, thread: 'd', points: [left, 8, left + 1, 6.5] },
    { shape: StitchShape.Knot, thread: 'b', points: [left + 1.5, 7] },
    { shape: StitchShape.Bead, thread: 'e', points: [left + 2.5, 7] },
    { shape: StitchShape.Bugle, thread: 'c', points: [left + 1.4, 8, left + 2.6, 8] },
  ]);
  return buildChart(Array(9).fill('.......'), { stitches: [...gridStitches, ...freeStitches] });
}

defineScene('viewer', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    await seedDesign(runtime, 'winter-robin', 0.2, { lastViewport: { x: 55, y: 27, zoom: 1.1 } });
    runtime.store.dispatch(saveGoal({ type: 'stitches', target: 1 }));
  });
  await openProject(phone, ROBIN);
  await capture('first-use');
  await tapButton(page, 'Close tips');
  await tapCell(phone, 54, 27);
  await capture('goal-met');
  await page.getByText('Daily goal met').waitFor({ state: 'hidden' });

  await tapButton(page, 'Inspect');
  await tapCell(phone, 56, 27);
  await tapButton(page, 'Park top left');
  await capture('inspect');
  await tapButton(page, 'Highlight');
  await tapButton(page, 'Tap');
  await capture('highlight');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Drag');
  await capture('drag');

  await tapButton(page, 'Layers');
  await capture('layers');
  await closeSheet(page);
  await tapButton(page, 'Info');
  await capture('info');
  await page.getByRole('button', { name: 'See the whole piece' }).tap();
  await page.getByAltText('Your piece as stitched so far').waitFor();
  await capture('preview');
  await tapButton(page, 'Close');
  await tapButton(page, 'Threads');
  await capture('legend');
});

defineScene('viewer-charts', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    runtime.store.dispatch(updateSettings({ hasSeenViewerHint: true }));
    const sampler = buildSampler();
    const doneIndices = [...sampler.stitches.shapes.keys()].filter(
      (stitchIndex) => getStitchCenter(sampler.stitches, stitchIndex).x > 3.5,
    );
    const lastViewport = { x: 3.3, y: 5, zoom: 2.8 };
    await seedProject(runtime, sampler, { name: 'Sampler', doneIndices, lastViewport, lastStitchedAt: 3 });
    const ripples = generateChart({ width: 300, height: 300, threadCount: 321 });
    await seedProject(runtime, ripples, { name: 'Ripples', doneCount: 42_150, lastStitchedAt: 2 });
    await seedDesign(runtime, 'selbu-star', 0.4, { lastStitchedAt: 1 });
  });

  for (const [name, stateName] of [
    ['Sampler', 'shapes'],
    ['Ripples', 'many-threads'],
    ['Selbu Star', 'read-only'],
  ]) {
    await openProject(phone, name);
    await capture(stateName);
    await tapButton(page, 'Back');
  }
});

defineScene('viewer-outcomes', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    runtime.store.dispatch(updateSettings({ hasSeenViewerHint: true }));
    const { id } = await seedDesign(runtime, 'winter-robin', 1);
    runtime.store.dispatch(recordStitchingTime(id, 31 * 3600, toLocalDate(Date.now())));
    const { patternId } = await seedProject(runtime, buildChart(['ab']), { name: 'Lost chart' });
    await runtime.storage.charts.delete(patternId);
  });
  await page.getByRole('button', { name: 'Lost chart' }).first().tap();
  await page.getByText('This chart could not be opened').waitFor();
  await capture('error');
  await tapButton(page, 'Go back');

  await tapButton(page, 'Completed 1');
  await openProject(phone, ROBIN);
  await phone.touch.tap(page.getByTestId('chart'));
  await tapButton(page, 'Undo');
  await page.getByAltText('Your piece as stitched so far').waitFor();
  await capture('celebration');
});
