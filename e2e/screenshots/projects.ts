import { strFromU8, strToU8 } from 'fflate';

import type { Runtime } from '@/runtime';
import { accountChanged, sessionExpired } from '@/store/account';
import { backupChanged } from '@/store/backup';
import { readDesignFile, seedDesign } from '@dev/demo/seedDesign';

import { defineScene } from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NAME =
  'The very long sampler for the hall at the top of the stairs, with a border of strawberries';

function getPastTime(dayCount: number): number {
  return Date.now() - dayCount * DAY_MS;
}

async function seedCollection(runtime: Runtime): Promise<void> {
  await seedDesign(runtime, 'lake-at-dusk', 0.61, { lastStitchedAt: getPastTime(0) });
  await seedDesign(runtime, 'winter-robin', 0.385, { lastStitchedAt: getPastTime(1) });
  await seedDesign(runtime, 'selbu-star', 0.845, { lastStitchedAt: getPastTime(7) });
  await seedDesign(runtime, 'folk-tulips', 1, {
    lastStitchedAt: getPastTime(9),
    completedAt: getPastTime(9),
  });
  await seedDesign(runtime, 'midnight-cat', 1, {
    lastStitchedAt: getPastTime(40),
    completedAt: getPastTime(40),
  });
}

defineScene('projects', async ({ phone, page, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await phone.launch();
  await capture('empty');

  await phone.launch(async (runtime, services) => {
    services.billing.grantPlan('yearly');
    await seedCollection(runtime);
  });
  await page.getByTestId('project-thumbnail').nth(2).waitFor();
  await capture('list');
  await getButton('Options for Lake at Dusk').tap();
  await capture('menu');
  await getButton('Delete').tap();
  await capture('delete');
  await getButton('Cancel').tap();
  await getButton('Completed 2').tap();
  await capture('completed');
  await getButton('Archived').tap();
  await capture('nothing-archived');
  await page.getByRole('searchbox').fill('owl');
  await capture('no-results');
});

defineScene('projects-first', async ({ phone, page, capture }) => {
  await phone.launch((runtime) => seedDesign(runtime, 'woodland-fox', 0));
  await page.getByTestId('project-thumbnail').waitFor();
  await capture('unstarted');
  await page.evaluate((action) => crosslet.runtime.store.dispatch(action), sessionExpired());
  await capture('signed-out');
});

defineScene('projects-restoring', async ({ phone, page, capture }) => {
  const restoreActions = [
    accountChanged({ uid: 'uid', email: 'stitcher@example.com', displayName: null }),
    backupChanged({ activity: 'restoring', progress: { completedCount: 2, totalCount: 5 } }),
  ];
  const startRestore = () =>
    page.evaluate((actions) => {
      // The account has no token, so a running sync would sign it out.
      crosslet.runtime.stop();
      actions.forEach((action) => crosslet.runtime.store.dispatch(action));
    }, restoreActions);
  await phone.launch();
  await startRestore();
  await capture('empty');

  await phone.launch((runtime) => seedDesign(runtime, 'woodland-fox', 0.3));
  await page.getByTestId('project-thumbnail').waitFor();
  await startRestore();
  await capture('list');
});

defineScene('projects-lapsed', async ({ phone, page, capture }) => {
  await phone.launch(async (runtime) => {
    await seedDesign(runtime, 'garden-bands', 0.1, { name: LONG_NAME, lastStitchedAt: getPastTime(0) });
    await seedDesign(runtime, 'koi-pond', 0.4, { lastStitchedAt: getPastTime(3) });
    await seedDesign(runtime, 'sunflower', 0.7, {
      name: `${LONG_NAME} II`,
      lastStitchedAt: getPastTime(400),
    });
  });
  await page.getByTestId('project-thumbnail').nth(2).waitFor();
  await capture('long-name');
  await page.getByText('Read-only', { exact: true }).evaluate((badge) => badge.scrollIntoView());
  await capture('read-only');
});

defineScene('import', async ({ phone, page, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const bytes = readDesignFile('winter-robin');
  await phone.launch((runtime) => seedDesign(runtime, 'winter-robin', 0.385, { sourceBytes: bytes }));

  await phone.pickFile(getButton('Import a pattern'), { name: 'winter-robin.oxs', bytes });
  await capture('duplicate');
  await getButton('Close').tap();

  await phone.pickFile(getButton('Import a pattern'), {
    name: 'winter-robin.oxs',
    bytes: bytes.slice(0, 5000),
  });
  await capture('error');

  const invalidStitches = '<stitch x="1" y="1" palindex="999"/><stitch x="-4" y="1" palindex="1"/>'.repeat(3);
  const text = strFromU8(bytes).replace('<fullstitches>', `$&${invalidStitches}`);
  await phone.pickFile(getButton('Choose another file'), { name: 'robin-edited.oxs', bytes: strToU8(text) });
  await capture('omissions');
  await getButton('Cancel').tap();

  await page.evaluate(`crosslet.services.externalFiles.openWithApp({
    name: 'lake-at-dusk.oxs', size: 1, readBytes: () => new Promise(() => {}), release: async () => {},
  })`);
  await capture('progress');
});
