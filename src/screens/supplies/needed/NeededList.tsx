import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Skeleton, Text } from '@/components/common';
import { SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import {
  describeBuyCount,
  describeIdentity,
  describeShortage,
  searchEntries,
  SHORTAGE_TITLES,
  type Shortage,
} from '@/domain/supplies';
import { useOwnership } from '@/hooks/useOwnership';

import { ShoppingSummary } from './ShoppingSummary';
import type { ProjectNeeds } from './useProjectNeeds';
import { useRecordPurchases } from './useRecordPurchases';
import { Bobbin } from '../Bobbin';
import { NoResults, SupplyEmptyState, SupplyList } from '../SupplyList';
import { CardSlice, SupplyRow, type RowPosition } from '../SupplyRow';
import { BeadSwatch } from '../Swatches';

const SKELETON_WIDTHS = ['55%', '40%', '60%', '45%'] as const;
/** A bought row leaves the list, so the second half of a double tap would land on the next row. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface NeededListProps {
  project: Project;
  needs: ProjectNeeds;
  filters: ReactNode;
  query: string;
  onClearQuery: () => void;
}

export function NeededList({ project, needs, filters, query, onClearQuery }: NeededListProps) {
  const { shortages, stitchesPerInch } = needs;
  const matches = useMemo(() => {
    const requirements = shortages?.map(({ requirement }) => requirement) ?? [];
    const matchingRequirements = new Set(searchEntries(requirements, query));
    return shortages?.filter(({ requirement }) => matchingRequirements.has(requirement)) ?? [];
  }, [query, shortages]);
  const hasShortages = shortages !== undefined && shortages.length > 0;

  const recordPurchases = useRecordPurchases();
  const lastPurchaseTimeRef = useRef(0);
  function handlePurchase(shortage: Shortage, message: string): void {
    if (Date.now() - lastPurchaseTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPurchaseTimeRef.current = Date.now();
    void recordPurchases([shortage], message);
  }

  return (
    <SupplyList
      query={query}
      data={matches}
      keyExtractor={({ requirement }) => requirement.id}
      renderItem={({ item, index }) => (
        <ShortageRow
          shortage={item}
          onPurchase={handlePurchase}
          isFirst={matches[index - 1]?.kind !== item.kind}
          isLast={matches[index + 1]?.kind !== item.kind}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {filters}
          {hasShortages && query.trim() === '' && (
            <ShoppingSummary
              projectName={project.name}
              shortages={shortages}
              stitchesPerInch={stitchesPerInch}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        hasShortages ? (
          <NoResults title="Not on this list" query={query} onClear={onClearQuery} />
        ) : (
          <NeedsStatus project={project} needs={needs} />
        )
      }
    />
  );
}

interface ShortageRowProps extends RowPosition {
  shortage: Shortage;
  onPurchase: (shortage: Shortage, message: string) => void;
}

function ShortageRow({ shortage, onPurchase, ...position }: ShortageRowProps) {
  const { openItem } = useOwnership();
  const { item, isBead } = shortage.requirement;
  const title = describeIdentity(item);
  const purchaseText = `${isBead ? '1 pack' : describeBuyCount(shortage)} of ${title}`;
  return (
    <View>
      {position.isFirst && (
        <Text variant="overline" tone="muted" accessibilityRole="header" style={styles.sectionTitle}>
          {SHORTAGE_TITLES[shortage.kind]}
        </Text>
      )}
      <CardSlice {...position}>
        <SupplyRow
          picture={
            isBead ? <BeadSwatch colorName={item.name} rgb={item.rgb} size={32} /> : <Bobbin rgb={item.rgb} />
          }
          title={title}
          subtitle={item.name}
          note={describeShortage(shortage)}
          onPress={() => openItem({ ...item, rgb: item.rgb ?? undefined, isBead, blendParts: [] })}
          trailing={
            <Button
              isSmall
              variant="secondary"
              label="Bought"
              accessibilityLabel={`Bought ${purchaseText}`}
              onPress={() => onPurchase(shortage, `${purchaseText} added`)}
            />
          }
        />
      </CardSlice>
    </View>
  );
}

function NeedsStatus({ project, needs }: Pick<NeededListProps, 'project' | 'needs'>) {
  if (needs.shortages) {
    const isFinished = project.doneCount === project.totalCount;
    const message = isFinished
      ? `Every stitch of ${project.name} is done.`
      : `You have everything for the rest of ${project.name}.`;
    return <SupplyEmptyState motif="heart" title="Nothing to buy" message={message} />;
  }
  if (needs.hasFailed) {
    return (
      <SupplyEmptyState
        icon="alert-circle-outline"
        title="This chart could not be read"
        message="Your supplies are safe. If it happens again, open the project to see what can be done."
      >
        <Button label="Try again" variant="secondary" onPress={needs.retry} />
      </SupplyEmptyState>
    );
  }
  return (
    <Card accessibilityLabel="Working out what you need" style={styles.skeletonCard}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={32} height={40} radius={6} />
          <Skeleton width={width} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  sectionTitle: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  skeletonCard: { gap: SPACING.xl, marginTop: SPACING.xs },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
