import type { AppState } from './appState';
import type { BackgroundTasks } from './backgroundTasks';
import type { Billing } from './billing';
import type { Crypto } from './crypto';
import type { ExternalFiles } from './externalFiles';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { TokenStore } from './tokenStore';

export type * from './appState';
export type * from './backgroundTasks';
export type * from './billing';
export type * from './crypto';
export type * from './externalFiles';
export type * from './fileStore';
export type * from './keyValueStore';
export type * from './network';
export type * from './reminders';
export type * from './sharing';
export type * from './tokenStore';

/** Everything that the app takes from the device. An entry point hands it in. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appState: AppState;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  crypto: Crypto;
  externalFiles: ExternalFiles;
  files: FileStore;
  keyValueStore: KeyValueStore;
  network: Network;
  reminders: Reminders;
  sharing: Sharing;
  tokenStore: TokenStore;
}
