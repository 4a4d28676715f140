import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/components/common';
import { SIZES, SPACING } from '@/constants/theme';
import type { CarouselRow, CatalogEntry } from '@/domain/catalog';

import { EntryCard, EntryCardSkeleton } from './EntryCard';

/** At a font scale of 1. On common phone widths the last visible card is cut, which shows that the row scrolls. */
const CAROUSEL_CARD_WIDTH = 152;

function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function RowHeading({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  return <SectionHeader title={title} onActionPress={onSeeAll} style={styles.heading} />;
}

/** Cards are keyed by column, so that a recycled row reuses their views. */
export function GridRow({ entries, columnCount }: { entries: CatalogEntry[]; columnCount: number }) {
  return (
    <View style={styles.gridRow}>
      {listIndices(columnCount).map((index) =>
        entries[index] ? (
          <EntryCard key={index} entry={entries[index]} style={styles.gridCell} />
        ) : (
          <View key={index} style={styles.gridCell} />
        ),
      )}
    </View>
  );
}

export function GridSkeleton({ rowCount, columnCount }: { rowCount: number; columnCount: number }) {
  return (
    <View accessible accessibilityLabel="Loading patterns" aria-busy style={styles.skeleton}>
      {listIndices(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {listIndices(columnCount).map((columnIndex) => (
            <EntryCardSkeleton key={columnIndex} style={styles.gridCell} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function Carousel({
  row: { key, title, entries },
  onSeeAll,
}: {
  row: CarouselRow;
  onSeeAll: () => void;
}) {
  const { fontScale } = useWindowDimensions();
  const cardStyle = { width: CAROUSEL_CARD_WIDTH * Math.sqrt(Math.max(1, fontScale)) };
  return (
    <View>
      <RowHeading title={title} onSeeAll={onSeeAll} />
      <ScrollView
        // A recycled row must not keep the scroll offset of another carousel.
        key={key}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.carouselContent}
      >
        {entries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} style={cardStyle} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  gridRow: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  skeleton: { paddingTop: SPACING.xs },
  gridCell: { flex: 1 },
  carouselContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.lg,
  },
});
