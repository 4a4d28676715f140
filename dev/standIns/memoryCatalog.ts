import {
  ApiError,
  type CatalogCollection,
  type CatalogEntryDetail,
  type CatalogPage,
  type CatalogQuery,
} from '@/api';
import { normalizeSearchText } from '@/domain/text';

/** The catalog of `MemoryServer`. It starts empty. */
export class MemoryCatalog {
  pageSize = 20;
  private readonly items = new Map<string, { entry: CatalogEntryDetail; bytes: Uint8Array }>();

  addEntry(entry: CatalogEntryDetail, bytes: Uint8Array): void {
    this.items.set(entry.id, { entry, bytes });
  }

  listEntries({ collection, format, page = 1, q = '' }: CatalogQuery): CatalogPage {
    const words = normalizeSearchText(q).split(' ');
    const matches = [...this.items.values()]
      .map(({ entry: { threads, ...entry } }) => entry)
      .filter((entry) => !collection || entry.collection.id === collection)
      .filter((entry) => !format || entry.format === format)
      .filter(({ title, tags }) => {
        const text = normalizeSearchText([title, ...tags].join(' '));
        return words.every((word) => text.includes(word));
      });
    const end = page * this.pageSize;
    return {
      count: matches.length,
      next: end < matches.length ? `/catalog?page=${page + 1}` : null,
      previous: page > 1 ? `/catalog?page=${page - 1}` : null,
      results: matches.slice(end - this.pageSize, end),
    };
  }

  listCollections(): CatalogCollection[] {
    const collections = new Map<string, CatalogCollection>();
    for (const { entry } of this.items.values()) {
      const entryCount = (collections.get(entry.collection.id)?.entryCount ?? 0) + 1;
      collections.set(entry.collection.id, { ...entry.collection, description: '', entryCount });
    }
    return [...collections.values()];
  }

  getItem(id: string): { entry: CatalogEntryDetail; bytes: Uint8Array } {
    const item = this.items.get(id);
    if (!item) throw new ApiError('not_found', `No catalog entry with id=${id}`);
    return item;
  }
}
