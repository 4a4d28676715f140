import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { THREAD_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { buildMotifPaths, getMotifRadius, STITCH_STROKE_WIDTH } from './motifPaths';
import { MOTIFS, type MotifName } from './motifs';

// View box units: the hoop has a diameter of 100 and is centered on the origin.
const CLAMP_HEIGHT = 8;
const MOTIF_RADIUS = 37;

interface HoopIllustrationProps {
  motif: MotifName;
  /** The diameter of the hoop. The clamp adds 8% to the height. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export const HoopIllustration = memo(function HoopIllustration({
  motif,
  size = 230,
  style,
}: HoopIllustrationProps) {
  const { colors, shadows } = useTheme();
  const rows = MOTIFS[motif];
  const height = size * (1 + CLAMP_HEIGHT / 100);
  return (
    <View aria-hidden style={[{ width: size, height, justifyContent: 'flex-end' }, style]}>
      <View
        style={{
          height: size,
          borderRadius: size / 2,
          backgroundColor: THREAD_COLORS.wood,
          boxShadow: shadows.floating,
        }}
      />
      <Svg
        width={size}
        height={height}
        viewBox={`-50 ${-50 - CLAMP_HEIGHT} 100 ${100 + CLAMP_HEIGHT}`}
        style={{ position: 'absolute' }}
      >
        <Rect x={6} y={-55.2} width={9} height={2} rx={1} fill={colors.borderStrong} />
        <Rect x={13} y={-57} width={3} height={5.6} rx={1.2} fill={colors.borderStrong} />
        <Rect x={-9} y={-50 - CLAMP_HEIGHT} width={18} height={12} rx={2.5} fill={THREAD_COLORS.darkWood} />
        <Circle r={50} fill={THREAD_COLORS.wood} />
        <Circle r={45.4} fill={colors.fabric} stroke={THREAD_COLORS.darkWood} strokeWidth={0.4} />
        <G
          transform={`scale(${MOTIF_RADIUS / getMotifRadius(rows)})`}
          fill="none"
          strokeWidth={STITCH_STROKE_WIDTH}
          strokeLinecap="round"
        >
          {buildMotifPaths(rows).map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
