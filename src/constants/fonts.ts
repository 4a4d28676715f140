import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { NotoSansSymbols2_400Regular } from '@expo-google-fonts/noto-sans-symbols-2/400Regular';
import { PlayfairDisplay_600SemiBold_Italic } from '@expo-google-fonts/playfair-display/600SemiBold_Italic';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';

import { FONT_FAMILIES } from './theme';

export { FONT_FAMILIES };

/** The argument of `useFonts`. Each weight is imported separately so that unused weights are not bundled. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Manrope_400Regular,
  [FONT_FAMILIES.medium]: Manrope_500Medium,
  [FONT_FAMILIES.semiBold]: Manrope_600SemiBold,
  [FONT_FAMILIES.bold]: Manrope_700Bold,
  [FONT_FAMILIES.extraBold]: Manrope_800ExtraBold,
  [FONT_FAMILIES.name]: WorkSans_600SemiBold,
  [FONT_FAMILIES.figure]: WorkSans_700Bold,
  [FONT_FAMILIES.display]: PlayfairDisplay_600SemiBold_Italic,
  [FONT_FAMILIES.symbols]: NotoSansSymbols2_400Regular,
  ...Ionicons.font,
};
