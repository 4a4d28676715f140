import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';

import { createEmailAddress, expect, getServerUrls, readSignInCode, test } from './support';

test('the preview keeps its records and files across a restart', async ({ phone, page }) => {
  await phone.launch((runtime) => seedProject(runtime, buildChart(['ab']), { doneCount: 1 }));

  await phone.restart();

  const maskBytes = await page.evaluate(async () => {
    const { store, storage } = crosslet.runtime;
    const [project] = Object.values(store.getState().records.projects);
    return [...(await storage.masks.open(project))];
  });
  expect(maskBytes).toEqual([0b01]);
});

test('the worker delivers a sign-in code by mail', async ({ request }) => {
  const email = createEmailAddress();

  await request.post(`${getServerUrls().apiUrl}/auth/request-code`, {
    data: { email },
    failOnStatusCode: true,
  });

  expect(await readSignInCode(email)).toMatch(/^\d{6}$/);
});
