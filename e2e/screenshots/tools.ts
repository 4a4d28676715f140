import { putRecord } from '@/domain/records';
import { saveRecords } from '@/store/records';
import { seedDesign } from '@dev/demo/seedDesign';

import { defineScene, expect } from '../support';
import { openProject } from '../viewerChart';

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
});

defineScene('storage-full', async ({ phone, page, capture }) => {
  await phone.launch((runtime) => seedDesign(runtime, 'winter-robin'));
  await openProject(phone, 'Winter Robin');
  await page.getByRole('button', { name: 'Close tips' }).tap();
  await page.evaluate(() => (crosslet.services.disk.isFull = true));
  await page.getByTestId('chart').tap();
  await page.getByText('Your latest changes are not saved yet').waitFor();
  await capture('viewer');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await capture('projects');
});

defineScene('storage-damaged', async ({ phone, capture }) => {
  await phone.launch(async (_runtime, services) => {
    await services.keyValueStore.multiSet([['records/threads/dmc-310', '{"version":1,"value":{}}']]);
  });
  await capture('dialog');
});

defineScene('storage-unreadable', async ({ phone, page, capture }) => {
  // The preview's AsyncStorage lists its keys through `localStorage.length`.
  await page.addInitScript(`Object.defineProperty(Storage.prototype, 'length', {
    get() { throw new Error('localStorage is unreadable'); },
  })`);
  await expect(phone.launch()).rejects.toThrow('The app failed to start');
  phone.errors.length = 0;
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('start');
});

defineScene('about', async ({ phone, page, capture }) => {
  await phone.launch();
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^About/ }).tap();
  await capture('credits');
  await page.getByRole('button', { name: 'Privacy notice' }).tap();
  await capture('privacy');
});
