import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import { StitchShape } from '@/domain/pattern';
import { GRID_GEOMETRIES } from '@/domain/progress';

import { createImage } from '../pixels';
import { TILE_SIZE } from './tiles';

/** A cell image holds three pixels per cell: the fill color, the thread color and the flags. */
export const PIXELS_PER_CELL = 3;

const OPAQUE = 0xff000000;
export const DONE_FLAG = 0x0000ff;
const SLASH_FLAG = 0x00ff00;
const BACKSLASH_FLAG = 0xff0000;

/** The flags pixel of each shape that the shader draws, indexed by `StitchShape`. */
export const FLAGS_BY_SHAPE = [
  OPAQUE | SLASH_FLAG | BACKSLASH_FLAG,
  OPAQUE | SLASH_FLAG,
  OPAQUE | BACKSLASH_FLAG,
];

/** Separates neighboring crosses, which otherwise join into a lattice. */
const LEG_SCALE = 0.92;
const { legs, legWidth, outline } = GRID_GEOMETRIES[StitchShape.HalfBackslash];

/**
 * Draws the crosses and half stitches of a tile from its cell image. The shapes are computed per device pixel,
 * so they are sharp at every zoom and their cost does not depend on the number of stitches.
 */
const CELL_SHADER_SOURCE = `
uniform shader cells;
uniform float pixelSize;

const float LEG_EXTENT = ${((0.5 - legs[0]) * LEG_SCALE).toFixed(4)};
const float LEG_RADIUS = ${((legWidth / 2) * LEG_SCALE).toFixed(4)};
const float BAND_EXTENT = ${outline[2].toFixed(4)};

// Composites the leg from the top left to the bottom right over "below". "point" is relative to the cell center.
half4 drawLeg(half4 below, float2 point, half3 thread, half isPresent) {
  float along = clamp((point.x + point.y) * 0.5, -LEG_EXTENT, LEG_EXTENT);
  float radius = length(point - along);
  half coverage = half(saturate((LEG_RADIUS - radius) / pixelSize + 0.5)) * isPresent;
  half rim = half(smoothstep(0.45, 1.1, radius / LEG_RADIUS));
  half3 shaded = mix(mix(thread, half3(1), 0.06), thread * 0.74, rim);
  return mix(below, half4(shaded, 1), coverage);
}

half4 main(float2 position) {
  float2 cell = floor(position);
  float2 texel = float2(cell.x * ${PIXELS_PER_CELL} + 0.5, cell.y + 0.5);
  half4 fill = cells.eval(texel);
  half3 thread = cells.eval(texel + float2(1, 0)).rgb;
  half3 flags = cells.eval(texel + float2(2, 0)).rgb;
  half isDone = flags.r;
  half hasSlash = flags.g;
  half hasBackslash = flags.b;

  float2 point = position - cell - 0.5;
  float2 mirrored = float2(point.x, -point.y);
  float bandOffset = abs(point.x - mix(mirrored.y, point.y, float(hasBackslash)));
  half bandCoverage = half(saturate((BAND_EXTENT - bandOffset) * 0.7071 / pixelSize + 0.5));
  half4 color = fill * max(hasSlash * hasBackslash, bandCoverage);
  color = drawLeg(color, mirrored, thread, isDone * hasSlash);
  return drawLeg(color, point, thread, isDone * hasBackslash);
}`;

let effect: SkRuntimeEffect | null = null;

/** Compiles the shader on first use. */
function getCellEffect(): SkRuntimeEffect {
  effect ??= Skia.RuntimeEffect.Make(CELL_SHADER_SOURCE);
  if (!effect) throw new Error('Could not compile CELL_SHADER_SOURCE');
  return effect;
}

/** The crosses and half stitches of one tile. */
export class TileCells {
  private readonly imageShader: SkShader;
  /** Cached, because Skia reports each shader to the garbage collector as 1 MB of external memory. */
  private cached: { pixelSize: number; shader: SkShader } | null = null;

  /** `pixels` is the tile's cell image. */
  constructor(pixels: Uint32Array) {
    const image = createImage(pixels, TILE_SIZE * PIXELS_PER_CELL, TILE_SIZE);
    this.imageShader = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    image.dispose();
  }

  /** `pixelSize` is the size of a device pixel, in cells. The result is valid until the next call. */
  getShader(pixelSize: number): SkShader {
    if (this.cached?.pixelSize !== pixelSize) {
      this.cached?.shader.dispose();
      this.cached = {
        pixelSize,
        shader: getCellEffect().makeShaderWithChildren([pixelSize], [this.imageShader]),
      };
    }
    return this.cached.shader;
  }

  dispose(): void {
    this.cached?.shader.dispose();
    this.imageShader.dispose();
  }
}
