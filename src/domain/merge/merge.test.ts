import fc from 'fast-check';

import { isDeepEqual } from './isDeepEqual';
import { mergeMasks } from './mergeMasks';
import { mergeRecord } from './mergeRecord';

test('each bit takes the value of the side that changed it', () => {
  const [base, local, remote] = [0b1111_0000, 0b1100_1100, 0b1010_1010].map((byte) => Uint8Array.of(byte));
  expect(mergeMasks(base, local, remote)).toEqual(Uint8Array.of(0b1000_1110));
});

test('masks without a base merge as their union', () => {
  expect(mergeMasks(null, Uint8Array.of(0b1100), Uint8Array.of(0b1010))).toEqual(Uint8Array.of(0b1110));
});

test('merging a record with the same remote version again changes nothing', () => {
  const marker = fc.record({
    x: fc.nat(3),
    y: fc.constant(0),
    corner: fc.constant('topLeft'),
    threadIndex: fc.constant(0),
  });
  const entry = fc.record({
    date: fc.constantFrom('2027-01-01', '2027-01-02'),
    projectId: fc.constant('id'),
    seconds: fc.nat(2),
  });
  const record = fc.record({
    name: fc.constantFrom('A', 'B', 'C'),
    status: fc.constantFrom('active', 'completed', 'archived'),
    lastStitchedAt: fc.option(fc.integer({ min: 1, max: 3 })),
    parkingMarkers: fc.uniqueArray(marker, { selector: ({ x }) => x }),
    entries: fc.uniqueArray(entry, { selector: ({ date }) => date }),
    updatedAt: fc.nat(2),
  });
  const property = fc.property(
    fc.option(record, { nil: undefined }),
    record,
    record,
    (base, local, remote) => {
      const merged = mergeRecord(base, local, remote);
      expect(mergeRecord(base, merged, remote)).toEqual(merged);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  [{ a: 1, b: [2] }, { b: [2], a: 1 }, true],
  [{ a: 1 }, { a: 1, b: 2 }, false],
  [[], {}, false],
  [null, {}, false],
])('isDeepEqual(%j, %j) is %s', (first, second, expected) => {
  expect(isDeepEqual(first, second)).toBe(expected);
});
