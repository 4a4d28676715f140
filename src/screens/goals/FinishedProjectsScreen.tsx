import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common';
import { Screen, StackHeader, useBottomInset, useColumnCount } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { formatQuantity } from '@/domain/text';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectFinishedProjects } from '@/store/goals';

import { FinishedCard } from './FinishedCard';

const CARD_MARGIN = SPACING.md / 2;

export function FinishedProjectsScreen() {
  const projects = useFocusedSelector(selectFinishedProjects);
  const columnCount = useColumnCount();
  const paddingBottom = useBottomInset();
  return (
    <Screen
      isWide
      header={<StackHeader title="Finished" subtitle={formatQuantity(projects.length, 'project')} />}
    >
      <FlashList
        data={projects}
        numColumns={columnCount}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <FinishedCard project={item} style={styles.card} />}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg - CARD_MARGIN, paddingBottom }}
        ListEmptyComponent={
          <EmptyState motif="star" title="Nothing finished yet" message="Reach 100% to hang a piece here." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { margin: CARD_MARGIN } });
