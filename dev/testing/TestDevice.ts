import { countDoneStitches, createDoneMask, isStitchDone, setStitchDone, type Chart } from '@/domain/pattern';
import type { Project, Records } from '@/domain/records';
import { createRuntime, type Runtime } from '@/runtime';
import { selectBackupStatus, type BackupStatus } from '@/store/backup';
import { recordStitches } from '@/store/goals';
import { createProject } from '@/store/projects';
import type { AppDispatch } from '@/store/types';

import { buildChart } from '../charts';
import { createTestApi, type TestApi } from './createTestApi';
import { createTestServices, type TestServices } from './createTestServices';
import { signInTestAccount } from './signInTestAccount';
import type { MemoryServer } from '../standIns/memoryServer';

const SAMPLE_CHART = buildChart(['aaaaa', 'ababa', 'bbbbb', 'aabbb'], { title: null });

/** What a user would compare between two devices. */
export interface DeviceContent {
  records: Records;
  /** The indices of the done stitches, by project id. */
  doneStitches: Record<string, number[]>;
}

/** The app without screens on one simulated device. Its socket stays closed, so a test decides when it syncs. */
export class TestDevice {
  runtime: Runtime;
  api: TestApi;

  constructor(
    readonly server: MemoryServer,
    readonly services: TestServices = createTestServices(),
  ) {
    this.api = createTestApi(server);
    this.api.connection.hasEvents = false;
    this.runtime = createRuntime(services, this.api);
  }

  get dispatch(): AppDispatch {
    return this.runtime.store.dispatch;
  }

  get records(): Records {
    return this.runtime.store.getState().records;
  }

  get status(): BackupStatus {
    return selectBackupStatus(this.runtime.store.getState());
  }

  /** Ends the process without any further write, and launches the app on the same storage and connection. */
  async restart(changeStorage?: () => void): Promise<void> {
    const { disk } = this.services;
    disk.remainingChangeCount = 0;
    this.runtime.stop();
    await this.runtime.backup.requestSync();
    await this.runtime.storage.writeQueue.flush();
    disk.remainingChangeCount = Infinity;
    changeStorage?.();

    const { failure, hasEvents } = this.api.connection;
    this.api = createTestApi(this.server);
    Object.assign(this.api.connection, { failure, hasEvents });
    this.runtime = createRuntime(this.services, this.api);
    await this.runtime.start();
  }

  signIn(email?: string): Promise<void> {
    return signInTestAccount(this.runtime, this.api, email);
  }

  sync(): ReturnType<Runtime['backup']['requestSync']> {
    return this.runtime.backup.requestSync();
  }

  addProject(
    name = 'Robin',
    chart: Chart = SAMPLE_CHART,
    bytes = new TextEncoder().encode(name),
  ): Promise<Project> {
    const doneMask = createDoneMask(chart.stitches.count);
    return this.dispatch(createProject({ fileName: `${name}.oxs`, bytes, format: 'oxs', chart, doneMask }));
  }

  /** Changes stitches as the viewer does. Resolves to whether the change is saved. */
  async mark(projectId: string, stitchIndices: number[], isDone = true): Promise<boolean> {
    const { masks, writeQueue } = this.runtime.storage;
    const mask = await masks.open(this.records.projects[projectId]);
    const changedIndices = stitchIndices.filter((index) => isStitchDone(mask, index) !== isDone);
    changedIndices.forEach((index) => setStitchDone(mask, index, isDone));
    void masks.saveStitches(projectId, changedIndices);
    this.dispatch(
      recordStitches(projectId, countDoneStitches(mask), changedIndices.length * (isDone ? 1 : -1)),
    );
    return writeQueue.flush();
  }

  unmark(projectId: string, stitchIndices: number[]): Promise<boolean> {
    return this.mark(projectId, stitchIndices, false);
  }

  async listDoneStitches(projectId: string): Promise<number[]> {
    const project = this.records.projects[projectId];
    const mask = await this.runtime.storage.masks.open(project);
    return Array.from({ length: project.totalCount }, (_, index) => index).filter((index) =>
      isStitchDone(mask, index),
    );
  }

  /** Rejects if a file of any project is missing or damaged. */
  async readContent(): Promise<DeviceContent> {
    const doneStitches: DeviceContent['doneStitches'] = {};
    for (const { id, patternId } of Object.values(this.records.projects)) {
      await this.runtime.storage.charts.readFiles(this.records.patterns[patternId]);
      doneStitches[id] = await this.listDoneStitches(id);
    }
    return { records: this.records, doneStitches };
  }
}

/** Returns a started device of a guest without Premium. */
export async function startGuestDevice(server: MemoryServer): Promise<TestDevice> {
  const device = new TestDevice(server);
  await device.runtime.start();
  return device;
}

/** Returns a device with Premium that is signed in and has synced. */
export async function startSyncedDevice(server: MemoryServer): Promise<TestDevice> {
  const device = await startGuestDevice(server);
  device.services.billing.grantPlan('yearly');
  await device.signIn();
  return device;
}
