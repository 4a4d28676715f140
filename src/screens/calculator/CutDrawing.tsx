import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { THREAD_COLORS } from '@/constants/theme';
import type { Size } from '@/domain/fabric';
import { useTheme } from '@/hooks/useTheme';

const SIDE = 124;
const CROSS_SIZE = 6;

/** Draws the design inside its cut, to scale. */
export function CutDrawing({ design, cut }: { design: Size; cut: Size }) {
  const { colors } = useTheme();
  const scale = (SIDE - 2) / Math.max(cut.width, cut.height);
  const centerRect = (size: Size) => ({
    x: (SIDE - size.width * scale) / 2,
    y: (SIDE - size.height * scale) / 2,
    width: size.width * scale,
    height: size.height * scale,
  });
  return (
    <Svg width={SIDE} height={SIDE} accessibilityLabel="Scale drawing of the design and its margins">
      <Defs>
        <Pattern id="crosses" patternUnits="userSpaceOnUse" width={CROSS_SIZE} height={CROSS_SIZE}>
          <Path d="M1 1L5 5M5 1L1 5" stroke={THREAD_COLORS.red} strokeWidth={1.4} strokeLinecap="round" />
        </Pattern>
      </Defs>
      <Rect
        {...centerRect(cut)}
        rx={3}
        fill={colors.fabric}
        stroke={THREAD_COLORS.darkWood}
        strokeWidth={1.5}
        strokeDasharray="5 3"
      />
      <Rect {...centerRect(design)} fill="url(#crosses)" stroke={THREAD_COLORS.red} />
    </Svg>
  );
}
