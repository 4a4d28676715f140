import { putRecord } from '@/domain/records';
import { listDmcEntries } from '@/domain/supplies';
import { saveRecords } from '@/store/records';
import { buildChart } from '@dev/charts';
import { seedDesign } from '@dev/demo/seedDesign';
import { seedProject } from '@dev/testing';
import { seedThreads } from '@dev/testing/seedThreads';

import { defineScene } from '../support';

const SKEINS_BY_CODE = { B5200: 2, 310: 6, 433: 1.5, 505: 2, 712: 1, 797: 0.5, 899: 3, 3865: 0 };

async function seedStash(runtime) {
  await seedThreads(runtime, SKEINS_BY_CODE);
  const base = { notes: null, createdAt: 1 };
  const fabrics = [
    { kind: 'aida', count: 14, color: 'White', widthCm: 45.72, heightCm: 54.61, quantity: 2 },
    { kind: 'aida', count: 18, color: 'Navy', widthCm: 30.48, heightCm: 45.72, quantity: 0 },
    { kind: 'evenweave', count: 28, color: 'Light blue', widthCm: 50, heightCm: 70, quantity: 1 },
    { kind: 'linen', count: 32, color: 'Natural', widthCm: 45.72, heightCm: 69.85, quantity: 1 },
  ];
  const beads = [
    { brand: 'Mill Hill', code: '00557', color: 'Old Gold', size: '11/0', packs: 2, quantityGrams: 4.5 },
    { brand: 'Mill Hill', code: '02013', color: 'Red Red', size: '11/0', packs: 1, quantityGrams: null },
    { brand: 'Miyuki', code: 'DB-0730', color: 'Sapphire blue', size: '15/0', packs: 0, quantityGrams: 7 },
  ];
  await runtime.store.dispatch(
    saveRecords([
      ...fabrics.map((fabric, index) => putRecord('fabrics', { id: `fabric-${index}`, ...base, ...fabric })),
      ...beads.map((bead, index) => putRecord('beads', { id: `bead-${index}`, ...base, ...bead })),
    ]),
  );
}

function tapButton(page, name) {
  return page.getByRole('button', { name }).last().tap();
}

async function openSupplies(phone, seed?) {
  await phone.launch(seed);
  await phone.page.getByRole('tab', { name: 'Supplies' }).tap();
}

defineScene('supplies-empty', async ({ phone, page, capture }) => {
  await openSupplies(phone);
  for (const name of ['Threads', 'Fabrics', 'Beads']) {
    await page.getByRole('radio', { name }).tap();
    await capture(name.toLowerCase());
  }
});

defineScene('supplies-lists', async ({ phone, page, capture }) => {
  await openSupplies(phone, async (runtime) => {
    await seedDesign(runtime, 'winter-robin', 0.4);
    await seedStash(runtime);
  });
  await page.getByRole('button', { name: /^Needed for .* · / }).waitFor();
  await capture('threads');

  const row = await page.getByRole('button', { name: /^DMC B5200/ }).boundingBox();
  const y = row.y + row.height / 2;
  await phone.touch.drag({ x: row.x + 200, y }, { x: row.x + 10, y });
  await page.getByText('DMC B5200 deleted').waitFor();
  await capture('deleted');
  await tapButton(page, 'Undo');

  await page.getByRole('searchbox', { name: 'Search by number or name' }).fill('tartan');
  await capture('no-results');
  await page.getByRole('radio', { name: 'Fabrics' }).tap();
  await capture('fabrics');
  await tapButton(page, /^28-count evenweave/);
  await capture('fabric-form');
  await tapButton(page, 'Back');
  await page.getByRole('radio', { name: 'Beads' }).tap();
  await capture('beads');
  await tapButton(page, /^Mill Hill 00557/);
  await capture('bead-form');
});

defineScene('supplies-form', async ({ phone, page, capture }) => {
  await openSupplies(phone, seedStash);
  await tapButton(page, 'Add a thread');
  const numberField = page.getByLabel('Number', { exact: true });
  await numberField.fill('coral');
  await capture('suggestions');
  await numberField.fill('4010');
  await page.getByLabel('Skeins', { exact: true }).fill('-2');
  await tapButton(page, 'Save');
  await capture('error');
  await tapButton(page, 'Choose a colour');
  await capture('colour');
  await page.getByRole('checkbox', { name: /^DMC 14 / }).tap();
  await numberField.fill('0310');
  await page.getByLabel('Skeins', { exact: true }).fill('1');
  await tapButton(page, 'Save');
  await capture('duplicate');
});

defineScene('supplies-many', async ({ phone, page, capture }) => {
  await openSupplies(phone, seedStash);
  await tapButton(page, 'Add a thread');
  await tapButton(page, 'Add many');
  for (const name of [/^DMC 3 /, /^DMC 9 /]) await page.getByRole('checkbox', { name }).tap();
  await capture('grid');
  await page.getByRole('radio', { name: 'Paste a list' }).tap();
  await page.getByLabel('Your list').fill('310, 321 x2; blanc\n4010 x1,5\nthe sparkly one');
  await capture('list');
});

defineScene('supplies-needed', async ({ phone, page, capture }) => {
  await openSupplies(phone, async (runtime, services) => {
    services.billing.grantPlan('yearly');
    const damaged = await seedProject(runtime, buildChart(['ab']), {
      name: 'Grandmother’s anniversary sampler with the very long border',
    });
    await runtime.storage.charts.delete(damaged.patternId);
    await seedDesign(runtime, 'winter-robin');
    await seedProject(runtime, buildChart(Array(60).fill(`${'c'.repeat(50)}bde`)), {
      name: 'Night Sky',
      lastStitchedAt: Date.now(),
    });
    await seedStash(runtime);
  });
  await tapButton(page, /^Needed for .* · /);
  await capture('list');
  await page.getByText('Have ½').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('low');
  await tapButton(page, 'Bought all');
  await capture('nothing');
  await tapButton(page, 'Another project');
  await capture('chooser');
  await tapButton(page, /^Grandmother/);
  await page.getByText('This chart could not be read').waitFor();
  await capture('error');
});

defineScene('supplies-lapsed', async ({ phone, page, capture }) => {
  const entries = listDmcEntries().slice(0, 40);
  const skeinsByCode = Object.fromEntries(entries.map(({ color }) => [color.code, 1]));
  await openSupplies(phone, (runtime) => seedThreads(runtime, skeinsByCode));
  await capture('list');
  await tapButton(page, /^DMC B5200/);
  await capture('form');
});
