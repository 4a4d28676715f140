import type { ServerApi } from '@/api';
import { createRuntime, type Runtime } from '@/runtime';
import type { Services } from '@/services';

/** Prepares the state that the app finds at launch, through the runtime of an earlier launch. */
export type Seed<SeedServices extends Services = Services> = (
  runtime: Runtime,
  services: SeedServices,
) => unknown;

/** Runs `seed` on a temporary runtime, and resolves once its changes are stored in `services`. */
export async function seedStorage<SeedServices extends Services>(
  services: SeedServices,
  seed: Seed<SeedServices>,
  api?: ServerApi,
): Promise<void> {
  const runtime = createRuntime(services, api);
  try {
    await runtime.start();
    await seed(runtime, services);
    await runtime.storage.writeQueue.flush();
  } finally {
    runtime.stop();
  }
}
