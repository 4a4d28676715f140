import { useMemo } from 'react';

import type { ChartGestureHandlers } from '@/chart/useChartGestures';
import { useToast } from '@/components/common';
import { isStitchDone } from '@/domain/pattern';
import {
  findStitchAt,
  getBlockArea,
  getNearestCell,
  getThreadLabel,
  listStitchesInArea,
  type CellArea,
  type ChartPoint,
  type StitchFilter,
} from '@/domain/progress';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppDispatch } from '@/store/hooks';
import { updateProject } from '@/store/records';
import type { DragShape, StitchingSession, ViewerTool } from '@/store/viewer';

import { useUpdateViewer } from '../useViewerState';

interface HandlerOptions {
  session: StitchingSession;
  filter: StitchFilter;
  tool: ViewerTool;
  dragShape: DragShape;
  /** `cell` is null for a tap outside the chart. */
  onInspect: (cell: ChartPoint | null) => void;
}

/** Gives each gesture its effect under the current tool. */
export function useChartHandlers({
  session,
  filter,
  tool,
  dragShape,
  onInspect,
}: HandlerOptions): ChartGestureHandlers {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const toast = useToast();
  const updateViewer = useUpdateViewer(session.projectId);

  return useMemo(() => {
    const { chart, progress, clock, projectId } = session;
    const findStitchOfAnyThread = (point: ChartPoint): number | null =>
      findStitchAt(progress, { ...filter, threadIndex: null }, point);

    function toggleArea(area: CellArea): void {
      session.toggleStitches(listStitchesInArea(progress, filter, area));
    }

    function toggleStitch(point: ChartPoint): void {
      const stitchIndex = findStitchAt(progress, filter, point);
      if (stitchIndex !== null) return session.toggleStitches([stitchIndex]);
      const dimmedIndex = findStitchOfAnyThread(point);
      if (filter.threadIndex === null || dimmedIndex === null || isStitchDone(progress.mask, dimmedIndex))
        return;
      toast.show({
        message: `Only ${getThreadLabel(chart.threads[filter.threadIndex])} can be marked while it is highlighted.`,
        action: { label: 'Show all', onPress: () => updateViewer({ highlightedThreadIndex: null }) },
      });
    }

    function inspectPoint(point: ChartPoint): void {
      const cell = getNearestCell(chart.stitches, point);
      const isOnChart = cell.x === Math.floor(point.x) && cell.y === Math.floor(point.y);
      onInspect(isOnChart ? cell : null);
    }

    return {
      onTap(point) {
        clock.recordActivity(Date.now());
        if (tool === 'inspect') inspectPoint(point);
        else if (tool === 'drag' && dragShape === 'block') toggleArea(getBlockArea(point));
        else toggleStitch(point);
      },
      onLongPress(point) {
        clock.recordActivity(Date.now());
        const stitchIndex = findStitchOfAnyThread(point);
        if (stitchIndex === null) return;
        const threadIndex = chart.stitches.threadIndices[stitchIndex];
        haptics.playImpact();
        updateViewer({ highlightedThreadIndex: threadIndex === filter.threadIndex ? null : threadIndex });
      },
      onStrokeStart: (point) => session.beginStroke(filter, point),
      onStrokeMove: (point) => session.extendStroke(point),
      onStrokeEnd: (isCancelled) => (isCancelled ? session.cancelStroke() : session.endStroke()),
      onAreaSelect: toggleArea,
      onViewportSettle(lastViewport) {
        clock.recordActivity(Date.now());
        dispatch(updateProject(projectId, { lastViewport }));
      },
    };
  }, [dispatch, dragShape, filter, haptics, onInspect, session, toast, tool, updateViewer]);
}
