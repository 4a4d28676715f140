import { isStitchDone, StitchShape } from '@/domain/pattern';
import { selectAccount } from '@/store/account';
import { createTestServices } from '@dev/testing';
import { createTestApi } from '@dev/testing/createTestApi';

import { createRuntime } from './runtime';
import deviceV1 from './storage/fixtures/device-v1.json';

// The fixture is what version 1 stored on a device. It is never regenerated: every later release must open it.
describe('a device that stored version 1', () => {
  let services, runtime, state, project;

  beforeEach(async () => {
    services = createTestServices();
    services.tokenStore.token = 'token';
    services.network.setOnline(false);
    await services.keyValueStore.multiSet(Object.entries(deviceV1.values));
    for (const [path, base64] of Object.entries(deviceV1.files)) {
      await services.files.write(path, new Uint8Array(Buffer.from(base64, 'base64')));
    }
    const api = createTestApi();
    api.connection.failure = 'offline';
    runtime = createRuntime(services, api);
    await runtime.start();
    state = runtime.store.getState();
    [project] = Object.values(state.records.projects);
  });

  afterEach(() => runtime.stop());

  test('has no value that fails validation', () => {
    expect(runtime.storage.values.listDamagedKeys()).toEqual([]);
  });

  test('opens every record', () => {
    const recordLists = Object.entries(state.records).map(([name, records]) => [
      name,
      Object.values(records),
    ]);
    expect(Object.fromEntries(recordLists)).toMatchObject({
      patterns: [{ title: 'Robin', width: 3, height: 2 }],
      projects: [{ doneCount: 2, lastViewport: { zoom: 4 }, parkingMarkers: [{ corner: 'topRight' }] }],
      logs: [{ entries: [{ date: '2027-01-10', stitchesAdded: 2 }] }],
      goals: [{ type: 'stitches', target: 100 }],
      threads: [{ code: '310', skeinsOwned: 1.5 }],
      fabrics: [{ kind: 'linen', count: 32 }],
      beads: [{ code: '00557', quantityGrams: 4.5 }],
    });
  });

  test('opens its stitch table in the stored order', async () => {
    const { stitches } = await runtime.storage.charts.readChart(state.records.patterns[project.patternId]);
    const { Cross, HalfSlash, Line, Knot } = StitchShape;
    expect([...stitches.shapes]).toEqual([Cross, Cross, HalfSlash, Cross, Cross, Line, Knot]);
    expect([...stitches.cells]).toEqual([0, 1, 2, 4, 5]);
    expect([...stitches.coordinates]).toEqual([0, 0, 1.5, 2, 0.5, 1.5]);
  });

  test('opens its done mask with the same stitches done', async () => {
    const mask = await runtime.storage.masks.open(project);
    expect([0, 1, 2, 3, 4, 5, 6].filter((index) => isStitchDone(mask, index))).toEqual([1, 5]);
  });

  test('keeps its settings', () => {
    expect(state.settings.unit).toBe('cm');
  });

  test('stays signed in', () => {
    expect(selectAccount(state).email).toBe('stitcher@example.com');
  });

  test('starts without reading a stitch table or a done mask', () => {
    expect(services.files.readPaths.filter((path) => /\/(chart|mask)$/.test(path))).toEqual([]);
  });
});
