import type { Locator, Page } from '@playwright/test';

import type { DeviceSnapshot, LaunchOptions } from '@dev/preview/automation';
import type { TestServices } from '@dev/testing/createTestServices';
import type { Seed } from '@dev/testing/seedStorage';

import { createSnapshot } from './createSnapshot';
import { DEVICES, getServerUrls, type DeviceName } from './environment';
import { Touchscreen } from './touch';

/** Metro builds the bundle during the first request. */
const LAUNCH_TIMEOUT_MS = 180_000;
const ANIMATION_DURATION_MS = 700;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** One device: the browser preview in a page with its own storage. */
export class Phone {
  /** The page's uncaught errors. */
  readonly errors: Error[] = [];
  private pendingSnapshot: DeviceSnapshot | undefined;

  private constructor(
    readonly page: Page,
    readonly touch: Touchscreen,
  ) {}

  static async attach(page: Page, deviceName: DeviceName): Promise<Phone> {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[deviceName].insets });
    const phone = new Phone(page, new Touchscreen(page, session));
    page.on('pageerror', (error) => phone.errors.push(error));
    page.on('response', (response) => {
      if (response.status() < 400 || !new URL(response.url()).pathname.endsWith('.bundle')) return;
      phone.errors.push(new Error(`Metro failed to bundle; its log or ${response.url()} shows why`));
    });
    await page.exposeFunction('getCrossletLaunchOptions', () => phone.takeLaunchOptions());
    // Detaches the page from Metro's live reload, which would restart the app whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return phone;
  }

  /** Starts the app. `seed` runs in Node, and the app finds whatever it stored. */
  async launch(seed?: Seed<TestServices>): Promise<void> {
    const { previewUrl, apiUrl } = getServerUrls();
    this.pendingSnapshot = seed && (await createSnapshot(seed, apiUrl));
    await this.page.goto(previewUrl, { timeout: LAUNCH_TIMEOUT_MS });
    await this.waitUntilStarted();
  }

  /** Waits for queued writes, then starts the app again on the same storage. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => crosslet.runtime.storage.writeQueue.flush());
    await this.launch();
  }

  /** Taps `button` and answers the file picker with `file`, a path or in-memory content. */
  async pickFile(button: Locator, file: string | NamedFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.tap()]);
    await chooser.setFiles(
      typeof file === 'string'
        ? file
        : { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.bytes) },
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
  }

  /** Lets transitions finish and images load, then saves a PNG at `path`. */
  async saveScreenshot(path: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.evaluate(async () => {
      // A lazy image outside the viewport never loads.
      const eagerImages = [...document.images].filter((image) => image.loading !== 'lazy');
      await Promise.allSettled(eagerImages.map((image) => image.decode()));
      await new Promise(requestAnimationFrame);
    });
    await this.page.screenshot({ path, animations: 'disabled' });
  }

  private takeLaunchOptions(): LaunchOptions {
    const snapshot = this.pendingSnapshot;
    this.pendingSnapshot = undefined;
    return { apiUrl: getServerUrls().apiUrl, snapshot };
  }

  private async waitUntilStarted(): Promise<void> {
    const deadline = Date.now() + LAUNCH_TIMEOUT_MS;
    while (!(await this.page.evaluate(() => 'crosslet' in globalThis))) {
      if (this.errors.length > 0) throw new Error('The app failed to start', { cause: this.errors[0] });
      if (Date.now() > deadline) throw new Error(`The app did not start within ${LAUNCH_TIMEOUT_MS} ms`);
      await this.page.waitForTimeout(100);
    }
  }
}
