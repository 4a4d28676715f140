import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getMinimapLayout } from '@/chart/frame/minimap';
import { LIGHT_THEME } from '@/constants/theme';
import { getProjectTotal } from '@/domain/goals';
import { StitchShape } from '@/domain/pattern';
import { deleteProject } from '@/store/projects';
import { updateProject } from '@/store/records';
import { buildChart, generateChart } from '@dev/charts';
import { seedProject } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';
import { PROJECT_NAME, renderViewer } from '@dev/testing/renderViewer';
import {
  actOnChart,
  getChartColor,
  getViewport,
  openProject,
  panChart,
  pinchChart,
  pressControl,
  tapCell,
  tapChart,
  tapView,
  VIEW_SIZE,
  waitForChart,
} from '@dev/testing/viewer';

const LARGE_SIZE = { width: 100, height: 100 };
const LARGE = generateChart(LARGE_SIZE);
const TWO_LAYERS = buildChart(['aaaa', '....', '....'], {
  stitches: [{ shape: StitchShape.Line, thread: 'b', points: [0, 1.5, 4, 1.5] }],
});
const ON_BACKSTITCH = [1.5, 1.5] as const;

async function toggleLayer(name) {
  await pressControl('Layers');
  await pressControl(name, 'checkbox');
  await pressControl('Close sheet');
}

describe('the viewport', () => {
  test('acceptance 5: a project at 60% zoomed into a corner reopens with the same viewport and 60%', async () => {
    const { app } = await renderViewer(LARGE, { doneCount: 6000 });
    await panChart(700, 700);
    await pinchChart([6.25, 6.25], 4);
    expect(getViewport()).toEqual({ x: 6.25, y: 6.25, zoom: 4 });

    await app.restartAfterCrash();
    await openProject(PROJECT_NAME);

    expect(getViewport()).toEqual({ x: 6.25, y: 6.25, zoom: 4 });
    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  test('a pan draws the stitches that it brings into view', async () => {
    await renderViewer(generateChart({ width: 300, height: 300 }));

    await panChart(-2000, -2000);

    expect(getChartColor([275.5, 275.5])).not.toBe(LIGHT_THEME.colors.chartBackground);
  });

  test('a pan, a pinch and a tap do not render the canvas again', async () => {
    await renderViewer(LARGE);
    const getCanvasProps = () => screen.getByTestId('chart').findByType(GestureDetector).props;
    const propsBefore = getCanvasProps();

    await panChart(300, 300);
    await pinchChart([31, 31], 0.3);
    await tapCell(31, 31);

    expect(screen.getByText(/^1 of 10,000/)).toBeOnTheScreen();
    expect(getCanvasProps() === propsBefore).toBe(true);
  });

  test('a flick continues after the finger lifts and stops at the chart’s edge', async () => {
    await renderViewer(LARGE);

    await panChart(20, 0, 9000);

    await waitFor(() => expect(getViewport().x).toBe(0));
  });

  test('a tap on the minimap moves the view there and marks nothing', async () => {
    const { getProject } = await renderViewer(LARGE);
    const { image } = getMinimapLayout(getViewport(), VIEW_SIZE, LARGE_SIZE);

    await tapView({ x: image.x + image.width * 0.9, y: image.y + image.height * 0.1 });

    await waitFor(() => expect(getViewport()).toEqual({ x: 90, y: 10, zoom: 1 }));
    expect(getProject().doneCount).toBe(0);
  });

  test('Next moves to the last missed stitch', async () => {
    const doneIndices = [...Array(10_000).keys()].filter((stitchIndex) => stitchIndex !== 9203);
    await renderViewer(LARGE, { doneIndices });

    await pressControl('Next');

    await waitFor(() => expect(getViewport()).toMatchObject({ x: 3.5, y: 92.5 }));
  });

  test('Next says when the highlighted thread is finished', async () => {
    await renderViewer(buildChart(['abb']), { doneCount: 1 });
    await pressControl(/^Highlight DMC 310/);

    await pressControl('Next 310');

    expect(screen.getByText('Every stitch of DMC 310 is done.')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  test('acceptance 6: a hidden layer vanishes and cannot be tapped, and returns with its done state', async () => {
    const { getProject } = await renderViewer(TWO_LAYERS, { isPremium: true });
    await tapChart(ON_BACKSTITCH);
    expect(getChartColor(ON_BACKSTITCH)).toBe('#E31D42');

    await toggleLayer(/^Backstitch/);
    expect(getChartColor(ON_BACKSTITCH)).toBe(LIGHT_THEME.colors.chartBackground);
    await tapChart(ON_BACKSTITCH);
    expect(getProject().doneCount).toBe(1);

    await toggleLayer(/^Backstitch/);
    expect(getChartColor(ON_BACKSTITCH)).toBe('#E31D42');
  });

  test('a free user’s toggle completes after a purchase', async () => {
    const { app, getProject } = await renderViewer(TWO_LAYERS);
    await pressControl('Layers');
    await pressControl(/^Backstitch/, 'checkbox');
    expect(getProject().hiddenLayerIds).toEqual([]);

    await app.user.press(await screen.findByRole('button', { name: /^Buy/ }));

    await waitFor(() => expect(getProject().hiddenLayerIds).toEqual(['back']));
  });

  test('every layer shows without Premium', async () => {
    await renderViewer(TWO_LAYERS, { hiddenLayerIds: ['back'], doneIndices: [4] });

    expect(getChartColor(ON_BACKSTITCH)).toBe('#E31D42');
  });

  test('the Colours style fills an undone cell with its thread’s colour', async () => {
    await renderViewer(buildChart(['bb']));
    await pressControl('Layers');
    await pressControl('Colours', 'radio');
    await pressControl('Close sheet');

    expect(getChartColor([0.5, 0.5])).toBe('#E31D42');
  });
});

describe('a project that cannot be stitched', () => {
  test('above the free limit is read-only', async () => {
    const { getProject } = await renderViewer(buildChart(['aab']), {
      lastStitchedAt: 1,
      seed: async (runtime) => {
        for (const name of ['Fox', 'Owl'])
          await seedProject(runtime, buildChart(['a']), { name, lastStitchedAt: 2 });
      },
    });

    await tapCell(0, 0);

    expect(getProject().doneCount).toBe(0);
    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });

  test('because its chart file is damaged says so, and opens once the file is back', async () => {
    const { services } = await renderApp({
      seed: (runtime) => seedProject(runtime, buildChart(['aab']), { name: PROJECT_NAME }),
    });
    const path = [...services.files.entries.keys()].find((key) => key.endsWith('/chart'));
    const bytes = await services.files.read(path);
    await services.files.write(path, Uint8Array.of(1, 2, 3));

    fireEvent.press(screen.getAllByRole('button', { name: /Robin/ })[0]);
    expect(await screen.findByText(/One of its files on this device is damaged/)).toBeOnTheScreen();
    await services.files.write(path, bytes);
    await pressControl('Try again');

    await waitForChart();
    expect(screen.getByText('0 of 3 · 0 today')).toBeOnTheScreen();
  });

  test('because it was deleted while open says so', async () => {
    const { app, getProject } = await renderViewer(buildChart(['aab']));

    await actOnChart(() => app.runtime.store.dispatch(deleteProject(getProject().id)));

    expect(screen.getByText('This project has been deleted')).toBeOnTheScreen();
  });
});

test('the mask corrects a record with another count, without adding to the log', async () => {
  await renderViewer(buildChart(['aaab']), {
    doneCount: 3,
    seed: ({ store }, project) => store.dispatch(updateProject(project.id, { doneCount: 1 })),
  });

  expect(screen.getByText('3 of 4 · 0 today')).toBeOnTheScreen();
});

describe('stitching time', () => {
  let now;
  beforeEach(() => {
    now = new Date(2027, 2, 10, 12).getTime();
    jest.spyOn(Date, 'now').mockImplementation(() => now);
  });
  afterEach(() => jest.mocked(Date.now).mockRestore());

  function getSeconds({ app, getProject }) {
    return getProjectTotal(app.runtime.store.getState().records.logs, getProject().id).seconds;
  }

  test('stops two minutes after the last activity', async () => {
    const viewer = await renderViewer(buildChart(['aab']));
    now += 90_000;
    await tapCell(0, 0);
    now += 3_600_000;

    await pressControl('Back');

    expect(getSeconds(viewer)).toBe(210);
  });

  test('does not count in the background', async () => {
    const viewer = await renderViewer(buildChart(['aab']));
    const setForeground = (isForeground) =>
      act(async () => viewer.app.services.appState.setForeground(isForeground));
    now += 30_000;
    await setForeground(false);
    now += 60_000;
    await setForeground(true);
    now += 10_000;

    await pressControl('Back');

    expect(getSeconds(viewer)).toBe(40);
  });
});
