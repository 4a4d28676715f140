import { readFileSync } from 'node:fs';

import initializeCanvasKit from 'canvaskit-wasm';

import { getSymbolFont, SYMBOLS } from './symbolSet';

const FONT_PATHS = {
  symbols:
    require.resolve('@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf'),
  letters: require.resolve('@expo-google-fonts/work-sans/700Bold/WorkSans_700Bold.ttf'),
};

test.each(Object.entries(FONT_PATHS))(
  'the %s font has a glyph for each of its symbols',
  async (font, path) => {
    const canvasKit = await initializeCanvasKit();
    const typeface = canvasKit.Typeface.MakeTypefaceFromData(new Uint8Array(readFileSync(path)).buffer);

    const missingSymbols = SYMBOLS.filter(
      (symbol) => getSymbolFont(symbol) === font && typeface.getGlyphIDs(symbol)[0] === 0,
    );

    expect(missingSymbols).toEqual([]);
  },
);

test('no symbol is drawn as an emoji by default', () => {
  expect(SYMBOLS.filter((symbol) => /\p{Emoji_Presentation}/u.test(symbol))).toEqual([]);
});
