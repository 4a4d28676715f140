import { screen } from '@testing-library/react-native';

import { buildChart } from '../charts';
import { renderApp } from './renderApp';
import { seedProject } from './seedProject';

const seedRobin = (runtime) => seedProject(runtime, buildChart(['ab']), { name: 'Robin' });

test('the app starts with the seeded projects', async () => {
  await renderApp({ seed: seedRobin });

  expect(screen.getAllByText('Robin')[0]).toBeOnTheScreen();
});

test.each(['restart', 'restartAfterCrash'])('%s starts a new runtime on the same storage', async (method) => {
  const app = await renderApp({ seed: seedRobin });
  const firstRuntime = app.runtime;

  await app[method]();

  expect(app.runtime).not.toBe(firstRuntime);
  expect(screen.getAllByText('Robin')[0]).toBeOnTheScreen();
});
