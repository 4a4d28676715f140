import { createNumberField } from './numberField';
import { formatDuration, normalizeSearchText, parseDecimal, toFileName } from './text';

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  [',5', 0.5],
  ['3.', 3],
  ['', null],
  ['1e3', null],
  ['1,2,3', null],
])('parseDecimal reads %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['12,0', 12],
  ['12,5', undefined],
  ['0', undefined],
])('an integer field reads %j as %j', (text, expected) => {
  expect(createNumberField({ min: 1, max: 5000, isInteger: true }).safeParse(text).data).toBe(expected);
});

test.each([
  ['../../Robin: v2?', 'Robin v2.oxs'],
  ['Rouge-gorge d’été 100%', 'Rouge-gorge d été 100.oxs'],
  ['Снегирь', 'Снегирь.oxs'],
  ['///', 'Crosslet.oxs'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(toFileName(title, 'oxs')).toBe(expected);
});

test('search text ignores case, accents and extra spaces', () => {
  expect(normalizeSearchText('  Rouge   ÉTÉ ')).toBe('rouge ete');
});

test.each([
  [59, '0 minutes'],
  [3900, '1 h 5 min'],
  [40_000, '11 hours'],
])('%i seconds are shown as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
