/// <reference types="jest" />
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { createRuntime, type Runtime } from '@/runtime';

import { createTestApi, type TestApi } from './createTestApi';
import { createTestServices, type TestServices } from './createTestServices';
import { seedStorage, type Seed } from './seedStorage';

interface RenderAppOptions {
  services?: TestServices;
  api?: TestApi;
  seed?: Seed<TestServices>;
}

export interface RenderedApp {
  services: TestServices;
  api: TestApi;
  /** The runtime of the current launch. A restart replaces it. */
  readonly runtime: Runtime;
  user: ReturnType<typeof userEvent.setup>;
  /** Moves the app to the background, lets it save, and starts it again on the same storage. */
  restart(): Promise<void>;
  /** Starts the app again with only what it had already stored. */
  restartAfterCrash(): Promise<void>;
}

const runningRuntimes = new Set<Runtime>();

// A running runtime has timers, which would keep Jest from exiting.
afterEach(() => {
  runningRuntimes.forEach((runtime) => runtime.stop());
  runningRuntimes.clear();
});

async function launchApp(services: TestServices, api: TestApi): Promise<Runtime> {
  const runtime = createRuntime(services, api);
  runningRuntimes.add(runtime);
  render(<App runtime={runtime} />);
  // The app shows its own screen for a failed start.
  await act(() => runtime.start().catch(() => undefined));
  return runtime;
}

async function closeApp(runtime: Runtime): Promise<void> {
  await screen.unmountAsync();
  await runtime.storage.writeQueue.flush();
  runtime.stop();
  runningRuntimes.delete(runtime);
}

/** Renders the whole app on stand-ins, and resolves once its first screen is shown. */
export async function renderApp({
  services = createTestServices(),
  api = createTestApi(),
  seed,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (seed) await seedStorage(services, seed, api);
  let runtime = await launchApp(services, api);

  return {
    services,
    api,
    get runtime() {
      return runtime;
    },
    user: userEvent.setup(),
    async restart() {
      await act(async () => services.appState.setForeground(false));
      await closeApp(runtime);
      runtime = await launchApp(services, api);
    },
    async restartAfterCrash() {
      services.disk.remainingChangeCount = 0;
      await closeApp(runtime);
      services.disk.remainingChangeCount = Infinity;
      runtime = await launchApp(services, api);
    },
  };
}
