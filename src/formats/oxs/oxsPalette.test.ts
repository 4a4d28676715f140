import { MAX_THREAD_COUNT } from '@/constants/limits';
import { buildOxs, readOxsText } from '@dev/charts';

/** Reads a chart with one cross per palette item. Each item is its attributes, and optionally `>` and children. */
async function readThreads(items: string[], paletteAttributes = '') {
  const palette = items.map(
    (item, index) =>
      `<palette_item index="${index + 1}" ${item}${item.includes('>') ? '' : '>'}</palette_item>`,
  );
  const full = items.map(
    (_, index) => `<stitch x="${index % 50}" y="${Math.floor(index / 50)}" palindex="${index + 1}"/>`,
  );
  const text = buildOxs({ palette: palette.join(''), full: full.join('') });
  return (await readOxsText(text.replace('<palette>', `<palette ${paletteAttributes}>`))).chart.threads;
}

test.each([
  ['DMC    310', 'DMC', '310'],
  ['  310', 'DMC', '310'],
  ['DMC310', 'DMC', '310'],
  ['dmc White', 'DMC', 'Blanc'],
  ['DMC 03', 'DMC', '3'],
  ['ANC 403', 'Anchor', '403'],
  ['Mill Hill 00557', 'Mill Hill', '00557'],
])('number=%j is %s %s', async (number, brand, code) => {
  expect(await readThreads([`number="${number}"`])).toMatchObject([{ brand, code }]);
});

test('the palette file name is the default brand', async () => {
  expect(await readThreads(['number="403"'], 'filename="C:\\Ranges\\Anchor.rng"')).toMatchObject([
    { brand: 'Anchor' },
  ]);
});

test('an entry that only beads use has no default brand', async () => {
  const palette = '<color index="1" number="00557"/>';
  const objects = '<object x1="1" y1="1" palindex="1" objecttype="bead"/>';

  expect((await readOxsText(buildOxs({ palette, objects }))).chart.threads).toMatchObject([
    { brand: '', code: '00557' },
  ]);
});

test('the swatch is color, whatever the print colors', async () => {
  expect(await readThreads(['number="310" color="0a0b0c" bscolor="00FFFF"'])).toMatchObject([
    { rgb: '#0A0B0C' },
  ]);
});

test('entries of one brand and code merge, and the first supplies the details', async () => {
  const threads = await readThreads([
    'number="DMC BLANC" strands="3" bsstrands="0"',
    'number="dmc white" strands="1"',
  ]);

  expect(threads).toMatchObject([{ stitchCount: 2, strands: 3, backstitchStrands: 1 }]);
});

test.each([
  'number="Blend 1"><blend number="DMC 310"/><blend number="550"/>',
  'number="310+550"',
  'number="DMC 310 [+]" name="DMC 310 [+] DMC 550"',
])('%s is a blend of two parts', async (item) => {
  const [blend] = await readThreads([item]);

  expect(blend.blendParts).toEqual([
    { brand: 'DMC', code: '310', strands: 1 },
    { brand: 'DMC', code: '550', strands: 1 },
  ]);
});

test.each([
  [1, ['number="310+550"', 'number="DMC 550 [+] DMC 310"']],
  [2, ['number="310+550"', 'number="310"><blend number="310" strands="2"/><blend number="550"/>']],
  [2, ['number="DMC 310"', 'number="DMC 310 [+]"']],
  [2, ['number="" color="111111"', 'number="" color="222222"', 'color="111111"']],
])('%i threads result from %j', async (count, items) => {
  expect(await readThreads(items)).toHaveLength(count);
});

test('an entry without an index has its position, and a repeated index is ignored', async () => {
  const palette = '<color color="FFEEDD"/><color number="310"/><color index="1" number="666"/>';

  const { chart } = await readOxsText(buildOxs({ palette, full: '<stitch x="0" y="0" palindex="1"/>' }));

  expect(chart).toMatchObject({ clothRgb: '#FFEEDD', threads: [{ code: '310' }] });
});

test('a literal symbol is kept and a numeric one is not', async () => {
  const [literal, numeric] = await readThreads(['number="310" symbol="&lt;"', 'number="666" symbol="7"']);

  expect(literal.symbol).toBe('<');
  expect(numeric.symbol).not.toBe('7');
});

test('a chart can have 1,000 threads and no more', async () => {
  const items = Array.from({ length: MAX_THREAD_COUNT + 1 }, (_, index) => `number="DMC ${index + 100}"`);

  expect(await readThreads(items.slice(1))).toHaveLength(MAX_THREAD_COUNT);
  await expect(readThreads(items)).rejects.toMatchObject({ code: 'too-many-threads' });
});
