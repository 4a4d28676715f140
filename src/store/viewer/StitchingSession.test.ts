import { countDoneStitches } from '@/domain/pattern';
import { createStitchFilter } from '@/domain/progress';
import { createRuntime } from '@/runtime';
import { buildChart } from '@dev/charts';
import { createTestServices, seedProject } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { selectTodayProgress } from '../goals';
import { openStitchingSession } from './StitchingSession';

const runtimes = [];

async function startRuntime(services) {
  const runtime = createRuntime(services, createTestApi());
  runtimes.push(runtime);
  await runtime.start();
  return runtime;
}

/** The seeded stitches are not in today's log. */
async function openSession(projectOptions) {
  const services = createTestServices();
  const runtime = await startRuntime(services);
  const { store } = runtime;
  const { id } = await seedProject(runtime, buildChart(['aaaaaaaa']), projectOptions);
  return {
    services,
    runtime,
    session: await store.dispatch(openStitchingSession(id)),
    getProject: () => store.getState().records.projects[id],
    getLoggedCount: () => selectTodayProgress(store.getState()).total.stitches,
  };
}

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

test('undoing an unmark of earlier stitches adds nothing to today', async () => {
  const { session, getLoggedCount } = await openSession({ doneCount: 4 });
  session.toggleStitches([0, 1, 2]);
  session.undo();
  expect(getLoggedCount()).toBe(0);
});

test('undoing an unmark returns exactly what it took from today', async () => {
  const { session, getLoggedCount } = await openSession({ doneCount: 4 });
  session.toggleStitches([4]);
  session.toggleStitches([0, 1, 2, 4]);
  session.undo();
  expect(getLoggedCount()).toBe(1);
});

test('a cancelled stroke over earlier stitches adds nothing to today', async () => {
  const { session, getLoggedCount, getProject } = await openSession({ doneCount: 4 });
  session.beginStroke(createStitchFilter([], null), { x: 0.5, y: 0.5 });
  session.extendStroke({ x: 2.5, y: 0.5 });
  expect(getProject().doneCount).toBe(1);
  session.cancelStroke();
  expect(getLoggedCount()).toBe(0);
});

test('undoing a stray tap on a finished project keeps its finish date', async () => {
  const { session, getProject } = await openSession({ doneCount: 8, completedAt: 1000 });
  session.toggleStitches([0]);
  session.undo();
  expect(getProject()).toMatchObject({ status: 'completed', completedAt: 1000 });
});

test.each([0, 1, 2])('a kill after %i writes of a tap loses at most that tap', async (writeCount) => {
  const { services, runtime, session, getProject } = await openSession();
  session.toggleStitches([0]);
  await runtime.storage.writeQueue.flush();
  services.disk.remainingChangeCount = writeCount;
  session.toggleStitches([1]);
  await runtime.storage.writeQueue.flush();
  runtime.stop();
  services.disk.remainingChangeCount = Infinity;

  const { store } = await startRuntime(services);
  const reopenedSession = await store.dispatch(openStitchingSession(getProject().id));
  reopenedSession.start();

  const expectedCount = writeCount === 0 ? 1 : 2;
  expect(countDoneStitches(reopenedSession.progress.mask)).toBe(expectedCount);
  expect(store.getState().records.projects[getProject().id].doneCount).toBe(expectedCount);
});
