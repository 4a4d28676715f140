import { buildOxs, describeStitches, readOxsText, type OxsContent } from '@dev/charts';

const readContent = (content: OxsContent) => readOxsText(buildOxs(content));
const readStitches = async (content: OxsContent) => describeStitches(await readContent(content));
const CROSS = '<stitch x="0" y="0" palindex="1"/>';

describe('geometry', () => {
  test.each([
    [
      'palindex1="1" palindex2="2" direction="1"',
      ['ThreeQuarterTopRight 1,2 666', 'ThreeQuarterBottomLeft 1,2 310'],
    ],
    [
      'palindex1="1" palindex2="2" direction="2"',
      ['ThreeQuarterTopLeft 1,2 310', 'ThreeQuarterBottomRight 1,2 666'],
    ],
    ['palindex1="1" direction="2"', ['ThreeQuarterTopLeft 1,2 310']],
    ['palindex1="1" palindex2="2" direction="3"', ['HalfSlash 1,2 310']],
    ['palindex1="0" palindex2="2" direction="4"', ['HalfBackslash 1,2 666']],
  ])('a partstitch with %s', async (attributes, expected) => {
    expect(await readStitches({ part: `<partstitch x="1" y="2" ${attributes}/>` })).toEqual(expected);
  });

  test.each([
    ['x1="1" y1="2" objecttype="tent" direction="1"', 'HalfBackslash 1,2'],
    ['x1="1" y1="2" objecttype="tent"', 'HalfSlash 1,2'],
    ['x1="1.5" y1="2" objecttype="quarter" petit="False"', 'QuarterTopRight 1,2'],
    ['x1="1" y1="2,5" objecttype="quarter"', 'PetiteBottomLeft 1,2'],
    ['x1="1.5" y1="2.5" objecttype="petite"', 'PetiteBottomRight 1,2'],
    ['x1="1" y1="2" objecttype="fullcross"', 'Cross 1,2'],
    ['x1="1.5" y1="2" objecttype="fullcross"', 'FreeCross 1.5,2,2.5,3'],
    ['x1="1" y1="0" objecttype="2x3"', 'FreeCross 1,0,3,3'],
    ['x1="1" y1="2" objecttype="horizontalhalf"', 'FreeHalfCross 1,2,2,2.5'],
    ['x1="1" y1="2" objecttype="verticalhalf"', 'FreeHalfCross 1,2,1.5,3'],
    ['x1="1" y1="2" objecttype="botrightwidetriangle"', 'FreeTriangle 3,3,1,3,3,2'],
    ['x="1" y="2" objecttype="KNOT"', 'Knot 1,2'],
    ['x1="1.0625" y1="2" objecttype="bead2.5mm"', 'Bead 1.0625,2'],
    ['x1="1" y1="2" objecttype="sequin"', 'Bead 1,2'],
  ])('an object with %s is a %s', async (attributes, expected) => {
    expect(await readStitches({ objects: `<object palindex="1" ${attributes}/>` })).toEqual([
      `${expected} 310`,
    ]);
  });

  test.each([
    ['', 'Line 0,1,2,1.5'],
    ['objecttype="daisy"', 'Daisy 0,1,2,1.5'],
    ['objecttype="bugle"', 'Bugle 0,1,2,1.5'],
    ['objecttype="curvedstitch" x3="3" y3="0" x4="4" y4="1"', 'Line 0,1,2,1.5,3,0,4,1'],
  ])('a backstitch with %j is a %s', async (attributes, expected) => {
    const back = `<backstitch x1="0" x2="2" y1="1" y2="1,5" palindex="1" ${attributes}/>`;

    expect(await readStitches({ back })).toEqual([`${expected} 310`]);
  });
});

describe('skipped stitches', () => {
  test.each([
    ['invalid-coordinate', { full: '<stitch x="-1" y="0" palindex="1"/>' }],
    ['invalid-coordinate', { full: '<stitch x="1.5" y="0" palindex="1"/>' }],
    ['invalid-coordinate', { full: '<stitch x="" y="0" palindex="9"/>' }],
    ['invalid-coordinate', { back: '<backstitch x1="0" y1="0" x2="1px" y2="1" palindex="1"/>' }],
    ['unknown-type', { part: '<partstitch x="1" y="0" palindex1="1" direction="5"/>' }],
    ['unknown-type', { objects: '<object x1="1" y1="0" palindex="0" objecttype="specialstitch"/>' }],
    ['unknown-thread', { full: '<stitch x="5000" y="0" palindex="9"/>' }],
    ['unknown-thread', { full: '<stitch x="1" y="0"/>' }],
    ['unknown-thread', { part: '<partstitch x="1" y="0" direction="1"/>' }],
  ])('%s is reported for %j', async (reason, content) => {
    const { chart, omissions } = await readContent({ ...content, full: CROSS + (content.full ?? '') });

    expect(omissions).toEqual([{ reason, count: 1 }]);
    expect(chart.stitches.count).toBe(1);
  });

  test('placeholders, cloth stitches and lines without length are dropped silently', async () => {
    const result = await readContent({
      full: `${CROSS}<stitch/><stitch x="0" y="0" palindex="0"/>`,
      back: '<backstitch /><backstitch x1="1" y1="1" x2="1" y2="1" palindex="1"/>',
    });

    expect(describeStitches(result)).toEqual(['Cross 0,0 310']);
    expect(result.omissions).toEqual([]);
  });

  test('only direct children of the stitch sections count', async () => {
    const other = '<stitch x="1" y="1" palindex="1"/>';
    const text = buildOxs({ full: `${CROSS}<group>${other}</group>` }).replace(
      '</chart>',
      `<models>${other}</models></chart>`,
    );

    expect(describeStitches(await readOxsText(text))).toEqual(['Cross 0,0 310']);
  });
});

describe('duplicates', () => {
  test('a coordinate of -0 is the position 0', async () => {
    const objects = ['0', '-0.0'].map((x) => `<object x1="${x}" y1="1" palindex="1" objecttype="knot"/>`);

    expect(describeStitches(await readContent({ objects: objects.join('') }))).toEqual(['Knot 0,1 310']);
  });

  test('a later cross replaces an earlier one, with its progress and its thread', async () => {
    const result = await readContent({
      full: `<stitch x="0" y="0" palindex="2" marked="true"/>${CROSS}${CROSS}`,
    });

    expect(describeStitches(result)).toEqual(['Cross 0,0 310']);
    expect(result.chart.threads).toHaveLength(1);
  });

  test('a cross without a thread replaces nothing', async () => {
    const unknown = '<stitch x="0" y="0" palindex="9"/>';

    expect(await readStitches({ full: unknown + CROSS + unknown })).toEqual(['Cross 0,0 310']);
  });

  test('a petite replaces a quarter in its corner, and no stitch of another type', async () => {
    const quarter = '<object x1="0" y1="0" palindex="1" objecttype="quarter" petit="false"/>';
    const petite = '<object x1="0" y1="0" palindex="2" objecttype="quarter" petit="true"/>';

    expect(await readStitches({ full: CROSS, objects: quarter + petite })).toEqual([
      'Cross 0,0 310',
      'PetiteTopLeft 0,0 666',
    ]);
  });

  test('a line replaces its reverse only in the same thread', async () => {
    const back = [
      '<backstitch x1="0" y1="0" x2="2" y2="1" palindex="1"/>',
      '<backstitch x1="0" y1="0" x2="2" y2="1" palindex="2"/>',
      '<backstitch x1="2" y1="1" x2="0" y2="0" palindex="1" marked="1"/>',
    ].join('');

    expect(await readStitches({ back })).toEqual(['Line 0,0,2,1 666', 'Line 2,1,0,0 310 done']);
  });
});

describe('size', () => {
  test.each([
    [{ full: '<stitch x="4" y="3" palindex="1"/>' }, 5, 4],
    [{ back: '<backstitch x1="0" y1="0" x2="4" y2="3.2" palindex="1"/>' }, 4, 4],
    [{ properties: 'width="7" height="8.0"', full: CROSS }, 7, 8],
    [{ properties: '', full: '<stitch x="999" y="999" palindex="1"/>' }, 1000, 1000],
  ])('%j gives %i × %i', async (content, width, height) => {
    expect((await readContent(content)).chart.stitches).toMatchObject({ width, height, count: 1 });
  });

  test.each([
    { properties: 'chartwidth="1001" chartheight="1"' },
    { full: '<stitch x="1000" y="0" palindex="1"/>' },
    { full: '<stitch x="0" y="99999999999999" palindex="1"/>' },
  ])('%j is too large', async (content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code: 'chart-too-large' });
  });
});

test.each([
  ['true', 1],
  ['TRUE', 1],
  ['1', 1],
  ['False', 0],
  ['', 0],
])('marked=%j gives the done bit %i', async (marked, doneBit) => {
  const { doneMask } = await readContent({ full: `<stitch x="0" y="0" palindex="1" marked="${marked}"/>` });

  expect([...doneMask]).toEqual([doneBit]);
});

test.each([
  ['charttitle=" " chatTitle=" Robin "', { title: 'Robin' }],
  ['charttitle="Salt & Pepper &#x2665; &amp;lt;"', { title: 'Salt & Pepper ♥ &lt;' }],
  ['charttitle="" stitchesperinch="0"', { title: null, fabricCount: null }],
  ['stitchesperinch="13,5" author="007"', { fabricCount: 14, author: '007' }],
])('the properties %s give %j', async (properties, expected) => {
  expect((await readContent({ properties, full: CROSS })).chart).toMatchObject(expected);
});
