import { MOTIF_PALETTE } from './motifs';

/** The gap, in cells, between the ends of a cross and the cell's corners. */
const CROSS_INSET = 0.21;
const CROSS_SPAN = 1 - 2 * CROSS_INSET;

/** The stroke width, in cells, for the paths of `buildMotifPaths`. */
export const STITCH_STROKE_WIDTH = 0.46;

/** Returns one SVG path per color, in cell units, with the motif centered on the origin. */
export function buildMotifPaths(rows: readonly string[]): { color: string; path: string }[] {
  const pathsByColor = new Map<string, string>();
  rows.forEach((row, rowIndex) => {
    [...row].forEach((character, columnIndex) => {
      const color = MOTIF_PALETTE[character];
      if (!color) return;
      const x = (columnIndex - row.length / 2 + CROSS_INSET).toFixed(2);
      const y = (rowIndex - rows.length / 2 + CROSS_INSET).toFixed(2);
      const span = CROSS_SPAN.toFixed(2);
      const cross = `M${x} ${y}l${span} ${span}m0 -${span}l-${span} ${span}`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cross);
    });
  });
  return [...pathsByColor].map(([color, path]) => ({ color, path }));
}

/** Returns the distance, in cells, from the motif's center to the center of its farthest stitch. */
export function getMotifRadius(rows: readonly string[]): number {
  const distances = rows.flatMap((row, rowIndex) =>
    [...row].map((character, columnIndex) =>
      MOTIF_PALETTE[character]
        ? Math.hypot(columnIndex + 0.5 - row.length / 2, rowIndex + 0.5 - rows.length / 2)
        : 0,
    ),
  );
  return Math.max(...distances);
}
