import {
  ApiError,
  type CatalogCollection,
  type CatalogEntry,
  type CatalogEntryDetail,
  type CatalogPage,
  type CatalogQuery,
} from '@/api';
import { filterEntries } from '@/domain/catalog';

interface CatalogItem {
  entry: CatalogEntryDetail;
  bytes: Uint8Array;
}

/** The catalog of `MemoryServer`. It starts empty. */
export class MemoryCatalog {
  pageSize = 24;
  private readonly items = new Map<string, CatalogItem>();

  addEntry(entry: CatalogEntryDetail, bytes: Uint8Array): void {
    this.items.set(entry.id, { entry, bytes });
  }

  withdrawEntry(id: string): void {
    this.items.delete(id);
  }

  listEntries({ collection, difficulty, format, page = 1, q = '' }: CatalogQuery): CatalogPage {
    const matches = filterEntries(this.listAllEntries(), {
      searchText: q,
      collectionId: collection,
      difficulty,
      format,
    });
    const start = (page - 1) * this.pageSize;
    const end = start + this.pageSize;
    if (page > 1 && start >= matches.length) throw new ApiError('not_found', `No catalog page=${page}`);
    return {
      count: matches.length,
      next: end < matches.length ? `/catalog?page=${page + 1}` : null,
      previous: page > 1 ? `/catalog?page=${page - 1}` : null,
      results: matches.slice(start, end),
    };
  }

  listCollections(): CatalogCollection[] {
    const collections = new Map<string, CatalogCollection>();
    for (const { collection } of this.listAllEntries()) {
      const entryCount = (collections.get(collection.id)?.entryCount ?? 0) + 1;
      collections.set(collection.id, { ...collection, description: '', entryCount });
    }
    return [...collections.values()];
  }

  getItem(id: string): CatalogItem {
    const item = this.items.get(id);
    if (!item) throw new ApiError('not_found', `No catalog entry with id=${id}`);
    return item;
  }

  /** The content is the URL itself, not an image. */
  getThumbnail(thumbUrl: string): Uint8Array {
    return new TextEncoder().encode(thumbUrl);
  }

  private listAllEntries(): CatalogEntry[] {
    return [...this.items.values()].map(({ entry: { threads, ...entry } }) => entry);
  }
}
