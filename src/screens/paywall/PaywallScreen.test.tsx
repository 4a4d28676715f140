import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';

async function openSubscription({ user }) {
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(screen.getByRole('button', { name: /Subscription/ }));
}

async function openPaywall(billingFields = {}) {
  const services = createTestServices();
  Object.assign(services.billing, billingFields);
  const app = await renderApp({ services });
  await openSubscription(app);
  await app.user.press(screen.getByRole('button', { name: 'See Premium plans' }));
  return app;
}

async function buyPlan({ user }) {
  await user.press(await screen.findByRole('button', { name: /^Buy for/ }));
}

test('buying the monthly plan shows it with its renewal date', async () => {
  const app = await openPaywall();
  await app.user.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await buyPlan(app);
  expect(await screen.findByText(/^Monthly, renews/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You have not been charged/],
  ['failed', 'The purchase did not go through'],
  ['pending', 'Waiting for approval'],
])('a %s purchase says so and changes nothing', async (purchaseOutcome, message) => {
  const app = await openPaywall({ purchaseOutcome });
  await buyPlan(app);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(app.runtime.store.getState().entitlement.active).toBe(false);
});

test('a pending purchase unlocks Premium when the store approves it', async () => {
  const app = await openPaywall({ purchaseOutcome: 'pending' });
  await buyPlan(app);
  act(() => app.services.billing.grantPlan('yearly'));
  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('a store without plans is explained', async () => {
  await openPaywall({ plans: [] });
  expect(await screen.findByText('Premium is not on sale on this device')).toBeOnTheScreen();
});

test('Retry loads the plans once the store is reachable', async () => {
  const app = await openPaywall({ isReachable: false });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.services.billing.isReachable = true;
  await app.user.press(retryButton);
  expect(await screen.findByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
});

test('Restore unlocks a plan bought on another device', async () => {
  const { user } = await openPaywall({ restorablePlanId: 'yearly' });
  await user.press(screen.getByRole('button', { name: 'Restore' }));
  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  const { user } = await openPaywall();
  await user.press(screen.getByRole('button', { name: 'Restore' }));
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('Premium survives a restart while the store is silent', async () => {
  const app = await openPaywall();
  await buyPlan(app);
  await screen.findByText('You have Premium');
  app.services.billing.subscribe = () => () => undefined;
  await app.restart();
  await openSubscription(app);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('an expired plan is not Premium', async () => {
  const services = createTestServices();
  services.billing.grantPlan('yearly', Date.now() - 1);
  await openSubscription(await renderApp({ services }));
  expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
});
