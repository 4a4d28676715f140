import { useEffect, useState } from 'react';

import { isRepairableError, StorageError, type StorageErrorCode } from '@/storage';
import { repairProject } from '@/store/backup';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { openStitchingSession, type StitchingSession } from '@/store/viewer';

export type OpenFailure = StorageErrorCode | 'unreadable';

export type SessionState =
  | { status: 'loading' }
  | { status: 'open'; session: StitchingSession }
  | { status: 'failed'; failure: OpenFailure };

/** Fetches the project's files from the backup if those on the device are missing or damaged. */
function openOrRepair(projectId: string): AppThunk<Promise<StitchingSession>> {
  return async (dispatch) => {
    try {
      return await dispatch(openStitchingSession(projectId));
    } catch (error) {
      if (!isRepairableError(error) || !(await dispatch(repairProject(projectId)))) throw error;
      return dispatch(openStitchingSession(projectId));
    }
  };
}

export function useStitchingSession(projectId: string): { state: SessionState; retry: () => void } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let stopSession: (() => void) | undefined;
    dispatch(openOrRepair(projectId)).then(
      (session) => {
        if (!isCurrent) return;
        stopSession = session.start();
        setState({ status: 'open', session });
      },
      (error: unknown) => {
        if (isCurrent)
          setState({ status: 'failed', failure: error instanceof StorageError ? error.code : 'unreadable' });
      },
    );
    return () => {
      isCurrent = false;
      stopSession?.();
    };
  }, [attemptCount, dispatch, projectId]);

  const retry = (): void => {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  };
  return { state, retry };
}
