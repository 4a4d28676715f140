import { getInitialViewport, toViewPoint } from '@/chart/viewport';
import type { Project } from '@/domain/records';

import type { Phone } from './support/Phone';
import type { Point } from './support/touch';

/** Returns the record of the device's first project. */
export function readProject({ page }: Phone): Promise<Project> {
  return page.evaluate(() => Object.values(crosslet.runtime.store.getState().records.projects)[0]);
}

export async function waitForChart({ page }: Phone): Promise<void> {
  await page.getByTestId('chart').locator('canvas').waitFor();
}

export async function openProject(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', { name }).first().tap();
  await waitForChart(phone);
}

/** Returns the page point of a position in cells, in the first project's viewer. The view must be at rest. */
export async function locateChartPoint(phone: Phone, x: number, y: number): Promise<Point> {
  await waitForChart(phone);
  const { lastViewport, patternId } = await readProject(phone);
  const pattern = await phone.page.evaluate(
    (id) => crosslet.runtime.store.getState().records.patterns[id],
    patternId,
  );
  const box = await phone.page.getByTestId('chart').boundingBox();
  if (!box) throw new Error('The chart has no bounding box');
  const point = toViewPoint(lastViewport ?? getInitialViewport(pattern, box), box, { x, y });
  return { x: box.x + point.x, y: box.y + point.y };
}

/** Taps the center of a cell, which must be in view and uncovered. `x` and `y` count from 0. */
export async function tapCell(phone: Phone, x: number, y: number): Promise<void> {
  await phone.touch.tap(await locateChartPoint(phone, x + 0.5, y + 0.5));
}
