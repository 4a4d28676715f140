import { beadFormSchema, createFabricFormSchema, fillThreadDetails, threadFormSchema } from './forms';

const THREAD = { brand: 'DMC', code: '310', name: '', rgb: null, skeinsOwned: '1', notes: '' };
const FABRIC = { kind: 'aida', count: '14', color: '', width: '10', height: '10', quantity: '1', notes: '' };
const BEAD = { brand: '', code: '02013', color: '', size: '', packs: '1', quantityGrams: '', notes: '' };

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.map(({ path }) => path[0]);
}

describe('the thread form', () => {
  test.each([
    [' dmc ', '0310', '310'],
    ['DMC', ' DMC 0310', '310'],
    ['', 'dmc310', '310'],
    ['DMC', '#310', '310'],
    ['DMC', 'black', '310'],
    ['DMC', 'White', 'Blanc'],
    ['DMC', 'écru', 'Ecru'],
    ['DMC', 'b 5200', 'B5200'],
  ])('reads brand "%s" and code "%s" as DMC %s', (brand, code, expectedCode) => {
    const thread = threadFormSchema.parse({ ...THREAD, brand, code });
    expect(thread).toMatchObject({ brand: 'DMC', code: expectedCode });
  });

  test('accepts any other brand and code', () => {
    const thread = threadFormSchema.parse({ ...THREAD, brand: ' Weeks  Dye Works', code: 'Black ' });
    expect(thread).toMatchObject({ brand: 'Weeks Dye Works', code: 'Black' });
  });

  test.each([
    ['1,5', 1.5],
    [' 2.0 ', 2],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['0', 0],
    ['999', 999],
  ])('reads "%s" as %d skeins', (skeinsOwned, expected) => {
    expect(threadFormSchema.parse({ ...THREAD, skeinsOwned }).skeinsOwned).toBe(expected);
  });

  test.each(['-1', '-½', '999.5', '1.3', '11/2', '', 'two'])('refuses "%s" skeins', (skeinsOwned) => {
    expect(listInvalidFields(threadFormSchema, { ...THREAD, skeinsOwned })).toEqual(['skeinsOwned']);
  });

  test.each([' ', 'DMC'])('refuses the code "%s"', (code) => {
    expect(listInvalidFields(threadFormSchema, { ...THREAD, code })).toEqual(['code']);
  });

  test('replaces filled-in details when the code changes', () => {
    const previous = { ...THREAD, name: 'Black', rgb: '#000000' };
    expect(fillThreadDetails(previous, { brand: 'DMC', code: '699' })).toEqual({
      name: 'Green',
      rgb: '#056517',
    });
  });

  test('clears filled-in details for another brand', () => {
    const previous = { ...THREAD, name: 'Black', rgb: '#000000' };
    expect(fillThreadDetails(previous, { brand: 'Anchor', code: '310' })).toEqual({ name: '', rgb: null });
  });

  test('replaces a chosen color when the code becomes a DMC code', () => {
    const previous = { ...THREAD, code: '4010', rgb: '#00FF00' };
    expect(fillThreadDetails(previous, { brand: 'DMC', code: '310' }).rgb).toBe('#000000');
  });

  test('keeps a name that the user typed', () => {
    expect(fillThreadDetails({ ...THREAD, name: 'Holly' }, { brand: 'DMC', code: '699' }).name).toBe('Holly');
  });
});

describe('the fabric form', () => {
  test('stores inches as centimeters', () => {
    const fabric = createFabricFormSchema('in').parse({ ...FABRIC, width: '21½', height: '18,0' });
    expect([fabric.widthCm, fabric.heightCm]).toEqual([expect.closeTo(54.61), expect.closeTo(45.72)]);
  });

  test('keeps the stored size of a field that was not edited', () => {
    const schema = createFabricFormSchema('in', { widthCm: 50, heightCm: 70 });
    expect(schema.parse({ ...FABRIC, width: '19.69' })).toMatchObject({ widthCm: 50, heightCm: 25.4 });
  });

  test.each([
    ['count', '5'],
    ['count', '41'],
    ['count', '14,5'],
    ['width', '0'],
    ['height', '-3'],
    ['quantity', '-1'],
  ])('refuses a %s of %s', (field, text) => {
    expect(listInvalidFields(createFabricFormSchema('cm'), { ...FABRIC, [field]: text })).toEqual([field]);
  });
});

describe('the bead form', () => {
  test('stores an empty weight as unknown', () => {
    expect(beadFormSchema.parse(BEAD).quantityGrams).toBeNull();
  });

  test('reads a weight with a decimal comma', () => {
    expect(beadFormSchema.parse({ ...BEAD, quantityGrams: '4,54' }).quantityGrams).toBe(4.54);
  });

  test.each(['packs', 'quantityGrams'])('refuses a negative %s', (field) => {
    expect(listInvalidFields(beadFormSchema, { ...BEAD, [field]: '-1' })).toEqual([field]);
  });
});
