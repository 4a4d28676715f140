import { countDoneStitches, createDoneMask } from '@/domain/pattern';
import { createRuntime, type Runtime } from '@/runtime';
import { buildChart } from '@dev/charts';
import { createTestServices, seedProject, type TestServices } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { createProject, deleteProject, readProjectSnapshot, setProjectArchived } from '.';
import { recordStitches } from '../goals';

const chart = buildChart(['aab', 'bba'], { title: 'Robin' });
const runtimes: Runtime[] = [];

async function startApp(services = createTestServices()) {
  const runtime = createRuntime(services, createTestApi());
  runtimes.push(runtime);
  await runtime.start();
  await runtime.storage.writeQueue.flush();
  const getRecords = () => runtime.store.getState().records;
  return { runtime, services, dispatch: runtime.store.dispatch, getRecords };
}

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

function buildSource(doneMask = createDoneMask(6)) {
  return { fileName: 'robin.oxs', bytes: Uint8Array.of(1, 2, 3), format: 'oxs' as const, chart, doneMask };
}

function listStoredData({ files, keyValueStore }: TestServices) {
  const recordKeys = [...keyValueStore.entries.keys()].filter((key) => key.startsWith('records/'));
  return [...files.entries.keys(), ...recordKeys];
}

describe('createProject', () => {
  test('stores a project that opens after a restart with its chart and progress', async () => {
    const { dispatch, services } = await startApp();
    const project = await dispatch(createProject(buildSource(Uint8Array.of(0b101))));

    const snapshot = await (await startApp(services)).dispatch(readProjectSnapshot(project.id));

    expect(snapshot).toEqual({ project, chart, doneMask: Uint8Array.of(0b101) });
  });

  test('completes a project whose stitches are all marked', async () => {
    const { dispatch } = await startApp();

    const project = await dispatch(createProject(buildSource(Uint8Array.of(0b111111))));

    expect(project).toMatchObject({ status: 'completed', doneCount: 6, completedAt: expect.any(Number) });
  });

  test('logs nothing for imported progress', async () => {
    const { dispatch, getRecords } = await startApp();

    await dispatch(createProject(buildSource(Uint8Array.of(0b111))));

    expect(getRecords().logs).toEqual({});
  });

  test.each([0, 1, 2, 3])('leaves nothing if the disk is full after %i writes', async (writeCount) => {
    const { dispatch, getRecords, runtime, services } = await startApp();
    const { disk } = services;
    const fullAtCount = disk.writeCount + writeCount;
    Object.defineProperty(disk, 'isFull', { get: () => disk.writeCount >= fullAtCount, configurable: true });

    await expect(dispatch(createProject(buildSource()))).rejects.toThrow();
    Object.defineProperty(disk, 'isFull', { value: false });
    await runtime.storage.writeQueue.flush();

    expect(listStoredData(services)).toEqual([]);
    expect([getRecords().patterns, getRecords().projects]).toEqual([{}, {}]);
  });

  test.each([0, 1, 2, 3, 4])('leaves nothing if it is aborted after %i writes', async (writeCount) => {
    const { dispatch, services } = await startApp();
    const abortAtCount = services.disk.writeCount + writeCount;
    const signal = {
      get aborted() {
        return services.disk.writeCount >= abortAtCount;
      },
    } as AbortSignal;

    await expect(dispatch(createProject(buildSource(), signal))).rejects.toThrow('aborted');

    expect(listStoredData(services)).toEqual([]);
  });

  test('leaves a whole project or nothing, whichever write the app is killed at', async () => {
    const projectCounts: number[] = [];
    for (let changeCount = 0; projectCounts.at(-1) !== 1; changeCount++) {
      const { dispatch, runtime, services } = await startApp();
      services.disk.remainingChangeCount = changeCount;
      await dispatch(createProject(buildSource(Uint8Array.of(0b11)))).catch(() => undefined);
      runtime.stop();
      services.disk.remainingChangeCount = Infinity;

      const restarted = await startApp(services);
      const projectIds = Object.keys(restarted.getRecords().projects);
      projectCounts.push(projectIds.length);
      if (projectIds.length === 0) {
        expect(listStoredData(services)).toEqual([]);
      } else {
        const { doneMask } = await restarted.dispatch(readProjectSnapshot(projectIds[0]));
        expect(countDoneStitches(doneMask)).toBe(2);
      }
    }

    expect(projectCounts).toEqual([0, 0, 0, 0, 1]);
  });
});

describe('deleteProject', () => {
  test('removes the records and files of the project and its pattern', async () => {
    const { dispatch, runtime, services } = await startApp();
    const project = await seedProject(runtime, chart);

    await dispatch(deleteProject(project.id));

    expect(listStoredData(services)).toEqual([]);
  });

  test('keeps the stitch log', async () => {
    const { dispatch, getRecords, runtime } = await startApp();
    const project = await seedProject(runtime, chart);
    dispatch(recordStitches(project.id, 2, 2));
    const { logs } = getRecords();

    await dispatch(deleteProject(project.id));

    expect(Object.keys(logs)).toHaveLength(1);
    expect(getRecords().logs).toEqual(logs);
  });

  test('leaves a project that opens if the app is killed before its records are deleted', async () => {
    const { dispatch, runtime, services } = await startApp();
    const project = await seedProject(runtime, chart);
    await runtime.storage.writeQueue.flush();
    jest.spyOn(services.keyValueStore, 'multiRemove').mockRejectedValueOnce(new Error('killed'));

    await dispatch(deleteProject(project.id));
    runtime.stop();

    const restarted = await startApp(services);
    await expect(restarted.dispatch(readProjectSnapshot(project.id))).resolves.toMatchObject({ project });
  });
});

test('returns a finished project to Completed when it is unarchived', async () => {
  const { dispatch, getRecords, runtime } = await startApp();
  const project = await seedProject(runtime, chart, { doneCount: 6, status: 'archived' });

  dispatch(setProjectArchived(project.id, false));

  expect(getRecords().projects[project.id].status).toBe('completed');
});
