import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { toViewPoint } from '@/chart/viewport';
import { StitchShape } from '@/domain/pattern';
import { putRecord } from '@/domain/records';
import { saveRecords } from '@/store/records';
import { buildChart } from '@dev/charts';
import { PROJECT_NAME, renderViewer } from '@dev/testing/renderViewer';
import {
  actOnChart,
  getChartColor,
  getViewport,
  VIEW_SIZE,
  openProject,
  pressControl,
  tapCell,
} from '@dev/testing/viewer';

const CHART = buildChart(['abbb', 'ccb.'], {
  title: 'Sampler',
  author: 'Crosslet',
  fabricCount: 14,
  notes: 'Start at the centre.',
  copyright: 'For personal use',
  stitches: [{ shape: StitchShape.Knot, thread: 'a', points: [1.5, 1.5] }],
});

function listLegendCodes() {
  return screen
    .getAllByRole('button', { name: /^(Owned|Need): / })
    .map((badge) => badge.props.accessibilityLabel.replace(/^\w+: DMC /, ''));
}

function ownBlack({ store }) {
  const thread = {
    id: 'dmc 310',
    brand: 'DMC',
    code: '310',
    name: 'Black',
    rgb: null,
    skeinsOwned: 1,
    notes: null,
    createdAt: 1,
  };
  return store.dispatch(saveRecords([putRecord('threads', thread)]));
}

describe('the legend', () => {
  test('gives a thread’s name, stitches left and approximate skeins', async () => {
    await renderViewer(CHART, { doneCount: 2 });

    await pressControl('Threads');

    expect(
      screen.getByRole('button', { name: 'DMC 666, Bright Red, 3 of 4 left · about ½ skein' }),
    ).toBeOnTheScreen();
  });

  test('lists the parts of a blend', async () => {
    const blendParts = ['989', '3348'].map((code) => ({ brand: 'DMC', code, strands: 1 }));
    await renderViewer(
      buildChart(['a'], { threads: { a: { brand: 'Blend', code: '989 + 3348', blendParts } } }),
    );

    await pressControl('Threads');

    expect(screen.getByText('1 strand of DMC 989 + 1 strand of DMC 3348')).toBeOnTheScreen();
  });

  test('starts with the thread that has most left, and can sort by number', async () => {
    await renderViewer(CHART, { doneCount: 1 });
    await pressControl('Threads');
    expect(listLegendCodes()).toEqual(['666', '797', '310']);

    await pressControl('By number');

    expect(listLegendCodes()).toEqual(['310', '666', '797']);
  });

  test('can leave out the threads that are owned', async () => {
    await renderViewer(CHART, { seed: ownBlack });
    await pressControl('Threads');

    await pressControl('Not owned');

    expect(listLegendCodes()).toEqual(['666', '797']);
    expect(screen.getByText('3 colours · 2 not owned')).toBeOnTheScreen();
  });

  test('is searched by colour name', async () => {
    await renderViewer(CHART);
    await pressControl('Threads');

    fireEvent.changeText(screen.getByLabelText('Search threads'), ' BLUE');

    expect(listLegendCodes()).toEqual(['797']);
  });

  test('stands beside the chart on a tablet', async () => {
    const window = Dimensions.get('window');
    await renderViewer(CHART);

    await actOnChart(() => Dimensions.set({ window: { ...window, width: 1024 } }));
    const codes = listLegendCodes();
    await actOnChart(() => Dimensions.set({ window }));

    expect(codes).toEqual(['666', '310', '797']);
  });

  test('highlights the tapped thread and returns to the chart', async () => {
    await renderViewer(CHART);
    await pressControl('Threads');

    await pressControl(/^DMC 797/);

    expect(screen.getByRole('button', { name: 'Next 797' })).toBeOnTheScreen();
  });
});

describe('Info', () => {
  test('describes the chart', async () => {
    await renderViewer(CHART);

    await pressControl('Info');

    for (const text of [
      'Sampler',
      'Crosslet',
      '4 × 2 stitches',
      '14-count',
      '0 of 8',
      'Start at the centre.',
      'For personal use',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the saved fabric calculation', async () => {
    const calc = {
      stitchesWide: 140,
      stitchesHigh: 140,
      fabricCount: 14,
      fabricKind: 'aida',
      threadsOver: 1,
      marginInches: 3,
      unit: 'in',
    } as const;
    await renderViewer(CHART, { calc });

    await pressControl('Info');

    expect(screen.getByText(/^16 × 16 in of 14-count/)).toBeOnTheScreen();
  });

  test('opens a picture of the whole piece', async () => {
    await renderViewer(CHART);
    await pressControl('Info');

    await pressControl(/^See the whole piece/);

    expect(await screen.findByLabelText('Your piece as stitched so far')).toBeOnTheScreen();
  });

  test('exports the chart', async () => {
    const { app } = await renderViewer(CHART);
    await pressControl('Info');

    await pressControl(/^Export as OXS/);

    expect(app.services.sharing.sharedFiles.map((file) => file.name)).toEqual(['Robin.oxs']);
  });
});

describe('Inspect', () => {
  test('lists every stitch of a cell, with coordinates counted from 1, and marks nothing', async () => {
    const { getProject } = await renderViewer(CHART);
    await pressControl('Inspect');

    await tapCell(1, 1);

    expect(screen.getByText('Column 2, row 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /DMC 797.*Full cross/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /DMC 310.*French knot/ })).toBeOnTheScreen();
    expect(getProject().doneCount).toBe(0);
  });

  test('moves a cell that its card would cover into view', async () => {
    await renderViewer(CHART);
    await pressControl('Inspect');
    await tapCell(1, 1);

    await actOnChart(() =>
      fireEvent(screen.getByText('Column 2, row 2'), 'layout', { nativeEvent: { layout: { y: 320 } } }),
    );

    await waitFor(() => expect(toViewPoint(getViewport(), VIEW_SIZE, { x: 1, y: 2 }).y).toBe(308));
  });

  test('marks one stitch of the cell', async () => {
    await renderViewer(CHART);
    await pressControl('Inspect');
    await tapCell(1, 1);

    await pressControl('French knot done', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'French knot done' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Full cross done' })).not.toBeChecked();
  });

  test('a parking marker is drawn in its corner after a restart', async () => {
    const { app } = await renderViewer(CHART);
    await pressControl('Inspect');
    await tapCell(0, 1);
    await pressControl('Park top right');

    await app.restart();
    await openProject(PROJECT_NAME);

    expect(getChartColor([0.84, 1.15])).toBe('#13477D');
  });
});
