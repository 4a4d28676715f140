import { useEffect, useMemo, useState, type RefObject } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

import type { ChartCanvasHandle } from '@/chart/ChartCanvas';
import { useToast } from '@/components/common';
import { isStitchDone } from '@/domain/pattern';
import {
  findNearestUndoneStitch,
  getNearestCell,
  getStitchCenter,
  getThreadLabel,
  matchesFilter,
  type ChartPoint,
  type StitchFilter,
} from '@/domain/progress';
import type { StitchingSession } from '@/store/viewer';

import { describeStitch } from '../viewerText';

/** The view zooms in to at least this, so that the stitch is large enough to tap. */
const MIN_TARGET_ZOOM = 1.25;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Mark this stitch and find the next' },
  { name: 'skip', label: 'Skip to the next stitch' },
];

interface NextStitchOptions {
  session: StitchingSession;
  filter: StitchFilter;
  canvasRef: RefObject<ChartCanvasHandle | null>;
  isReadOnly: boolean;
}

interface NextStitch {
  /** The cell of the stitch that was found last, until that stitch is done. */
  targetCell: ChartPoint | null;
  /** Moves to the nearest undone stitch. Repeated calls visit the others in turn. */
  showNext: () => void;
  /** Lets a screen reader step through the undone stitches and mark them. */
  accessibilityProps: ViewProps;
}

export function useNextStitch({ session, filter, canvasRef, isReadOnly }: NextStitchOptions): NextStitch {
  const toast = useToast();
  const { chart, progress } = session;
  const table = chart.stitches;
  /** The stitches that were shown since a target was last marked. The last is the target. */
  const [visitedIndices, setVisitedIndices] = useState<readonly number[]>([]);
  const lastIndex = visitedIndices.at(-1);
  const targetIndex = lastIndex !== undefined && matchesFilter(table, filter, lastIndex) ? lastIndex : null;

  useEffect(() => {
    if (lastIndex === undefined) return undefined;
    return session.subscribe(() => {
      if (isStitchDone(progress.mask, lastIndex)) setVisitedIndices([]);
    });
  }, [lastIndex, progress, session]);

  function describeAbsence(): string {
    const thread = filter.threadIndex === null ? null : chart.threads[filter.threadIndex];
    const doneCount =
      filter.threadIndex === null ? progress.doneCount : progress.threadDoneCounts[filter.threadIndex];
    if (doneCount < (thread?.stitchCount ?? table.count))
      return 'The stitches that are left are in hidden layers.';
    return thread ? `Every stitch of ${getThreadLabel(thread)} is done.` : 'Every stitch is done.';
  }

  function showNearest(skippedIndices: readonly number[]): void {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const viewport = canvas.getViewport();
    const stitchIndex = findNearestUndoneStitch(progress, filter, viewport, new Set(skippedIndices));
    if (stitchIndex === null) {
      if (skippedIndices.length > 0) showNearest([]);
      else toast.show({ message: describeAbsence() });
      return;
    }
    setVisitedIndices([...skippedIndices, stitchIndex]);
    canvas.jumpTo({ ...getStitchCenter(table, stitchIndex), zoom: Math.max(viewport.zoom, MIN_TARGET_ZOOM) });
    AccessibilityInfo.announceForAccessibility(describeStitch(chart, stitchIndex));
  }

  const showNext = (): void => showNearest(visitedIndices);

  function markAndShowNext(): void {
    if (targetIndex === null || isReadOnly) return showNext();
    session.toggleStitches([targetIndex]);
    if (progress.doneCount < table.count) showNearest([]);
  }

  const targetCell = useMemo(
    () => (targetIndex === null ? null : getNearestCell(table, getStitchCenter(table, targetIndex))),
    [table, targetIndex],
  );
  const canMark = targetIndex !== null && !isReadOnly;
  return {
    targetCell,
    showNext,
    accessibilityProps: {
      accessible: true,
      accessibilityLabel: targetIndex === null ? 'Chart' : `Chart. ${describeStitch(chart, targetIndex)}`,
      accessibilityHint: canMark ? 'Marks this stitch and finds the next' : 'Finds the next stitch',
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      // VoiceOver reports a double tap through this property, and TalkBack as the "activate" action.
      onAccessibilityTap: markAndShowNext,
      onAccessibilityAction: ({ nativeEvent }) =>
        nativeEvent.actionName === 'activate' ? markAndShowNext() : showNext(),
    },
  };
}
