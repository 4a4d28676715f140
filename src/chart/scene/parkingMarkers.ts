import type { SkCanvas } from '@shopify/react-native-skia';

import type { ThemeColors } from '@/constants/theme';
import type { PatternThread } from '@/domain/pattern';
import type { CellCorner, ParkingMarker } from '@/domain/records';

import { Level, ShapeBatch } from './ShapeBatch';

const CORNER_OFFSETS: Record<CellCorner, [number, number]> = {
  topLeft: [0, 0],
  topRight: [1, 0],
  bottomLeft: [0, 1],
  bottomRight: [1, 1],
};
/** The length of the two sides of a marker that lie on the cell's edges, in cells. */
const SIDE_LENGTH = 0.52;

/** Draws each marker as an outlined triangle of its thread's color in a corner of its cell. */
export function drawParkingMarkers(
  canvas: SkCanvas,
  markers: readonly ParkingMarker[],
  threads: readonly PatternThread[],
  colors: ThemeColors,
): void {
  const batch = new ShapeBatch(null);
  for (const marker of markers) {
    const [offsetX, offsetY] = CORNER_OFFSETS[marker.corner];
    const corner = [marker.x + offsetX, marker.y + offsetY];
    const horizontalEnd = [marker.x + Math.abs(offsetX - SIDE_LENGTH), corner[1]];
    const verticalEnd = [corner[0], marker.y + Math.abs(offsetY - SIDE_LENGTH)];
    const sides = [corner, horizontalEnd, horizontalEnd, verticalEnd, verticalEnd, corner].flat();
    batch.addPolygon(threads[marker.threadIndex].rgb, [corner, horizontalEnd, verticalEnd].flat());
    batch.addStrokes(Level.Edge, 'legs', colors.inkLight, 0.16, sides);
    batch.addStrokes(Level.Thread, 'legs', colors.inkDark, 0.07, sides);
  }
  batch.draw(canvas);
}
