import {
  buildXsd,
  describeStitches,
  encodeXsdBead,
  encodeXsdCurve,
  encodeXsdKnot,
  encodeXsdLine,
  encodeXsdModel,
  encodeXsdSpecial,
  generateChart,
  XSD_EMPTY_CELL,
  XSD_PARTIAL_CELL,
  type XsdContent,
} from '@dev/charts';

import { readPattern } from '..';
import { createKeystream } from './cellGrid';

const PALETTE = [{ code: '310' }, { code: '666' }];

function readContent(content: Partial<XsdContent>) {
  return readPattern({
    fileName: 'a.xsd',
    bytes: buildXsd({ width: 8, height: 8, palette: PALETTE, ...content }),
  });
}

const readStitches = async (content: Partial<XsdContent>) => describeStitches(await readContent(content));

describe('cell grid', () => {
  test('the keystream unmasks words that Pattern Maker wrote', () => {
    const getMask = createKeystream([0x389569b4, 0x16717e97, 0x2f03075c, 0x14e66e38]);

    const words = [0xcdc06a8c, 0x738dafab, 0xe5b04bfd, 0xfe761560].map((word) => (word ^ getMask()) >>> 0);

    expect(words).toEqual([0x412b0000, 0x0f000000, 0x00060000, 0x403c0000]);
  });

  test('palette index 0 is a stitch, not an empty cell', async () => {
    expect(await readStitches({ cells: [0, XSD_EMPTY_CELL, 1] })).toEqual(['Cross 0,0 310', 'Cross 2,0 666']);
  });

  test('a grid of more than 65,536 cells reads across its blocks', async () => {
    const { stitches, threads } = generateChart({ width: 300, height: 230 });

    const { chart } = await readContent({
      width: 300,
      height: 230,
      palette: threads.map(({ code }) => ({ code })),
      cells: stitches.threadIndices,
    });

    expect(chart.stitches).toEqual(stitches);
  });

  test.each([
    [
      [0x43, 0, 0, 1],
      ['HalfSlash 0,0 666', 'HalfBackslash 0,0 310'],
    ],
    [
      [0x44, 0x08, 9, 9, 0, 9, 9, 1],
      ['QuarterTopLeft 0,0 310', 'PetiteBottomRight 0,0 666'],
    ],
    [[0x59], ['ThreeQuarterBottomLeft 0,0 310', 'QuarterTopRight 0,0 310']],
    [[0x62], ['ThreeQuarterBottomRight 0,0 310']],
    [[0x45], ['HalfBackslash 0,0 310', 'QuarterTopLeft 0,0 310']],
    [
      [0x49, 0, 1],
      ['HalfBackslash 0,0 666', 'QuarterBottomLeft 0,0 310'],
    ],
    [
      [0x41, 0x02],
      ['HalfBackslash 0,0 310', 'PetiteBottomLeft 0,0 310'],
    ],
  ])('the partial record %j is %j', async (record, expected) => {
    expect(await readStitches({ cells: [XSD_PARTIAL_CELL + 1], partialRecords: [[0x7f], record] })).toEqual(
      expected,
    );
  });
});

describe('objects', () => {
  test.each([
    ['Line 0,0.5,3,2 666', encodeXsdLine([0, 0.5, 3, 2], 1)],
    ['Line 0,0,1,1 310', encodeXsdLine([0, 0, 1, 1], 0, 5)],
    ['Line 0,0,0.5,2,1,0 666', encodeXsdCurve([0, 0, 0.5, 2, 1, 0], 1)],
    ['Knot 1.5,2 666', encodeXsdKnot([1.5, 2], 1)],
    ['Bead 1.5,2 666', encodeXsdBead([1.5, 2], 1)],
  ])('%s is read', async (expected, object) => {
    expect(await readStitches({ objects: [object] })).toEqual([expected]);
  });

  test('a special stitch places the motif and the finish of its model by its matrix', async () => {
    const parts = [
      [encodeXsdLine([1, 1, 3, 1], 1)],
      [encodeXsdLine([0, 0, 5, 5])],
      [encodeXsdLine([1, 1, 1, 2])],
    ];
    const models = [[9, 0], encodeXsdModel(parts, [1, 1])];

    const stitches = await readStitches({ models, objects: [encodeXsdSpecial([4, 4], 1, [0, -1, 1, 0])] });

    expect(stitches).toEqual(['Line 4,4,4,6,NaN,NaN,4,4,3,4 310']);
  });

  test('the chart grows to keep an object outside it reachable', async () => {
    expect((await readContent({ objects: [encodeXsdKnot([10.5, 2])] })).chart.stitches).toMatchObject({
      width: 11,
      height: 8,
    });
  });
});

describe('threads', () => {
  const readThreads = async (palette: XsdContent['palette']) =>
    (await readContent({ palette, cells: [...palette.keys()] })).chart.threads;

  test('an entry gives its brand, code, name, color and strands', async () => {
    const threads = await readThreads([
      { brandId: 200, code: '00968', name: 'Red', rgb: 0xa9353e, strands: 3 },
      { brandId: 5, code: '1' },
    ]);

    expect(threads).toMatchObject([
      { brand: 'Mill Hill Glass Seed Bead', code: '00968', name: 'Red', rgb: '#A9353E', strands: 3 },
      { brand: 'Unknown (5)', strands: 2, backstitchStrands: 1 },
    ]);
  });

  test('blends merge by their parts, and never with the thread of their own code', async () => {
    const parts = [
      { code: '964', strands: 1 },
      { code: '3766', strands: 2 },
    ];

    const threads = await readThreads([
      { code: '310' },
      { brandId: 252, code: '310', blendParts: parts },
      { brandId: 252, code: '11', blendParts: [...parts].reverse() },
    ]);

    expect(threads).toMatchObject([
      { stitchCount: 1 },
      { code: '964 + 3766', stitchCount: 2, blendParts: parts },
    ]);
  });

  test('an entry without stitches is left out', async () => {
    expect((await readContent({ cells: [1] })).chart.threads).toMatchObject([{ code: '666' }]);
  });
});

test.each([
  ['Маки в поле', [0xcc, 0xe0, 0xea, 0xe8, 0x20, 0xe2, 0x20, 0xef, 0xee, 0xeb, 0xe5]],
  ['Маки', [...Buffer.from('Маки')]],
  ['Grün', [...Buffer.from('Grün', 'latin1')]],
  ['Robin', [...Buffer.from(' Robin\0stale')]],
  [null, Array(41).fill(0x41)],
])('the title %j is decoded', async (expected, title) => {
  expect((await readContent({ title, cells: [0] })).chart.title).toBe(expected);
});

test('a file of another version with the same layout is read', async () => {
  expect(await readStitches({ majorVersion: 5, cells: [0] })).toEqual(['Cross 0,0 310']);
});

const LARGE_MODEL = encodeXsdModel([[encodeXsdCurve(Array(20_000).fill(1))]]);

test.each([
  ['corrupt', 'no width', { width: 0 }],
  ['corrupt', 'an unknown cell value', { cells: [0x0100] }],
  ['corrupt', 'a palette index out of range', { cells: [2] }],
  ['corrupt', 'a missing partial record', { cells: [XSD_PARTIAL_CELL] }],
  ['corrupt', 'a missing model', { objects: [encodeXsdSpecial([0, 0], 0)] }],
  ['corrupt', 'an unknown object tag', { objects: [encodeXsdLine([0, 0, 1, 1], 0, 7)] }],
  ['unsupported-version', 'another version and layout', { majorVersion: 3, cells: [0x0100] }],
  ['no-stitches', 'only empty cells', {}],
  ['chart-too-large', 'a width of 1001', { width: 1001 }],
  [
    'too-many-stitches',
    'a model that expands without bound',
    { models: [LARGE_MODEL], objects: Array(500).fill(encodeXsdSpecial([0, 0], 0)) },
  ],
  [
    'too-many-stitches',
    'over two million stitches',
    { width: 501, height: 500, cells: Array(250_500).fill(XSD_PARTIAL_CELL), partialRecords: [[0x3c, 0x0f]] },
  ],
])('%s is the refusal of a file with %s', async (code, _, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});
