import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Chip, Icon, Text, ThreadSymbol, Touchable } from '@/components/common';
import { isStitchDone, STITCH_TYPE_BY_SHAPE } from '@/domain/pattern';
import { createStitchFilter, getThreadLabel, listStitchesAtCell, type ChartPoint } from '@/domain/progress';
import { formatQuantity } from '@/domain/text';
import { createThemedStyles } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

import { FloatingCard } from './FloatingCard';
import { ParkingCorners } from './ParkingCorners';
import { useHiddenLayerIds, useThreadHighlight, useViewerField } from '../useViewerState';
import { describeCell, describeStrands, SHAPE_NAMES } from '../viewerText';

interface InspectCardProps {
  session: StitchingSession;
  cell: ChartPoint;
  isReadOnly: boolean;
  onClose: () => void;
  onLayout: ViewProps['onLayout'];
}

/** Lists every visible stitch of a cell. Its actions apply to the thread of the selected stitch. */
export function InspectCard({
  session,
  cell,
  isReadOnly,
  onClose,
  onLayout,
}: InspectCardProps): ReactElement {
  const styles = useStyles();
  const { projectId, chart, progress } = session;
  const filter = createStitchFilter(useHiddenLayerIds(projectId), null);
  // The mask is outside the store. These counts change whenever it does, which renders this card again.
  useViewerField(projectId, 'threadDoneCounts');
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);

  const stitchIndices = listStitchesAtCell(progress, filter, cell);
  const selectedIndex =
    stitchIndices.find((stitchIndex) => stitchIndex === pressedIndex) ?? stitchIndices.at(0);
  const threadIndex = selectedIndex === undefined ? null : chart.stitches.threadIndices[selectedIndex];
  const { isHighlighted, toggleHighlight } = useThreadHighlight(projectId, threadIndex);
  const canPark = selectedIndex !== undefined && !isReadOnly && !isStitchDone(progress.mask, selectedIndex);

  return (
    <FloatingCard title={describeCell(cell)} closeLabel="Close details" onClose={onClose} onLayout={onLayout}>
      {stitchIndices.map((stitchIndex) => (
        <StitchRow
          key={stitchIndex}
          session={session}
          stitchIndex={stitchIndex}
          isDone={isStitchDone(progress.mask, stitchIndex)}
          isSelected={stitchIndices.length > 1 && stitchIndex === selectedIndex}
          isReadOnly={isReadOnly}
          onPress={() => setPressedIndex(stitchIndex)}
        />
      ))}
      {threadIndex === null ? (
        <Text tone="muted">There is no stitch in this square.</Text>
      ) : (
        <View style={styles.actions}>
          <Chip label="Highlight" isSelected={isHighlighted} onPress={toggleHighlight} />
          {canPark && <ParkingCorners session={session} cell={cell} threadIndex={threadIndex} />}
        </View>
      )}
    </FloatingCard>
  );
}

interface StitchRowProps {
  session: StitchingSession;
  stitchIndex: number;
  isDone: boolean;
  isSelected: boolean;
  isReadOnly: boolean;
  onPress: () => void;
}

function StitchRow({
  session,
  stitchIndex,
  isDone,
  isSelected,
  isReadOnly,
  onPress,
}: StitchRowProps): ReactElement {
  const styles = useStyles();
  const { stitches, threads } = session.chart;
  const thread = threads[stitches.threadIndices[stitchIndex]];
  const shape = stitches.shapes[stitchIndex];
  const type = STITCH_TYPE_BY_SHAPE[shape];
  const strands =
    type === 'back' ? formatQuantity(thread.backstitchStrands, 'strand') : describeStrands(thread);
  const detail = type === 'bead' ? SHAPE_NAMES[shape] : `${SHAPE_NAMES[shape]} · ${strands}`;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        accessibilityLabel={`${getThreadLabel(thread)}, ${thread.name}, ${detail}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.description}
      >
        <ThreadSymbol color={thread.rgb} symbol={thread.symbol} size={38} />
        <View style={styles.labels}>
          <Text variant="name">
            {getThreadLabel(thread)}{' '}
            <Text variant="caption" tone="muted">
              {thread.name}
            </Text>
          </Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <Touchable
        accessibilityRole="checkbox"
        accessibilityLabel={`${SHAPE_NAMES[shape]} done`}
        aria-checked={isDone}
        disabled={isReadOnly}
        onPress={() => session.toggleStitches([stitchIndex])}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={isDone ? 'success' : 'muted'}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -6,
    marginRight: -spacing.md,
    paddingLeft: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  selectedRow: { backgroundColor: colors.surfaceMuted },
  description: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
