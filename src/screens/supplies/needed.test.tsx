import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { StitchShape } from '@/domain/pattern';
import { buildChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';
import { seedThreads } from '@dev/testing/seedThreads';
import { getRecords, openSupplies, pressButton, typeInto } from '@dev/testing/supplies';

/** 2,000 crosses of DMC 310, which take 1.3 skeins, and one of DMC 666. */
const CHART = buildChart([...Array(20).fill('a'.repeat(100)), 'b']);

async function openNeeds({ chart = CHART, skeinsByCode = {}, doneCount = 0 } = {}) {
  const app = await openSupplies(async (runtime) => {
    await seedProject(runtime, chart, { name: 'Robin', doneCount });
    await seedThreads(runtime, skeinsByCode);
  });
  await pressButton(/^Needed for Robin · /);
  return app;
}

describe('needed for a project', () => {
  test('lists missing threads and then those that run low', async () => {
    await openNeeds({ skeinsByCode: { 310: 0.5 } });
    const labels = screen.getAllByRole('button', { name: /^DMC/ }).map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(['DMC 666 · Bright Red · Buy 1 skein', 'DMC 310 · Black · Have ½, buy 1 more']);
  });

  test('needs nothing when the stock covers the stitches left', async () => {
    await openNeeds({ skeinsByCode: { 310: 0.5, 666: 1 }, doneCount: 1500 });
    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  });

  test('records a purchase in one tap', async () => {
    const app = await openNeeds();
    await pressButton('Bought 2 skeins of DMC 310');
    expect(getRecords(app).threads['dmc 310']).toMatchObject({ name: 'Black', skeinsOwned: 2 });
    expect(screen.getByText('Needed for Robin · 1')).toBeOnTheScreen();
  });

  test('ignores the second half of a double tap on Bought', async () => {
    const app = await openNeeds();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await pressButton('Bought 2 skeins of DMC 310');
    await pressButton('Bought 1 skein of DMC 666');
    clock.mockRestore();
    expect(Object.keys(getRecords(app).threads)).toEqual(['dmc 310']);
  });

  test('reverts "Bought all" on undo', async () => {
    const app = await openNeeds({ skeinsByCode: { 310: 0.5 } });
    await pressButton('Bought all');
    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(Object.values(getRecords(app).threads)).toMatchObject([{ code: '310', skeinsOwned: 0.5 }]);
  });

  test('records bought beads in the bead organizer', async () => {
    const chart = buildChart(['.'], {
      stitches: [{ shape: StitchShape.Bead, thread: 'z', points: [0.5, 0.5] }],
      threads: { z: { brand: 'Mill Hill', code: '02013' } },
    });
    const app = await openNeeds({ chart });
    await pressButton('Bought 1 pack of Mill Hill 02013');
    expect(Object.values(getRecords(app).beads)).toMatchObject([{ code: '02013', packs: 1 }]);
  });

  test('completes a purchase above the free limit after the Paywall', async () => {
    const skeinsByCode = Object.fromEntries(Array.from({ length: 30 }, (_, index) => [index + 1, 1]));
    await openNeeds({ skeinsByCode });
    await pressButton('Bought all');
    await pressButton(/^Buy for/);
    expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
  });

  test('opens a prefilled form from a missing thread', async () => {
    await openNeeds();
    await pressButton(/^DMC 666/);
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bright Red');
  });

  test('does not read the chart again after a change of stock', async () => {
    const app = await openNeeds();
    const readCount = app.services.files.readPaths.length;
    await pressButton('Bought 2 skeins of DMC 310');
    expect(app.services.files.readPaths).toHaveLength(readCount);
  });

  test('shares the list as text', async () => {
    const app = await openNeeds();
    await pressButton('Share list');
    expect(app.services.sharing.sharedTexts).toEqual([expect.stringContaining('DMC 310 Black: 2 skeins')]);
  });

  test('switches to a project found in the chooser', async () => {
    await openSupplies(async (runtime) => {
      await seedProject(runtime, CHART, { name: 'Robin', lastStitchedAt: 1 });
      await seedProject(runtime, buildChart(['c']), { name: 'Lotus' });
    });
    await pressButton('Another project');
    await typeInto('Search your projects', 'lot');
    await pressButton(/^Lotus/);
    await waitForElementToBeRemoved(() =>
      screen.queryByText('Needed for which project?', { includeHiddenElements: true }),
    );
    expect(await screen.findByText('DMC 797')).toBeOnTheScreen();
  });

  test('offers to try again when the chart cannot be read', async () => {
    const app = await renderApp({ seed: (runtime) => seedProject(runtime, CHART, { name: 'Robin' }) });
    app.services.disk.isReadable = false;
    await app.user.press(screen.getByRole('tab', { name: 'Supplies' }));
    await pressButton('Needed for Robin');
    await screen.findByText('This chart could not be read');
    app.services.disk.isReadable = true;
    await pressButton('Try again');
    expect(await screen.findByText('Buy 3 skeins')).toBeOnTheScreen();
  });
});
