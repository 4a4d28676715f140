import { chromium } from '@playwright/test';

import { getChromiumOptions, getContextOptions, type DeviceName } from './environment';
import { Phone } from './Phone';

interface PhoneSettings {
  deviceName?: DeviceName;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** Provides a phone outside Playwright's test runner, such as in a benchmark. The preview must be running. */
export async function withPhone(
  run: (phone: Phone) => Promise<void>,
  { deviceName = 'phone', ...contextOptions }: PhoneSettings = {},
): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ ...getContextOptions(deviceName), ...contextOptions });
    await run(await Phone.attach(page, deviceName));
  } finally {
    await browser.close();
  }
}
