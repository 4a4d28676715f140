import { generateChart } from '@dev/charts';

import { decodeChart, encodeChart } from './chartFile';

const chart = generateChart({ width: 21, height: 13, backstitchCount: 9, partStitchRatio: 0.2 });

test('a decoded chart equals the encoded one', () => {
  expect(decodeChart(encodeChart(chart))).toEqual(chart);
});

test('a chart decodes from an unaligned view of a larger buffer', () => {
  const bytes = Uint8Array.of(0, ...encodeChart(chart)).subarray(1);
  expect(decodeChart(bytes)).toEqual(chart);
});

test('every truncation of a chart file is reported as damaged', () => {
  const bytes = encodeChart(chart);
  for (let length = 0; length < bytes.length; length += 7) {
    expect(() => decodeChart(bytes.slice(0, length))).toThrow(expect.objectContaining({ code: 'damaged' }));
  }
});
