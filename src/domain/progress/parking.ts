import { isStitchDone } from '../pattern';
import type { ParkingMarker } from '../records';
import { createStitchFilter, listStitchesAtCell, type IndexedStitches } from './stitchQuery';

/** Lists the markers whose thread still has an undone stitch at their cell. */
export function listPendingMarkers(
  stitches: IndexedStitches,
  markers: readonly ParkingMarker[],
): ParkingMarker[] {
  return markers.filter((marker) =>
    listStitchesAtCell(stitches, createStitchFilter([], marker.threadIndex), marker).some(
      (stitchIndex) => !isStitchDone(stitches.mask, stitchIndex),
    ),
  );
}

/** Removes `marker` if it exists. Otherwise adds it, replacing any marker of its corner or thread in that cell. */
export function toggleParkingMarker(
  markers: readonly ParkingMarker[],
  marker: ParkingMarker,
): ParkingMarker[] {
  const cellMarkers = markers.filter(({ x, y }) => x === marker.x && y === marker.y);
  const replaced = cellMarkers.filter(
    ({ corner, threadIndex }) => corner === marker.corner || threadIndex === marker.threadIndex,
  );
  const isPresent = replaced.some(
    ({ corner, threadIndex }) => corner === marker.corner && threadIndex === marker.threadIndex,
  );
  const others = markers.filter((other) => !replaced.includes(other));
  return isPresent ? others : [...others, marker];
}
