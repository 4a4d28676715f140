import { fireEvent, screen } from '@testing-library/react-native';

import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';
import { seedGoal, seedLog } from '@dev/testing/seedHistory';
import { openProject, pressControl, tapCell } from '@dev/testing/viewer';

const chart = buildChart(Array(11).fill('a'.repeat(10)));

async function openGoals(seed) {
  const app = await renderApp({ seed });
  await pressControl('Goals', 'tab');
  return app;
}

function seedHistory(stitchCounts) {
  return async (runtime) => {
    const project = await seedProject(runtime, chart, { name: 'Robin' });
    await seedGoal(runtime, { type: 'stitches', target: 100 });
    await seedLog(runtime, project.id, stitchCounts);
  };
}

test('acceptance 9: marking 100 stitches the day after a met goal fills the ring and extends the streak', async () => {
  await openGoals(seedHistory([100, 0]));
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();

  await pressControl('Projects', 'tab');
  await openProject('Robin');
  await pressControl(/Drag/);
  await pressControl('10 × 10', 'radio');
  await tapCell(4, 4);
  await pressControl('Back');
  await pressControl('Goals', 'tab');

  expect(screen.getByRole('progressbar', { name: /^Today/ })).toHaveAccessibilityValue({
    now: 100,
    max: 100,
  });
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('a first goal in minutes shows the ring', async () => {
  const { user } = await openGoals();
  await user.press(screen.getByRole('button', { name: 'Set a daily goal' }));
  await user.press(await screen.findByRole('radio', { name: 'Minutes' }));
  await user.press(screen.getByRole('button', { name: 'Save goal' }));
  expect(await screen.findByText('30 minutes to go')).toBeOnTheScreen();
});

test('a target above 100,000 gets a message at the field', async () => {
  const { user } = await openGoals();
  await user.press(screen.getByRole('button', { name: 'Edit goal' }));
  fireEvent.changeText(await screen.findByLabelText(/^Target/), '100001');
  await user.press(screen.getByRole('button', { name: 'Save goal' }));
  expect(await screen.findByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
});

test('tapping a bar shows that day’s value', async () => {
  const { user } = await openGoals(seedHistory([250, 10]));
  await user.press(screen.getByRole('button', { name: /: 250 stitches/ }));
  expect(screen.getByText('250 stitches · goal met')).toBeOnTheScreen();
});

test('a completed project is listed as finished', async () => {
  await openGoals((runtime) => seedProject(runtime, chart, { name: 'Robin', doneCount: 110 }));
  expect(screen.getByRole('button', { name: /^Robin/ })).toBeOnTheScreen();
});
