import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';

import { createEmailAddress, expect, readSignInCode, test } from './support';
import { Phone } from './support/Phone';
import { openProject, tapCell } from './viewerChart';

/** Signs in through the screens, and ends on the Projects tab of a new launch. */
async function signIn(phone: Phone, email: string): Promise<void> {
  const { page } = phone;
  await page.getByRole('tab', { name: 'More' }).tap();
  await page
    .getByRole('button', { name: /Cloud backup is off/ })
    .last()
    .tap();
  await page.getByRole('button', { name: 'Sign in' }).last().tap();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await waitUntilSynced(phone);
  await phone.restart();
}

async function waitUntilSynced({ page }: Phone): Promise<void> {
  const readBackupState = () => page.evaluate(() => crosslet.runtime.store.getState().backup);
  await expect
    .poll(readBackupState, { timeout: 60_000 })
    .toMatchObject({ outcome: 'synced', hasPendingChanges: false });
}

/** Resolves to the first project's mask, which is one byte. */
function readMaskByte({ page }: Phone): Promise<number> {
  return page.evaluate(async () => {
    const { store, storage } = crosslet.runtime;
    const [project] = Object.values(store.getState().records.projects);
    return (await storage.masks.open(project))[0];
  });
}

test('marks made offline on two devices reach both, and a third device restores them', async ({
  phone,
  secondPhone,
  browser,
}) => {
  const email = createEmailAddress();
  const phones = [phone, secondPhone];
  await phone.launch(async (runtime, services) => {
    services.billing.grantPlan('yearly');
    await seedProject(runtime, buildChart(['aaaabbbb']), { name: 'Robin', doneIndices: [0] });
  });
  await signIn(phone, email);
  await secondPhone.launch((_runtime, services) => services.billing.grantPlan('yearly'));
  await signIn(secondPhone, email);

  await test.step('mark and unmark offline', async () => {
    for (const device of phones) {
      await openProject(device, 'Robin');
      await device.setOnline(false);
    }
    await tapCell(phone, 1, 0);
    await tapCell(phone, 2, 0);
    await tapCell(secondPhone, 0, 0);
    await tapCell(secondPhone, 7, 0);
    await expect.poll(() => Promise.all(phones.map(readMaskByte))).toEqual([0b0000_0111, 0b1000_0000]);
  });

  await test.step('reconnect with both viewers open', async () => {
    await Promise.all(phones.map((device) => device.setOnline(true)));
    for (const device of phones) {
      await expect.poll(() => readMaskByte(device), { timeout: 60_000 }).toBe(0b1000_0110);
      await expect(device.page.getByText(/^3 of 8/).last()).toBeVisible();
      await waitUntilSynced(device);
    }
  });

  await test.step('receive a mark through the socket', async () => {
    await tapCell(secondPhone, 4, 0);
    await expect(phone.page.getByText(/^4 of 8/).last()).toBeVisible({ timeout: 60_000 });
  });

  await test.step('restore on a device without a subscription', async () => {
    const context = await browser.newContext();
    const newPhone = await Phone.attach(await context.newPage(), 'phone');
    await newPhone.launch();
    await signIn(newPhone, email);
    await openProject(newPhone, 'Robin');
    expect(await readMaskByte(newPhone)).toBe(0b1001_0110);
    expect(newPhone.errors).toEqual([]);
    await context.close();
  });
});
