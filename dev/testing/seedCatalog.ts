import { createHash } from 'node:crypto';

import type { CatalogEntryDetail } from '@/api';

import type { TestApi } from './createTestApi';

/** Returns an entry of a 70 × 56 pattern whose id derives from `title`. */
export function buildCatalogEntry(
  title: string,
  fields: Partial<CatalogEntryDetail> = {},
): CatalogEntryDetail {
  const id = title.toLowerCase().replace(/\W+/g, '-');
  return {
    id,
    title,
    author: 'Crosslet',
    description: '',
    collection: { id: 'animals', title: 'Animals' },
    tags: [],
    difficulty: 'intermediate',
    format: 'oxs',
    width: 70,
    height: 56,
    colors: 2,
    stitchCount: 300,
    thumbUrl: `https://crosslet.example/catalog/${id}/thumbnail`,
    fileUrl: `https://crosslet.example/catalog/${id}/file`,
    fileSize: 0,
    fileSha256: '',
    threads: [
      {
        brand: 'DMC',
        code: '310',
        name: 'Black',
        rgb: '#000000',
        stitchCount: 200,
        isBead: false,
        blendParts: [],
      },
      {
        brand: 'DMC',
        code: '321',
        name: 'Red',
        rgb: '#C72B3B',
        stitchCount: 100,
        isBead: false,
        blendParts: [],
      },
    ],
    ...fields,
  };
}

/** Returns entries titled `Pattern 1` to `Pattern <count>`. */
export function buildCatalogEntries(count: number): CatalogEntryDetail[] {
  return Array.from({ length: count }, (_, index) => buildCatalogEntry(`Pattern ${index + 1}`));
}

/** Publishes `entries` on the server of `api`, each with `bytes` as its file. */
export function seedCatalog(
  api: TestApi,
  entries: CatalogEntryDetail[],
  bytes: Uint8Array = new Uint8Array(1),
): void {
  const fileSha256 = createHash('sha256').update(bytes).digest('hex');
  for (const entry of entries)
    api.server.catalog.addEntry({ ...entry, fileSize: bytes.length, fileSha256 }, bytes);
}
