import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Screen sizes and safe area insets, in points. */
export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
};

export type DeviceName = keyof typeof DEVICES;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  // Skia draws through WebGL, which SwiftShader provides without a GPU.
  return {
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
  };
}

export function getContextOptions(deviceName: DeviceName): BrowserContextOptions {
  return { viewport: DEVICES[deviceName].viewport, hasTouch: true, isMobile: true, locale: 'en-GB' };
}

/** The global set-up defines these variables for the servers that it starts. The defaults are those of `npm run dev`. */
export function getServerUrls(): { previewUrl: string; apiUrl: string } {
  return {
    previewUrl: process.env.E2E_PREVIEW_URL ?? 'http://localhost:8081',
    apiUrl: process.env.E2E_API_URL ?? 'http://localhost:8000',
  };
}
