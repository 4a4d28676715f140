import { getCoordinates, StitchShape, type StitchTable } from '../pattern';

/** All lengths and coordinates are in cells. */
export interface StitchGeometry {
  /** The straight runs of thread as x1, y1, x2, y2 groups, lowest first. A knot or bead is one leg of length 0. */
  legs: readonly number[];
  /** The stroke width of the legs, which have round caps. */
  legWidth: number;
  /** The x, y vertices of the polygon that a chart fills for the stitch. Empty for lines, knots and beads. */
  outline: readonly number[];
  /** A point on the stitch, at which its symbol is centered. */
  centerX: number;
  centerY: number;
  /** The size of the symbol relative to that of a full cross. */
  symbolScale: number;
}

const CROSS_LEG_WIDTH = 0.34;
const PETITE_LEG_WIDTH = 0.2;
const LINE_WIDTH = 0.17;
const KNOT_DIAMETER = 0.52;
const BEAD_DIAMETER = 0.72;
const BUGLE_WIDTH = 0.46;
/** The distance from a hole of the fabric to the end of a leg, so that the round cap stays inside the cell. */
const LEG_INSET = 0.19;
const PETITE_LEG_INSET = 0.11;

/** The x, y points of a lazy daisy loop whose base is (0, 0) and whose tip is (1, 0). */
const DAISY_LOOP = [
  0, 0, 0.45, 0.17, 0.72, 0.21, 0.92, 0.13, 1, 0, 0.92, -0.13, 0.72, -0.21, 0.45, -0.17, 0, 0,
];

function createCross(left: number, top: number, right: number, bottom: number): StitchGeometry {
  const symbolScale = Math.min(right - left, bottom - top);
  const isPetite = symbolScale < 1;
  const inset = isPetite ? PETITE_LEG_INSET : LEG_INSET;
  const [x1, y1, x2, y2] = [left + inset, top + inset, right - inset, bottom - inset];
  return {
    legs: [x1, y2, x2, y1, x1, y1, x2, y2],
    legWidth: isPetite ? PETITE_LEG_WIDTH : CROSS_LEG_WIDTH,
    outline: [left, top, right, top, right, bottom, left, bottom],
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    symbolScale,
  };
}

/** `vertices` is the right-angle corner, then both ends of the diagonal. */
function createThreeQuarter(vertices: readonly number[]): StitchGeometry {
  const [cornerX, cornerY, x1, y1, x2, y2] = vertices;
  const [middleX, middleY] = [(x1 + x2) / 2, (y1 + y2) / 2];
  const insetPoint = (x: number, y: number): number[] => [
    x + Math.sign(middleX - x) * LEG_INSET,
    y + Math.sign(middleY - y) * LEG_INSET,
  ];
  return {
    legs: [...insetPoint(cornerX, cornerY), middleX, middleY, ...insetPoint(x1, y1), ...insetPoint(x2, y2)],
    legWidth: CROSS_LEG_WIDTH,
    outline: vertices,
    centerX: cornerX + (middleX - cornerX) * 0.6,
    centerY: cornerY + (middleY - cornerY) * 0.6,
    symbolScale: 0.55,
  };
}

/** The stitch runs from (0, `leftY`) to (1, 1 - `leftY`). Its outline is a band along that diagonal. */
function createHalf(leftY: number): StitchGeometry {
  const mapY = (y: number): number => Math.abs(leftY - y);
  return {
    legs: [LEG_INSET, mapY(LEG_INSET), 1 - LEG_INSET, mapY(1 - LEG_INSET)],
    legWidth: CROSS_LEG_WIDTH,
    outline: [0, mapY(0), 0.4, mapY(0), 1, mapY(0.6), 1, mapY(1), 0.6, mapY(1), 0, mapY(0.4)],
    centerX: 0.5,
    centerY: 0.5,
    symbolScale: 0.62,
  };
}

function createPetite(cornerX: number, cornerY: number): StitchGeometry {
  return createCross(cornerX / 2, cornerY / 2, cornerX / 2 + 0.5, cornerY / 2 + 0.5);
}

/** Its outline is a band along the diagonal of its quadrant, which tells it from the square of a petite stitch. */
function createQuarter(cornerX: number, cornerY: number): StitchGeometry {
  const mirrorToCorner = (coordinate: number, offset: number): number =>
    Math.abs((offset % 2 === 0 ? cornerX : cornerY) - coordinate);
  const [centerX, centerY] = [0.25, 0.25].map(mirrorToCorner);
  return {
    legs: [LEG_INSET, LEG_INSET, 0.44, 0.44].map(mirrorToCorner),
    legWidth: CROSS_LEG_WIDTH,
    outline: [0, 0, 0.25, 0, 0.5, 0.25, 0.5, 0.5, 0.25, 0.5, 0, 0.25].map(mirrorToCorner),
    centerX,
    centerY,
    symbolScale: 0.42,
  };
}

/** In the order of `StitchShape`: top left, top right, bottom left, bottom right. */
const CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

/** The geometry of each grid shape within the unit cell, indexed by `StitchShape`. */
export const GRID_GEOMETRIES: readonly StitchGeometry[] = [
  createCross(0, 0, 1, 1),
  createHalf(1),
  createHalf(0),
  ...CORNERS.map(([x, y]) => createThreeQuarter([x, y, 1 - x, y, x, 1 - y])),
  ...CORNERS.map(([x, y]) => createQuarter(x, y)),
  ...CORNERS.map(([x, y]) => createPetite(x, y)),
];

/** `points` are polylines separated by a NaN point. A polyline of one point gives no leg. */
function createPolyline(points: ArrayLike<number>, legWidth: number): StitchGeometry {
  const legs: number[] = [];
  for (let offset = 0; offset + 3 < points.length; offset += 2) {
    if (Number.isNaN(points[offset]) || Number.isNaN(points[offset + 2])) continue;
    legs.push(points[offset], points[offset + 1], points[offset + 2], points[offset + 3]);
  }
  if (legs.length === 0) legs.push(points[0], points[1], points[0], points[1]);
  const middle = Math.floor(legs.length / 8) * 4;
  const centerX = (legs[middle] + legs[middle + 2]) / 2;
  const centerY = (legs[middle + 1] + legs[middle + 3]) / 2;
  return { legs, legWidth, outline: [], centerX, centerY, symbolScale: 0 };
}

function listDaisyPoints([baseX, baseY, tipX, tipY]: Float32Array): number[] {
  const [dx, dy] = [tipX - baseX, tipY - baseY];
  const points: number[] = [];
  for (let offset = 0; offset < DAISY_LOOP.length; offset += 2) {
    const [along, across] = [DAISY_LOOP[offset], DAISY_LOOP[offset + 1]];
    points.push(baseX + along * dx - across * dy, baseY + along * dy + across * dx);
  }
  return points;
}

/** Returns the geometry, in chart coordinates, of the stitch at `stitchIndex` >= `table.gridCount`. */
export function getFreeGeometry(table: StitchTable, stitchIndex: number): StitchGeometry {
  const points = getCoordinates(table, stitchIndex);
  switch (table.shapes[stitchIndex] as StitchShape) {
    case StitchShape.FreeCross:
    case StitchShape.FreeHalfCross:
      return createCross(points[0], points[1], points[2], points[3]);
    case StitchShape.FreeTriangle:
      return createThreeQuarter(Array.from(points));
    case StitchShape.Daisy:
      return createPolyline(listDaisyPoints(points), LINE_WIDTH);
    case StitchShape.Knot:
      return createPolyline(points, KNOT_DIAMETER);
    case StitchShape.Bead:
      return createPolyline(points, BEAD_DIAMETER);
    case StitchShape.Bugle:
      return createPolyline(points, BUGLE_WIDTH);
    default:
      return createPolyline(points, LINE_WIDTH);
  }
}

/** Returns the distance from (`x`, `y`) to the axis of the nearest of `legs`. */
export function measureDistanceToLegs(legs: readonly number[], x: number, y: number): number {
  let distance = Infinity;
  for (let offset = 0; offset < legs.length; offset += 4) {
    const [offsetX, offsetY] = [x - legs[offset], y - legs[offset + 1]];
    const [dx, dy] = [legs[offset + 2] - legs[offset], legs[offset + 3] - legs[offset + 1]];
    const fraction = Math.max(0, Math.min(1, (offsetX * dx + offsetY * dy) / (dx * dx + dy * dy || 1)));
    distance = Math.min(distance, Math.hypot(offsetX - fraction * dx, offsetY - fraction * dy));
  }
  return distance;
}

/** Returns whether (`x`, `y`) is in the convex polygon `outline` or on its boundary. */
export function isInsideOutline(outline: readonly number[], x: number, y: number): boolean {
  const sides = new Set<number>();
  for (let offset = 0; offset < outline.length; offset += 2) {
    const next = (offset + 2) % outline.length;
    const [dx, dy] = [outline[next] - outline[offset], outline[next + 1] - outline[offset + 1]];
    sides.add(Math.sign(dx * (y - outline[offset + 1]) - dy * (x - outline[offset])));
  }
  return !(sides.has(1) && sides.has(-1));
}
