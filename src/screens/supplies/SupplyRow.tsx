import type { ReactNode } from 'react';
import { useWindowDimensions, View, type PressableProps } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { joinDetails } from '@/domain/supplies';
import { createThemedStyles } from '@/hooks/useTheme';

/** In points at a font scale of 1. In a narrower window, `trailing` moves below the labels. */
const MIN_INLINE_WIDTH = 280;
const MIN_FULL_PADDING_WIDTH = 360;

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One slice of a card. The rows of a recycling list have no common parent that could draw the card. */
export function CardSlice({ isFirst, isLast, children }: RowPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

export interface SupplyRowProps extends Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** An emphasized third line. */
  note?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function SupplyRow({ picture, title, subtitle, note, trailing, ...pressProps }: SupplyRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const isNarrow = width < MIN_FULL_PADDING_WIDTH;
  const mainStyle = [styles.main, isNarrow && styles.narrowMain, isStacked && styles.stackedMain];
  const content = (
    <>
      {picture}
      <View style={styles.labels}>
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {note ? (
          <Text variant="caption" tone="accent">
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow, isStacked && styles.stackedRow]}>
      {pressProps.onPress ? (
        <Touchable
          accessibilityLabel={joinDetails([title, subtitle, note])}
          style={mainStyle}
          {...pressProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastSlice: { borderBottomWidth: 1, borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.surfaceMuted },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  narrowRow: { columnGap: spacing.xs, paddingHorizontal: spacing.md },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.md },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 68, paddingVertical: 10 },
  narrowMain: { gap: 10 },
  stackedMain: { minWidth: '100%' },
  labels: { flex: 1 },
}));
