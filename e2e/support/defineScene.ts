import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Phone } from './Phone';
import { test } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface Scene {
  phone: Phone;
  page: Page;
  /** Saves `screenshots/<device>/<scene name>-<stateName>-<light or dark>.png`. */
  capture(stateName: string): Promise<void>;
}

/** Declares a walk through the app that `npm run screenshots` runs once per device and color scheme. */
export function defineScene(sceneName: string, runScene: (scene: Scene) => Promise<void>): void {
  test(sceneName, ({ phone, page, deviceName, colorScheme }) =>
    runScene({
      phone,
      page,
      capture: (stateName) =>
        phone.saveScreenshot(
          path.join(OUTPUT_DIRECTORY, deviceName, `${sceneName}-${stateName}-${colorScheme}.png`),
        ),
    }),
  );
}
