import { Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { getSymbolFont } from '@/domain/symbols';
import { createThemedStyles } from '@/hooks/useTheme';

import { getContrastingInk } from '../colorContrast';

/** `offset` is the distance, in ems, by which a font's typical glyph lies above the center of its line. */
const SYMBOL_FONTS = {
  letters: { fontFamily: FONT_FAMILIES.figure, offset: 0 },
  symbols: { fontFamily: FONT_FAMILIES.symbols, offset: 0.14 },
};

interface ThreadSymbolProps {
  /** The thread color as `#RRGGBB`. */
  color: string;
  symbol?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ThreadSymbol({ color, symbol = '', size = 42, style }: ThreadSymbolProps) {
  const styles = useStyles();
  const fontSize = size * 0.46;
  const { fontFamily, offset } = SYMBOL_FONTS[getSymbolFont(symbol)];
  return (
    <View
      aria-hidden
      style={[
        styles.swatch,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: color },
        style,
      ]}
    >
      {symbol ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.symbol,
            { fontFamily, fontSize, top: offset * fontSize, color: getContrastingInk(color) },
          ]}
        >
          {symbol}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchOutline,
  },
  symbol: { includeFontPadding: false },
}));
