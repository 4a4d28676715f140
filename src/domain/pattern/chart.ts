import { z } from 'zod';

import { STITCH_TYPES } from './stitchShape';
import type { StitchTable } from './stitchTable';

export const rgbSchema = z.string().regex(/^#[0-9A-F]{6}$/);

const blendPartSchema = z.object({ brand: z.string(), code: z.string(), strands: z.int() });

const patternThreadSchema = z.object({
  /** One character of the bundled symbol font, distinct within the chart. */
  symbol: z.string(),
  brand: z.string(),
  code: z.string(),
  name: z.string(),
  rgb: rgbSchema,
  strands: z.int(),
  backstitchStrands: z.int(),
  /** Empty for a solid thread or a bead. */
  blendParts: z.array(blendPartSchema),
  stitchCount: z.int(),
  stitchCounts: z.record(z.enum(STITCH_TYPES), z.int()),
});

export const chartDetailsSchema = z.object({
  title: z.string().nullable(),
  author: z.string().nullable(),
  copyright: z.string().nullable(),
  notes: z.string().nullable(),
  fabricCount: z.int().nullable(),
  clothRgb: rgbSchema,
  /** Only the threads that at least one stitch uses. */
  threads: z.array(patternThreadSchema),
});

export type BlendPart = z.infer<typeof blendPartSchema>;
export type PatternThread = z.infer<typeof patternThreadSchema>;
export type ChartDetails = z.infer<typeof chartDetailsSchema>;

/** The immutable content of a pattern file. */
export interface Chart extends ChartDetails {
  stitches: StitchTable;
}
