import fc from 'fast-check';

import { createDoneMask } from '@/domain/pattern';
import { buildOxs, describeStitches, generateChart, readOxsText } from '@dev/charts';

import { readPattern, writeOxs } from '..';

const TAG = /<([\w]+)((?: \w+="[^"]*")+)\/>/g;
const ATTRIBUTE = / (\w+)="([^"]*)"/g;

/** Each rewrites one childless element without changing its meaning. */
const RESPELLINGS: Record<string, (tag: string) => string> = {
  'single quotes': (tag) => tag.replaceAll('"', "'"),
  'reversed attributes': (tag) =>
    tag.replace(TAG, (_, name, list) => `<${name}${list.match(ATTRIBUTE).reverse().join('')}/>`),
  'line breaks inside tags': (tag) => tag.replace(ATTRIBUTE, '\r\n\t$1 =\r"$2"').replace('/>', '\n/>'),
  'explicit end tags': (tag) => tag.replace(TAG, '<$1$2></$1>'),
  'end tags after text': (tag) => tag.replace(TAG, '<$1$2>5, é > &amp;</$1 >'),
  'unknown children': (tag) => tag.replace(TAG, '<$1$2><constructor><stitch x="0"/></constructor></$1>'),
  'upper case': (tag) => tag.replace(/<\w+| \w+=/g, (name) => name.toUpperCase()),
  'namespace prefixes': (tag) =>
    tag.replace(/ (\w+=)/g, ' o:$1').replace(/<(\w+)/, '<o:$1 xmlns:o="urn:o" xmlns:x="7"'),
  'character references': (tag) =>
    tag.replace(/="(\w)/g, (_, first) => `="&#x${first.charCodeAt(0).toString(16)};`),
  'padded numbers': (tag) => tag.replace(/ (x|y|palindex)="(\d+)"/g, ' $1=" 0$2,0 "'),
  'decimal commas': (tag) => tag.replaceAll('.5"', ',5"'),
  'decimal integers': (tag) => tag.replace(/ (x|y|palindex|index)="(\d+)"/g, ' $1="$2.0"'),
  'unknown attributes': (tag) => tag.replace('/>', ` note="a /> 'b'" __proto__='"' größe="1"/>`),
  comments: (tag) => `${tag}<!-- it's > <stitch x="0" y="0" palindex="1"/> -->`,
  'CDATA sections': (tag) => `${tag}<![CDATA[ <stitch x="0" y="0" palindex="1"/> ]] > ]]>`,
  'processing instructions': (tag) => `${tag}<?editor don't > <stitch ?>`,
};

let text: string;
let expected: Awaited<ReturnType<typeof readOxsText>>;

beforeAll(async () => {
  // The file spans several of the reader's windows.
  const chart = generateChart({ width: 60, height: 50, partStitchRatio: 0.1, backstitchCount: 200 });
  const doneMask = createDoneMask(chart.stitches.count).map((_, index) => (index % 7 === 0 ? 0b0110 : 0));
  text = new TextDecoder().decode(await writeOxs(chart, doneMask));
  expected = { format: 'oxs', chart, doneMask, omissions: [] };
});

test.each(Object.entries(RESPELLINGS))('a file with %s reads the same', async (_, respell) => {
  const respelled = text.replace(TAG, (tag) => respell(tag));

  expect(respelled).not.toBe(text);
  expect(await readOxsText(respelled)).toEqual(expected);
});

test('a file whose spelling changes from element to element reads the same', async () => {
  const runs = fc.array(
    fc.tuple(fc.constantFrom(String, ...Object.values(RESPELLINGS)), fc.integer({ min: 1, max: 40 })),
    { minLength: 2 },
  );
  const property = fc.asyncProperty(runs, async (pairs) => {
    const sequence = pairs.flatMap(([respell, length]) => Array(length).fill(respell));
    let index = 0;

    expect(await readOxsText(text.replace(TAG, (tag) => sequence[index++ % sequence.length](tag)))).toEqual(
      expected,
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('sections read the same in any order', async () => {
  const sections = text.match(/<properties.*|<(palette|\w+stitches|ornaments\w+)>[^]*<\/\1>/g);

  expect(await readOxsText(`<!-- first -->\n<chart>${sections.reverse().join('')}</chart>`)).toEqual(
    expected,
  );
});

describe('encodings', () => {
  const createText = (encoding: string, title: string) =>
    `<?xml version='1.0' encoding='${encoding}'?>${buildOxs({ properties: `charttitle="${title}"`, full: '<stitch x="0" y="0" palindex="1"/>' })}`;

  test.each([
    ['UTF-8 with a byte order mark', 'Été', Buffer.from(`\ufeff${createText('windows-1251', 'Été')}`)],
    ['UTF-8 declared as UTF-16', 'Été', Buffer.from(createText('utf-16', 'Été'))],
    ['UTF-16LE', 'Été 🧵', Buffer.from(`\ufeff${createText('UTF-16', 'Été 🧵')}`, 'utf16le')],
    [
      'UTF-16BE without a byte order mark',
      'Été',
      Buffer.from(createText('UTF-16BE', 'Été'), 'utf16le').swap16(),
    ],
    ['ISO-8859-1', 'Été', Buffer.from(createText('ISO-8859-1', 'Été'), 'latin1')],
    ['Windows-1251', 'Кот', Buffer.from(createText('windows-1251', '\xca\xee\xf2'), 'latin1')],
    ['Shift_JIS', '猫', Buffer.from(createText('Shift_JIS', '\x94\x4c'), 'latin1')],
  ])('%s gives the title %s', async (_, title, buffer) => {
    const result = await readPattern({ fileName: 'a.oxs', bytes: new Uint8Array(buffer) });

    expect(result.chart.title).toBe(title);
    expect(describeStitches(result)).toEqual(['Cross 0,0 310']);
  });
});

test.each([
  ['a DOCTYPE', '<!DOCTYPE chart [<!ENTITY a "b">]><chart/>'],
  ['a mismatched end tag', '<chart><palette></palettes></chart>'],
  ['an unclosed element', '<chart><palette></chart>'],
  ['a second root', '<chart/><chart/>'],
  ['text after the root', '<chart/>text'],
  ['an unquoted value', buildOxs({ full: '<stitch x=0 y="0"/>' })],
  ['an unclosed value', buildOxs({ full: '<stitch x="0/><stitch y="0"/>' })],
  ['a repeated attribute', buildOxs({ full: '<stitch x="0" x="1"/>' })],
  ['unbounded nesting', `<chart>${'<a>'.repeat(5000)}`],
])('a file with %s is corrupt', async (_, content) => {
  await expect(readOxsText(content)).rejects.toMatchObject({ code: 'corrupt' });
});
