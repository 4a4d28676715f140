import { defineScene } from '../support';

defineScene('subscription', async ({ phone, page, capture }) => {
  const openPaywall = () => page.getByRole('button', { name: 'See Premium plans' }).tap();
  const buyPlan = () => page.getByRole('button', { name: /^Buy for/ }).tap();

  await phone.launch();
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^Subscription/ }).tap();
  await capture('free');

  await page.evaluate(() => (crosslet.services.billing.isReachable = false));
  await openPaywall();
  await capture('paywall-unreachable');
  await page.evaluate(() => (crosslet.services.billing.isReachable = true));
  await page.getByRole('button', { name: 'Retry' }).tap();
  await capture('paywall');

  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await capture('paywall-nothing-to-restore');
  await page.getByRole('button', { name: 'OK' }).tap();

  for (const outcome of ['pending', 'cancelled', 'failed', 'purchased'] as const) {
    await page.evaluate((value) => (crosslet.services.billing.purchaseOutcome = value), outcome);
    await buyPlan();
    await capture(`paywall-${outcome}`);
  }

  await page.evaluate(() => {
    crosslet.services.billing.expirePlan();
    crosslet.services.billing.plans = [];
  });
  await openPaywall();
  await capture('paywall-unavailable');
});
