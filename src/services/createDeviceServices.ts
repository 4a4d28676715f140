import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppState } from './appState';
import { createBackgroundTasks } from './backgroundTasks';
import { createCrypto } from './crypto';
import { createExternalFiles } from './externalFiles';
import { createFileStore } from './fileStore';
import type { Services } from './index';
import { createNetwork } from './network';
import { createReminders } from './reminders';
import { createSharing } from './sharing';
import { createStoreBilling } from './storeBilling';
import { createTokenStore } from './tokenStore';
import { storeKitModule } from '../../modules/store-billing';

export function createDeviceServices(apiUrl: string): Services {
  const appState = createAppState();
  return {
    apiUrl,
    appState,
    backgroundTasks: createBackgroundTasks(),
    billing: createStoreBilling(storeKitModule, appState),
    crypto: createCrypto(),
    externalFiles: createExternalFiles(),
    files: createFileStore(),
    keyValueStore: AsyncStorage,
    network: createNetwork(),
    reminders: createReminders(),
    sharing: createSharing(),
    tokenStore: createTokenStore(),
  };
}
