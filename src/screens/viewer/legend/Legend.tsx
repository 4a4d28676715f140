import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Sheet, SheetList, Text } from '@/components/common';
import { isBeadThread, type LegendEntry } from '@/domain/progress';
import { formatCount, formatQuantity } from '@/domain/text';
import { useOwnership } from '@/hooks/useOwnership';
import { createThemedStyles } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

import { LegendList } from './LegendList';

const TITLE = 'Threads';

interface LegendModel {
  entries: readonly LegendEntry[];
  summary: string;
  openSupplyItem: (entry: LegendEntry) => void;
}

function useLegend({ chart }: StitchingSession): LegendModel {
  const ownership = useOwnership();
  return useMemo(() => {
    const items = chart.threads.map((thread) => ({ ...thread, isBead: isBeadThread(thread) }));
    const entries = chart.threads.map((thread, threadIndex) => ({
      thread,
      threadIndex,
      isOwned: ownership.isOwned(items[threadIndex]),
    }));
    const neededCount = entries.filter((entry) => !entry.isOwned).length;
    const supplies = neededCount === 0 ? 'all owned' : `${formatCount(neededCount)} not owned`;
    return {
      entries,
      summary: `${formatQuantity(entries.length, 'colour')} · ${supplies}`,
      openSupplyItem: ({ threadIndex }) => ownership.openItem(items[threadIndex]),
    };
  }, [chart, ownership]);
}

interface LegendSheetProps {
  session: StitchingSession;
  isOpen: boolean;
  onClose: () => void;
}

export function LegendSheet({ session, isOpen, onClose }: LegendSheetProps): ReactElement {
  const { entries, summary, openSupplyItem } = useLegend(session);
  // The sheet closes while a supply form covers the viewer, and opens again afterwards.
  const isFocused = useIsFocused();
  return (
    <Sheet isOpen={isOpen && isFocused} onClose={onClose} title={TITLE} trailingText={summary} size="tall">
      <LegendList
        ListComponent={SheetList}
        projectId={session.projectId}
        entries={entries}
        onHighlightChange={onClose}
        onBadgePress={openSupplyItem}
      />
    </Sheet>
  );
}

/** The legend beside the chart, for a wide window. */
export function LegendPanel({
  session,
  style,
}: {
  session: StitchingSession;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { entries, summary, openSupplyItem } = useLegend(session);
  return (
    <View style={[styles.panel, style]}>
      <View style={styles.header}>
        <Text variant="heading" accessibilityRole="header">
          {TITLE}
        </Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
      <LegendList
        ListComponent={FlashList}
        projectId={session.projectId}
        entries={entries}
        onBadgePress={openSupplyItem}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: {
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
