import { memo, useCallback } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge, Card, PictureCard, Skeleton } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';
import { summarizeEntry, type CatalogEntry } from '@/domain/catalog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectProjectIdsByCatalogId } from '@/store/catalog';
import type { RootState } from '@/store/types';

import { EntryThumbnail } from './EntryThumbnail';

interface EntryCardProps {
  entry: CatalogEntry;
  style?: StyleProp<ViewStyle>;
}

export const EntryCard = memo(function EntryCard({ entry, style }: EntryCardProps) {
  const navigation = useAppNavigation();
  const isDownloaded = useFocusedSelector(
    useCallback((state: RootState) => selectProjectIdsByCatalogId(state).has(entry.id), [entry.id]),
  );
  const summary = summarizeEntry(entry);
  return (
    <PictureCard
      title={entry.title}
      subtitle={summary}
      aspectRatio={1}
      badge={isDownloaded && <Badge label="Downloaded" tone="success" icon="checkmark" />}
      accessibilityLabel={`${entry.title}, ${summary}${isDownloaded ? ', downloaded' : ''}`}
      onPress={() => navigation.navigate('CatalogDetail', { entryId: entry.id })}
      style={style}
    >
      <EntryThumbnail thumbUrl={entry.thumbUrl} />
    </PictureCard>
  );
});

export function EntryCardSkeleton({ style }: Pick<EntryCardProps, 'style'>) {
  return (
    <Card isPadded={false} style={style}>
      <View style={styles.picture}>
        <Skeleton height="100%" radius={0} />
      </View>
      <View style={styles.caption}>
        <Skeleton width="75%" height={15} />
        <Skeleton width="55%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  caption: { gap: SPACING.sm, padding: SPACING.md },
});
