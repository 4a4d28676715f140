import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, ChipRow, Divider, EmptyState, SearchField, Text } from '@/components/common';
import { SPACING } from '@/constants/theme';
import {
  listThreadsByMostLeft,
  searchLegend,
  sortByNumber,
  type LegendEntry,
  type LegendView,
} from '@/domain/progress';

import { LegendRow } from './LegendRow';
import { useViewerField } from '../useViewerState';

const VIEWS: readonly { view: LegendView; label: string }[] = [
  { view: 'most-left', label: 'Most left' },
  { view: 'by-number', label: 'By number' },
  { view: 'not-owned', label: 'Not owned' },
];

interface LegendListProps {
  ListComponent: ComponentType<FlashListProps<LegendEntry>>;
  projectId: string;
  /** Indexed like `Chart.threads`. */
  entries: readonly LegendEntry[];
  onHighlightChange?: () => void;
  onBadgePress: (entry: LegendEntry) => void;
}

export function LegendList({
  ListComponent,
  projectId,
  entries,
  onHighlightChange,
  onBadgePress,
}: LegendListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<LegendView>('most-left');
  const [query, setQuery] = useState('');
  const doneCounts = useViewerField(projectId, 'threadDoneCounts');
  // The order follows the counts of the moment when it was chosen, so that no row moves while the user stitches.
  const [sortedDoneCounts, setSortedDoneCounts] = useState(doneCounts);

  const visibleEntries = useMemo(() => {
    const threads = entries.map((entry) => entry.thread);
    const sortedEntries =
      view === 'most-left'
        ? listThreadsByMostLeft(threads, sortedDoneCounts).map((threadIndex) => entries[threadIndex])
        : sortByNumber(entries.filter((entry) => view === 'by-number' || !entry.isOwned));
    return searchLegend(sortedEntries, query);
  }, [entries, query, sortedDoneCounts, view]);

  const list = useMemo(() => {
    const emptyState = query.trim() ? (
      <EmptyState
        isCompact
        icon="search"
        title="No thread matches"
        message="Try a number, a brand or a colour name."
      />
    ) : (
      <EmptyState
        isCompact
        icon="checkmark-done"
        title="You own everything"
        message="Every thread of this chart is in your supplies."
      />
    );
    const footer = (
      <Text variant="caption" tone="muted" style={styles.footer}>
        Tap a thread to highlight it. Skein counts are approximate and allow for no waste.
      </Text>
    );
    return (
      <ListComponent
        key={view}
        data={visibleEntries}
        keyExtractor={(entry) => String(entry.threadIndex)}
        renderItem={({ item }) => (
          <LegendRow
            projectId={projectId}
            entry={item}
            onHighlightChange={onHighlightChange}
            onBadgePress={onBadgePress}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        ListFooterComponent={visibleEntries.length > 0 ? footer : null}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
      />
    );
  }, [ListComponent, insets.bottom, onBadgePress, onHighlightChange, projectId, query, view, visibleEntries]);

  return (
    <>
      <View style={styles.filters}>
        <SearchField variant="surface" placeholder="Search threads" value={query} onChangeText={setQuery} />
        <ChipRow>
          {VIEWS.map((option) => (
            <Chip
              key={option.view}
              label={option.label}
              isSelected={option.view === view}
              onPress={() => {
                setView(option.view);
                setSortedDoneCounts(doneCounts);
              }}
            />
          ))}
        </ChipRow>
      </View>
      {list}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.md },
});
