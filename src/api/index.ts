import type { Services } from '@/services';

import { createAccountApi, type AccountApi } from './account';
import { ApiSession } from './ApiSession';
import { createBackupApi, type BackupApi } from './backup';
import { createCatalogApi, type CatalogApi } from './catalog';
import { createEventsApi, type EventsApi } from './events';
import { HttpClient } from './HttpClient';
import { createSubscriptionApi, type SubscriptionApi } from './subscription';

export type * from './account';
export * from './ApiError';
export * from './ApiSession';
export type * from './backup';
export type * from './catalog';
export type * from './events';
export type * from './subscription';
export type * from './types';

export interface ServerApi {
  session: ApiSession;
  account: AccountApi;
  backup: BackupApi;
  catalog: CatalogApi;
  events: EventsApi;
  subscription: SubscriptionApi;
}

export function createServerApi({ apiUrl }: Pick<Services, 'apiUrl'>): ServerApi {
  const session = new ApiSession();
  const client = new HttpClient(apiUrl, session);
  return {
    session,
    account: createAccountApi(client),
    backup: createBackupApi(client),
    catalog: createCatalogApi(client),
    events: createEventsApi(apiUrl, session),
    subscription: createSubscriptionApi(client),
  };
}
