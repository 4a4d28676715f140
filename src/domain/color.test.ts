import { mixColors, parseChannels } from './color';

test('parseChannels returns red, green and blue in that order', () => {
  expect(parseChannels('#FF800a')).toEqual([255, 128, 10]);
});

test.each([
  [0, '#ff0000'],
  [0.25, '#bf0004'],
  [1, '#000010'],
])('mixColors with secondWeight=%d gives %s', (secondWeight, expected) => {
  expect(mixColors('#FF0000', '#000010', secondWeight)).toBe(expected);
});
