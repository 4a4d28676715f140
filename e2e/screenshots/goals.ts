import { seedDesign } from '@dev/demo/seedDesign';
import { seedGoal, seedLog } from '@dev/testing/seedHistory';

import { defineScene } from '../support';

const STITCH_COUNTS = [
  120, 58, 140, 0, 104, 180, 90, 110, 56, 130, 120, 58, 140, 0, 110, 180, 92, 110, 0, 130, 120, 58, 0, 140,
  112, 174, 250, 160, 180, 86,
];

defineScene('goals-new', async ({ phone, page, capture }) => {
  await phone.launch();
  await page.getByRole('tab', { name: 'Goals' }).tap();
  await capture('no-goal');
  await page.getByRole('button', { name: 'Set a daily goal' }).tap();
  await capture('sheet');
  await page.getByLabel('Target').fill('0');
  await page.getByRole('button', { name: 'Save goal' }).tap();
  await capture('sheet-error');
  await page.getByRole('button', { name: '100', exact: true }).tap();
  await page.getByRole('button', { name: 'Save goal' }).tap();
  await capture('no-stitching');
});

defineScene('goals', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    const project = await seedDesign(runtime, 'folk-tulips', 1);
    await seedDesign(runtime, 'lotus-mandala', 1);
    await seedDesign(runtime, 'selbu-star', 1);
    await seedGoal(runtime, { type: 'stitches', target: 100 });
    await seedLog(runtime, project.id, STITCH_COUNTS);
  });
  await page.getByRole('tab', { name: 'Goals' }).tap();
  await page.getByRole('button', { name: /^Folk Tulips/ }).waitFor();
  await capture('progress');
  await page.getByRole('button', { name: /: 250 stitches/ }).tap();
  await capture('day');
  await page.getByRole('button', { name: /See all/ }).tap();
  await capture('finished');
});
