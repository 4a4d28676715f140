import fc from 'fast-check';

import { createDoneMask, setStitchDone, StitchShape, type Chart } from '@/domain/pattern';
import { buildChart, buildOxs, generateChart, readOxsText } from '@dev/charts';

import { listOxsLosses, readPattern, writeOxs } from '..';

async function expectRoundTrip(chart: Chart, isDone = (index: number) => index % 2 === 0) {
  const doneMask = createDoneMask(chart.stitches.count);
  for (let index = 0; index < chart.stitches.count; index++) setStitchDone(doneMask, index, isDone(index));

  const result = await readPattern({ fileName: 'export.oxs', bytes: await writeOxs(chart, doneMask) });

  expect(result).toEqual({ format: 'oxs', chart, doneMask, omissions: [] });
}

const LINE = { shape: StitchShape.Line, thread: 'a', points: [0, 0, 1, 1] };
const SPECIAL_STITCH = { ...LINE, points: [0, 0, 1, 1, 1 / 3, 0.1, NaN, NaN, 1, 0, 0, 1] };
const REPEATED_STITCHES = [
  LINE,
  LINE,
  { ...LINE, points: [1, 1, 1, 1] },
  { shape: StitchShape.QuarterTopLeft, thread: 'a', x: 0, y: 0 },
  { shape: StitchShape.PetiteTopLeft, thread: 'a', x: 0, y: 0 },
];

test('generated charts round-trip with their progress', async () => {
  const options = fc.record({
    width: fc.integer({ min: 1, max: 25 }),
    height: fc.integer({ min: 1, max: 25 }),
    threadCount: fc.integer({ min: 1, max: 90 }),
    backstitchCount: fc.nat(80),
    partStitchRatio: fc.constantFrom(0, 0.3, 1),
    seed: fc.nat(),
  });
  const property = fc.asyncProperty(options, fc.integer({ min: 1, max: 9 }), (chartOptions, period) =>
    expectRoundTrip(generateChart(chartOptions), (index) => index % period === 0),
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('every object type round-trips at any position', async () => {
  const types = [
    'knot',
    'bead',
    'fullcross',
    '1x1',
    '4x2',
    'verticalhalf',
    'horizontalhalf',
    'topleftlongtriangle',
    'botrightwidetriangle',
    'botlefttriangle',
  ];
  const coordinate = fc.integer({ min: 0, max: 600 }).map((value) => value / 30);
  const object = fc.tuple(coordinate, coordinate, fc.constantFrom(...types));
  const property = fc.asyncProperty(fc.array(object, { minLength: 1 }), async (list) => {
    const objects = list
      .map(([x, y, type]) => `<object x1="${x}" y1="${y}" palindex="1" objecttype="${type}"/>`)
      .join('');

    await expectRoundTrip((await readOxsText(buildOxs({ objects }))).chart);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  [
    'daisies and bugles',
    [
      { ...LINE, shape: StitchShape.Daisy },
      { ...LINE, shape: StitchShape.Bugle },
    ],
  ],
  ['special stitches', [SPECIAL_STITCH, LINE, SPECIAL_STITCH]],
  ['repeated stitches', REPEATED_STITCHES],
])('%s round-trip', (_, stitches) => expectRoundTrip(buildChart(['a'], { stitches })));

test('details and blends round-trip, whatever their characters', () => {
  const blendParts = [
    { brand: 'DMC', code: '310', strands: 2 },
    { brand: 'J&P Coats', code: '8403', strands: 1 },
  ];
  const threads = { a: { brand: 'Blend', code: '310 + 8403', name: '<Dusk>', strands: 3, blendParts } };

  return expectRoundTrip(
    buildChart(['a'], { title: '"Кот" & 🧵 &amp;', notes: 'One\r\nTwo', clothRgb: '#101820', threads }),
  );
});

test('the title option replaces the title, without the characters that XML forbids', async () => {
  const bytes = await writeOxs(buildChart(['a']), createDoneMask(1), { title: 'Re\0named' });

  expect((await readPattern({ fileName: 'export.oxs', bytes })).chart.title).toBe('Renamed');
});

test.each([
  [[LINE], []],
  [[SPECIAL_STITCH], [{ kind: 'special-stitches', count: 1 }]],
  [REPEATED_STITCHES, [{ kind: 'repeated-stitches', count: 3 }]],
])('the losses of chart %# are listed', async (stitches, expected) => {
  expect(await listOxsLosses(buildChart(['a'], { stitches }))).toEqual(expected);
});
