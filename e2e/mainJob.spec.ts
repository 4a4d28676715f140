import { createDoneMask } from '@/domain/pattern';
import { writeOxs } from '@/formats';
import { generateChart } from '@dev/charts';

import { expect, getCenter, test } from './support';
import { openProject, readProject, tapCell, waitForChart } from './viewerChart';

test('an imported chart reopens with the same viewport and progress', async ({ phone, page }) => {
  const chart = generateChart({ width: 120, height: 120, threadCount: 12 });
  const bytes = await writeOxs(chart, createDoneMask(chart.stitches.count), { title: 'Meadow' });
  const readViewport = async () => (await readProject(phone)).lastViewport;
  await phone.launch();

  await phone.pickFile(page.getByRole('button', { name: 'Import', exact: true }), {
    name: 'meadow.oxs',
    bytes,
  });
  await waitForChart(phone);
  await page.getByRole('button', { name: 'Close tips' }).tap();
  const center = await getCenter(page.getByTestId('chart'));

  await phone.touch.pinch(center, 60, 240);
  await expect.poll(readViewport).not.toBeNull();
  const zoomedViewport = (await readViewport())!;
  await phone.touch.drag(center, { x: center.x - 90, y: center.y - 120 });
  await expect.poll(async () => (await readViewport())!.x).toBeGreaterThan(zoomedViewport.x);
  const viewport = (await readViewport())!;

  const [x, y] = [Math.floor(viewport.x), Math.floor(viewport.y)];
  for (const offset of [-1, 0, 1]) await tapCell(phone, x + offset, y);
  await expect(page.getByText('3 of 14,400 · 3 today')).toBeVisible();

  await phone.restart();
  await openProject(phone, 'Meadow');

  await expect(page.getByText('3 of 14,400 · 3 today')).toBeVisible();
  // The tap unmarks a stitch only if the same cell is drawn at the same point as before.
  await tapCell(phone, x, y);
  await expect(page.getByText('2 of 14,400 · 2 today')).toBeVisible();
  expect(await readViewport()).toEqual(viewport);
});
