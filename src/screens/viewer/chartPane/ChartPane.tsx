import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { ChartCanvas, type ChartCanvasHandle } from '@/chart/ChartCanvas';
import type { ChartFonts } from '@/chart/chartFonts';
import type { DragAction } from '@/chart/useChartGestures';
import type { Size } from '@/chart/viewport';
import { createStitchFilter, getCellArea, type ChartPoint } from '@/domain/progress';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectProject } from '@/store/records';
import type { DragShape, StitchingSession } from '@/store/viewer';

import { FloatingControls } from './FloatingControls';
import { GoalMoment } from './GoalMoment';
import { InspectCard } from './InspectCard';
import { useChartHandlers } from './useChartHandlers';
import { useNextStitch } from './useNextStitch';
import { ViewerHint } from './ViewerHint';
import { useHiddenLayerIds, useParkingMarkers, useViewerField } from '../useViewerState';

const DRAG_ACTIONS: Record<DragShape, DragAction> = { brush: 'stroke', rectangle: 'select', block: 'pan' };
/** The least distance between an inspected cell and its card, in points. */
const CARD_CLEARANCE = 12;

interface ChartPaneProps {
  session: StitchingSession;
  fonts: ChartFonts | null;
  isReadOnly: boolean;
}

/** The chart and everything that floats over it. */
export function ChartPane({ session, fonts, isReadOnly }: ChartPaneProps): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { projectId, chart, progress } = session;
  const canvasRef = useRef<ChartCanvasHandle>(null);
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [initialViewport] = useState(() => selectProject(store.getState(), projectId)?.lastViewport ?? null);
  const [lastInspectedCell, setInspectedCell] = useState<ChartPoint | null>(null);
  const [cardTop, setCardTop] = useState<number | null>(null);

  const chartStyle = useAppSelector((state) => state.settings.chartStyle);
  const selectedTool = useViewerField(projectId, 'tool');
  const dragShape = useViewerField(projectId, 'dragShape');
  const highlightedThreadIndex = useViewerField(projectId, 'highlightedThreadIndex');
  const hiddenLayerIds = useHiddenLayerIds(projectId);
  const parkingMarkers = useParkingMarkers(projectId);
  const tool = isReadOnly ? 'inspect' : selectedTool;
  if (tool !== 'inspect' && lastInspectedCell) setInspectedCell(null);
  const inspectedCell = tool === 'inspect' ? lastInspectedCell : null;

  const filter = useMemo(
    () => createStitchFilter(hiddenLayerIds, highlightedThreadIndex),
    [hiddenLayerIds, highlightedThreadIndex],
  );
  const nextStitch = useNextStitch({ session, filter, canvasRef, isReadOnly });

  const handlers = useChartHandlers({ session, filter, tool, dragShape, onInspect: setInspectedCell });

  useEffect(() => {
    if (inspectedCell && cardTop !== null)
      canvasRef.current?.revealRow(inspectedCell.y, cardTop - CARD_CLEARANCE);
  }, [cardTop, inspectedCell]);

  const outlinedCell = inspectedCell ?? nextStitch.targetCell;
  const selection = useMemo(() => outlinedCell && getCellArea(outlinedCell), [outlinedCell]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setViewSize({ width: layout.width, height: layout.height });
  };

  return (
    <View style={styles.pane}>
      <View testID="chart" onLayout={handleLayout} style={styles.chart} {...nextStitch.accessibilityProps}>
        {viewSize && (
          <ChartCanvas
            ref={canvasRef}
            chart={chart}
            stitches={progress}
            changes={session}
            fonts={fonts}
            viewSize={viewSize}
            initialViewport={initialViewport}
            chartStyle={chartStyle}
            highlightedThreadIndex={highlightedThreadIndex}
            hiddenLayerIds={hiddenLayerIds}
            parkingMarkers={parkingMarkers}
            selection={selection}
            dragAction={tool === 'drag' ? DRAG_ACTIONS[dragShape] : 'pan'}
            handlers={handlers}
          />
        )}
      </View>
      <View pointerEvents="box-none" style={styles.floating}>
        {inspectedCell ? (
          <InspectCard
            session={session}
            cell={inspectedCell}
            isReadOnly={isReadOnly}
            onClose={() => setInspectedCell(null)}
            onLayout={(event) => setCardTop(event.nativeEvent.layout.y)}
          />
        ) : (
          <>
            {!isReadOnly && <ViewerHint session={session} />}
            <FloatingControls session={session} isReadOnly={isReadOnly} onNextPress={nextStitch.showNext} />
          </>
        )}
      </View>
      <GoalMoment />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  pane: { flex: 1 },
  chart: { flex: 1 },
  floating: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    bottom: radii.lg + spacing.md,
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
