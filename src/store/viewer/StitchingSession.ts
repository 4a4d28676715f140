import type { Chart, DoneMask } from '@/domain/pattern';
import {
  StitchingClock,
  StitchProgress,
  Stroke,
  type ChartPoint,
  type StitchChange,
  type StitchFilter,
} from '@/domain/progress';
import { applyDoneCount } from '@/domain/projectStatus';
import { StorageError } from '@/storage';

import { recordStitches, recordStitchingTime } from '../goals';
import { openProjectContent } from '../projects';
import { selectProject, updateProject } from '../records';
import type { AppDispatch, AppThunk, Dependencies, RootState } from '../types';
import { viewerChanged } from './slice';

/** `change` is null when the whole mask may have changed, through no action of the user. */
type ChangeListener = (change: StitchChange | null) => void;

interface SessionContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  masks: Dependencies['storage']['masks'];
}

/** An open project. Each change goes to the shared mask, its file, the project record and today's log. */
export class StitchingSession {
  readonly progress: StitchProgress;
  readonly clock = new StitchingClock();
  private readonly listeners = new Set<ChangeListener>();
  private activeStroke: { stroke: Stroke; changedIndices: number[]; unloggedCount: number } | null = null;
  /** The finish date that an unmark has cleared, which a stray tap must not lose. */
  private completedAt: number | null = null;

  constructor(
    readonly projectId: string,
    readonly chart: Chart,
    mask: DoneMask,
    private readonly context: SessionContext,
  ) {
    this.progress = new StitchProgress(chart, mask);
  }

  /** Publishes the counts and follows replacements of the mask. Returns the function that stops following. */
  start(): () => void {
    this.publishCounts();
    return this.context.masks.subscribeToReplacements((projectId) => {
      if (projectId === this.projectId) this.reloadMask();
    });
  }

  /** Returns the unsubscriber. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Adopts a mask that another writer has changed. Nothing is logged. */
  reloadMask(): void {
    this.progress.recount();
    this.publishCounts();
    this.listeners.forEach((listener) => listener(null));
  }

  toggleStitches(stitchIndices: readonly number[]): void {
    this.applyChange(() => this.progress.toggleStitches(stitchIndices));
  }

  undo(): void {
    this.endStroke();
    this.applyChange(() => this.progress.undo());
  }

  redo(): void {
    this.endStroke();
    this.applyChange(() => this.progress.redo());
  }

  beginStroke(filter: StitchFilter, point: ChartPoint): void {
    this.endStroke();
    this.activeStroke = {
      stroke: new Stroke(this.progress, filter, point),
      changedIndices: [],
      unloggedCount: 0,
    };
  }

  extendStroke(point: ChartPoint): void {
    if (!this.activeStroke) return;
    const { stroke, changedIndices } = this.activeStroke;
    const stitchIndices = stroke.extendTo(point);
    changedIndices.push(...stitchIndices);
    const change = this.applyChange(() => this.progress.setStitches(stitchIndices, stroke.isDone));
    this.activeStroke.unloggedCount += change?.unloggedCount ?? 0;
  }

  /** Makes the whole stroke one undo step. */
  endStroke(): void {
    const change = this.takeStrokeChange();
    if (!change) return;
    this.progress.pushUndoStep(change);
    this.publishViewerState();
  }

  cancelStroke(): void {
    const change = this.takeStrokeChange();
    if (change) this.applyChange(() => this.progress.revertChange(change));
  }

  /** Moves the time that the clock has counted to the log. */
  saveTime(): void {
    for (const { date, seconds } of this.clock.takeTime(Date.now())) {
      this.context.dispatch(recordStitchingTime(this.projectId, seconds, date));
    }
  }

  private takeStrokeChange(): StitchChange | null {
    const { activeStroke } = this;
    this.activeStroke = null;
    if (!activeStroke?.changedIndices.length) return null;
    return {
      stitchIndices: Uint32Array.from(activeStroke.changedIndices),
      isDone: activeStroke.stroke.isDone,
      unloggedCount: activeStroke.unloggedCount,
    };
  }

  private applyChange(changeMask: () => StitchChange | null): StitchChange | null {
    const { getState, masks } = this.context;
    // A gesture can arrive after sync has deleted the project and closed its mask.
    const project = selectProject(getState(), this.projectId);
    if (!project) return null;
    this.completedAt = project.completedAt ?? this.completedAt;
    this.clock.recordActivity(Date.now());
    const change = changeMask();
    if (change) {
      // Microtasks run in order, so the redrawn tile reaches the UI thread before the saves and React's render.
      this.listeners.forEach((listener) => listener(change));
      void masks.saveStitches(this.projectId, change.stitchIndices);
      this.recordChange(change);
    }
    this.publishViewerState();
    return change;
  }

  private recordChange(change: StitchChange): void {
    const { projectId, completedAt } = this;
    const { dispatch } = this.context;
    const { doneCount } = this.progress;
    const changedCount = change.stitchIndices.length;
    if (!change.isDone) {
      change.unloggedCount = changedCount + dispatch(recordStitches(projectId, doneCount, -changedCount));
      return;
    }
    dispatch(recordStitches(projectId, doneCount, Math.max(0, changedCount - (change.unloggedCount ?? 0))));
    if (completedAt !== null && doneCount === this.chart.stitches.count)
      dispatch(updateProject(projectId, { completedAt }));
  }

  /** The mask is authoritative: a record with another count is corrected. */
  private publishCounts(): void {
    const { dispatch, getState } = this.context;
    const { doneCount } = this.progress;
    const project = selectProject(getState(), this.projectId);
    if (project && project.doneCount !== doneCount) {
      dispatch(updateProject(project.id, applyDoneCount(project, doneCount, Date.now())));
    }
    this.publishViewerState();
  }

  private publishViewerState(): void {
    const { canUndo, canRedo, threadDoneCounts } = this.progress;
    this.context.dispatch(
      viewerChanged({
        projectId: this.projectId,
        canUndo,
        canRedo,
        threadDoneCounts: Array.from(threadDoneCounts),
      }),
    );
  }
}

/** Reads the project's chart and mask. Rejects with a `StorageError` if either cannot be used. */
export function openStitchingSession(projectId: string): AppThunk<Promise<StitchingSession>> {
  return async (dispatch, getState, { storage }) => {
    const { project, chart, doneMask } = await dispatch(openProjectContent(projectId));
    if (chart.stitches.count !== project.totalCount) {
      throw new StorageError(
        'damaged',
        `The chart of projectId=${projectId} lacks totalCount=${project.totalCount}`,
      );
    }
    return new StitchingSession(projectId, chart, doneMask, { dispatch, getState, masks: storage.masks });
  };
}
