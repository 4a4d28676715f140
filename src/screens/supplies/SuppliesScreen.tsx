import { useState } from 'react';

import { SearchField, SegmentedControl } from '@/components/common';
import { Screen, ScreenHeader } from '@/components/layout';
import { SUPPLY_COLLECTIONS, type SupplyCollection } from '@/domain/supplies';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectStockTotal, selectSupplyIndex } from '@/store/supplies';

import { ThreadsView } from './needed/ThreadsView';
import { ORGANIZERS } from './organizers/organizerConfig';
import { OrganizerList } from './organizers/OrganizerList';

const SEGMENTS = SUPPLY_COLLECTIONS.map((value) => ({ value, label: ORGANIZERS[value].label }));

export function SuppliesScreen({ route, navigation }: TabScreenProps<'Supplies'>) {
  const [collection, setCollection] = useState<SupplyCollection>('threads');
  const [query, setQuery] = useState('');

  // The route holds the filter, so that another screen can open this one on a project's needs.
  const neededForProjectId = route.params?.neededForProjectId;
  const [previousParams, setPreviousParams] = useState(route.params);
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    setQuery('');
    if (neededForProjectId) setCollection('threads');
  }
  const setFilter = (projectId: string | undefined) =>
    navigation.setParams({ neededForProjectId: projectId });

  function selectCollection(nextCollection: SupplyCollection): void {
    setCollection(nextCollection);
    setQuery('');
    setFilter(undefined);
  }

  const searchProps = { query, onClearQuery: () => setQuery('') };
  return (
    <Screen
      header={
        <SuppliesHeader
          collection={collection}
          query={query}
          onCollectionChange={selectCollection}
          onQueryChange={setQuery}
        />
      }
    >
      {collection === 'threads' ? (
        <ThreadsView neededForProjectId={neededForProjectId} onFilterChange={setFilter} {...searchProps} />
      ) : (
        <OrganizerList key={collection} collection={collection} {...searchProps} />
      )}
    </Screen>
  );
}

interface SuppliesHeaderProps {
  collection: SupplyCollection;
  query: string;
  onCollectionChange: (collection: SupplyCollection) => void;
  onQueryChange: (query: string) => void;
}

function SuppliesHeader({ collection, query, onCollectionChange, onQueryChange }: SuppliesHeaderProps) {
  const navigation = useAppNavigation();
  const itemCount = useAppSelector((state) => selectSupplyIndex(state, collection).length);
  const stockTotal = useAppSelector((state) => selectStockTotal(state, collection));
  const { addLabel, searchPlaceholder, describeTotals, openForm } = ORGANIZERS[collection];
  return (
    <ScreenHeader
      title="Supplies"
      subtitle={itemCount > 0 ? describeTotals(itemCount, stockTotal) : 'Everything in your stash'}
      action={{ icon: 'add', accessibilityLabel: addLabel, onPress: () => openForm(navigation) }}
    >
      <SegmentedControl
        variant="header"
        accessibilityLabel="Kind of supplies"
        options={SEGMENTS}
        value={collection}
        onChange={onCollectionChange}
      />
      <SearchField value={query} onChangeText={onQueryChange} placeholder={searchPlaceholder} />
    </ScreenHeader>
  );
}
