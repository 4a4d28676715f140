import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getContrastingInk } from '@/components/colorContrast';
import { useTheme } from '@/hooks/useTheme';

const CARD_PATH =
  'M3 .5h24A2.5 2.5 0 0 1 29.5 3v3.5L26 9v20l3.5 2.5V35a2.5 2.5 0 0 1-2.5 2.5H3A2.5 2.5 0 0 1 .5 35v-3.5L4 29V9L.5 6.5V3A2.5 2.5 0 0 1 3 .5z';
const WINDING_PATH = 'M3.5 12.5l23-1.5M3.5 17l23-1.5M3.5 21.5l23-1.5M3.5 26l23-1.5';
const ASPECT_RATIO = 30 / 38;

interface BobbinProps {
  /** Null draws an empty bobbin. */
  rgb: string | null;
  height?: number;
}

export const Bobbin = memo(function Bobbin({ rgb, height = 40 }: BobbinProps) {
  const { colors, isDark } = useTheme();
  const color = rgb ?? colors.surfaceMuted;
  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 30 38">
        <Path d={CARD_PATH} fill={isDark ? colors.borderStrong : colors.surface} stroke={colors.barMuted} />
        <Circle cx={15} cy={4.4} r={1.6} fill={isDark ? colors.surface : colors.barMuted} />
        <Rect x={2.5} y={8.5} width={25} height={21} rx={2.5} fill={color} stroke={colors.swatchOutline} />
        <Path
          d={WINDING_PATH}
          stroke={getContrastingInk(color)}
          strokeWidth={0.8}
          strokeDasharray={rgb ? undefined : '2 2'}
          opacity={0.22}
        />
      </Svg>
    </View>
  );
});
