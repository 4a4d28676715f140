import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAreaBetween, type CellArea, type ChartPoint } from '@/domain/progress';
import type { Viewport } from '@/domain/records';

import { LEFT_RULER_WIDTH, TOP_RULER_HEIGHT } from './frame/grid';
import { getMinimapTarget } from './frame/minimap';
import {
  clampViewport,
  panViewport,
  toChartPoint,
  zoomViewport,
  type Size,
  type ViewPoint,
} from './viewport';

/** A finger that moves further than this, in points, drags instead of tapping. */
const DRAG_THRESHOLD = 10;
const LONG_PRESS_DURATION_MS = 450;
const MOMENTUM_DURATION_MS = 750;
/** In points per second. */
const MIN_MOMENTUM_SPEED = 120;
const JUMP_DURATION_MS = 280;

/** What a one-finger drag does. Two fingers always pan and zoom. */
export type DragAction = 'pan' | 'stroke' | 'select';

/** Called on the JavaScript thread. */
export interface ChartGestureHandlers {
  onTap: (point: ChartPoint) => void;
  onLongPress: (point: ChartPoint) => void;
  onStrokeStart: (point: ChartPoint) => void;
  onStrokeMove: (point: ChartPoint) => void;
  /** `isCancelled` is true if a second finger turned the drag into a pan or pinch. */
  onStrokeEnd: (isCancelled: boolean) => void;
  onAreaSelect: (area: CellArea) => void;
  onViewportSettle: (viewport: Viewport) => void;
}

interface GestureOptions {
  viewport: SharedValue<Viewport>;
  /** The rectangle that is being dragged. */
  draggedArea: SharedValue<CellArea | null>;
  viewSize: Size;
  chartSize: Size;
  dragAction: DragAction;
  handlers: ChartGestureHandlers;
}

interface ChartGestures {
  gesture: ComposedGesture;
  /** A worklet that animates the view to `target`. */
  jumpTo: (target: Viewport) => void;
}

export function useChartGestures(options: GestureOptions): ChartGestures {
  const { viewport, draggedArea, viewSize, chartSize, dragAction, handlers } = options;
  const hasMomentum = useSharedValue(false);
  /** Whether the current touch has stopped the momentum of a pan. */
  const hasStoppedMomentum = useSharedValue(false);
  /** Whether the current touch has had a second finger. */
  const isMultiTouch = useSharedValue(false);
  const pinchFocus = useSharedValue<ViewPoint>({ x: 0, y: 0 });
  /** Null if the finger landed on a ruler or the minimap. */
  const dragStart = useSharedValue<ChartPoint | null>(null);

  return useMemo(() => {
    const { onTap, onLongPress, onStrokeStart, onStrokeMove, onStrokeEnd, onAreaSelect, onViewportSettle } =
      handlers;

    // A finger can leave the view during a drag, and must not mark the cells that are out of sight.
    const getChartPoint = (point: ViewPoint): ChartPoint => {
      'worklet';
      const x = Math.max(LEFT_RULER_WIDTH, Math.min(viewSize.width, point.x));
      const y = Math.max(TOP_RULER_HEIGHT, Math.min(viewSize.height, point.y));
      return toChartPoint(viewport.get(), viewSize, { x, y });
    };
    const moveTo = (target: Viewport): void => {
      'worklet';
      viewport.set(clampViewport(target, chartSize));
    };
    const reportViewport = (): void => {
      'worklet';
      scheduleOnRN(onViewportSettle, viewport.get());
    };
    const animateTo = (target: Viewport, duration: number): void => {
      'worklet';
      const destination = clampViewport(target, chartSize);
      scheduleOnRN(onViewportSettle, destination);
      viewport.set(
        withTiming(destination, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
          'worklet';
          if (isFinished) hasMomentum.set(false);
        }),
      );
    };
    const jumpTo = (target: Viewport): void => {
      'worklet';
      hasMomentum.set(false);
      animateTo(target, JUMP_DURATION_MS);
    };
    const isOnChart = (point: ViewPoint): boolean => {
      'worklet';
      const isOnRuler = point.x < LEFT_RULER_WIDTH || point.y < TOP_RULER_HEIGHT;
      return !isOnRuler && !getMinimapTarget(viewport.get(), viewSize, chartSize, point);
    };
    // The midpoint of the touches is relative to the view on every platform, unlike the pinch event's focal point.
    const trackFocus = ({ allTouches }: GestureTouchEvent): void => {
      'worklet';
      if (allTouches.length < 2) return;
      const [first, second] = allTouches;
      pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    };

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onTouchesDown((event) => {
        isMultiTouch.set(event.numberOfTouches > 1);
        trackFocus(event);
        if (event.numberOfTouches > 1) return;
        hasStoppedMomentum.set(hasMomentum.get());
        if (!hasMomentum.get()) return;
        cancelAnimation(viewport);
        hasMomentum.set(false);
        reportViewport();
      })
      .onTouchesMove(trackFocus)
      .onChange((event) =>
        moveTo(zoomViewport(viewport.get(), viewSize, pinchFocus.get(), event.scaleChange)),
      )
      .onEnd(reportViewport);

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .minPointers(dragAction === 'pan' ? 1 : 2)
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onChange((event) => moveTo(panViewport(viewport.get(), event.changeX, event.changeY)))
      .onEnd(({ velocityX, velocityY }, isSuccessful) => {
        if (!isSuccessful || isMultiTouch.get() || Math.hypot(velocityX, velocityY) < MIN_MOMENTUM_SPEED) {
          reportViewport();
          return;
        }
        // A cubic ease-out starts at three times its mean speed.
        const seconds = MOMENTUM_DURATION_MS / 3000;
        hasMomentum.set(true);
        animateTo(
          panViewport(viewport.get(), velocityX * seconds, velocityY * seconds),
          MOMENTUM_DURATION_MS,
        );
      });

    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .enabled(dragAction !== 'pan')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD)
      .onBegin((event) => dragStart.set(isOnChart(event) ? getChartPoint(event) : null))
      .onStart((event) => {
        const start = dragStart.get();
        if (!start || dragAction !== 'stroke' || isMultiTouch.get()) return;
        scheduleOnRN(onStrokeStart, start);
        scheduleOnRN(onStrokeMove, getChartPoint(event));
      })
      .onUpdate((event) => {
        const start = dragStart.get();
        if (!start || isMultiTouch.get()) return;
        if (dragAction === 'stroke') scheduleOnRN(onStrokeMove, getChartPoint(event));
        else draggedArea.set(getAreaBetween(start, getChartPoint(event)));
      })
      .onEnd((event, isSuccessful) => {
        const start = dragStart.get();
        const isCancelled = !start || !isSuccessful || isMultiTouch.get();
        draggedArea.set(null);
        if (dragAction === 'select') {
          if (!isCancelled) scheduleOnRN(onAreaSelect, getAreaBetween(start, getChartPoint(event)));
          return;
        }
        if (!isCancelled) scheduleOnRN(onStrokeMove, getChartPoint(event));
        scheduleOnRN(onStrokeEnd, isCancelled);
      });

    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(LONG_PRESS_DURATION_MS)
      .onEnd((event, isSuccessful) => {
        if (!isSuccessful || isMultiTouch.get() || hasStoppedMomentum.get()) return;
        const minimapTarget = getMinimapTarget(viewport.get(), viewSize, chartSize, event);
        if (minimapTarget) jumpTo({ ...minimapTarget, zoom: viewport.get().zoom });
        else if (isOnChart(event)) scheduleOnRN(onTap, getChartPoint(event));
      });

    const longPress = Gesture.LongPress()
      .withTestId('chart-long-press')
      .enabled(dragAction === 'pan')
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(DRAG_THRESHOLD)
      .onStart((event) => {
        if (!isMultiTouch.get() && isOnChart(event)) scheduleOnRN(onLongPress, getChartPoint(event));
      });

    return { gesture: Gesture.Simultaneous(pinch, pan, drag, tap, longPress), jumpTo };
  }, [
    chartSize,
    dragAction,
    dragStart,
    draggedArea,
    handlers,
    hasStoppedMomentum,
    hasMomentum,
    isMultiTouch,
    pinchFocus,
    viewSize,
    viewport,
  ]);
}
