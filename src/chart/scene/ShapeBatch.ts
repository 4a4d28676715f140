import {
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPoint,
} from '@shopify/react-native-skia';

import type { SymbolPainter } from './SymbolPainter';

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

type Style =
  | { kind: 'polygon' }
  | { kind: 'legs' | 'dashes' | 'dots'; width: number }
  | { kind: 'symbol'; symbol: string; scale: number };

interface Group {
  level: Level;
  color: string;
  style: Style;
  /** x, y pairs. A polygon group holds one array per polygon. */
  coordinateLists: (readonly number[])[];
}

function toPoints(coordinates: readonly number[]): SkPoint[] {
  const points: SkPoint[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    points.push({ x: coordinates[offset], y: coordinates[offset + 1] });
  }
  return points;
}

/** Collects shapes, in cells, and draws those of equal color and style with one call. */
export class ShapeBatch {
  private readonly groups = new Map<string, Group>();

  constructor(private readonly symbolPainter: SymbolPainter | null) {}

  get isEmpty(): boolean {
    return this.groups.size === 0;
  }

  addPolygon(color: string, vertices: readonly number[]): void {
    this.add(Level.Fill, color, { kind: 'polygon' }, '', vertices);
  }

  /** `legs` and `dashes` take x1, y1, x2, y2 groups. `dots` takes the centers of discs of diameter `width`. */
  addStrokes(
    level: Level,
    kind: 'legs' | 'dashes' | 'dots',
    color: string,
    width: number,
    coordinates: readonly number[],
  ): void {
    this.add(level, color, { kind, width }, `${kind}${width}`, coordinates);
  }

  addSymbols(level: Level, color: string, symbol: string, scale: number, centers: readonly number[]): void {
    this.add(level, color, { kind: 'symbol', symbol, scale }, `${symbol}${scale}`, centers);
  }

  draw(canvas: SkCanvas): void {
    const paint = Skia.Paint();
    for (const group of [...this.groups.values()].sort((first, second) => first.level - second.level)) {
      paint.setColor(Skia.Color(group.color));
      this.drawGroup(canvas, group, paint);
    }
    paint.dispose();
  }

  private add(
    level: Level,
    color: string,
    style: Style,
    styleKey: string,
    coordinates: readonly number[],
  ): void {
    const key = `${level}${color}${styleKey}`;
    const group = this.groups.get(key);
    if (group) group.coordinateLists.push(coordinates);
    else this.groups.set(key, { level, color, style, coordinateLists: [coordinates] });
  }

  private drawGroup(canvas: SkCanvas, { style, coordinateLists }: Group, fillPaint: SkPaint): void {
    if (style.kind === 'polygon') {
      // One convex path each: the GPU draws those directly, but rasterizes a path of many contours on the CPU.
      for (const vertices of coordinateLists) {
        const path = Skia.Path.Polygon(toPoints(vertices), true);
        canvas.drawPath(path, fillPaint);
        path.dispose();
      }
      return;
    }
    const coordinates = coordinateLists.length === 1 ? coordinateLists[0] : coordinateLists.flat();
    if (style.kind === 'symbol') {
      this.symbolPainter?.draw(canvas, style.symbol, coordinates, style.scale, fillPaint);
      return;
    }
    const paint = fillPaint.copy();
    const dashEffect = style.kind === 'dashes' ? Skia.PathEffect.MakeDash(DASH_INTERVALS) : null;
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(style.width);
    if (dashEffect) paint.setPathEffect(dashEffect);
    else paint.setStrokeCap(StrokeCap.Round);
    canvas.drawPoints(
      style.kind === 'dots' ? PointMode.Points : PointMode.Lines,
      toPoints(coordinates),
      paint,
    );
    dashEffect?.dispose();
    paint.dispose();
  }
}
