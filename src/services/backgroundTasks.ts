import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundTasks {
  /** Sets the function that the system runs while the app is closed. Call it while the entry point loads. */
  defineBackupTask(runTask: () => Promise<boolean>): void;
  setBackupTaskEnabled(isEnabled: boolean): Promise<void>;
}

const BACKUP_TASK_NAME = 'crosslet-backup';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTasks(): BackgroundTasks {
  let lastChange = Promise.resolve();
  return {
    defineBackupTask(runTask) {
      TaskManager.defineTask(BACKUP_TASK_NAME, async () =>
        (await runTask())
          ? BackgroundTask.BackgroundTaskResult.Success
          : BackgroundTask.BackgroundTaskResult.Failed,
      );
    },
    setBackupTaskEnabled(isEnabled) {
      // Both library calls check the registration before they change it, so they must not overlap.
      const change = lastChange.then(() =>
        isEnabled
          ? BackgroundTask.registerTaskAsync(BACKUP_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : BackgroundTask.unregisterTaskAsync(BACKUP_TASK_NAME),
      );
      lastChange = change.catch(() => undefined);
      return change;
    },
  };
}
