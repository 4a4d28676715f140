import { putRecord } from '@/domain/records';
import { saveRecords } from '@/store/records';
import { seedDesign } from '@dev/demo/seedDesign';

import { defineScene } from '../support';

defineScene('calculator', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    await seedDesign(runtime, 'winter-robin');
    const fabric = { id: 'linen', color: 'Natural', count: 32, widthCm: 50, heightCm: 70, quantity: 1 };
    await runtime.store.dispatch(
      saveRecords([putRecord('fabrics', { ...fabric, kind: 'linen', notes: null, createdAt: Date.now() })]),
    );
  });
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^Fabric calculator/ }).tap();
  await capture('empty');
  await page.getByLabel('Stitches wide').fill('140');
  await page.getByLabel('Stitches high').fill('-3');
  await capture('error');
  await page.getByLabel('Stitches high').fill('100');
  await capture('result');
  await page.getByText('From your fabrics').evaluate((element) => element.scrollIntoView());
  await capture('advice');
});

defineScene('settings', async ({ phone, page, capture }) => {
  await phone.launch();
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^Settings/ }).tap();
  await page.evaluate(() => (crosslet.services.reminders.permission = 'denied'));
  await page.getByRole('switch', { name: /^Daily reminder/ }).tap();
  await capture('reminder-refused');
  await page.evaluate(() => (crosslet.services.reminders.permission = 'granted'));
  await page.getByRole('switch', { name: /^Daily reminder/ }).tap();
  await capture('reminder-on');
  await page.evaluate(() => (crosslet.services.disk.isFull = true));
  await page.getByRole('radio', { name: 'Centimetres' }).tap();
  await capture('disk-full');
});

defineScene('about', async ({ phone, page, capture }) => {
  await phone.launch();
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^About/ }).tap();
  await capture('credits');
  await page.getByRole('button', { name: 'Privacy notice' }).tap();
  await capture('privacy');
});
