import { createServerApi, type ServerApi } from '@/api';
import { BackupEngine } from '@/backup';
import type { Services } from '@/services';
import { createStorage } from '@/storage';
import { loadAccount, loadToken, watchSession } from '@/store/account';
import { createBackupHost, watchBackup } from '@/store/backup';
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

/** Call it while the entry point loads: it defines the background task, which the system may run at once. */
export function createRuntime(services: Services, api: ServerApi = createServerApi(services)): Runtime {
  const storage = createStorage(services, (isSaveFailing) =>
    store.dispatch(deviceChanged({ isSaveFailing })),
  );
  const backup = new BackupEngine(
    { services, storage, api },
    createBackupHost(() => store, api.session),
  );
  const dependencies = { services, storage, api, backup };
  const store: AppStore = createStore(dependencies);
  const { dispatch } = store;
  let starting: Promise<void> | null = null;
  let stopCallbacks: (() => void)[] = [];

  async function loadAndWatch(): Promise<void> {
    const [records] = await Promise.all([
      storage.records.readAll(),
      dispatch(loadDeviceId()),
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(loadAccount()),
    ]);
    dispatch(recordsLoaded(records));
    dispatch(deviceChanged({ damagedValueCount: storage.values.listDamagedKeys().length }));
    await backup.load();
    // A leftover file only wastes space, so a failure here must not stop the app.
    await dispatch(deleteOrphanedFiles()).catch(() => undefined);
    stopCallbacks = [
      dispatch(watchDevice()),
      dispatch(watchEntitlement()),
      watchReminders(store, services.reminders),
      watchSession(store, dependencies),
      watchBackup(store, dependencies),
    ];
  }

  function start(): Promise<void> {
    starting ??= loadAndWatch().catch((error: unknown) => {
      starting = null;
      throw error;
    });
    return starting;
  }

  services.backgroundTasks.defineBackupTask(async () => {
    await start();
    await dispatch(loadToken());
    return (await backup.requestSync()) === 'synced';
  });

  return {
    ...dependencies,
    store,
    start,
    stop() {
      stopCallbacks.forEach((stop) => stop());
      backup.stop();
      storage.writeQueue.stop();
    },
  };
}
