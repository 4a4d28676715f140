import { useCallback, useMemo, useState } from 'react';

import { SearchField } from '@/components/common';
import { Screen, ScreenHeader, useColumnCount } from '@/components/layout';
import {
  buildCarouselRows,
  buildGridRows,
  buildHomeRows,
  hasFacets,
  type CarouselRow,
  type CatalogFacets,
} from '@/domain/catalog';
import { formatQuantity } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { NoEntries, NoMatches } from './CatalogStates';
import { EntryListView } from './EntryListView';
import { FilterControls } from './FilterControls';
import { useEntryList } from './queries/useEntryList';
import { useCachedSnapshot, useSnapshotRefresh } from './queries/useSnapshot';
import { useSearchText } from './useSearchText';

export function CatalogScreen() {
  const navigation = useAppNavigation();
  const columnCount = useColumnCount();
  const [typedText, setTypedText] = useState('');
  const [facets, setFacets] = useState<CatalogFacets>({});
  const searchText = useSearchText(typedText);
  const filter = useMemo(() => ({ ...facets, searchText }), [facets, searchText]);
  const isHome = searchText === '' && !hasFacets(facets);

  const list = useEntryList(filter);
  const { data: snapshot } = useCachedSnapshot();
  useSnapshotRefresh();

  const carouselRows = useMemo(() => (snapshot ? buildCarouselRows(snapshot) : []), [snapshot]);
  const rows = useMemo(
    () =>
      isHome
        ? buildHomeRows(list.entries, carouselRows, columnCount)
        : buildGridRows(list.entries, columnCount),
    [carouselRows, columnCount, isHome, list.entries],
  );

  function getHeading(): string {
    if (isHome) return 'Featured';
    return list.status === 'loading' ? 'Searching…' : formatQuantity(list.totalCount, 'pattern');
  }

  function clearFilter(): void {
    setTypedText('');
    setFacets({});
  }

  const showAll = useCallback(
    ({ title, facets: rowFacets }: CarouselRow) => {
      const { collectionId } = rowFacets;
      if (collectionId) navigation.navigate('CatalogCollection', { collectionId, title });
      else setFacets(rowFacets);
    },
    [navigation],
  );

  return (
    <Screen
      isWide
      header={
        <ScreenHeader title="Free patterns" subtitle="Original charts, ready to stitch">
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder="Search birds, folk, flowers…"
            accessibilityLabel="Search free patterns"
          />
        </ScreenHeader>
      }
    >
      <EntryListView
        list={list}
        rows={rows}
        filter={filter}
        onSeeAll={showAll}
        header={
          <FilterControls
            heading={getHeading()}
            collections={snapshot?.collections ?? []}
            facets={facets}
            onChange={setFacets}
          />
        }
        emptyState={
          isHome ? (
            <NoEntries />
          ) : (
            <NoMatches filter={filter} isCacheOnly={list.failure !== null} onShowAll={clearFilter} />
          )
        }
      />
    </Screen>
  );
}
