import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '@/components/common';
import { FREE_ORGANIZER_ITEM_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { searchEntries, type SupplyCollection } from '@/domain/supplies';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/store/hooks';
import { selectReadOnlySupplyIds, selectSupplyIndex } from '@/store/supplies';

import { ORGANIZERS } from './organizerConfig';
import { ORGANIZER_ROWS } from './OrganizerRows';
import { NoResults, SupplyEmptyState, SupplyList } from '../SupplyList';
import { getRowPosition } from '../SupplyRow';

interface OrganizerListProps {
  collection: SupplyCollection;
  query: string;
  onClearQuery: () => void;
  filters?: ReactNode;
}

export function OrganizerList({ collection, query, onClearQuery, filters }: OrganizerListProps) {
  const { requestPremium } = usePremiumGate();
  const entries = useAppSelector((state) => selectSupplyIndex(state, collection));
  const hasReadOnlyItems = useAppSelector((state) => selectReadOnlySupplyIds(state, collection).size > 0);
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);
  const Row = ORGANIZER_ROWS[collection];

  return (
    <SupplyList
      query={query}
      data={matches}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => <Row id={item.id} {...getRowPosition(index, matches.length)} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {filters}
          {hasReadOnlyItems && (
            <Banner
              message={`The free plan keeps your ${FREE_ORGANIZER_ITEM_COUNT} oldest ${collection} editable. The rest are read-only.`}
              action={{ label: 'See Premium', onPress: () => void requestPremium(collection) }}
              style={styles.banner}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        entries.length === 0 ? (
          <EmptyOrganizer collection={collection} />
        ) : (
          <NoResults title={`No ${collection} found`} query={query} onClear={onClearQuery} />
        )
      }
    />
  );
}

function EmptyOrganizer({ collection }: { collection: SupplyCollection }) {
  const navigation = useAppNavigation();
  const { motif, emptyMessage, addLabel, openForm } = ORGANIZERS[collection];
  return (
    <SupplyEmptyState motif={motif} title={`No ${collection} yet`} message={emptyMessage}>
      <Button label={addLabel} icon="add" onPress={() => openForm(navigation)} />
      {collection === 'threads' && (
        <Button
          label="Add many at once"
          icon="apps-outline"
          variant="secondary"
          onPress={() => navigation.navigate('AddThreads')}
        />
      )}
    </SupplyEmptyState>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  banner: { marginBottom: SPACING.sm },
});
