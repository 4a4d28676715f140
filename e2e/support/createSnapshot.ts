import type { DeviceSnapshot } from '@dev/preview/automation';
import { SandboxBilling } from '@dev/standIns/sandboxBilling';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { seedStorage, type Seed } from '@dev/testing/seedStorage';

/** Runs `seed` in Node, and returns what it stored. */
export async function createSnapshot(seed: Seed<TestServices>, apiUrl: string): Promise<DeviceSnapshot> {
  const services = createTestServices({ apiUrl });
  // With this store, a plan that `seed` grants is part of the snapshot.
  services.billing = new SandboxBilling(services.keyValueStore);
  await seedStorage(services, seed);
  return {
    values: [...services.keyValueStore.entries],
    files: [...services.files.entries].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    token: services.tokenStore.token,
  };
}
