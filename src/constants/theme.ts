import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 12, md: 16, lg: 24, xl: 28, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  dialogMaxWidth: 400,
  contentMaxWidth: 680,
  gridMaxWidth: 1080,
} as const;

/** The `maxFontSizeMultiplier` of text in bars and controls whose width cannot grow. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const FONT_FAMILIES = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  name: 'WorkSans_600SemiBold',
  figure: 'WorkSans_700Bold',
  display: 'PlayfairDisplay_600SemiBold_Italic',
  symbols: 'NotoSansSymbols2_400Regular',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  section: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, lineHeight: 24 },
  figureLarge: { fontFamily: FONT_FAMILIES.figure, fontSize: 36, lineHeight: 42 },
  figure: { fontFamily: FONT_FAMILIES.figure, fontSize: 20, lineHeight: 26 },
  name: { fontFamily: FONT_FAMILIES.name, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

const LIGHT_COLORS = {
  primary: '#1B2150',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9EBFA',
  accent: '#C2374F',
  onAccent: '#FFFFFF',
  accentTint: '#FDF0F2',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF2F7',
  text: '#0F172A',
  textMuted: '#5B6B82',
  border: '#E2E8F0',
  borderStrong: '#8391A7',
  track: '#E8ECF4',
  selectedSegment: '#FFFFFF',
  onSelectedSegment: '#1B2150',
  success: '#0B6B4B',
  successTint: '#DCF5EA',
  warning: '#8A5A00',
  warningTint: '#FDF0D2',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  onDanger: '#FFFFFF',
  headerStart: '#1B2150',
  headerEnd: '#343C86',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CDD2F5',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerAccent: '#FF7D92',
  headerSuccess: '#5FD6A6',
  headerField: '#FFFFFF',
  flame: '#F5B544',
  highlight: '#FFE58A',
  highlightTint: '#FFF8DC',
  fabric: '#F7F2E8',
  scrim: 'rgba(15, 23, 42, 0.48)',
  toast: 'rgba(18, 22, 58, 0.92)',
  chartBackground: '#FFFFFF',
  chartRuler: '#EFF2F7',
  chartGridMinor: 'rgba(15, 23, 42, 0.14)',
  chartGridMajor: 'rgba(15, 23, 42, 0.62)',
  inkDark: '#0F172A',
  inkLight: '#FFFFFF',
  swatchOutline: 'rgba(15, 23, 42, 0.1)',
  barMuted: '#CBD5E6',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  primary: '#AEB6FF',
  onPrimary: '#12163A',
  primaryTint: '#2A3066',
  accent: '#FF7D92',
  onAccent: '#2B0710',
  accentTint: '#3D2140',
  background: '#0B0E22',
  surface: '#171B36',
  surfaceMuted: '#232849',
  text: '#F1F5F9',
  textMuted: '#A3AEC6',
  border: '#2A3055',
  borderStrong: '#6C77A0',
  track: '#2A3055',
  selectedSegment: '#AEB6FF',
  success: '#5FD6A6',
  successTint: '#153A3A',
  warning: '#F5B544',
  warningTint: '#3A3026',
  danger: '#FF9A8F',
  dangerTint: '#41222F',
  onDanger: '#330A06',
  headerStart: '#12163A',
  headerEnd: '#252B66',
  headerField: '#0B0E22',
  highlight: '#FFD54D',
  highlightTint: '#3A3528',
  scrim: 'rgba(2, 4, 14, 0.68)',
  toast: 'rgba(52, 60, 122, 0.94)',
  chartBackground: '#11152E',
  chartRuler: '#171B36',
  chartGridMinor: 'rgba(163, 174, 198, 0.24)',
  chartGridMajor: 'rgba(163, 174, 198, 0.8)',
  swatchOutline: 'rgba(255, 255, 255, 0.2)',
  barMuted: '#3C446F',
};

/** Colors of the stitched illustrations and the app icon, identical in both themes. */
export const THREAD_COLORS = {
  red: '#C2374F',
  darkRed: '#8F2239',
  pink: '#F193A2',
  orange: '#E4692E',
  gold: '#E9A23B',
  yellow: '#F7D271',
  green: '#3F7D4E',
  lightGreen: '#8AB46C',
  teal: '#2B8A8F',
  navy: '#1B2150',
  blue: '#34509E',
  lightBlue: '#9DBFE6',
  white: '#FFFFFF',
  wood: '#DAB483',
  darkWood: '#B58C58',
} as const;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Values of the `boxShadow` style property. */
  shadows: { card: string; floating: string; bar: string };
  spacing: typeof SPACING;
  radii: typeof RADII;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 3px 12px rgba(27, 33, 80, 0.08)',
    floating: '0 12px 28px rgba(27, 33, 80, 0.18)',
    bar: '0 -4px 18px rgba(27, 33, 80, 0.1)',
  },
  spacing: SPACING,
  radii: RADII,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: '0 3px 12px rgba(0, 0, 0, 0.28)',
    floating: '0 12px 28px rgba(0, 0, 0, 0.5)',
    bar: '0 -4px 18px rgba(0, 0, 0, 0.45)',
  },
  spacing: SPACING,
  radii: RADII,
};
