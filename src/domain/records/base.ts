import { z } from 'zod';

/** Milliseconds since the epoch. */
export const timestampSchema = z.number();

/** A local calendar date as `yyyy-MM-dd`. */
export const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);

/** An id that is safe to use as a file name. */
export const fileIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const recordSchema = z.object({ id: z.string().min(1), updatedAt: timestampSchema });
