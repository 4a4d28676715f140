import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createRuntime } from '@/runtime';

import { getApiUrl } from '../getApiUrl';
import type { DeviceSnapshot } from './automation';
import { createPreviewServices } from './createPreviewServices';
import { BrowserFileStore } from '../standIns/browserFileStore';
import { browserTokenStore } from '../standIns/browserTokenStore';

const LONG_PRESS_DURATION_MS = 500;

async function restoreSnapshot({ values, files, token }: DeviceSnapshot): Promise<void> {
  const fileStore = new BrowserFileStore();
  for (const [path, base64Content] of files) await fileStore.write(path, toByteArray(base64Content));
  await AsyncStorage.multiSet(values);
  if (token) await browserTokenStore.write(token);
}

/** A browser clicks whatever is under the finger when a long press ends, such as the menu that it opened. */
function suppressClickAfterLongPress(): void {
  let startTime = 0;
  addEventListener('touchstart', (event) => (startTime = event.timeStamp), true);
  addEventListener(
    'touchend',
    (event) => {
      if (event.cancelable && event.timeStamp - startTime > LONG_PRESS_DURATION_MS) event.preventDefault();
    },
    true,
  );
}

export async function startPreview(): Promise<void> {
  suppressClickAfterLongPress();
  const { apiUrl = getApiUrl(location.hostname), snapshot } =
    (await globalThis.getCrossletLaunchOptions?.()) ?? {};
  if (snapshot) await restoreSnapshot(snapshot);

  const services = await createPreviewServices(apiUrl);
  const runtime = createRuntime(services);
  registerRootComponent(() => createElement(App, { runtime }));

  await runtime.start();
  globalThis.crosslet = { runtime, services };
}
