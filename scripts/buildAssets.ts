/** Renders the app icons and the splash image into `assets/`. Run it from the repository root. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

import { buildMotifPaths, getMotifRadius, STITCH_STROKE_WIDTH } from '@/components/illustrations/motifPaths';
import { LIGHT_THEME, THREAD_COLORS } from '@/constants/theme';

const OUTPUT_DIRECTORY = 'assets';

const LOGO_ROWS = [
  '..r.p.r..',
  '..rrprr..',
  '..rrrrr..',
  '..rrrrr..',
  '...rrr...',
  '....E....',
  '.ee.E.ee.',
  '..eeEee..',
  '....E....',
];

// Logo units: the hoop has a radius of 1 and is centered on the origin.
const FABRIC_RADIUS = 0.88;
const MOTIF_RADIUS = 0.66;

interface AssetSpecification {
  fileName: string;
  pixelSize: number;
  /** The hoop's diameter as a fraction of `pixelSize`. */
  hoopScale: number;
  /** Android tints a `silhouette` and uses only its alpha channel. */
  appearance: 'opaque' | 'transparent' | 'silhouette';
}

// Android masks adaptive and splash icons to a circle of about 61% of their size, clamp included.
const ASSETS: AssetSpecification[] = [
  { fileName: 'icon.png', pixelSize: 1024, hoopScale: 0.76, appearance: 'opaque' },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, hoopScale: 0.52, appearance: 'transparent' },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, hoopScale: 0.52, appearance: 'silhouette' },
  { fileName: 'notification-icon.png', pixelSize: 96, hoopScale: 0.84, appearance: 'silhouette' },
  { fileName: 'splash-icon.png', pixelSize: 1024, hoopScale: 0.8, appearance: 'transparent' },
];

function createPaint(canvasKit: CanvasKit, color: string, strokeWidth?: number): Paint {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

function drawBackground(canvasKit: CanvasKit, canvas: Canvas, pixelSize: number): void {
  const { headerStart, headerEnd } = LIGHT_THEME.colors;
  const colors = [headerStart, headerEnd].map((color) => canvasKit.parseColorString(color));
  const paint = new canvasKit.Paint();
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, 0],
      [pixelSize, pixelSize],
      colors,
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

function drawLogo(canvasKit: CanvasKit, canvas: Canvas, isSilhouette: boolean): void {
  const getPaint = (color: string, strokeWidth?: number) =>
    createPaint(canvasKit, isSilhouette ? THREAD_COLORS.white : color, strokeWidth);

  const clamp = canvasKit.RRectXY(canvasKit.XYWHRect(-0.2, -1.15, 0.4, 0.24), 0.05, 0.05);
  canvas.drawRRect(clamp, getPaint(THREAD_COLORS.darkWood));
  if (!isSilhouette) canvas.drawCircle(0, 0, FABRIC_RADIUS + 0.02, getPaint(LIGHT_THEME.colors.fabric));
  canvas.drawCircle(0, 0, (1 + FABRIC_RADIUS) / 2, getPaint(THREAD_COLORS.wood, 1 - FABRIC_RADIUS));

  const cellSize = MOTIF_RADIUS / getMotifRadius(LOGO_ROWS);
  canvas.scale(cellSize, cellSize);
  for (const { color, path: svgPath } of buildMotifPaths(LOGO_ROWS)) {
    const stitches = canvasKit.Path.MakeFromSVGString(svgPath);
    if (!stitches) throw new Error(`Invalid SVG path for color ${color}.`);
    canvas.drawPath(stitches, getPaint(color, STITCH_STROKE_WIDTH));
  }
}

function renderAsset(
  canvasKit: CanvasKit,
  { fileName, pixelSize, hoopScale, appearance }: AssetSpecification,
): Uint8Array {
  const surface = canvasKit.MakeSurface(pixelSize, pixelSize);
  if (!surface) throw new Error(`Cannot allocate a surface of pixelSize ${pixelSize} for ${fileName}.`);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  if (appearance === 'opaque') drawBackground(canvasKit, canvas, pixelSize);

  const hoopRadius = (pixelSize * hoopScale) / 2;
  canvas.translate(pixelSize / 2, pixelSize / 2);
  canvas.scale(hoopRadius, hoopRadius);
  drawLogo(canvasKit, canvas, appearance === 'silhouette');

  const bytes = surface.makeImageSnapshot().encodeToBytes();
  if (!bytes) throw new Error(`PNG encoding failed for ${fileName}.`);
  return bytes;
}

async function buildAssets(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const asset of ASSETS) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, asset.fileName), renderAsset(canvasKit, asset));
  }
}

void buildAssets();
