import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getContrastingInk } from '@/components/colorContrast';
import { approximateRgb } from '@/domain/supplies';
import { useTheme } from '@/hooks/useTheme';

const WEAVE_PATH = [8, 14, 20, 26, 32].map((offset) => `M${offset} 3v34M3 ${offset}h34`).join('');
const BEAD_CENTERS = [
  [20, 11.5],
  [10.5, 28],
  [29.5, 28],
];

interface SwatchProps {
  /** The user's own words, such as "Antique white". */
  colorName: string;
  /** Takes precedence over `colorName`. */
  rgb?: string | null;
  size?: number;
}

function useSwatchColor({ colorName, rgb }: SwatchProps): string {
  const { colors } = useTheme();
  const approximation = useMemo(() => approximateRgb(colorName), [colorName]);
  return rgb ?? approximation ?? colors.fabric;
}

export function FabricSwatch({ size = 40, ...colorProps }: SwatchProps) {
  const { colors } = useTheme();
  const color = useSwatchColor(colorProps);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect x={1} y={1} width={38} height={38} rx={7} fill={color} stroke={colors.barMuted} />
        <Path d={WEAVE_PATH} stroke={getContrastingInk(color)} strokeWidth={0.8} opacity={0.16} />
      </Svg>
    </View>
  );
}

export function BeadSwatch({ size = 40, ...colorProps }: SwatchProps) {
  const { colors } = useTheme();
  const color = useSwatchColor(colorProps);
  const beadProps = { r: 8.6, fill: color, stroke: colors.barMuted };
  const holeProps = { r: 2.6, fill: colors.surface, stroke: colors.swatchOutline };
  const highlightPath = BEAD_CENTERS.map(([x, y]) => `M${x - 5.6} ${y - 1}a5.7 5.7 0 0 1 4.6-4.6`).join('');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        {BEAD_CENTERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} {...beadProps} />
        ))}
        {BEAD_CENTERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} {...holeProps} />
        ))}
        <Path
          d={highlightPath}
          fill="none"
          stroke={colors.inkLight}
          strokeWidth={1.3}
          strokeLinecap="round"
          opacity={0.6}
        />
      </Svg>
    </View>
  );
}
