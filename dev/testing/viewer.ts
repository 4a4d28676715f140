import { Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, type GestureTouchEvent, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { SharedValue } from 'react-native-reanimated';

import { ChartCanvas, type ChartCanvasHandle } from '@/chart/ChartCanvas';
import { toViewPoint, type ViewPoint } from '@/chart/viewport';
import type { Viewport } from '@/domain/records';

import { readPixel } from './readPixel';

/** A position in cells. `[2.5, 0.5]` is the center of the cell in column 2 and row 0, counted from 0. */
type Position = readonly [number, number];

export const VIEW_SIZE = { width: 390, height: 600 };

/** Runs `action`, then lets shared values and the callbacks that they schedule settle. */
export async function actOnChart(action: () => void): Promise<void> {
  await act(async () => {
    action();
    await new Promise(requestAnimationFrame);
  });
  // The first `act` renders as it ends, and those renders can change shared values.
  await act(async () => {
    for (let frameIndex = 0; frameIndex < 2; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Waits for the viewer to open, and gives its chart a size, since Jest has no layout engine. */
export async function waitForChart(): Promise<void> {
  const chart = await screen.findByTestId('chart');
  await actOnChart(() =>
    fireEvent(chart, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } } }),
  );
}

/** Presses the card of the project `name` on the Projects tab and waits for its chart. */
export async function openProject(name: string): Promise<void> {
  const [card] = await screen.findAllByRole('button', { name: new RegExp(name) });
  fireEvent.press(card);
  await waitForChart();
}

export function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  return actOnChart(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function getViewport(): Viewport {
  const handle: ChartCanvasHandle = screen.UNSAFE_getByType(ChartCanvas).props.ref.current;
  return handle.getViewport();
}

function getViewPoint([x, y]: Position): ViewPoint {
  return toViewPoint(getViewport(), VIEW_SIZE, { x, y });
}

/** `fireGestureHandler` cannot send touch events, so this calls the handler that counts fingers. */
export function touchDown(points: readonly ViewPoint[]): void {
  const event = { numberOfTouches: points.length, allTouches: points } as GestureTouchEvent;
  const { handlers } = getByGestureTestId('chart-pinch') as GestureType;
  (handlers.onTouchesDown as (touchEvent: GestureTouchEvent) => void)(event);
}

export async function tapView(point: ViewPoint): Promise<void> {
  await actOnChart(() => {
    touchDown([point]);
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.END, ...point }]);
  });
}

export function tapChart(position: Position): Promise<void> {
  return tapView(getViewPoint(position));
}

/** Taps the center of a cell, which must be in view. `x` and `y` count from 0. */
export function tapCell(x: number, y: number): Promise<void> {
  return tapChart([x + 0.5, y + 0.5]);
}

export async function longPressChart(position: Position): Promise<void> {
  const point = getViewPoint(position);
  await actOnChart(() =>
    fireGestureHandler(getByGestureTestId('chart-long-press'), [{ state: State.ACTIVE, ...point }]),
  );
}

/** Drags one finger with the Drag tool, in a single movement. `endState` is `CANCELLED` if a second finger lands. */
export async function dragOverChart(
  from: Position,
  to: Position,
  endState: State = State.END,
): Promise<void> {
  const [start, end] = [getViewPoint(from), getViewPoint(to)];
  await actOnChart(() => {
    touchDown([start]);
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]);
  });
}

/** Moves the chart by `dx`, `dy` points. `velocityX` is in points per second at the release. */
export async function panChart(dx: number, dy: number, velocityX = 0): Promise<void> {
  const translation = { translationX: dx, translationY: dy };
  await actOnChart(() => {
    touchDown([{ x: 0, y: 0 }]);
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation, velocityX, velocityY: 0 },
    ]);
  });
}

export async function pinchChart(focus: Position, scale: number): Promise<void> {
  const point = getViewPoint(focus);
  await actOnChart(() => {
    touchDown([point, point]);
    fireGestureHandler(getByGestureTestId('chart-pinch'), [
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale },
    ]);
  });
}

/** Rasterizes the frame that the viewer shows, and returns its color at `position` as `#RRGGBB`. */
export function getChartColor(position: Position): string {
  const frame: SharedValue<SkPicture> = screen.UNSAFE_getByType(Picture).props.picture;
  const surface = Skia.Surface.Make(VIEW_SIZE.width, VIEW_SIZE.height);
  if (!surface) throw new Error('Could not create a surface of VIEW_SIZE');
  surface.getCanvas().drawPicture(frame.get());
  const color = readPixel(surface, getViewPoint(position));
  surface.dispose();
  return color;
}
