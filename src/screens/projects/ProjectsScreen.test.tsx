import { screen, waitFor } from '@testing-library/react-native';

import { StitchShape } from '@/domain/pattern';
import { readPattern } from '@/formats';
import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';

type ProjectOptions = Parameters<typeof seedProject>[2];

const chart = buildChart(['aab']);

function renderProjects(projects: ProjectOptions[], { isPremium = true, projectChart = chart } = {}) {
  return renderApp({
    async seed(runtime, services) {
      if (isPremium) services.billing.grantPlan('yearly');
      for (const project of projects) await seedProject(runtime, projectChart, project);
    },
  });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function listCardNames() {
  return screen
    .queryAllByRole('button', { name: /% done/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

async function chooseCommand({ user }: RenderedApp, projectName: string, command: string) {
  await user.press(getButton(`Options for ${projectName}`));
  await user.press(await screen.findByRole('button', { name: command }));
}

test('acceptance 1: a fresh install shows the empty state with Import and Free patterns buttons', async () => {
  await renderApp();

  expect(screen.getByText('Import a pattern or browse free ones')).toBeOnTheScreen();
  expect(getButton('Import')).toBeOnTheScreen();
  expect(getButton('Free patterns')).toBeOnTheScreen();
});

test('opens the Patterns tab from the Free patterns button', async () => {
  const { user } = await renderApp();

  await user.press(getButton('Free patterns'));

  expect(await screen.findByText('No patterns here yet')).toBeOnTheScreen();
});

describe('the list', () => {
  test('shows a percentage rounded down, the counts and the last stitched day', async () => {
    await renderProjects([{ name: 'Robin', doneCount: 2, lastStitchedAt: Date.now() }]);

    expect(getButton(/^Robin,/)).toHaveTextContent(/66%.*Stitched today.*2 of 3/);
  });

  test('offers to continue the most recently stitched project', async () => {
    await renderProjects([
      { name: 'Robin', doneCount: 1, lastStitchedAt: 2000 },
      { name: 'Tulips', doneCount: 1, lastStitchedAt: 1000 },
    ]);

    expect(getButton(/Continue stitching/)).toHaveAccessibleName(/^Robin,/);
  });

  test('shows only finished projects under Completed', async () => {
    const { user } = await renderProjects([
      { name: 'Robin', doneCount: 3 },
      { name: 'Tulips', status: 'archived' },
    ]);

    await user.press(getButton('Completed 1'));

    expect(listCardNames()).toEqual(['Robin']);
  });

  test('says how to archive while nothing is archived', async () => {
    const { user } = await renderProjects([{ name: 'Robin' }]);

    await user.press(getButton('Archived'));

    expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
  });

  test('searches projects of every status', async () => {
    const { user } = await renderProjects([{ name: 'Robin' }, { name: 'Red Tulips', status: 'archived' }]);

    await user.type(screen.getByLabelText('Search your projects'), 'tul');

    expect(listCardNames()).toEqual(['Red Tulips']);
  });

  test('returns to all projects from a search without results', async () => {
    const { user } = await renderProjects([{ name: 'Robin' }]);
    await user.type(screen.getByLabelText('Search your projects'), 'owl');

    await user.press(getButton('Show all projects'));

    expect(listCardNames()).toEqual(['Robin']);
  });

  test('marks the projects above the free limit as read-only', async () => {
    const projects = ['Owl', 'Robin', 'Tulips'].map((name, index) => ({ name, lastStitchedAt: index }));
    await renderProjects(projects, { isPremium: false });

    expect(getButton(/Read-only/)).toHaveAccessibleName(/^Owl,/);
  });
});

describe('the menu', () => {
  test('opens on a long press', async () => {
    const { user } = await renderProjects([{ name: 'Robin' }]);

    await user.longPress(getButton(/^Robin,/));

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  test('renames a project', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);
    await chooseCommand(app, 'Robin', 'Rename');

    await app.user.paste(await screen.findByLabelText('Name'), '  Winter robin ');
    await app.user.press(getButton('Save'));

    expect(listCardNames()).toEqual(['Winter robin']);
  });

  test('refuses an empty name', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);
    await chooseCommand(app, 'Robin', 'Rename');

    await app.user.clear(await screen.findByLabelText('Name'));
    await app.user.press(getButton('Save'));

    expect(screen.getByText('Give the project a name.')).toBeOnTheScreen();
  });

  test('archives a project', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);

    await chooseCommand(app, 'Robin', 'Archive');

    expect(getButton('Archived 1')).toBeOnTheScreen();
  });

  test('unarchives a project', async () => {
    const app = await renderProjects([{ name: 'Robin', status: 'archived' }]);
    await app.user.press(getButton('Archived 1'));

    await chooseCommand(app, 'Robin', 'Unarchive');

    expect(getButton('Active 1')).toBeOnTheScreen();
  });

  test('deletes a project after a confirmation', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);
    await chooseCommand(app, 'Robin', 'Delete');

    await app.user.press(await screen.findByRole('button', { name: 'Delete project' }));

    expect(await screen.findByText('Import a pattern or browse free ones')).toBeOnTheScreen();
  });

  test('keeps a project whose deletion is cancelled', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);
    await chooseCommand(app, 'Robin', 'Delete');

    await app.user.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(listCardNames()).toEqual(['Robin']);
  });

  test("opens the fabric calculator with the chart's size", async () => {
    const app = await renderProjects([{ name: 'Robin' }], { projectChart: buildChart(['a'.repeat(37)]) });

    await chooseCommand(app, 'Robin', 'Fabric calculator');

    expect(await screen.findByDisplayValue('37')).toBeOnTheScreen();
  });

  test('exports an OXS file that holds the progress', async () => {
    const app = await renderProjects([{ name: 'Robin', doneIndices: [0, 2] }]);

    await chooseCommand(app, 'Robin', 'Export as OXS');

    await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
    const [{ name, bytes }] = app.services.sharing.sharedFiles;
    expect([...(await readPattern({ fileName: name, bytes })).doneMask]).toEqual([0b101]);
  });

  test('says what OXS cannot hold before it exports', async () => {
    const stitches = [{ shape: StitchShape.Line, thread: 'a', points: [0, 0, 1, 1, 2, 0] }];
    const app = await renderProjects([{ name: 'Robin' }], { projectChart: buildChart(['aa'], { stitches }) });

    await chooseCommand(app, 'Robin', 'Export as OXS');

    expect(await screen.findByText(/^1 special stitch will show as separate backstitches/)).toBeOnTheScreen();
  });

  test('shares a picture named after the project', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);

    await chooseCommand(app, 'Robin', 'Share a picture');

    await waitFor(() => expect(app.services.sharing.sharedFiles).toMatchObject([{ name: 'Robin.png' }]));
  });

  test('reports a share that fails', async () => {
    const app = await renderProjects([{ name: 'Robin' }]);
    app.services.sharing.isAvailable = false;

    await chooseCommand(app, 'Robin', 'Export as OXS');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});
