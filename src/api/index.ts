import type { Services } from '@/services';

export interface ServerApi {
  baseUrl: string;
}

export function createServerApi(services: Services): ServerApi {
  return { baseUrl: services.apiUrl };
}
