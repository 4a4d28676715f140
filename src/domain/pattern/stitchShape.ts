export const STITCH_TYPES = ['full', 'half', 'quarter', 'three-quarter', 'back', 'french', 'bead'] as const;
export type StitchType = (typeof STITCH_TYPES)[number];
export type StitchCounts = Record<StitchType, number>;

/**
 * The geometry of a stitch. The values are part of the stored stitch table: append new ones, never renumber.
 * Shapes below `FreeCross` lie inside one cell. The others carry points (see `StitchTable.coordinates`).
 */
export enum StitchShape {
  Cross = 0,
  /** Bottom left to top right. */
  HalfSlash = 1,
  /** Top left to bottom right. */
  HalfBackslash = 2,
  ThreeQuarterTopLeft = 3,
  ThreeQuarterTopRight = 4,
  ThreeQuarterBottomLeft = 5,
  ThreeQuarterBottomRight = 6,
  /** One leg from the named corner to the cell center. */
  QuarterTopLeft = 7,
  QuarterTopRight = 8,
  QuarterBottomLeft = 9,
  QuarterBottomRight = 10,
  /** A miniature cross in the named quadrant. */
  PetiteTopLeft = 11,
  PetiteTopRight = 12,
  PetiteBottomLeft = 13,
  PetiteBottomRight = 14,
  /** An oversized or off-grid cross. Points: the top left and bottom right of its box. */
  FreeCross = 15,
  /** A cross of 1 × 0.5 or 0.5 × 1 cells. Points: the top left and bottom right of its box. */
  FreeHalfCross = 16,
  /** An elongated three-quarter stitch. Points: the right-angle corner, then the two other vertices. */
  FreeTriangle = 17,
  /** A backstitch, curve or special stitch. Points: a polyline; a (NaN, NaN) point starts a new polyline. */
  Line = 18,
  /** A lazy daisy loop. Points: the base and the tip. */
  Daisy = 19,
  /** Points: the center. */
  Knot = 20,
  /** Points: the center. */
  Bead = 21,
  /** A tube bead. Points: both ends. */
  Bugle = 22,
}

/** Indexed by `StitchShape`. */
export const STITCH_TYPE_BY_SHAPE: readonly StitchType[] = [
  'full',
  ...Array<StitchType>(2).fill('half'),
  ...Array<StitchType>(4).fill('three-quarter'),
  ...Array<StitchType>(8).fill('quarter'),
  'full',
  'half',
  'three-quarter',
  'back',
  'back',
  'french',
  'bead',
  'bead',
];

export function createEmptyStitchCounts(): StitchCounts {
  return { full: 0, half: 0, quarter: 0, 'three-quarter': 0, back: 0, french: 0, bead: 0 };
}
