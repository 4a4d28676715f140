import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Chart, LayerId } from '@/domain/pattern';
import type { CellArea, IndexedStitches } from '@/domain/progress';
import type { ParkingMarker, Viewport } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { useTheme } from '@/hooks/useTheme';

import type { ChartFonts } from './chartFonts';
import { drawFrame } from './frame/drawFrame';
import { createFrameResources } from './frame/frameResources';
import { useChartGestures, type ChartGestureHandlers, type DragAction } from './useChartGestures';
import { useScene, type ChangeSource } from './useScene';
import { clampViewport, getInitialViewport, panViewport, toViewPoint, type Size } from './viewport';

export interface ChartCanvasHandle {
  getViewport(): Viewport;
  jumpTo(viewport: Viewport): void;
  /** Pans as far as needed for the row `y` to end above `maxViewY` points. */
  revealRow(y: number, maxViewY: number): void;
}

export interface ChartCanvasProps {
  ref?: Ref<ChartCanvasHandle>;
  chart: Chart;
  stitches: IndexedStitches;
  changes: ChangeSource;
  fonts: ChartFonts | null;
  viewSize: Size;
  /** Read when the canvas mounts. Null selects a default. */
  initialViewport: Viewport | null;
  chartStyle: Settings['chartStyle'];
  highlightedThreadIndex: number | null;
  hiddenLayerIds: readonly LayerId[];
  parkingMarkers: readonly ParkingMarker[];
  selection: CellArea | null;
  dragAction: DragAction;
  handlers: ChartGestureHandlers;
}

/** The interactive chart. Pans, pinches and marks reach the screen through shared values, without a React render. */
export function ChartCanvas(props: ChartCanvasProps): ReactElement {
  const { ref, chart, stitches, changes, fonts, viewSize, initialViewport, selection } = props;
  const { chartStyle, highlightedThreadIndex, hiddenLayerIds, parkingMarkers, dragAction, handlers } = props;
  const { colors } = useTheme();
  const pixelRatio = PixelRatio.get();
  const chartSize = useMemo(() => ({ width: chart.stitches.width, height: chart.stitches.height }), [chart]);
  const viewport = useSharedValue(
    clampViewport(initialViewport ?? getInitialViewport(chartSize, viewSize), chartSize),
  );
  const draggedArea = useSharedValue<CellArea | null>(null);

  const symbolPainter = fonts?.symbolPainter ?? null;
  const options = useMemo(
    () => ({
      stitches,
      threads: chart.threads,
      appearance: { colors, chartStyle, highlightedThreadIndex },
      hiddenLayerIds,
      symbolPainter,
      pixelRatio,
    }),
    [chart, chartStyle, colors, hiddenLayerIds, highlightedThreadIndex, pixelRatio, stitches, symbolPainter],
  );
  const scene = useScene({ options, changes, parkingMarkers, viewport, viewSize, chartSize });

  const resources = useMemo(
    () => createFrameResources(chart, colors, pixelRatio),
    [chart, colors, pixelRatio],
  );
  const rulerFont = fonts?.rulerFont ?? null;
  const recorder = useMemo(() => Skia.PictureRecorder(), []);
  // Frames are left to garbage collection, which counts their native size: the canvas may still hold any of them.
  const frame = useDerivedValue(() => {
    drawFrame(recorder.beginRecording(), resources, {
      viewport: viewport.get(),
      viewSize,
      rulerFont,
      scene: scene.get(),
      selection: draggedArea.get() ?? selection,
    });
    return recorder.finishRecordingAsPicture();
  });

  const { gesture, jumpTo } = useChartGestures({
    viewport,
    draggedArea,
    viewSize,
    chartSize,
    dragAction,
    handlers,
  });
  useImperativeHandle(
    ref,
    () => ({
      getViewport: () => viewport.get(),
      jumpTo: (target) => scheduleOnUI(jumpTo, target),
      revealRow(y, maxViewY) {
        const current = viewport.get();
        const overlap = toViewPoint(current, viewSize, { x: 0, y: y + 1 }).y - maxViewY;
        if (overlap > 0) scheduleOnUI(jumpTo, panViewport(current, 0, -overlap));
      },
    }),
    [jumpTo, viewSize, viewport],
  );

  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {/* The default, P3, would convert the flag pixels that the cell shader reads. */}
        <Canvas colorSpace="srgb" style={styles.canvas}>
          {picture}
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
