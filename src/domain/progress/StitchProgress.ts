import { MAX_UNDO_COUNT } from '@/constants/limits';

import { isStitchDone, setStitchDone, type Chart, type DoneMask, type StitchTable } from '../pattern';
import { FreeStitchIndex } from './FreeStitchIndex';
import type { IndexedStitches } from './stitchQuery';

/** Stitches that went from one state to the other. */
export interface StitchChange {
  stitchIndices: Uint32Array;
  /** The new state. */
  isDone: boolean;
  /** How many stitches of an unmark today's log did not hold. The change that reverts it does not log those. */
  unloggedCount?: number;
}

/** Changes a done mask in place, and keeps its counts and its undo history. */
export class StitchProgress implements IndexedStitches {
  readonly table: StitchTable;
  readonly freeStitches: FreeStitchIndex;
  /** Indexed like `Chart.threads`. */
  readonly threadDoneCounts: Uint32Array;
  doneCount = 0;
  private readonly undoStack: StitchChange[] = [];
  private redoStack: StitchChange[] = [];

  constructor(
    chart: Chart,
    readonly mask: DoneMask,
  ) {
    this.table = chart.stitches;
    this.freeStitches = new FreeStitchIndex(chart.stitches);
    this.threadDoneCounts = new Uint32Array(chart.threads.length);
    this.recount();
  }

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  /** Derives the counts from the mask. Call it after another writer has changed the mask. */
  recount(): void {
    const { mask, threadDoneCounts } = this;
    const { threadIndices } = this.table;
    threadDoneCounts.fill(0);
    for (let byteIndex = 0; byteIndex < mask.length; byteIndex++) {
      for (let bits = mask[byteIndex], stitchIndex = byteIndex * 8; bits !== 0; bits >>>= 1, stitchIndex++) {
        threadDoneCounts[threadIndices[stitchIndex]] += bits & 1;
      }
    }
    this.doneCount = threadDoneCounts.reduce((sum, count) => sum + count, 0);
  }

  /** Sets the stitches without adding an undo step. Returns those that changed, or null if none did. */
  setStitches(stitchIndices: ArrayLike<number>, isDone: boolean): StitchChange | null {
    const { mask, threadDoneCounts } = this;
    const { threadIndices } = this.table;
    const increment = isDone ? 1 : -1;
    const changedIndices = new Uint32Array(stitchIndices.length);
    let changedCount = 0;
    for (let index = 0; index < stitchIndices.length; index++) {
      const stitchIndex = stitchIndices[index];
      if (isStitchDone(mask, stitchIndex) === isDone) continue;
      setStitchDone(mask, stitchIndex, isDone);
      threadDoneCounts[threadIndices[stitchIndex]] += increment;
      changedIndices[changedCount++] = stitchIndex;
    }
    this.doneCount += increment * changedCount;
    return changedCount > 0 ? { stitchIndices: changedIndices.slice(0, changedCount), isDone } : null;
  }

  /** Adds a change that is already applied as one undo step. */
  pushUndoStep(change: StitchChange): void {
    this.undoStack.push(change);
    if (this.undoStack.length > MAX_UNDO_COUNT) this.undoStack.shift();
    this.redoStack = [];
  }

  /** Marks the stitches, or unmarks them if all are done, as one undo step. */
  toggleStitches(stitchIndices: readonly number[]): StitchChange | null {
    const isDone = stitchIndices.some((stitchIndex) => !isStitchDone(this.mask, stitchIndex));
    const change = this.setStitches(stitchIndices, isDone);
    if (change) this.pushUndoStep(change);
    return change;
  }

  /** Applies the inverse of `change`, without adding an undo step. */
  revertChange({ stitchIndices, isDone, unloggedCount }: StitchChange): StitchChange | null {
    const inverse = this.setStitches(stitchIndices, !isDone);
    return inverse && { ...inverse, unloggedCount };
  }

  undo(): StitchChange | null {
    return this.revertLatest(this.undoStack, this.redoStack);
  }

  redo(): StitchChange | null {
    return this.revertLatest(this.redoStack, this.undoStack);
  }

  /** Discards steps that another writer of the mask has already reverted. */
  private revertLatest(source: StitchChange[], destination: StitchChange[]): StitchChange | null {
    for (let step = source.pop(); step; step = source.pop()) {
      const change = this.revertChange(step);
      if (!change) continue;
      destination.push(change);
      return change;
    }
    return null;
  }
}
