import { updateSettings } from '@/store/settings';
import { generateChart } from '@dev/charts';
import { seedProject } from '@dev/testing';

import { expect, test } from './support';
import { locateChartPoint, openProject, readProject } from './viewerChart';

test.beforeEach(async ({ phone }) => {
  await phone.launch(async (runtime) => {
    runtime.store.dispatch(updateSettings({ hasSeenViewerHint: true }));
    await seedProject(runtime, generateChart({ width: 100, height: 100 }), { name: 'Meadow' });
  });
  await openProject(phone, 'Meadow');
});

test('a drag with the Drag tool marks every cell on its way, as one undo step', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Drag' }).tap();

  await phone.touch.drag(
    await locateChartPoint(phone, 41.5, 50.5),
    await locateChartPoint(phone, 60.5, 50.5),
  );
  await expect(page.getByText('20 of 10,000 · 20 today')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByText('0 of 10,000 · 0 today', { exact: true })).toBeVisible();
});

test('a pinch with the Drag tool zooms around the fingers and marks nothing', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Drag' }).tap();
  const focus = await locateChartPoint(phone, 52, 42);

  await phone.touch.pinch(focus, 60, 260);

  await expect.poll(async () => (await readProject(phone)).lastViewport?.zoom).toBeGreaterThan(1.5);
  const { x, y } = await locateChartPoint(phone, 52, 42);
  expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(20);
  expect((await readProject(phone)).doneCount).toBe(0);
});

test('a long press highlights a thread and marks nothing', async ({ phone, page }) => {
  await phone.touch.longPress(await locateChartPoint(phone, 50.5, 50.5));

  await expect(page.getByRole('button', { name: /^Next \d+/ })).toBeVisible();
  expect((await readProject(phone)).doneCount).toBe(0);
});
