/** The stored form of the server's catalog types. The compiler checks them against the API where both meet. */
import { z } from 'zod';

export const CATALOG_FORMATS = ['oxs', 'cstx', 'xsd'] as const;

const collectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  entryCount: z.number(),
});

const entrySchema = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string(),
  description: z.string(),
  collection: collectionSchema.pick({ id: true, title: true }),
  tags: z.array(z.string()),
  difficulty: z.enum(['beginner', 'intermediate', 'advanced']),
  format: z.enum(CATALOG_FORMATS),
  width: z.number(),
  height: z.number(),
  colors: z.number(),
  stitchCount: z.number(),
  thumbUrl: z.string(),
  fileUrl: z.string(),
  fileSize: z.number(),
  fileSha256: z.string(),
});

const threadSchema = z.object({
  brand: z.string(),
  code: z.string(),
  name: z.string(),
  rgb: z.string(),
  stitchCount: z.number(),
  isBead: z.boolean(),
  blendParts: z.array(z.object({ brand: z.string(), code: z.string(), strands: z.number() })),
});

export const entryDetailSchema = entrySchema.extend({ threads: z.array(threadSchema) });

/** The collections and the first pages of the unfiltered catalog. */
export const catalogSnapshotSchema = z.object({
  collections: z.array(collectionSchema),
  entries: z.array(entrySchema),
});

export type CatalogCollection = z.infer<typeof collectionSchema>;
export type CatalogEntry = z.infer<typeof entrySchema>;
export type CatalogEntryDetail = z.infer<typeof entryDetailSchema>;
export type CatalogFormat = CatalogEntry['format'];
export type CatalogSnapshot = z.infer<typeof catalogSnapshotSchema>;
export type CatalogThread = z.infer<typeof threadSchema>;
