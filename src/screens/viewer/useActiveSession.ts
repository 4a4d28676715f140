import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectProject } from '@/store/records';
import type { StitchingSession } from '@/store/viewer';

const SAVE_TIME_INTERVAL_MS = 15_000;

/** While the viewer is focused and in the foreground, keeps the screen awake and logs stitching time. */
export function useActiveSession(session: StitchingSession, isReadOnly: boolean): void {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const isActive = useAppSelector((state) => state.device.isForeground) && isFocused;

  useEffect(() => {
    // A second viewer of the same project, opened above this one, shares the mask.
    const project = selectProject(store.getState(), session.projectId);
    if (isActive && project && project.doneCount !== session.progress.doneCount) session.reloadMask();
  }, [isActive, session, store]);

  useEffect(() => {
    if (!isActive) return undefined;
    // Both reject if the system refuses, for example once the Android activity is gone. Stitching is unaffected.
    const tag = `viewer-${session.projectId}`;
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [isActive, session]);

  useEffect(() => {
    if (!isActive || isReadOnly) return undefined;
    session.clock.start(Date.now());
    const intervalId = setInterval(() => session.saveTime(), SAVE_TIME_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      session.clock.stop(Date.now());
      session.saveTime();
    };
  }, [isActive, isReadOnly, session]);
}
