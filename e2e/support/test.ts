import { test as baseTest, expect } from '@playwright/test';

import type { DeviceName } from './environment';
import { Phone } from './Phone';

export interface PhoneOptions {
  deviceName: DeviceName;
}

interface PhoneFixtures {
  /** The device that owns Playwright's `page`. An uncaught error in the app fails the test. */
  phone: Phone;
  /** Another device, with separate storage and the same server. */
  secondPhone: Phone;
}

export const test = baseTest.extend<PhoneOptions & PhoneFixtures>({
  deviceName: ['phone', { option: true }],
  phone: async ({ page, deviceName }, provide) => {
    const phone = await Phone.attach(page, deviceName);
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },
  secondPhone: async ({ browser, deviceName }, provide) => {
    const context = await browser.newContext();
    const phone = await Phone.attach(await context.newPage(), deviceName);
    await provide(phone);
    await context.close();
    expect(phone.errors).toEqual([]);
  },
});

export { expect };
