import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';
import { createAppState } from '@/services/appState';
import { createCrypto } from '@/services/crypto';
import { createNetwork } from '@/services/network';

import { BrowserExternalFiles } from '../standIns/browserExternalFiles';
import { BrowserFileStore } from '../standIns/browserFileStore';
import { browserSharing } from '../standIns/browserSharing';
import { browserTokenStore } from '../standIns/browserTokenStore';
import { Disk } from '../standIns/disk';
import { MemoryBackgroundTasks } from '../standIns/memoryBackgroundTasks';
import { MemoryReminders } from '../standIns/memoryReminders';
import { SandboxBilling } from '../standIns/sandboxBilling';

export interface PreviewServices extends Services {
  backgroundTasks: MemoryBackgroundTasks;
  billing: SandboxBilling;
  /** Controls the file store only. */
  disk: Disk;
  externalFiles: BrowserExternalFiles;
  reminders: MemoryReminders;
}

/** Combines the device services that work in a browser with stand-ins for the others. */
export async function createPreviewServices(apiUrl: string): Promise<PreviewServices> {
  const disk = new Disk();
  const files = new BrowserFileStore(disk);
  await files.load();
  const reminders = new MemoryReminders();
  // The stand-in's state does not survive a reload, and a phone would remember the answer.
  reminders.permission = 'granted';
  return {
    apiUrl,
    appState: createAppState(),
    backgroundTasks: new MemoryBackgroundTasks(),
    billing: new SandboxBilling(AsyncStorage),
    crypto: createCrypto(),
    disk,
    externalFiles: new BrowserExternalFiles(),
    files,
    keyValueStore: AsyncStorage,
    network: createNetwork(),
    reminders,
    sharing: browserSharing,
    tokenStore: browserTokenStore,
  };
}
