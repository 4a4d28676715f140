import { filterEntries, type CatalogFacets } from './filter';
import type { CatalogEntry, CatalogSnapshot } from './schemas';

const FEATURED_ROW_COUNT = 2;
const MAX_CAROUSEL_ENTRY_COUNT = 8;

/** A horizontally scrolling selection. */
export interface CarouselRow {
  kind: 'carousel';
  key: string;
  title: string;
  entries: CatalogEntry[];
  /** Selects every entry of the kind that `entries` is a sample of. */
  facets: CatalogFacets;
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

function buildCarouselRow(
  key: string,
  title: string,
  facets: CatalogFacets,
  candidates: readonly CatalogEntry[],
): CarouselRow {
  const entries = filterEntries(candidates, { ...facets, searchText: '' }).slice(0, MAX_CAROUSEL_ENTRY_COUNT);
  return { kind: 'carousel', key, title, entries, facets };
}

/** Returns a carousel of the smallest beginner patterns and one per collection, omitting the empty ones. */
export function buildCarouselRows({ collections, entries }: CatalogSnapshot): CarouselRow[] {
  const smallestFirst = [...entries].sort((first, second) => first.stitchCount - second.stitchCount);
  return [
    buildCarouselRow('beginner', 'Easy first projects', { difficulty: 'beginner' }, smallestFirst),
    ...collections.map(({ id, title }) =>
      buildCarouselRow(`collection/${id}`, title, { collectionId: id }, entries),
    ),
  ].filter((row) => row.entries.length > 0);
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
    ...gridRows.slice(0, FEATURED_ROW_COUNT),
    ...carouselRows,
    { kind: 'heading', key: 'remaining', title: 'More to stitch' },
    ...gridRows.slice(FEATURED_ROW_COUNT),
  ];
}
