import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';
import { deleteCachedThumbnail, findCachedThumbnailUri } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { catalogKeys } from './queries/queryKeys';

const FADE_DURATION_MS = 150;

/** Fills its parent with the cached file of `thumbUrl` if there is one, and otherwise with the server's image. */
export function EntryThumbnail({ thumbUrl }: { thumbUrl: string }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);
  const {
    data: cachedUri,
    isPending,
    refetch,
  } = useQuery({
    queryKey: catalogKeys.getCachedThumbnail(thumbUrl),
    queryFn: () => dispatch(findCachedThumbnailUri(thumbUrl)),
    staleTime: Infinity,
  });

  const uri = cachedUri ?? thumbUrl;
  // A change of connection gives a failed image another attempt.
  const loadKey = `${uri}/${isOnline}`;

  /** A cached file fails if its write was interrupted. A remote image may have been cached since the lookup. */
  async function handleError(): Promise<void> {
    setFailedLoadKey(loadKey);
    if (cachedUri) await dispatch(deleteCachedThumbnail(thumbUrl)).catch(() => undefined);
    await refetch();
  }

  if (isPending) return null;
  if (failedLoadKey === loadKey) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="image-outline" size={28} tone="muted" />
      </View>
    );
  }
  return (
    <Image
      testID="catalog-thumbnail"
      source={{ uri }}
      recyclingKey={thumbUrl}
      contentFit="contain"
      cachePolicy={cachedUri ? 'memory' : 'memory-disk'}
      transition={FADE_DURATION_MS}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
