import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

import { getContrastingInk, getContrastRatio } from './colorContrast';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const BACKGROUNDS_BY_FOREGROUND = {
  text: [...SURFACES, 'headerField', 'highlightTint', 'primaryTint', 'chartRuler'],
  textMuted: [...SURFACES, 'headerField', 'highlightTint', 'primaryTint', 'chartRuler'],
  primary: [...SURFACES, 'primaryTint'],
  accent: [...SURFACES, 'accentTint'],
  success: [...SURFACES, 'successTint'],
  warning: [...SURFACES, 'warningTint'],
  danger: [...SURFACES, 'dangerTint'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onSelectedSegment: ['selectedSegment'],
  onDanger: ['danger'],
  onHeader: ['headerStart', 'headerEnd'],
  onHeaderMuted: ['headerStart', 'headerEnd'],
  inkDark: ['highlight', 'fabric'],
};

test('black on white has the maximum contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('#767676 on white has the WCAG reference contrast ratio of 4.54', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ['#1B2150', LIGHT_THEME.colors.inkLight],
  ['#FFE58A', LIGHT_THEME.colors.inkDark],
])('the contrasting ink for background %s is %s', (backgroundColor, expectedInk) => {
  expect(getContrastingInk(backgroundColor)).toBe(expectedInk);
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text token pair of the %s theme has a contrast ratio of at least 4.5', (_name, { colors }) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(([foreground, backgrounds]) =>
    backgrounds
      .filter((background) => !(getContrastRatio(colors[foreground], colors[background]) >= 4.5))
      .map((background) => `${foreground} on ${background}`),
  );

  expect(failingPairs).toEqual([]);
});
