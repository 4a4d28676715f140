import { useWindowDimensions, View } from 'react-native';

import { Badge, Skeleton, Text } from '@/components/common';
import { RADII } from '@/constants/theme';
import { DIFFICULTY_NAMES, type CatalogEntry } from '@/domain/catalog';
import { formatQuantity } from '@/domain/text';
import { createThemedStyles } from '@/hooks/useTheme';

import { EntryThumbnail } from '../EntryThumbnail';
import { ExpandableText } from '../ExpandableText';

const MIN_TWO_COLUMN_WIDTH = 640;
const MAX_PREVIEW_SIZE = 400;
/** The share of the window's height that the preview may cover. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.52;

const DIFFICULTY_TONES = { beginner: 'success', intermediate: 'primary', advanced: 'accent' } as const;

function usePreviewLayout(): { isTwoColumn: boolean; maxWidth: number } {
  const { width, height } = useWindowDimensions();
  return {
    isTwoColumn: width >= MIN_TWO_COLUMN_WIDTH,
    maxWidth: Math.min(MAX_PREVIEW_SIZE, height * MAX_PREVIEW_HEIGHT_RATIO),
  };
}

export function EntryOverview({ entry }: { entry: CatalogEntry }) {
  const styles = useStyles();
  const { isTwoColumn, maxWidth } = usePreviewLayout();
  return (
    <View style={[styles.container, isTwoColumn && styles.twoColumnContainer]}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`${entry.title}, stitched`}
        style={[styles.preview, { maxWidth }, isTwoColumn && styles.sidePreview]}
      >
        <EntryThumbnail thumbUrl={entry.thumbUrl} />
      </View>
      <View style={[styles.labels, isTwoColumn && styles.sideLabels]}>
        <View>
          <Text variant="heading" accessibilityRole="header">
            {entry.title}
          </Text>
          <Text variant="caption" tone="muted">
            By {entry.author} · Free to stitch
          </Text>
        </View>
        <View style={styles.badges}>
          <Badge label={DIFFICULTY_NAMES[entry.difficulty]} tone={DIFFICULTY_TONES[entry.difficulty]} />
          <Badge label={formatQuantity(entry.stitchCount, 'stitch', 'stitches')} />
          <Badge label={formatQuantity(entry.colors, 'colour')} />
          <Badge label={entry.format.toUpperCase()} />
        </View>
        <ExpandableText text={entry.description} />
      </View>
    </View>
  );
}

export function EntryOverviewSkeleton() {
  const styles = useStyles();
  const { maxWidth } = usePreviewLayout();
  return (
    <View accessible accessibilityLabel="Loading pattern" aria-busy style={styles.container}>
      <View style={[styles.preview, { maxWidth }]}>
        <Skeleton height="100%" radius={RADII.lg} />
      </View>
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  container: { gap: spacing.lg },
  twoColumnContainer: { flexDirection: 'row', gap: spacing.xl },
  preview: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.fabric,
    boxShadow: shadows.card,
  },
  sidePreview: { alignSelf: 'flex-start', width: '55%' },
  labels: { gap: spacing.md },
  sideLabels: { flex: 1, justifyContent: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
