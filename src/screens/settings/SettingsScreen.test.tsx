import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

async function openSettings({ user }) {
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(screen.getByRole('button', { name: /Settings/ }));
}

test('the theme survives a restart', async () => {
  const app = await renderApp();
  await openSettings(app);
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));
  await app.restart();
  await openSettings(app);
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the reminder is scheduled at the chosen time', async () => {
  const app = await renderApp();
  await openSettings(app);
  await app.user.press(screen.getByRole('switch', { name: /Daily reminder/ }));
  await app.user.press(screen.getByRole('button', { name: 'Increase hour' }));
  expect(app.services.reminders.scheduledReminders[0].date.getHours()).toBe(20);
});

test('a refused notification permission shows how to allow it', async () => {
  const app = await renderApp();
  app.services.reminders.promptAnswer = 'denied';
  await openSettings(app);
  await app.user.press(screen.getByRole('switch', { name: /Daily reminder/ }));
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
});
