import { MAX_CHART_SIDE, MAX_STITCH_COUNT } from '@/constants/limits';
import { StitchShape, type Steps, type StitchList } from '@/domain/pattern';

import { PatternFileError } from '../patternFileError';
import { XSD_SIGNATURE, type ByteReader } from './byteReader';

enum ObjectTag {
  Knot = 1,
  Backstitch = 2,
  Curve = 3,
  Special = 4,
  Straight = 5,
  Bead = 6,
}

const UNITS_PER_CELL = 2;
const CURVE_UNITS_PER_CELL = 30;
const MODEL_MARKER = 'sps1';
/** Each special stitch copies its model, so a small file could otherwise demand gigabytes. */
const MAX_COORDINATE_COUNT = 4 * MAX_STITCH_COUNT;
const COORDINATES_PER_STEP = 4096;

/** Polylines in cells, separated by a NaN point, relative to the top left of the motif. */
export type Model = number[];

/** Drawn for a model without lines, so that its stitches can be seen and marked. */
const PLACEHOLDER_MODEL: Model = [0, 0, 1, 1, NaN, NaN, 0, 1, 1, 0];

interface ObjectRecord {
  shape: StitchShape;
  paletteIndex: number;
  /** x, y pairs in cells. */
  points: number[];
  placement?: { modelIndex: number; matrix: number[] };
}

function readPoints(reader: ByteReader, pointCount: number, unitsPerCell: number): number[] {
  const points: number[] = [];
  for (let index = 0; index < 2 * pointCount; index++) points.push(reader.readUint16() / unitsPerCell);
  return points;
}

function readObject(reader: ByteReader): ObjectRecord {
  const tag = reader.readUint16();
  reader.skip(2);
  switch (tag) {
    case ObjectTag.Backstitch:
    case ObjectTag.Straight: {
      const points = readPoints(reader, 2, UNITS_PER_CELL);
      return { shape: StitchShape.Line, points, paletteIndex: reader.readUint16() & 0xff };
    }
    case ObjectTag.Knot: {
      const points = readPoints(reader, 1, UNITS_PER_CELL);
      return { shape: StitchShape.Knot, points, paletteIndex: reader.readRecord(6).getUint8(4) };
    }
    case ObjectTag.Bead: {
      const points = readPoints(reader, 1, UNITS_PER_CELL);
      return { shape: StitchShape.Bead, points, paletteIndex: reader.readRecord(4).getUint8(0) };
    }
    case ObjectTag.Curve: {
      const record = reader.readRecord(3);
      const points = readPoints(reader, record.getUint16(1), CURVE_UNITS_PER_CELL);
      if (points.length === 2) points.push(...points);
      return { shape: StitchShape.Line, points, paletteIndex: record.getUint8(0) };
    }
    case ObjectTag.Special: {
      const paletteIndex = reader.readRecord(5).getUint8(0);
      const points = readPoints(reader, 1, UNITS_PER_CELL);
      const record = reader.readRecord(12);
      const matrix = [0, 2, 4, 6].map((offset) => record.getInt16(offset));
      return {
        shape: StitchShape.Line,
        points,
        paletteIndex,
        placement: { modelIndex: record.getUint16(10), matrix },
      };
    }
    default:
      throw new PatternFileError('corrupt', `Unknown object tag=${tag}`);
  }
}

function checkCoordinateCount(coordinateCount: number): void {
  if (coordinateCount > MAX_COORDINATE_COUNT) {
    throw new PatternFileError(
      'too-many-stitches',
      `coordinateCount=${coordinateCount}; the maximum is ${MAX_COORDINATE_COUNT}`,
    );
  }
}

/** A model has three parts: the motif, a repeat unit, which is not drawn, and the finishing stitches. */
function* readModel(reader: ByteReader): Steps<Model> {
  if (reader.readUint16() !== ObjectTag.Special) return PLACEHOLDER_MODEL;
  const marker = String.fromCharCode(...reader.readRecord(520).getBytes(2, MODEL_MARKER.length));
  if (marker !== MODEL_MARKER)
    throw new PatternFileError('corrupt', `Unknown model marker=${JSON.stringify(marker)}`);

  const model: Model = [];
  let origin = [0, 0];
  for (let partIndex = 0; partIndex < 3; partIndex++) {
    const part = reader.readRecord(12);
    if (part.getUint16(10) !== XSD_SIGNATURE) break;
    if (partIndex === 0) origin = [part.getUint16(2) / UNITS_PER_CELL, part.getUint16(4) / UNITS_PER_CELL];
    for (let remainingCount = reader.readUint16(); remainingCount > 0; remainingCount--) {
      const { points } = readObject(reader);
      yield;
      if (partIndex === 1 || points.length < 4) continue;
      if (model.length > 0) model.push(NaN, NaN);
      points.forEach((coordinate, index) => model.push(coordinate - origin[index % 2]));
      checkCoordinateCount(model.length);
    }
  }
  return model.length > 0 ? model : PLACEHOLDER_MODEL;
}

export function* readModels(reader: ByteReader): Steps<Model[]> {
  reader.skip(2);
  const models: Model[] = [];
  for (let remainingCount = reader.readUint16(); remainingCount > 0; remainingCount--)
    models.push(yield* readModel(reader));
  return models;
}

function transformModel({ points, placement }: ObjectRecord, models: Model[]): number[] {
  if (!placement) return points;
  const { modelIndex, matrix } = placement;
  if (modelIndex >= models.length) {
    throw new PatternFileError('corrupt', `modelIndex=${modelIndex} with modelCount=${models.length}`);
  }
  const model = models[modelIndex];
  return model.map((_, index) => {
    const axis = index % 2;
    return (
      points[axis] + matrix[2 * axis] * model[index - axis] + matrix[2 * axis + 1] * model[index - axis + 1]
    );
  });
}

export interface ObjectSummary {
  /** The smallest chart that contains the objects. */
  width: number;
  height: number;
  /** Curves without a point, which are left out. */
  emptyCount: number;
}

/** Adds the top-level objects to `stitches`. Points outside the largest possible chart move to its edge. */
export function* readObjects(
  reader: ByteReader,
  objectCount: number,
  models: Model[],
  stitches: StitchList,
): Steps<ObjectSummary> {
  const extents = [0, 0];
  let emptyCount = 0;
  let coordinateCount = 0;
  let nextYieldCount = COORDINATES_PER_STEP;
  for (let objectIndex = 0; objectIndex < objectCount; objectIndex++) {
    const object = readObject(reader);
    const points = transformModel(object, models);
    coordinateCount += points.length;
    for (let index = 0; index < points.length; index++) {
      // NaN separators fail every comparison, so they pass through unchanged.
      if (points[index] < 0) points[index] = 0;
      if (points[index] > MAX_CHART_SIDE) points[index] = MAX_CHART_SIDE;
      if (points[index] > extents[index % 2]) extents[index % 2] = points[index];
    }
    if (points.length === 0) emptyCount++;
    else stitches.addFreeStitch(object.shape, points, object.paletteIndex);
    if (coordinateCount >= nextYieldCount) {
      checkCoordinateCount(coordinateCount);
      nextYieldCount = coordinateCount + COORDINATES_PER_STEP;
      yield objectIndex / objectCount;
    }
  }
  return { width: Math.ceil(extents[0]), height: Math.ceil(extents[1]), emptyCount };
}
