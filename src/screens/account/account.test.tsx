import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { signOut } from '@/store/account';
import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';
import { signInTestAccount, TEST_EMAIL } from '@dev/testing/signInTestAccount';

const seedRobin = (runtime) => seedProject(runtime, buildChart(['aa']), { name: 'Robin' });

function countProjects({ runtime }) {
  return Object.keys(runtime.store.getState().records.projects).length;
}

async function requestCode({ user }, email = TEST_EMAIL) {
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function typeCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

async function renderSignedIn() {
  const app = await renderApp({ seed: seedRobin });
  await act(() => signInTestAccount(app.runtime, app.api));
  await app.user.press(screen.getByRole('tab', { name: 'More' }));
  return app;
}

async function deleteAccount({ user }, { shouldEraseDevice = false } = {}) {
  await user.press(screen.getByRole('button', { name: 'Delete account' }));
  if (shouldEraseDevice) await user.press(screen.getByRole('checkbox', { name: /Also erase this device/ }));
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: shouldEraseDevice ? 'Delete and erase' : 'Delete' }));
}

test('a pasted code with a space signs in an address typed in capitals', async () => {
  const app = await renderApp();
  await requestCode(app, ` ${TEST_EMAIL.toUpperCase()} `);
  const code = app.api.server.getMailedCode(TEST_EMAIL);
  await typeCode(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByRole('button', { name: `Account, ${TEST_EMAIL}` })).toBeOnTheScreen();
});

test('guest data is kept on sign-in', async () => {
  const app = await renderApp({ seed: seedRobin });
  await requestCode(app);
  await typeCode(app.api.server.getMailedCode(TEST_EMAIL));
  await screen.findByText('You’re signed in');
  expect(countProjects(app)).toBe(1);
});

test('text that is not an email address gets a message at the field', async () => {
  await requestCode(await renderApp(), 'stitcher');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
});

test.each([
  ['offline', /Check your connection/],
  ['timeout', /too slow/],
  [new ApiError('rate_limited', 'rate_limited', { retryAfterSeconds: 90 }), /wait 2 minutes/],
])('a code request that fails with %s says what to do', async (failure, message) => {
  const app = await renderApp();
  app.api.connection.failure = failure;
  await requestCode(app);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['code_wrong', /isn’t right/],
  ['code_expired', /has expired/],
])('a code refused with %s is explained and cleared', async (failure, message) => {
  const app = await renderApp();
  await requestCode(app);
  app.api.connection.failure = failure;
  await typeCode('123456');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code that timed out can be sent again without typing it', async () => {
  const app = await renderApp();
  await requestCode(app);
  app.api.connection.failure = 'timeout';
  await typeCode(app.api.server.getMailedCode(TEST_EMAIL));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.api.connection.failure = null;
  await app.user.press(retryButton);
  expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
});

test('a new code cannot be requested during the countdown', async () => {
  await requestCode(await renderApp());
  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
});

test('signing in to another account asks before merging', async () => {
  const app = await renderSignedIn();
  await act(() => app.runtime.store.dispatch(signOut()));
  await requestCode(app, 'other@example.com');
  await typeCode(app.api.server.getMailedCode('other@example.com'));
  expect(await screen.findByText('Add this device’s work to another account?')).toBeOnTheScreen();
});

test('a refused token returns to guest mode with local data kept', async () => {
  const app = await renderSignedIn();
  await act(async () => {
    app.api.server.revokeTokens(app.api.server.findAccount(TEST_EMAIL));
    await app.runtime.backup.requestSync();
  });
  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  expect(countProjects(app)).toBe(1);
});

test('a saved name is shown on the account', async () => {
  const { user } = await renderSignedIn();
  await user.press(screen.getByRole('button', { name: /^Account/ }));
  await user.press(screen.getByRole('button', { name: /Add your name/ }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Stitcher');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Stitcher')).toBeOnTheScreen();
});

test('signing out returns to More as a guest', async () => {
  const { user } = await renderSignedIn();
  await user.press(screen.getByRole('button', { name: /^Account/ }));
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'deleting the account with erase=%s leaves %i local projects',
  async (shouldEraseDevice, expectedCount) => {
    const app = await renderSignedIn();
    await deleteAccount(app, { shouldEraseDevice });
    await screen.findByText('Your account has been deleted');
    expect(countProjects(app)).toBe(expectedCount);
  },
);

test('a deletion that fails offline erases nothing', async () => {
  const app = await renderSignedIn();
  app.api.connection.failure = 'offline';
  await deleteAccount(app, { shouldEraseDevice: true });
  await screen.findByText(/Check your connection/);
  expect(countProjects(app)).toBe(1);
});
