import { z } from 'zod';

import { localDateSchema, recordSchema } from './base';

export const MAX_GOAL_TARGET = 100_000;

/** The id is `activeFrom`, so a second change on one day replaces the first. */
export const goalSchema = recordSchema.extend({
  type: z.enum(['stitches', 'minutes']),
  target: z.int().min(1).max(MAX_GOAL_TARGET),
  activeFrom: localDateSchema,
});

const logEntrySchema = z.object({
  date: localDateSchema,
  projectId: z.string(),
  /** Negative if this device unmarked stitches that another device marked on the same day. */
  stitchesAdded: z.int(),
  seconds: z.int(),
});

/**
 * What one device logged in one month; the id is `yyyy-MM/deviceId`.
 * Only that device writes the record, so no merge can count an entry twice.
 */
export const stitchLogSchema = recordSchema.extend({ entries: z.array(logEntrySchema) });

export type Goal = z.infer<typeof goalSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
export type StitchLog = z.infer<typeof stitchLogSchema>;
