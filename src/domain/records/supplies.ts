import { z } from 'zod';

import { rgbSchema } from '../pattern';
import { recordSchema, timestampSchema } from './base';

export const FABRIC_KINDS = ['aida', 'evenweave', 'linen', 'other'] as const;
export const MAX_SKEIN_COUNT = 999;
export const MIN_FABRIC_COUNT = 6;
export const MAX_FABRIC_COUNT = 40;

const supplySchema = recordSchema.extend({ notes: z.string().nullable(), createdAt: timestampSchema });

/** The id is `getThreadKey(thread)`, so two devices that add one thread create one record. */
export const threadSchema = supplySchema.extend({
  brand: z.string(),
  code: z.string(),
  name: z.string(),
  rgb: rgbSchema.nullable(),
  skeinsOwned: z.number().min(0).max(MAX_SKEIN_COUNT).multipleOf(0.5),
});

export const fabricSchema = supplySchema.extend({
  kind: z.enum(FABRIC_KINDS),
  count: z.int().min(MIN_FABRIC_COUNT).max(MAX_FABRIC_COUNT),
  color: z.string(),
  widthCm: z.number().positive(),
  heightCm: z.number().positive(),
  quantity: z.int().min(0),
});

export const beadSchema = supplySchema.extend({
  brand: z.string(),
  code: z.string(),
  color: z.string(),
  size: z.string(),
  quantityGrams: z.number().min(0).nullable(),
  packs: z.int().min(0),
});

export type Thread = z.infer<typeof threadSchema>;
export type Fabric = z.infer<typeof fabricSchema>;
export type Bead = z.infer<typeof beadSchema>;
