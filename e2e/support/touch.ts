import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 800;
/**
 * A pause this long before the last move leaves no velocity for momentum scrolling.
 * Gesture Handler's browser build estimates velocity from move events alone, so it misses a pause after the last one.
 */
const REST_DURATION_MS = 200;

export async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target=${String(target)} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Touch input through the DevTools protocol, since Playwright itself only taps. Points are page coordinates. */
export class Touchscreen {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tap(target: Locator | Point): Promise<void> {
    const { x, y } = await getCenter(target);
    await this.page.touchscreen.tap(x, y);
  }

  async longPress(target: Locator | Point): Promise<void> {
    await this.dispatchTouch('touchStart', [await getCenter(target)]);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.dispatchTouch('touchEnd', []);
  }

  /** With `isLongPress`, the finger rests on `start` before it moves. */
  async drag(start: Point, end: Point, { isLongPress = false } = {}): Promise<void> {
    await this.dispatchTouch('touchStart', [start]);
    if (isLongPress) await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.moveAndRelease([start], [end]);
  }

  /** Moves two fingers from `startDistance` to `endDistance` apart, horizontally around `center`. */
  async pinch(center: Point, startDistance: number, endDistance: number): Promise<void> {
    const getFingers = (distance: number): Point[] =>
      [-1, 1].map((direction) => ({ x: center.x + (direction * distance) / 2, y: center.y }));
    await this.dispatchTouch('touchStart', getFingers(startDistance));
    await this.moveAndRelease(getFingers(startDistance), getFingers(endDistance));
  }

  private async moveAndRelease(starts: Point[], ends: Point[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const points = starts.map((start, index) =>
        interpolatePoint(start, ends[index], step / MOVE_STEP_COUNT),
      );
      if (step === MOVE_STEP_COUNT) await this.page.waitForTimeout(REST_DURATION_MS);
      await this.dispatchTouch('touchMove', points);
    }
    await this.dispatchTouch('touchEnd', []);
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
