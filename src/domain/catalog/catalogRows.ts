import type { CatalogCollection, CatalogEntry, CatalogSnapshot } from './schemas';

const FEATURED_ROW_COUNT = 2;
const MAX_CAROUSEL_ENTRY_COUNT = 8;

/** A horizontally scrolling selection. */
export interface CarouselRow {
  kind: 'carousel';
  key: string;
  title: string;
  entries: CatalogEntry[];
  /** The collection that `entries` come from, if they share one. */
  collection?: CatalogCollection;
}

/** One full-width item of the catalog list. */
export type CatalogRow =
  | CarouselRow
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'grid'; key: string; entries: CatalogEntry[] };

export function buildGridRows(entries: readonly CatalogEntry[], columnCount: number): CatalogRow[] {
  const rows: CatalogRow[] = [];
  for (let index = 0; index < entries.length; index += columnCount) {
    rows.push({
      kind: 'grid',
      key: `grid/${entries[index].id}`,
      entries: entries.slice(index, index + columnCount),
    });
  }
  return rows;
}

/** Returns a carousel of the smallest beginner patterns and one per collection, omitting the empty ones. */
export function buildCarouselRows({ collections, entries }: CatalogSnapshot): CarouselRow[] {
  const beginnerEntries = entries
    .filter((entry) => entry.difficulty === 'beginner')
    .sort((first, second) => first.stitchCount - second.stitchCount);
  const rows: CarouselRow[] = [
    { kind: 'carousel', key: 'beginner', title: 'Easy first projects', entries: beginnerEntries },
    ...collections.map((collection) => ({
      kind: 'carousel' as const,
      key: `collection/${collection.id}`,
      title: collection.title,
      entries: entries.filter((entry) => entry.collection.id === collection.id),
      collection,
    })),
  ];
  return rows
    .filter((row) => row.entries.length > 0)
    .map((row) => ({ ...row, entries: row.entries.slice(0, MAX_CAROUSEL_ENTRY_COUNT) }));
}

/** Lays out the unfiltered catalog: its first entries, the carousels, then the remaining entries. */
export function buildHomeRows(
  entries: readonly CatalogEntry[],
  carouselRows: readonly CarouselRow[],
  columnCount: number,
): CatalogRow[] {
  const gridRows = buildGridRows(entries, columnCount);
  if (gridRows.length <= FEATURED_ROW_COUNT) return gridRows;
  return [
    { kind: 'heading', key: 'featured', title: 'Featured' },
    ...gridRows.slice(0, FEATURED_ROW_COUNT),
    ...carouselRows,
    { kind: 'heading', key: 'remaining', title: 'More to stitch' },
    ...gridRows.slice(FEATURED_ROW_COUNT),
  ];
}
