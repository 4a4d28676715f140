import { createHash, randomUUID } from 'node:crypto';

import type { Crypto, Services } from '@/services';

import { Disk } from '../standIns/disk';
import { MemoryAppState } from '../standIns/memoryAppState';
import { MemoryBackgroundTasks } from '../standIns/memoryBackgroundTasks';
import { MemoryExternalFiles } from '../standIns/memoryExternalFiles';
import { MemoryFileStore } from '../standIns/memoryFileStore';
import { MemoryKeyValueStore } from '../standIns/memoryKeyValueStore';
import { MemoryNetwork } from '../standIns/memoryNetwork';
import { MemoryReminders } from '../standIns/memoryReminders';
import { MemorySharing } from '../standIns/memorySharing';
import { MemoryTokenStore } from '../standIns/memoryTokenStore';
import { SandboxBilling } from '../standIns/sandboxBilling';

export interface TestServices extends Services {
  appState: MemoryAppState;
  backgroundTasks: MemoryBackgroundTasks;
  billing: SandboxBilling;
  disk: Disk;
  externalFiles: MemoryExternalFiles;
  files: MemoryFileStore;
  keyValueStore: MemoryKeyValueStore;
  network: MemoryNetwork;
  reminders: MemoryReminders;
  sharing: MemorySharing;
  tokenStore: MemoryTokenStore;
}

const nodeCrypto: Crypto = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

/** Returns one simulated device with empty storage. It needs Node, but not React Native. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const disk = new Disk();
  return {
    // No client supports this scheme, so a test without an API stand-in opens no connection.
    apiUrl: 'unreachable://api',
    appState: new MemoryAppState(),
    backgroundTasks: new MemoryBackgroundTasks(),
    billing: new SandboxBilling(),
    crypto: nodeCrypto,
    disk,
    externalFiles: new MemoryExternalFiles(),
    files: new MemoryFileStore(disk),
    keyValueStore: new MemoryKeyValueStore(disk),
    network: new MemoryNetwork(),
    reminders: new MemoryReminders(),
    sharing: new MemorySharing(),
    tokenStore: new MemoryTokenStore(),
    ...overrides,
  };
}
