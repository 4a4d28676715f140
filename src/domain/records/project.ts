import { z } from 'zod';

import { LAYER_IDS } from '../pattern';
import { fileIdSchema, recordSchema, timestampSchema } from './base';

export const PATTERN_FORMATS = ['oxs', 'cstx', 'xsd'] as const;
export const CELL_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** An imported file. Its threads and stitches are in the chart file that `ChartStore` keeps under the same id. */
export const patternSchema = recordSchema.extend({
  id: fileIdSchema,
  title: z.string(),
  author: z.string().nullable(),
  format: z.enum(PATTERN_FORMATS),
  width: z.int(),
  height: z.int(),
  fabricCount: z.int().nullable(),
  threadCount: z.int(),
  fileName: z.string(),
  /** SHA-256 of the imported file. */
  sourceChecksum: z.string(),
  /** SHA-256 of the chart file. */
  chartChecksum: z.string(),
  sourceCatalogId: z.string().nullable(),
  createdAt: timestampSchema,
});

/** `x` and `y` are the chart point, in cells, at the center of the view. */
const viewportSchema = z.object({ x: z.number(), y: z.number(), zoom: z.number().positive() });

const parkingMarkerSchema = z.object({
  x: z.int(),
  y: z.int(),
  corner: z.enum(CELL_CORNERS),
  threadIndex: z.int(),
});

/** The inputs of a saved fabric calculation; the outputs follow from them. */
const fabricPlanSchema = z.object({
  stitchesWide: z.int(),
  stitchesHigh: z.int(),
  fabricCount: z.number(),
  fabricKind: z.enum(['aida', 'evenweave', 'linen']),
  threadsOver: z.literal([1, 2]),
  marginInches: z.number(),
  unit: z.enum(['in', 'cm']),
});

/** The stitching of one pattern. Its done mask is the file that `MaskStore` keeps under the same id. */
export const projectSchema = recordSchema.extend({
  id: fileIdSchema,
  patternId: fileIdSchema,
  name: z.string(),
  status: z.enum(['active', 'completed', 'archived']),
  /** The number of set bits in the done mask. The mask is authoritative. */
  doneCount: z.int(),
  totalCount: z.int().positive(),
  lastViewport: viewportSchema.nullable(),
  hiddenLayerIds: z.array(z.enum(LAYER_IDS)),
  parkingMarkers: z.array(parkingMarkerSchema),
  calc: fabricPlanSchema.nullable(),
  lastStitchedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type PatternFormat = (typeof PATTERN_FORMATS)[number];
export type CellCorner = (typeof CELL_CORNERS)[number];
export type Pattern = z.infer<typeof patternSchema>;
export type Viewport = z.infer<typeof viewportSchema>;
export type ParkingMarker = z.infer<typeof parkingMarkerSchema>;
export type FabricPlan = z.infer<typeof fabricPlanSchema>;
export type Project = z.infer<typeof projectSchema>;
