import { fireEvent, screen } from '@testing-library/react-native';

import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';

async function openCalculator(seed) {
  const app = await renderApp({ seed });
  await app.user.press(screen.getByRole('tab', { name: 'More' }));
  await app.user.press(screen.getByRole('button', { name: /Fabric calculator/ }));
  fireEvent.changeText(screen.getByLabelText('Stitches wide'), '140');
  fireEvent.changeText(screen.getByLabelText('Stitches high'), '100');
  return app;
}

test('acceptance 7: 140 × 100 stitches on 14-count with a 3 in margin cut to 16 × 13.14 in', async () => {
  await openCalculator();
  expect(screen.getByText('10 × 7.14 in')).toBeOnTheScreen();
  expect(screen.getByText('16 × 13.14 in')).toBeOnTheScreen();
});

test('switching units there and back leaves the margin as typed', async () => {
  const { user } = await openCalculator();
  await user.press(screen.getByRole('radio', { name: 'Centimetres' }));
  fireEvent.changeText(screen.getByLabelText(/^Margin per side/), '7,5');
  await user.press(screen.getByRole('radio', { name: 'Inches' }));
  await user.press(screen.getByRole('radio', { name: 'Centimetres' }));
  expect(screen.getByLabelText(/^Margin per side/)).toHaveDisplayValue('7,5');
});

test('an out-of-range count gets a message at its field', async () => {
  await openCalculator();
  fireEvent.changeText(screen.getByLabelText('Fabric count'), '99');
  expect(screen.getByText('Enter a number from 6 to 40')).toBeOnTheScreen();
});

test('Save to project stores the plan on the chosen project', async () => {
  const app = await openCalculator((runtime) => seedProject(runtime, buildChart(['a']), { name: 'Robin' }));
  await app.user.press(screen.getByRole('button', { name: 'Save to project' }));
  await app.user.press(screen.getByRole('button', { name: 'Robin' }));
  await app.restart();
  const [project] = Object.values(app.runtime.store.getState().records.projects);
  expect(project.calc).toMatchObject({ stitchesWide: 140, stitchesHigh: 100, marginInches: 3 });
});
