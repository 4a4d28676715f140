import type { HttpClient } from './HttpClient';
import type { RequestOptions, Schemas } from './types';

export interface SubscriptionApi {
  putTransaction(signedTransaction: string, options?: RequestOptions): Promise<Schemas['Entitlement']>;
}

export function createSubscriptionApi(client: HttpClient): SubscriptionApi {
  return {
    putTransaction(signedTransaction, options) {
      const data: Schemas['SubscriptionRequest'] = { signedTransaction };
      return client.sendAuthorized({ ...options, method: 'PUT', url: '/subscription', data });
    },
  };
}
