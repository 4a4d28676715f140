import type { ApiSession } from '@/api';
import type { BackupHost, BackupState } from '@/backup';
import { watchRevisions } from '@/sockets/watchRevisions';

import { loadToken, refreshAccount, selectAccount } from '../account';
import type { AppStore } from '../createStore';
import { saveRecords } from '../records';
import type { Dependencies, RootState } from '../types';
import { backupChanged } from './slice';

/** Gives the engine access to the store, which is created after it. */
export function createBackupHost(getStore: () => AppStore, session: ApiSession): BackupHost {
  const getState = (): RootState => getStore().getState();
  return {
    // The token is null while the keychain is locked.
    getAccountUid: () => (session.token === null ? null : (selectAccount(getState())?.uid ?? null)),
    getDeviceId: () => getState().device.id,
    getEntitlement: () => getState().entitlement,
    getRecords: () => getState().records,
    saveRecords: (changes) => getStore().dispatch(saveRecords(changes)),
    reportState(fields) {
      const { backup } = getState();
      const isChanged = Object.entries(fields).some(
        ([key, value]) => backup[key as keyof BackupState] !== value,
      );
      if (isChanged) getStore().dispatch(backupChanged(fields));
    },
  };
}

/** Whether the change from `before` to `after` is a reason to sync at once. */
function isSyncTrigger(before: RootState, after: RootState): boolean {
  const { device, entitlement } = after;
  return (
    selectAccount(after)?.uid !== selectAccount(before)?.uid ||
    entitlement.active !== before.entitlement.active ||
    entitlement.signedTransaction !== before.entitlement.signedTransaction ||
    (device.isOnline && !before.device.isOnline) ||
    (device.isForeground !== before.device.isForeground &&
      (device.isForeground || after.backup.hasPendingChanges))
  );
}

/** Queues each change, starts syncs, and runs the socket and the background task. Returns the function that stops it. */
export function watchBackup(store: AppStore, { api, backup, services }: Dependencies): () => void {
  let previous = store.getState();
  let stopSocket: (() => void) | null = null;
  let isTaskEnabled: boolean | null = null;
  let isStopped = false;

  function updateSubscriptions(): void {
    const { account, device, entitlement } = store.getState();
    const needsSocket = !isStopped && api.session.token !== null && device.isForeground && device.isOnline;
    if (needsSocket) {
      stopSocket ??= watchRevisions(api.events, () => void backup.requestSync());
    } else {
      stopSocket?.();
      stopSocket = null;
    }

    const needsTask = account.current !== null && entitlement.active;
    if (needsTask === isTaskEnabled) return;
    isTaskEnabled = needsTask;
    // Where the system refuses background tasks, the queue still drains whenever the app is open.
    services.backgroundTasks.setBackupTaskEnabled(needsTask).catch(() => undefined);
  }

  async function startSync(): Promise<void> {
    if (!selectAccount(store.getState())) return;
    await store.dispatch(loadToken());
    updateSubscriptions();
    await backup.requestSync();
  }

  const unsubscribe = store.subscribe(() => {
    const [before, after] = [previous, store.getState()];
    previous = after;
    if (after.records !== before.records) backup.trackChanges(before.records, after.records);
    if (isSyncTrigger(before, after)) void startSync();
    updateSubscriptions();
  });

  updateSubscriptions();
  void startSync();
  // Until this succeeds, the stored name is shown.
  if (selectAccount(previous)) store.dispatch(refreshAccount()).catch(() => undefined);

  return () => {
    isStopped = true;
    unsubscribe();
    updateSubscriptions();
  };
}
