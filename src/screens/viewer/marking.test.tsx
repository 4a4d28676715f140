import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { countDoneStitches, StitchShape } from '@/domain/pattern';
import { saveGoal, selectTodayProgress } from '@/store/goals';
import { buildChart } from '@dev/charts';
import { PROJECT_NAME, renderViewer } from '@dev/testing/renderViewer';
import {
  actOnChart,
  dragOverChart,
  getChartColor,
  longPressChart,
  openProject,
  panChart,
  pinchChart,
  pressControl,
  tapCell,
  tapChart,
  touchDown,
} from '@dev/testing/viewer';

const SQUARE = buildChart(Array(12).fill('aaaaaabbbbbb'));

describe('tapping', () => {
  test('acceptance 4: tapping 10 cells and then Undo leaves 9 done and 9 in today’s log', async () => {
    const { app } = await renderViewer(SQUARE);
    for (let x = 0; x < 10; x++) await tapCell(x, 5);

    await pressControl('Undo');

    expect(screen.getByText('9 of 144 · 9 today')).toBeOnTheScreen();
    expect(selectTodayProgress(app.runtime.store.getState()).total.stitches).toBe(9);
  });

  test('a second tap restores the cell’s look', async () => {
    await renderViewer(SQUARE);
    const undoneColor = getChartColor([7.5, 5.5]);

    await tapCell(7, 5);
    expect(getChartColor([7.5, 5.5])).not.toBe(undoneColor);
    await tapCell(7, 5);

    expect(getChartColor([7.5, 5.5])).toBe(undoneColor);
  });

  test('a marked stitch survives a crash', async () => {
    const { app, getProject } = await renderViewer(SQUARE);
    await tapCell(3, 5);

    await app.restartAfterCrash();

    expect(countDoneStitches(await app.runtime.storage.masks.open(getProject()))).toBe(1);
  });

  test('Redo marks the undone stitch again', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await tapCell(3, 5);
    await pressControl('Undo');

    await pressControl('Redo');

    expect(getProject().doneCount).toBe(1);
  });

  test('a pan and a pinch mark nothing', async () => {
    const { getProject } = await renderViewer(SQUARE);

    await panChart(30, 20);
    await pinchChart([6, 6], 1.5);

    expect(getProject().doneCount).toBe(0);
  });

  test('a tap with two fingers marks nothing', async () => {
    const { getProject } = await renderViewer(SQUARE);
    const point = { x: 200, y: 300 };

    await actOnChart(() => {
      touchDown([point, point]);
      fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.END, ...point }]);
    });

    expect(getProject().doneCount).toBe(0);
  });

  test('a backstitch is marked without the cross under it', async () => {
    const stitches = [{ shape: StitchShape.Line, thread: 'b', points: [0, 1, 2, 1] }];
    await renderViewer(buildChart(['aa', 'aa'], { stitches }));

    await tapChart([0.6, 1.05]);

    expect(screen.getByRole('button', { name: 'Highlight DMC 666, Done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Highlight DMC 310, 4 left' })).toBeOnTheScreen();
  });

  test('a screen reader finds the next stitch and then marks it', async () => {
    const { getProject } = await renderViewer(buildChart(['a..', '.b.']));
    const activate = () =>
      actOnChart(() =>
        fireEvent(screen.getByTestId('chart'), 'accessibilityAction', {
          nativeEvent: { actionName: 'activate' },
        }),
      );

    await activate();
    expect(screen.getByLabelText('Chart. Full cross in DMC 666. Column 2, row 2')).toBeOnTheScreen();
    await activate();

    expect(getProject().doneCount).toBe(1);
    expect(screen.getByLabelText('Chart. Full cross in DMC 310. Column 1, row 1')).toBeOnTheScreen();
  });
});

describe('the Drag tool', () => {
  test('a drag with one movement marks every cell on its way', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await pressControl('Drag');

    await dragOverChart([0.5, 5.5], [11.5, 5.5]);

    expect(getProject().doneCount).toBe(12);
  });

  test('a drag is one undo step', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await tapCell(0, 8);
    await pressControl('Drag');
    await dragOverChart([0.5, 5.5], [11.5, 5.5]);

    await pressControl('Undo');

    expect(getProject().doneCount).toBe(1);
  });

  test('a drag that a second finger interrupts leaves no marks', async () => {
    await renderViewer(SQUARE);
    await pressControl('Drag');

    await dragOverChart([0.5, 5.5], [3.5, 5.5], State.CANCELLED);

    expect(screen.getByText('0 of 144 · 0 today')).toBeOnTheScreen();
  });

  test('a drag that leaves the view marks no cell out of sight', async () => {
    const { getProject } = await renderViewer(SQUARE, { lastViewport: { x: 6, y: 6, zoom: 8 } });
    await pressControl('Drag');

    await dragOverChart([6.5, 6.5], [11.5, 6.5]);

    expect(getProject().doneCount).toBe(2);
  });

  test('Box marks the rectangle between the ends of the drag', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await pressControl('Drag');
    await pressControl('Box', 'radio');

    await dragOverChart([4.5, 6.5], [1.5, 4.5]);

    expect(getProject().doneCount).toBe(12);
  });

  test('10 × 10 marks the tapped block', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await pressControl('Drag');
    await pressControl('10 × 10', 'radio');

    await tapCell(4, 4);

    expect(getProject().doneCount).toBe(100);
  });
});

describe('highlighting', () => {
  test('a long press highlights the thread under the finger', async () => {
    await renderViewer(SQUARE);

    await longPressChart([7.5, 5.5]);

    expect(screen.getByRole('button', { name: /^Highlight DMC 666/ })).toBeSelected();
    expect(getChartColor([8.5, 5.5])).toBe('#FFE58A');
  });

  test('a drag marks only the highlighted thread', async () => {
    await renderViewer(SQUARE);
    await pressControl(/^Highlight DMC 666/);
    await pressControl('Drag');

    await dragOverChart([0.5, 5.5], [11.5, 5.5]);

    expect(screen.getByRole('button', { name: 'Highlight DMC 666, 66 left' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Highlight DMC 310, 72 left' })).toBeOnTheScreen();
  });

  test('a tap on a dimmed stitch says why it was not marked', async () => {
    const { getProject } = await renderViewer(SQUARE);
    await pressControl(/^Highlight DMC 666/);

    await tapCell(1, 5);

    expect(getProject().doneCount).toBe(0);
    expect(screen.getByText('Only DMC 666 can be marked while it is highlighted.')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  test('acceptance 12: marking the last stitch shows the celebration and moves the project to Completed', async () => {
    const { getProject } = await renderViewer(buildChart(['aab']), { doneCount: 2 });

    await tapCell(2, 0);

    expect(screen.getByRole('header', { name: 'You finished it!' })).toBeOnTheScreen();
    expect(await screen.findByLabelText('Your piece as stitched so far')).toBeOnTheScreen();
    expect(getProject().status).toBe('completed');
    await pressControl('Back to projects');
    await pressControl(/^Completed/);
    expect(screen.getByRole('button', { name: new RegExp(`^${PROJECT_NAME},`) })).toBeOnTheScreen();
  });

  test('the celebration shares a picture of the piece', async () => {
    const { app } = await renderViewer(buildChart(['aab']), { doneCount: 2 });
    await tapCell(2, 0);

    await pressControl('Share');

    expect(app.services.sharing.sharedFiles.map((file) => file.name)).toEqual(['Robin.png']);
  });

  test('unmarking a stitch of a completed project makes it active again', async () => {
    const { getProject } = await renderViewer(buildChart(['aab']), { doneCount: 2 });
    await tapCell(2, 0);
    await pressControl('Close');

    await tapCell(0, 0);

    expect(getProject()).toMatchObject({ status: 'active', completedAt: null });
  });

  test('the stitch that meets the daily goal shows a notice', async () => {
    await renderViewer(SQUARE, {
      seed: ({ store }) => store.dispatch(saveGoal({ type: 'stitches', target: 2 })),
    });

    await tapCell(0, 5);
    expect(screen.queryByText('Daily goal met')).not.toBeOnTheScreen();
    await tapCell(1, 5);

    expect(screen.getByText('Daily goal met')).toBeOnTheScreen();
  });

  test('the first-use tips do not return after the first stitch', async () => {
    const { app } = await renderViewer(SQUARE);
    expect(screen.getByText('Ready to stitch')).toBeOnTheScreen();
    await tapCell(0, 5);

    await app.restart();
    await openProject(PROJECT_NAME);

    expect(screen.queryByText('Ready to stitch')).not.toBeOnTheScreen();
  });
});

describe('a mask that sync replaces', () => {
  test('is redrawn and recounted, and adds nothing to today’s log', async () => {
    const { app, getProject } = await renderViewer(buildChart(['aaab']));
    const undoneColor = getChartColor([0.5, 0.5]);

    await actOnChart(() => void app.runtime.storage.masks.replace(getProject().id, Uint8Array.of(0b0011)));

    expect(screen.getByText('2 of 4 · 0 today')).toBeOnTheScreen();
    expect(getChartColor([0.5, 0.5])).not.toBe(undoneColor);
  });

  test('keeps the other device’s stitches through an undo', async () => {
    const { app, getProject } = await renderViewer(buildChart(['aaab']));
    await tapCell(0, 0);
    await act(() => app.runtime.storage.masks.replace(getProject().id, Uint8Array.of(0b0111)));

    await pressControl('Undo');

    expect(await app.runtime.storage.masks.open(getProject())).toEqual(Uint8Array.of(0b0110));
  });
});
