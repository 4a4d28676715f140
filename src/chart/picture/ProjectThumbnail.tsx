import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common';
import type { Project } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';
import { useAppDispatch, useDependencies } from '@/store/hooks';

import { deleteThumbnails, getThumbnailKey, loadThumbnail, type Thumbnail } from './thumbnailFiles';

const FADE_DURATION_MS = 150;

interface ProjectThumbnailProps {
  project: Project;
  /** Sets the size. By default the thumbnail fills its parent. */
  style?: StyleProp<ViewStyle>;
}

interface LoadResult {
  projectId: string;
  key: string;
  /** Null if it could not be drawn. */
  thumbnail: Thumbnail | null;
}

/** The picture of a project's progress. It loads or draws its file only while its screen is focused. */
export function ProjectThumbnail({ project, style = styles.fill }: ProjectThumbnailProps) {
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [lastResult, setLastResult] = useState<LoadResult | null>(null);
  const [redrawnProjectId, setRedrawnProjectId] = useState<string | null>(null);

  const projectId = project.id;
  const key = getThumbnailKey(project);
  // A recycled list cell still holds the result for another project.
  const result = lastResult?.projectId === projectId ? lastResult : null;
  // A failure is not current, so it is retried at the next focus: the viewer may have repaired the files.
  const isCurrent = result?.key === key && result.thumbnail !== null;

  useEffect(() => {
    if (!isFocused || isCurrent) return undefined;
    const controller = new AbortController();
    dispatch(loadThumbnail(projectId, key, controller.signal)).then(
      (thumbnail) => thumbnail && !controller.signal.aborted && setLastResult({ projectId, key, thumbnail }),
      () => !controller.signal.aborted && setLastResult({ projectId, key, thumbnail: null }),
    );
    return () => controller.abort();
  }, [dispatch, isCurrent, isFocused, key, projectId]);

  /** An interrupted write leaves a partial file, which is redrawn once. */
  async function handleImageError(): Promise<void> {
    if (redrawnProjectId === projectId) return;
    setRedrawnProjectId(projectId);
    await deleteThumbnails(services.files, projectId).catch(() => undefined);
    setLastResult(null);
  }

  const thumbnail = result?.thumbnail;
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: thumbnail?.fabricRgb ?? colors.surfaceMuted }, style]}
    >
      {thumbnail && (
        <Image
          testID="project-thumbnail"
          source={{ uri: thumbnail.uri }}
          recyclingKey={projectId}
          contentFit={thumbnail.isFullCoverage ? 'cover' : 'contain'}
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          onError={handleImageError}
          style={thumbnail.isFullCoverage ? StyleSheet.absoluteFill : styles.motif}
        />
      )}
      {thumbnail === null && <Icon name="image-outline" size={28} tone="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  motif: { position: 'absolute', top: '6%', right: '6%', bottom: '6%', left: '6%' },
});
