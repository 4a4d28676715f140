import { defineConfig } from '@playwright/test';

import { DEVICES, getChromiumOptions, getContextOptions, type DeviceName } from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/test';

function parseNames<Name extends string>(
  variableName: string,
  validNames: Name[],
  defaultNames: Name[],
): Name[] {
  const requestedNames: string[] = process.env[variableName]?.split(',') ?? defaultNames;
  return requestedNames.map((requestedName) => {
    const name = validNames.find((validName) => validName === requestedName.trim());
    if (!name)
      throw new Error(`${variableName} contains "${requestedName}"; expected ${validNames.join(', ')}`);
    return name;
  });
}

const deviceNames = parseNames('DEVICES', Object.keys(DEVICES) as DeviceName[], ['phone']);
const colorSchemes = parseNames('SCHEMES', ['light', 'dark'], ['light', 'dark']);

export default defineConfig<PhoneOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  // Software WebGL occupies every core.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', use: getContextOptions('phone') },
    ...deviceNames.flatMap((deviceName) =>
      colorSchemes.map((colorScheme) => ({
        name: `screenshots-${deviceName}-${colorScheme}`,
        testDir: 'e2e/screenshots',
        testMatch: '*.ts',
        use: { ...getContextOptions(deviceName), deviceName, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ],
});
