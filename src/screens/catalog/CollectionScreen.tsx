import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, StackHeader, useColumnCount } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { buildGridRows } from '@/domain/catalog';
import { formatQuantity } from '@/domain/text';
import type { RootScreenProps } from '@/navigation/routes';

import { NoEntries } from './CatalogStates';
import { EntryListView } from './EntryListView';
import { ExpandableText } from './ExpandableText';
import { useEntryList } from './queries/useEntryList';
import { useCachedSnapshot } from './queries/useSnapshot';

export function CollectionScreen({ route }: RootScreenProps<'CatalogCollection'>) {
  const { collectionId, title } = route.params;
  const columnCount = useColumnCount();
  const filter = useMemo(() => ({ searchText: '', collectionId }), [collectionId]);
  const list = useEntryList(filter);
  const rows = useMemo(() => buildGridRows(list.entries, columnCount), [columnCount, list.entries]);
  const collection = useCachedSnapshot().data?.collections.find(({ id }) => id === collectionId);
  const subtitle = list.status === 'ready' ? formatQuantity(list.totalCount, 'pattern') : undefined;
  return (
    <Screen isWide header={<StackHeader title={title} subtitle={subtitle} />}>
      <EntryListView
        list={list}
        rows={rows}
        filter={filter}
        header={
          <View style={styles.description}>
            <ExpandableText text={collection?.description ?? ''} />
          </View>
        }
        emptyState={<NoEntries />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { paddingBottom: SPACING.md } });
