import { listDmcEntries } from './dmcColors';
import { parseThreadList } from './parseThreadList';
import { describeIdentity } from './supplyText';

function parse(text, threads = {}) {
  return parseThreadList(text, { threads, beadsByCode: new Map() });
}

function describeAdditions(text, threads) {
  return parse(text, threads)
    .additions.map(({ item, skeinCount }) => `${describeIdentity(item).replace('DMC ', '')}×${skeinCount}`)
    .join(' ');
}

describe('parseThreadList', () => {
  test.each([
    ['commas, semicolons and multipliers', '310, 321 x2; blanc', '310×1 321×2 Blanc×1'],
    ['commas without spaces', '310,321,666', '310×1 321×1 666×1'],
    ['codes that only spaces separate', '310 321 x2 b5200 ECRU', '310×1 321×2 B5200×1 Ecru×1'],
    ['a named code after a number as a second thread', '310 blanc', '310×1 Blanc×1'],
    ['every kind of line end', '310\r\n321\r666\n\n797\n', '310×1 321×1 666×1 797×1'],
    ['any case, spacing and leading zeros', ' dmc 0310 ,DMC321,\u00a0#666, 01', '310×1 321×1 666×1 1×1'],
    ['a decimal comma', '310 x1,5, 321 x 0,5; 666 2,5 skeins', '310×1.5 321×0.5 666×2.5'],
    ['a comma between a quantity and the next code', '310 x2,550,321 x1, 5', '310×2 550×1 321×1 5×1'],
    ['halves', '310 x½, 321 ×1½, 666 x 1 1/2, 797 ½', '310×0.5 321×1.5 666×1.5 797×0.5'],
    ['a quantity before the code', '2 x 310, 3x DMC 321, 2 skeins of 666', '310×2 321×3 666×2'],
    ['a quantity after a small code', '3 x 2, 5x2', '3×2 5×2'],
    ['a quantity in brackets or after a dash', '310 (2), 321 - 3, 666: 4', '310×2 321×3 666×4'],
    ['color names', 'black x2, Dark Lemon, white', '310×2 444×1 Blanc×1'],
    ['a name after the code', '310 Black x2\n3865 Winter White\nBlanc White', '310×2 3865×1 Blanc×1'],
    ['bullets and a closing full stop', '- 310\n• 321 and 666.', '310×1 321×1 666×1'],
    ['two spreadsheet columns', '310\t2\r\n321\t1,5\r\n666\t\r\n', '310×2 321×1.5 666×1'],
    [
      'spreadsheet columns with a header',
      'Brand\tNumber\tName\tSkeins\nDMC\t433\tBrown, medium\t2\nAnchor\t403\tBlack\t½',
      '433×2 Anchor 403×0.5',
    ],
    ['a brand column after the code', '403\tAnchor\t2', 'Anchor 403×2'],
    ['a spreadsheet row of codes', '310\t321\t666', '310×1 321×1 666×1'],
    ['CSV rows', 'code,name,qty\n310,Black,2\n"321","Red","1,5"', '310×2 321×1.5'],
    ['CSV rows without names', '310,2\n321;3', '310×2 321×3'],
    ['two codes on a single line', '310, 2', '310×1 2×1'],
    ['a brand until the end of its line', 'anchor 403, 47\n310', 'Anchor 403×1 Anchor 47×1 310×1'],
    ['codes that the DMC table lacks', '4010, e168', '4010×1 E168×1'],
    ['a repeated thread as one', '310, DMC 0310 x2', '310×3'],
    ['a shared shopping list line', 'DMC 321 Red: 2 skeins', '321×2'],
  ])('reads %s', (_description, text, expected) => {
    expect(describeAdditions(text)).toBe(expected);
    expect(parse(text).unknownTexts).toEqual([]);
  });

  test('reads a sheet of the whole DMC table', () => {
    const rows = listDmcEntries().map(({ color }) => `${color.code}\t${color.name}\t2`);
    const expected = listDmcEntries().map(({ color }) => ({ item: color, skeinCount: 2 }));
    expect(parse(rows.join('\r\n')).additions).toEqual(expected);
  });

  test('fills in the name and color of a DMC thread', () => {
    expect(parse('310').additions[0].item).toMatchObject({ name: 'Black', rgb: '#000000' });
  });

  test('recognizes a brand that the user already has', () => {
    const threads = { 'sulky 1': { brand: 'Sulky', code: '1', skeinsOwned: 1 } };
    expect(describeAdditions('sulky 1005', threads)).toBe('Sulky 1005×1');
  });

  test('names the parts that it does not understand and keeps the rest', () => {
    const { additions, unknownTexts } = parse('310, the sparkly one, 3 1o, 321');
    expect(unknownTexts).toEqual(['the sparkly one', '3 1o']);
    expect(additions).toHaveLength(2);
  });

  test.each(['310 x1.3', '310 x-2', '310 x1000'])('refuses the quantity of %s', (text) => {
    expect(parse(text)).toMatchObject({ additions: [], invalidQuantityTexts: [text] });
  });

  test('refuses a quantity that takes the stock above 999', () => {
    const threads = { 'dmc 310': { brand: 'DMC', code: '310', skeinsOwned: 999 } };
    expect(parse('310', threads).invalidQuantityTexts).toEqual(['310']);
  });
});
