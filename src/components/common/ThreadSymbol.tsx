import { Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { getSymbolFont } from '@/domain/symbols';
import { createThemedStyles } from '@/hooks/useTheme';

import { getContrastingInk } from '../colorContrast';

const SYMBOL_FONT_FAMILIES = { letters: FONT_FAMILIES.figure, symbols: FONT_FAMILIES.symbols };

interface ThreadSymbolProps {
  /** The thread color as `#RRGGBB`. */
  color: string;
  symbol?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ThreadSymbol({ color, symbol, size = 42, style }: ThreadSymbolProps) {
  const styles = useStyles();
  const fontSize = size * 0.46;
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
            {
              fontFamily: SYMBOL_FONT_FAMILIES[getSymbolFont(symbol)],
              fontSize,
              color: getContrastingInk(color),
            },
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
