import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, SegmentedControl, Text, Touchable } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { getShortThreadLabel } from '@/domain/progress';
import { createThemedStyles } from '@/hooks/useTheme';
import type { DragShape, StitchingSession } from '@/store/viewer';

import { useUpdateViewer, useViewerField } from '../useViewerState';

const DRAG_SHAPE_OPTIONS: readonly { value: DragShape; label: string }[] = [
  { value: 'brush', label: 'Brush' },
  { value: 'rectangle', label: 'Box' },
  { value: 'block', label: '10 × 10' },
];

interface FloatingControlsProps {
  session: StitchingSession;
  isReadOnly: boolean;
  onNextPress: () => void;
}

export function FloatingControls({ session, isReadOnly, onNextPress }: FloatingControlsProps): ReactElement {
  const styles = useStyles();
  const { projectId, chart } = session;
  const updateViewer = useUpdateViewer(projectId);
  const tool = useViewerField(projectId, 'tool');
  const dragShape = useViewerField(projectId, 'dragShape');
  const canRedo = useViewerField(projectId, 'canRedo');
  const threadIndex = useViewerField(projectId, 'highlightedThreadIndex');
  const nextLabel = threadIndex === null ? 'Next' : `Next ${getShortThreadLabel(chart.threads[threadIndex])}`;

  return (
    <View pointerEvents="box-none" style={styles.row}>
      {tool === 'drag' && !isReadOnly && (
        <SegmentedControl
          options={DRAG_SHAPE_OPTIONS}
          value={dragShape}
          onChange={(value) => updateViewer({ dragShape: value })}
          accessibilityLabel="What to mark"
          style={styles.shapes}
        />
      )}
      <View pointerEvents="box-none" style={styles.buttons}>
        {canRedo && !isReadOnly && (
          <IconButton
            icon="arrow-redo-outline"
            accessibilityLabel="Redo"
            variant="surface"
            onPress={() => session.redo()}
            style={styles.raised}
          />
        )}
        <Touchable accessibilityLabel={nextLabel} onPress={onNextPress} style={[styles.next, styles.raised]}>
          <Icon name="locate-outline" size={20} tone="accent" />
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.nextLabel}
          >
            {nextLabel}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: spacing.sm },
  shapes: { width: 216, boxShadow: shadows.floating },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  raised: { borderWidth: 1, borderColor: colors.border, boxShadow: shadows.floating },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  nextLabel: { maxWidth: 140 },
}));
