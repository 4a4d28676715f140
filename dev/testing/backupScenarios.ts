import { ApiError } from '@/api';
import { putRecord, type Project, type Thread } from '@/domain/records';
import { saveRecords } from '@/store/records';

import { TEST_EMAIL } from './signInTestAccount';
import { startSyncedDevice, type TestDevice } from './TestDevice';
import { MemoryServer } from '../standIns/memoryServer';
import type { MemoryAccount } from '../standIns/memoryServerAccount';

export interface SharedProject {
  server: MemoryServer;
  account: MemoryAccount;
  phone: TestDevice;
  tablet: TestDevice;
  project: Project;
}

/** Returns two synced devices of one account, and a project of 20 stitches of which 0 and 1 are done. */
export async function shareProject(): Promise<SharedProject> {
  const server = new MemoryServer();
  const phone = await startSyncedDevice(server);
  const project = await phone.addProject();
  await phone.mark(project.id, [0, 1]);
  await phone.sync();
  const tablet = await startSyncedDevice(server);
  return { server, account: server.findAccount(TEST_EMAIL) as MemoryAccount, phone, tablet, project };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Makes the next `operation` of `device` reach the server, and then time out. */
export function dropNextReply({ api: { connection } }: TestDevice, operation: string): void {
  connection.intercept = async (sentOperation, send) => {
    const reply = await send();
    if (sentOperation !== operation) return reply;
    connection.intercept = null;
    throw new ApiError('timeout', `The reply to operation=${operation} was dropped`);
  };
}

/** Runs `action` after the server has handled the next `operation` of `device`, and before the reply arrives. */
export function runDuringNext(
  { api: { connection } }: TestDevice,
  operation: string,
  action: () => unknown,
): void {
  connection.intercept = async (sentOperation, send) => {
    const reply = await send();
    if (sentOperation === operation) {
      connection.intercept = null;
      await action();
    }
    return reply;
  };
}

/** Adds the thread DMC 310, or changes `fields` of it. */
export function saveThread(device: TestDevice, fields: Partial<Thread> = {}): Promise<boolean> {
  const thread = {
    id: 'dmc 310',
    brand: 'DMC',
    code: '310',
    name: 'Black',
    rgb: '#000000',
    skeinsOwned: 1,
    notes: null,
  };
  const stored = device.records.threads[fields.id ?? thread.id] as Thread | undefined;
  return device.dispatch(
    saveRecords([putRecord('threads', { ...thread, createdAt: Date.now(), ...stored, ...fields })]),
  );
}
