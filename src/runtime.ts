import { createServerApi, type ServerApi } from '@/api';
import type { Services } from '@/services';
import { createStorage } from '@/storage';
import { createStore, type AppStore } from '@/store/createStore';
import { deviceChanged, loadDeviceId, watchDevice } from '@/store/device';
import { loadEntitlement, watchEntitlement } from '@/store/entitlement';
import { watchReminders } from '@/store/goals';
import { deleteOrphanedFiles, recordsLoaded } from '@/store/records';
import { loadSettings } from '@/store/settings';
import type { Dependencies } from '@/store/types';

/** The app without its screens. A background task uses it without rendering anything. */
export interface Runtime extends Dependencies {
  store: AppStore;
  /** Loads the stored state and starts the watchers, once. After a rejection, the next call tries again. */
  start(): Promise<void>;
  /** Stops every watcher and timer. */
  stop(): void;
}

export function createRuntime(services: Services, api: ServerApi = createServerApi(services)): Runtime {
  const storage = createStorage(services, (isSaveFailing) =>
    store.dispatch(deviceChanged({ isSaveFailing })),
  );
  const store = createStore({ services, storage, api });
  const { dispatch } = store;
  let starting: Promise<void> | null = null;
  let stopCallbacks: (() => void)[] = [];

  async function loadAndWatch(): Promise<void> {
    const [records] = await Promise.all([
      storage.records.readAll(),
      dispatch(loadDeviceId()),
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
    ]);
    dispatch(recordsLoaded(records));
    dispatch(deviceChanged({ damagedValueCount: storage.values.listDamagedKeys().length }));
    // A leftover file only wastes space, so a failure here must not stop the app.
    await dispatch(deleteOrphanedFiles()).catch(() => undefined);
    stopCallbacks = [
      dispatch(watchDevice()),
      dispatch(watchEntitlement()),
      watchReminders(store, services.reminders),
    ];
  }

  return {
    services,
    storage,
    api,
    store,
    start() {
      starting ??= loadAndWatch().catch((error: unknown) => {
        starting = null;
        throw error;
      });
      return starting;
    },
    stop() {
      stopCallbacks.forEach((stop) => stop());
      storage.writeQueue.stop();
    },
  };
}
