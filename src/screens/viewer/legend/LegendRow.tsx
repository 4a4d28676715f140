import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, ProgressBar, Text, ThreadSymbol, Touchable } from '@/components/common';
import { getThreadLabel, type LegendEntry } from '@/domain/progress';
import { createThemedStyles } from '@/hooks/useTheme';

import { useThreadDoneCount, useThreadHighlight } from '../useViewerState';
import { describeStrands, describeThreadProgress } from '../viewerText';

interface LegendRowProps {
  projectId: string;
  entry: LegendEntry;
  onHighlightChange?: () => void;
  onBadgePress: (entry: LegendEntry) => void;
}

export function LegendRow({
  projectId,
  entry,
  onHighlightChange,
  onBadgePress,
}: LegendRowProps): ReactElement {
  const styles = useStyles();
  const { thread, threadIndex, isOwned } = entry;
  const doneCount = useThreadDoneCount(projectId, threadIndex);
  const { isHighlighted, toggleHighlight } = useThreadHighlight(projectId, threadIndex);
  const label = getThreadLabel(thread);
  const progress = describeThreadProgress(thread, doneCount);
  const blend = thread.blendParts.length > 0 ? describeStrands(thread) : null;
  const ownership = isOwned ? 'Owned' : 'Need';

  return (
    <View>
      <Touchable
        accessibilityLabel={[label, thread.name, blend, progress].filter(Boolean).join(', ')}
        accessibilityHint="Highlights this thread on the chart"
        aria-selected={isHighlighted}
        onPress={() => {
          toggleHighlight();
          onHighlightChange?.();
        }}
        style={[styles.row, isHighlighted && styles.highlightedRow]}
      >
        <ThreadSymbol color={thread.rgb} symbol={thread.symbol} />
        <View style={styles.labels}>
          <Text variant="name" numberOfLines={4} style={styles.title}>
            {label}{' '}
            <Text variant="caption" tone="muted">
              {blend ? '' : thread.name}
            </Text>
          </Text>
          {blend && (
            <Text variant="caption" tone="muted">
              {blend}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {progress}
          </Text>
          <ProgressBar
            fraction={doneCount / thread.stitchCount}
            color={thread.rgb}
            accessibilityLabel={`${label} stitched`}
            height={5}
            style={styles.bar}
          />
        </View>
      </Touchable>
      <Touchable
        accessibilityLabel={`${ownership}: ${label}`}
        accessibilityHint="Opens it in your supplies"
        onPress={() => onBadgePress(entry)}
        style={styles.badge}
      >
        <Badge label={ownership} tone={isOwned ? 'success' : 'warning'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  highlightedRow: { backgroundColor: colors.highlightTint },
  labels: { flex: 1, gap: spacing.xxs },
  title: { marginRight: 68 },
  bar: { marginTop: spacing.xs },
  badge: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', justifyContent: 'center' },
}));
