import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StitchChange } from '@/domain/progress';
import type { ParkingMarker, Viewport } from '@/domain/records';

import { SceneBuilder, type Scene, type SceneOptions } from './scene/SceneBuilder';
import { getSceneRequest, isSameRequest } from './scene/tiles';
import type { Size } from './viewport';

export interface ChangeSource {
  /** Reports each change of the done mask; null means that any stitch may have changed. Returns the unsubscriber. */
  subscribe(listener: (change: StitchChange | null) => void): () => void;
}

interface SceneInputs {
  /** A new object discards every tile. */
  options: SceneOptions;
  changes: ChangeSource;
  parkingMarkers: readonly ParkingMarker[];
  viewport: SharedValue<Viewport>;
  viewSize: Size;
  chartSize: Size;
}

/** Keeps a scene that covers the view. It is rebuilt on the JavaScript thread, without a React render. */
export function useScene(inputs: SceneInputs): SharedValue<Scene | null> {
  const { options, changes, parkingMarkers, viewport, viewSize, chartSize } = inputs;
  const scene = useSharedValue<Scene | null>(null);
  const builder = useMemo(() => new SceneBuilder(options), [options]);
  const rebuildRef = useRef<((isForced: boolean) => void) | null>(null);

  useLayoutEffect(() => {
    const unsubscribe = changes.subscribe((change) => {
      if (change) builder.invalidateStitches(change.stitchIndices);
      else builder.invalidateAll();
      rebuildRef.current?.(true);
    });
    return () => {
      unsubscribe();
      builder.invalidateAll();
    };
  }, [builder, changes]);

  useLayoutEffect(() => {
    let builtRequest = getSceneRequest(viewport.get(), viewSize, chartSize);
    scene.set(builder.build(builtRequest, parkingMarkers));
    // Reading the viewport here, instead of receiving it, skips the positions that a fast pan has already left.
    rebuildRef.current = (isForced) => {
      const request = getSceneRequest(viewport.get(), viewSize, chartSize);
      if (!isForced && isSameRequest(request, builtRequest)) return;
      builtRequest = request;
      scene.set(builder.build(request, parkingMarkers));
    };
    return () => {
      rebuildRef.current = null;
    };
  }, [builder, chartSize, parkingMarkers, scene, viewSize, viewport]);

  const followViewport = useCallback(() => rebuildRef.current?.(false), []);
  useAnimatedReaction(
    () => getSceneRequest(viewport.get(), viewSize, chartSize),
    (request, previousRequest) => {
      if (!previousRequest || !isSameRequest(request, previousRequest)) scheduleOnRN(followViewport);
    },
  );
  return scene;
}
