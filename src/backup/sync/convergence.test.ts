import fc from 'fast-check';

import { isRecordEdited } from '@/domain/merge';
import { COLLECTION_NAMES } from '@/domain/records';
import { recordStitchingTime } from '@/store/goals';
import { deleteProject } from '@/store/projects';
import { MemoryServer } from '@dev/standIns/memoryServer';
import { dropNextReply, runDuringNext, syncInOrder } from '@dev/testing/backupScenarios';
import { startSyncedDevice } from '@dev/testing/TestDevice';

const DEVICE_COUNT = 3;
const STITCH_COUNT = 20;

/** Every device may mark the stitches from this index on, and none unmarks them. */
const FIRST_SHARED_INDEX = 12;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/**
 * Three devices, and what their users were told is saved. Between two checks, each unshared stitch belongs to one
 * device, so its expected value is that device's last change whatever the order of the syncs.
 */
class Simulation {
  projects = [];
  loggedSeconds = 0;
  checkCount = 0;

  async start() {
    const server = new MemoryServer();
    this.devices = [];
    for (let index = 0; index < DEVICE_COUNT; index++) this.devices.push(await startSyncedDevice(server));
    await this.create({ deviceIndex: 0 });
    await this.create({ deviceIndex: 1 });
    await this.check();
  }

  findProject({ deviceIndex, choice }) {
    const projects = this.projects.filter(({ id }) => this.devices[deviceIndex].records.projects[id]);
    return projects[choice % projects.length];
  }

  async create({ deviceIndex }) {
    const { id } = await this.devices[deviceIndex].addProject();
    this.projects.push({ id, lastChanges: new Map(), deleters: new Set(), isEdited: true });
  }

  async toggle(command) {
    const { deviceIndex, stitchIndex } = command;
    const project = this.findProject(command);
    if (!project) return;
    const device = this.devices[deviceIndex];
    const isShared = stitchIndex >= FIRST_SHARED_INDEX;
    const index = isShared
      ? stitchIndex
      : stitchIndex - (stitchIndex % DEVICE_COUNT) + ((deviceIndex + this.checkCount) % DEVICE_COUNT);
    const isDone = isShared || !(await device.listDoneStitches(project.id)).includes(index);
    expect(await device.mark(project.id, [index], isDone)).toBe(true);
    project.lastChanges.set(index, { isDone, deviceIndex });
    project.isEdited = true;
  }

  async delete(command) {
    const project = this.findProject(command);
    project?.deleters.add(command.deviceIndex);
    if (project) await this.devices[command.deviceIndex].dispatch(deleteProject(project.id));
  }

  async logTime({ deviceIndex, choice }) {
    this.devices[deviceIndex].dispatch(recordStitchingTime('any-project', choice + 1, '2027-01-15'));
    await this.devices[deviceIndex].runtime.storage.writeQueue.flush();
    this.loggedSeconds += choice + 1;
  }

  sync({ deviceIndex }) {
    return this.devices[deviceIndex].sync();
  }

  async syncWithDroppedReply(command) {
    dropNextReply(this.devices[command.deviceIndex], command.operation);
    await this.sync(command);
  }

  async syncWhileToggling(command) {
    runDuringNext(this.devices[command.deviceIndex], command.operation, () => this.toggle(command));
    await this.sync(command);
  }

  async syncWhileAnotherSyncs(command) {
    const other = this.devices[(command.deviceIndex + 1) % DEVICE_COUNT];
    runDuringNext(this.devices[command.deviceIndex], command.operation, () => other.sync());
    await this.sync(command);
  }

  async syncUntilKilled(command) {
    this.devices[command.deviceIndex].services.disk.remainingChangeCount = command.choice;
    await this.sync(command);
    await this.restart(command);
  }

  /** The app launches offline, so that the next commands meet the state that the previous process left. */
  async restart({ deviceIndex }) {
    const device = this.devices[deviceIndex];
    device.api.connection.failure = 'offline';
    await device.restart();
    await device.sync();
    await device.sync();
    device.api.connection.failure = null;
  }

  async check() {
    await syncInOrder(...this.devices, ...this.devices);
    const [content, ...otherContents] = await Promise.all(this.devices.map((device) => device.readContent()));
    for (const other of otherContents) expectSameContent(other, content);
    expect(this.devices.map((device) => device.status.kind)).toEqual(Array(DEVICE_COUNT).fill('up-to-date'));

    const entries = Object.values(content.records.logs).flatMap((log) => log.entries);
    expect(entries.reduce((sum, entry) => sum + entry.seconds, 0)).toBe(this.loggedSeconds);
    for (const project of this.projects) expectSavedWork(project, content);

    this.projects = this.projects
      .filter(({ id }) => content.doneStitches[id])
      .map(({ id }) => {
        const lastChanges = new Map(content.doneStitches[id].map((index) => [index, { isDone: true }]));
        return { id, lastChanges, deleters: new Set(), isEdited: false };
      });
    this.checkCount++;
  }
}

function expectSameContent(actual, expected) {
  expect(actual.doneStitches).toEqual(expected.doneStitches);
  for (const collection of COLLECTION_NAMES) {
    const records = expected.records[collection];
    expect(Object.keys(actual.records[collection]).sort()).toEqual(Object.keys(records).sort());
    expect(
      Object.values(actual.records[collection]).filter((record) =>
        isRecordEdited(records[record.id], record),
      ),
    ).toEqual([]);
  }
}

function expectSavedWork({ id, lastChanges, deleters, isEdited }, { records, doneStitches }) {
  const marks = [...lastChanges].filter(
    ([, { isDone, deviceIndex }]) => isDone && !deleters.has(deviceIndex),
  );
  const expectedIndices = marks.map(([index]) => index).sort((first, second) => first - second);
  if (deleters.size === 0) expect(doneStitches[id]).toEqual(expectedIndices);
  else if (!isEdited) expect(doneStitches[id]).toBeUndefined();
  // Whether an edit overrules a deletion depends on the order of the syncs. The deleting device gave up its marks.
  else if (doneStitches[id]) expect(doneStitches[id]).toEqual(expect.arrayContaining(expectedIndices));
  if (doneStitches[id]) expect(records.projects[id].doneCount).toBe(doneStitches[id].length);
}

const COMMAND_WEIGHTS = {
  toggle: 14,
  sync: 5,
  syncWithDroppedReply: 4,
  syncWhileToggling: 3,
  syncWhileAnotherSyncs: 2,
  syncUntilKilled: 4,
  restart: 1,
  logTime: 2,
  create: 1,
  delete: 1,
  check: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(11),
  stitchIndex: fc.oneof(fc.nat(5), fc.nat(STITCH_COUNT - 1)),
  operation: fc.constantFrom('putRecords', 'putRecords', 'getRecords', 'putFile', 'getFile'),
  elapsedMs: fc.constantFrom(0, 1000, -500),
});

test('three devices with random edits, dropped replies and crashes converge and lose no saved work', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
    async (commands) => {
      jest.clearAllTimers();
      jest.setSystemTime(new Date(2027, 0, 15, 12));
      const simulation = new Simulation();
      await simulation.start();
      for (const command of commands) {
        jest.setSystemTime(Date.now() + command.elapsedMs);
        await simulation[command.name](command);
        simulation.devices.forEach((device) => (device.api.connection.intercept = null));
      }
      await simulation.check();
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20_270_110),
    numRuns: Number(process.env.RUN_COUNT ?? 100),
  });
});
