import {
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPoint,
} from '@shopify/react-native-skia';

import { createFillPaint } from '../paints';
import type { SymbolPainter, SymbolSet } from './SymbolPainter';

const DASH_INTERVALS = [0.22, 0.11];

/** Groups are drawn in ascending order of level, and within a level in the order of their first use. */
export enum Level {
  Fill,
  LowerEdge,
  LowerThread,
  Edge,
  Thread,
  Symbol,
  DotEdge,
  Dot,
  DotDetail,
}

/** `dots` takes the centers of discs, and the others x1, y1, x2, y2 groups. Of those, only `legs` have round caps. */
type StrokeKind = 'legs' | 'segments' | 'dashes' | 'dots';

interface Group {
  level: Level;
  color: string;
  kind: StrokeKind | 'polygons' | 'symbols';
  strokeWidth: number;
  /** One array of x, y pairs per added polygon or stroke. */
  coordinateLists: (readonly number[])[];
  symbolSets: SymbolSet[];
}

function toPoints(coordinates: readonly number[]): SkPoint[] {
  const points: SkPoint[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    points.push({ x: coordinates[offset], y: coordinates[offset + 1] });
  }
  return points;
}

/** One convex path each: the GPU draws those directly, but rasterizes a path of many contours on the CPU. */
function drawPolygons(canvas: SkCanvas, { coordinateLists }: Group, paint: SkPaint): void {
  for (const vertices of coordinateLists) {
    const path = Skia.Path.Polygon(toPoints(vertices), true);
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

function drawStrokes(canvas: SkCanvas, { kind, strokeWidth, coordinateLists }: Group, paint: SkPaint): void {
  const dashEffect = kind === 'dashes' ? Skia.PathEffect.MakeDash(DASH_INTERVALS) : null;
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  if (dashEffect) paint.setPathEffect(dashEffect);
  if (kind === 'legs' || kind === 'dots') paint.setStrokeCap(StrokeCap.Round);
  canvas.drawPoints(
    kind === 'dots' ? PointMode.Points : PointMode.Lines,
    toPoints(coordinateLists.flat()),
    paint,
  );
  dashEffect?.dispose();
}

/** Collects shapes, in cells, and draws those of equal color and style together. */
export class ShapeBatch {
  private readonly groups = new Map<string, Group>();

  constructor(private readonly symbolPainter: SymbolPainter | null) {}

  get isEmpty(): boolean {
    return this.groups.size === 0;
  }

  addPolygon(color: string, vertices: readonly number[]): void {
    this.getGroup(Level.Fill, 'polygons', color).coordinateLists.push(vertices);
  }

  addStrokes(
    level: Level,
    kind: StrokeKind,
    color: string,
    width: number,
    coordinates: readonly number[],
  ): void {
    this.getGroup(level, kind, color, width).coordinateLists.push(coordinates);
  }

  addSymbols(level: Level, color: string, symbol: string, scale: number, centers: readonly number[]): void {
    this.getGroup(level, 'symbols', color).symbolSets.push({ symbol, scale, centers });
  }

  draw(canvas: SkCanvas): void {
    for (const group of [...this.groups.values()].sort((first, second) => first.level - second.level)) {
      const paint = createFillPaint(group.color);
      if (group.kind === 'symbols') this.symbolPainter?.draw(canvas, group.symbolSets, paint);
      else if (group.kind === 'polygons') drawPolygons(canvas, group, paint);
      else drawStrokes(canvas, group, paint);
      paint.dispose();
    }
  }

  private getGroup(level: Level, kind: Group['kind'], color: string, strokeWidth = 0): Group {
    const key = `${level}${color}${kind}${strokeWidth}`;
    const group = this.groups.get(key) ?? {
      level,
      kind,
      color,
      strokeWidth,
      coordinateLists: [],
      symbolSets: [],
    };
    this.groups.set(key, group);
    return group;
  }
}
