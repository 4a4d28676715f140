import type { Runtime } from '@/runtime';

import type { PreviewServices } from './createPreviewServices';

/** A device's stored data in a form that can cross from Node to the browser. */
export interface DeviceSnapshot {
  values: [key: string, value: string][];
  files: [path: string, base64Content: string][];
  token: string | null;
}

export interface LaunchOptions {
  apiUrl?: string;
  /** Written to the browser's storage before the app starts. */
  snapshot?: DeviceSnapshot;
}

/** The browser preview's interface to end-to-end tests and to the developer console. */
declare global {
  /** Defined by the script that drives the browser, if there is one. */
  var getCrossletLaunchOptions: (() => Promise<LaunchOptions>) | undefined;
  /** Defined by the preview once the app has started. */
  var crosslet: { runtime: Runtime; services: PreviewServices };
}
