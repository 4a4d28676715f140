import { MemoryServer } from '../standIns/memoryServer';
import { createMemoryServerApi, type MemoryServerApi } from '../standIns/memoryServerApi';

export type TestApi = MemoryServerApi;

/** Returns the `ServerApi` of one test device. Devices that receive the same `server` share its accounts. */
export function createTestApi(server = new MemoryServer()): TestApi {
  return createMemoryServerApi(server);
}
