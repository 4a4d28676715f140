import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, ThreadSymbol, Touchable } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { getShortThreadLabel, getThreadLabel, listThreadsByMostLeft } from '@/domain/progress';
import { formatCount } from '@/domain/text';
import { createThemedStyles } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

import { useThreadDoneCount, useThreadHighlight, useViewerField } from '../useViewerState';

interface ThreadStripProps {
  session: StitchingSession;
  style?: StyleProp<ViewStyle>;
}

/** The threads in order of stitches left when the chart opened, so that no chip moves while the user stitches. */
export function ThreadStrip({ session, style }: ThreadStripProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<number>>(null);
  const highlightedThreadIndex = useViewerField(session.projectId, 'highlightedThreadIndex');
  const threadIndices = useMemo(
    () => listThreadsByMostLeft(session.chart.threads, session.progress.threadDoneCounts),
    [session],
  );

  const revealHighlightedThread = useCallback(() => {
    if (highlightedThreadIndex === null) return;
    const index = threadIndices.indexOf(highlightedThreadIndex);
    void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  }, [highlightedThreadIndex, threadIndices]);
  useEffect(revealHighlightedThread, [revealHighlightedThread]);

  return (
    <View style={[styles.strip, style]}>
      <FlashList
        ref={listRef}
        horizontal
        data={threadIndices}
        keyExtractor={String}
        renderItem={({ item }) => <ThreadChip session={session} threadIndex={item} />}
        onLoad={revealHighlightedThread}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function ThreadChip({
  session,
  threadIndex,
}: {
  session: StitchingSession;
  threadIndex: number;
}): ReactElement {
  const styles = useStyles();
  const { projectId, chart } = session;
  const { isHighlighted, toggleHighlight } = useThreadHighlight(projectId, threadIndex);
  const thread = chart.threads[threadIndex];
  const leftCount = thread.stitchCount - useThreadDoneCount(projectId, threadIndex);
  const status = leftCount === 0 ? 'Done' : `${formatCount(leftCount)} left`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <Touchable
      accessibilityLabel={`Highlight ${getThreadLabel(thread)}, ${status}`}
      aria-selected={isHighlighted}
      onPress={toggleHighlight}
      style={[styles.chip, isHighlighted && styles.highlightedChip]}
    >
      <ThreadSymbol color={thread.rgb} symbol={thread.symbol} size={32} />
      <View style={styles.labels}>
        <Text variant="name" style={styles.code} {...textProps}>
          {getShortThreadLabel(thread)}
        </Text>
        <Text
          variant="caption"
          tone={leftCount === 0 ? 'success' : 'muted'}
          style={styles.status}
          {...textProps}
        >
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  strip: { height: 48 },
  content: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  chip: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.sm,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  highlightedChip: { borderColor: colors.primary, backgroundColor: colors.highlightTint },
  labels: { minWidth: 44, maxWidth: 120 },
  code: { fontSize: 13, lineHeight: 17 },
  status: { fontSize: 11, lineHeight: 15, fontVariant: ['tabular-nums'] },
}));
