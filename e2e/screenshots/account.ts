import type { Page } from '@playwright/test';

import { seedDesign } from '@dev/demo/seedDesign';

import { createEmailAddress, defineScene, readSignInCode } from '../support';

function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}

defineScene('account', async ({ phone, page, capture }) => {
  const email = createEmailAddress();
  await phone.launch((runtime) => seedDesign(runtime, 'winter-robin', 0.4));
  await page.getByRole('tab', { name: 'More' }).tap();
  await capture('more-guest');
  await tapButton(page, /Cloud backup is off/);
  await capture('backup-guest');

  await tapButton(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await capture('email');
  await phone.setOnline(false);
  await tapButton(page, 'Email me a code');
  await capture('email-offline');
  await phone.setOnline(true);
  await tapButton(page, 'Email me a code');
  const code = await readSignInCode(email);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await page.getByText(/isn’t right/).waitFor();
  await capture('code-wrong');
  await page.getByLabel('Six-digit code').fill(code.slice(0, 4));
  await capture('code');
  await page.getByLabel('Six-digit code').fill(code);

  await page.getByRole('button', { name: 'Back up with Premium' }).waitFor();
  await capture('backup-needs-premium');
  await page.evaluate(() => crosslet.services.billing.grantPlan('yearly'));
  await page.getByRole('heading', { name: 'Everything is backed up' }).waitFor();
  await capture('backup-up-to-date');
  await tapButton(page, /Earlier versions/);
  await page.getByText('Latest').waitFor();
  await capture('history');
  await tapButton(page, /Version 1/);
  await capture('history-confirm');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Back$/);
  await page.evaluate(() => crosslet.services.billing.expirePlan());
  await capture('backup-paused');
  await page.evaluate(() => crosslet.services.billing.grantPlan('yearly'));
  await tapButton(page, /^Back$/);

  await page.getByText('Everything is backed up').first().waitFor();
  await capture('more');
  await tapButton(page, /^Account/);
  await capture('details');
  await tapButton(page, 'Delete account');
  await capture('delete');
  await tapButton(page, /Export a copy first/);
  await capture('backup-file');
  const file = { name: 'notes.zip', bytes: new TextEncoder().encode('plain text') };
  await phone.pickFile(page.getByRole('button', { name: 'Restore from a file' }), file);
  await capture('backup-file-refused');
});
