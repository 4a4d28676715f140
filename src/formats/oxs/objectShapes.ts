import { StitchShape } from '@/domain/pattern';

/** A free stitch that an `object` element describes. */
export interface ObjectGeometry {
  shape: StitchShape;
  /** x, y pairs relative to the object's position. */
  offsets: number[];
}

const KNOT: ObjectGeometry = { shape: StitchShape.Knot, offsets: [0, 0] };
const BEAD: ObjectGeometry = { shape: StitchShape.Bead, offsets: [0, 0] };

function createBox(shape: StitchShape, width: number, height: number): ObjectGeometry {
  return { shape, offsets: [0, 0, width, height] };
}

function createTriangle(objectType: string): ObjectGeometry {
  const width = objectType.includes('wide') ? 2 : 1;
  const height = objectType.includes('long') ? 2 : 1;
  const cornerX = objectType.includes('right') ? width : 0;
  const cornerY = objectType.includes('bot') ? height : 0;
  return {
    shape: StitchShape.FreeTriangle,
    offsets: [cornerX, cornerY, width - cornerX, cornerY, cornerX, height - cornerY],
  };
}

/** Returns undefined for an `objectType` that is unknown or names a grid stitch. */
export function getObjectGeometry(objectType: string): ObjectGeometry | undefined {
  if (objectType === 'knot') return KNOT;
  if (/^(bead|button|sequin)/.test(objectType)) return BEAD;
  if (objectType === 'fullcross') return createBox(StitchShape.FreeCross, 1, 1);
  if (objectType === 'horizontalhalf') return createBox(StitchShape.FreeHalfCross, 1, 0.5);
  if (objectType === 'verticalhalf') return createBox(StitchShape.FreeHalfCross, 0.5, 1);
  if (objectType.endsWith('triangle')) return createTriangle(objectType);
  const size = /^([1-9]\d{0,2})x([1-9]\d{0,2})$/.exec(objectType);
  return size ? createBox(StitchShape.FreeCross, Number(size[1]), Number(size[2])) : undefined;
}

/** The inverse of `getObjectGeometry`: returns the position and `objecttype` of a free stitch. */
export function describeObject(
  shape: StitchShape,
  points: Float32Array,
): { x: number; y: number; objectType: string } {
  const [x, y, secondX, secondY, , thirdY] = points;
  if (shape === StitchShape.Knot) return { x, y, objectType: 'knot' };
  if (shape === StitchShape.Bead) return { x, y, objectType: 'bead3mm' };
  const width = Math.round(Math.abs(secondX - x));
  if (shape === StitchShape.FreeHalfCross) {
    return { x, y, objectType: secondX - x > secondY - y ? 'horizontalhalf' : 'verticalhalf' };
  }
  if (shape === StitchShape.FreeCross) {
    const size = `${width}x${Math.round(secondY - y)}`;
    const isOffGrid = !Number.isInteger(x) || !Number.isInteger(y);
    return { x, y, objectType: size === '1x1' && isOffGrid ? 'fullcross' : size };
  }
  const corner = `${thirdY < y ? 'bot' : 'top'}${secondX < x ? 'right' : 'left'}`;
  const elongation = `${Math.round(Math.abs(thirdY - y)) > 1 ? 'long' : ''}${width > 1 ? 'wide' : ''}`;
  return { x: Math.min(x, secondX), y: Math.min(y, thirdY), objectType: `${corner}${elongation}triangle` };
}
