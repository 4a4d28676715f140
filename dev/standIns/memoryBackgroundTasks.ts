import type { BackgroundTasks } from '@/services';

export class MemoryBackgroundTasks implements BackgroundTasks {
  isBackupTaskEnabled = false;
  private backupTask: (() => Promise<boolean>) | null = null;

  defineBackupTask(runTask: () => Promise<boolean>): void {
    this.backupTask = runTask;
  }

  async setBackupTaskEnabled(isEnabled: boolean): Promise<void> {
    this.isBackupTaskEnabled = isEnabled;
  }

  /** Runs the task as the operating system would. Resolves to whether it succeeded. */
  async runBackupTask(): Promise<boolean> {
    if (!this.backupTask || !this.isBackupTaskEnabled)
      throw new Error('The backup task is not defined and enabled');
    return this.backupTask();
  }
}
