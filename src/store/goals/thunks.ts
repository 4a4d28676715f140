import { addToLog, getDayTotal, type LocalDate } from '@/domain/goals';
import { applyDoneCount } from '@/domain/projectStatus';
import { deleteRecord, putRecord, type Goal, type LogEntry, type RecordChange } from '@/domain/records';

import { refreshToday } from '../device';
import { saveRecords, selectGoals } from '../records';
import type { AppThunk, RootState } from '../types';

function createLogChange(state: RootState, entry: LogEntry): RecordChange {
  return putRecord('logs', addToLog(state.records.logs, state.device.id, entry));
}

/**
 * Records that the user marked (`stitchesAdded` > 0) or unmarked stitches, leaving the project at `doneCount`.
 * Returns the change to today's log, which is smaller for an unmark that reaches 0.
 */
export function recordStitches(
  projectId: string,
  doneCount: number,
  stitchesAdded: number,
): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(refreshToday());
    const state = getState();
    const project = state.records.projects[projectId];
    if (!project) return 0;
    const now = Date.now();
    const projectChange = putRecord('projects', {
      ...applyDoneCount(project, doneCount, now),
      lastStitchedAt: now,
    });
    const logChange = createLogChange(state, {
      date: state.device.today,
      projectId,
      stitchesAdded,
      seconds: 0,
    });
    void dispatch(saveRecords([projectChange, logChange]));
    const countLogged = ({ records }: RootState): number =>
      getDayTotal(records.logs, state.device.today, projectId).stitches;
    return countLogged(getState()) - countLogged(state);
  };
}

/** Adds whole `seconds` of stitching time to the log of `date`. */
export function recordStitchingTime(projectId: string, seconds: number, date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshToday());
    void dispatch(saveRecords([createLogChange(getState(), { date, projectId, stitchesAdded: 0, seconds })]));
  };
}

/** Sets the goal from today on. */
export function saveGoal({ type, target }: Pick<Goal, 'type' | 'target'>): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshToday());
    const { today } = getState().device;
    // A goal set in a time zone further east can start tomorrow, and would then replace this one.
    const deletions = selectGoals(getState())
      .filter((goal) => goal.activeFrom > today)
      .map((goal) => deleteRecord('goals', goal.id));
    void dispatch(
      saveRecords([putRecord('goals', { id: today, type, target, activeFrom: today }), ...deletions]),
    );
  };
}
