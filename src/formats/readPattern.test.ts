import fc from 'fast-check';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { chartDetailsSchema, createDoneMask } from '@/domain/pattern';
import {
  buildOxs,
  buildXsd,
  encodeXsdBead,
  encodeXsdCurve,
  encodeXsdLine,
  encodeXsdModel,
  encodeXsdSpecial,
  generateChart,
  XSD_PARTIAL_CELL,
} from '@dev/charts';

import { checkPatternFile, isAbortError, PatternFileError, readPattern, writeOxs } from '.';

const encodeText = (text: string) => new TextEncoder().encode(text);

const OXS = encodeText(
  buildOxs({
    properties: 'chartwidth="4" chartheight="3" charttitle="A &amp; B"',
    full: '<stitch x="0" y="0" palindex="1"/><!-- note --><stitch x="1" y="0" palindex="2" marked="true"></stitch>',
    part: '<![CDATA[ ]]><partstitch x="2" y="0" palindex1="1" palindex2="2" direction="1"/>',
    back: '<?editor hint?><backstitch x1="0" y1="0" x2="1,5" y2="2" palindex="1"/>',
    objects: '<object x1="1" y1="1" palindex="2" objecttype="knot"/>',
  }),
);
const XSD = buildXsd({
  width: 3,
  height: 2,
  cells: [0, 0, XSD_PARTIAL_CELL],
  partialRecords: [[0x49]],
  models: [encodeXsdModel([[encodeXsdCurve([0, 0, 1, 0.5, 1, 1])]])],
  objects: [encodeXsdLine([0, 0, 1, 1]), encodeXsdBead([1, 1]), encodeXsdSpecial([1, 1], 0)],
});
/** The offsets that the reader uses, since most of an XSD file is display settings that it skips. */
const XSD_OFFSETS = [...XSD.keys()].filter(
  (offset) => (offset > 740 && offset < 940) || offset > XSD.length - 760,
);

function getErrorCode(fileName: string, bytes: Uint8Array) {
  return readPattern({ fileName, bytes }).then(
    () => 'accepted',
    (error) => (error instanceof PatternFileError ? error.code : Promise.reject(error)),
  );
}

describe('choice of reader', () => {
  test.each([
    ['chart.OXS', 'oxs', OXS],
    ['chart.xsd', 'oxs', OXS],
    ['chart.oxs', 'xsd', XSD],
    ['chart.cstx', 'cstx', OXS],
    ['chart.Cstx', 'cstx', XSD],
  ])('%s imports as %s', async (fileName, format, bytes) => {
    expect(await readPattern({ fileName, bytes })).toMatchObject({ format });
  });

  test.each([
    ['chart.png', 'unsupported-extension', '<chart/>'],
    ['oxs', 'unsupported-extension', '<chart/>'],
    ['chart.pdf', 'pdf', ''],
    ['chart.oxs', 'pdf', '%PDF-1.7'],
    ['chart.oxs', 'empty', ''],
    ['chart.xsd', 'empty', '\ufeff \r\n'],
    ['chart.xsd', 'xml-schema', '\ufeff<?xml version="1.0"?>\n<xs:schema xmlns:xs="urn:schema"/>'],
    ['chart.oxs', 'other-xml', '<svg/>'],
    ['chart.xsd', 'unknown-format', 'PK\x03\x04'],
    ['chart.oxs', 'unsupported-version', '<?xml version="1.0" encoding="ebcdic"?><chart/>'],
    ['chart.oxs', 'no-stitches', buildOxs({})],
    ['chart.cstx', 'encrypted-cstx', '\x01\x7fbinary'],
    ['chart.cstx', 'encrypted-cstx', '<resources/>'],
    ['chart.cstx', 'encrypted-cstx', ''],
    ['chart.cstx', 'cut-short', '<chart><palette>'],
  ])('%s is refused as %s for the content %j', async (fileName, code, content) => {
    expect(await getErrorCode(fileName, encodeText(content))).toBe(code);
  });

  test('a file one byte over the limit is refused before it is read', () => {
    expect(() => checkPatternFile({ fileName: 'a.oxs', byteCount: MAX_FILE_BYTES })).not.toThrow();
    expect(() => checkPatternFile({ fileName: 'a.oxs', byteCount: MAX_FILE_BYTES + 1 })).toThrow(
      expect.objectContaining({ code: 'file-too-large' }),
    );
  });
});

describe('damaged files', () => {
  test.each([
    ['OXS', OXS, [...OXS.keys()]],
    ['XSD', XSD, XSD_OFFSETS],
  ])('every truncation of an %s file is reported as cut short', async (_, bytes, lengths) => {
    const codes = new Set();
    for (const length of lengths.slice(1)) codes.add(await getErrorCode('a.oxs', bytes.subarray(0, length)));

    expect([...codes]).toEqual(['cut-short']);
  });

  test.each([
    ['OXS', OXS, [...OXS.keys()], fc.constantFrom(...encodeText('<>/"\'=&!?-:,. 0129ex\0é'))],
    ['XSD', XSD, XSD_OFFSETS, fc.nat(255)],
  ])('a mutated %s file gives a valid chart or a PatternFileError', async (_, original, offsets, byte) => {
    const mutations = fc.array(fc.tuple(fc.nat(offsets.length - 1), byte), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(mutations, async (changes) => {
      const bytes = original.slice();
      for (const [index, value] of changes) bytes[offsets[index]] = value;
      const result = await readPattern({ fileName: 'a.oxs', bytes }).catch((error) => error);
      if (result instanceof PatternFileError) return;

      const { stitches, threads } = result.chart;
      expect(chartDetailsSchema.safeParse(result.chart).error).toBeUndefined();
      expect(threads.reduce((sum, thread) => sum + thread.stitchCount, 0)).toBe(stitches.count);
      expect(Math.max(...stitches.cells)).toBeLessThan(stitches.width * stitches.height);
    });
    await fc.assert(property, { seed: 1, numRuns: 1500 });
  });
});

describe('a long import', () => {
  let bytes: Uint8Array;

  beforeAll(async () => {
    const chart = generateChart({ width: 120, height: 120 });
    bytes = await writeOxs(chart, createDoneMask(chart.stitches.count));
  });

  beforeEach(() => {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 30));
  });

  afterEach(() => jest.restoreAllMocks());

  test('reports rising progress that ends at 1', async () => {
    const fractions: number[] = [];

    await readPattern({ fileName: 'a.oxs', bytes }, { onProgress: (fraction) => fractions.push(fraction) });

    expect(new Set(fractions).size).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('stops when an event aborts it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const error = await readPattern({ fileName: 'a.oxs', bytes }, controller).catch((reason) => reason);

    expect(isAbortError(error)).toBe(true);
  });
});
