import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { renderPicture } from '@/chart/picture';
import type { Size } from '@/chart/viewport';
import { Text } from '@/components/common';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

const PICTURE_OPTIONS = { maxSide: 1100, marginFraction: 0.05 };
const FADE_DURATION_MS = 250;
const MAT_WIDTH = 8;

type PictureState = { status: 'drawing' | 'failed' } | { status: 'drawn'; uri: string };

function fitFrame(area: Size, aspectRatio: number): Size {
  const width = Math.min(area.width - 2 * MAT_WIDTH, (area.height - 2 * MAT_WIDTH) * aspectRatio);
  return { width: width + 2 * MAT_WIDTH, height: width / aspectRatio + 2 * MAT_WIDTH };
}

/** The piece as stitched so far, in a frame that fits the remaining space. */
export function PiecePicture({ session }: { session: StitchingSession }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { chart, progress } = session;
  const [picture, setPicture] = useState<PictureState>({ status: 'drawing' });
  const [area, setArea] = useState<Size | null>(null);
  const [aspectRatio, setAspectRatio] = useState(chart.stitches.width / chart.stitches.height);

  useEffect(() => {
    const controller = new AbortController();
    renderPicture(chart, progress.mask, { ...PICTURE_OPTIONS, signal: controller.signal }).then(
      ({ pngBytes }) =>
        setPicture({ status: 'drawn', uri: `data:image/png;base64,${fromByteArray(pngBytes)}` }),
      () => !controller.signal.aborted && setPicture({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [chart, progress]);

  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      {picture.status === 'drawing' && (
        <ActivityIndicator accessibilityLabel="Drawing your piece" color={colors.onHeader} />
      )}
      {picture.status === 'failed' && (
        <Text tone="onHeaderMuted" align="center">
          The picture could not be drawn. Your progress is saved.
        </Text>
      )}
      {picture.status === 'drawn' && (
        <View style={[styles.frame, area ? fitFrame(area, aspectRatio) : StyleSheet.absoluteFill]}>
          <Image
            accessible
            accessibilityLabel="Your piece as stitched so far"
            source={{ uri: picture.uri }}
            contentFit="contain"
            cachePolicy="none"
            transition={FADE_DURATION_MS}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={styles.image}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  area: { flex: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    padding: MAT_WIDTH,
    borderRadius: radii.md,
    backgroundColor: colors.onHeader,
    boxShadow: shadows.floating,
  },
  image: { flex: 1, borderRadius: radii.md - MAT_WIDTH },
}));
