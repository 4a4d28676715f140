import { isEntitlementActive, listReadOnlyProjectIds, listReadOnlySupplyIds } from './entitlement';

const entitlement = {
  active: true,
  plan: 'yearly',
  expiresAt: 1000,
  willRenew: true,
  signedTransaction: 'jws',
};

const projects = [
  { id: 'never-stitched', lastStitchedAt: null, createdAt: 9 },
  { id: 'oldest', lastStitchedAt: 1, createdAt: 0 },
  { id: 'latest', lastStitchedAt: 3, createdAt: 0 },
  { id: 'middle', lastStitchedAt: 2, createdAt: 0 },
];

test('an entitlement is active until its expiry time', () => {
  expect([999, 1000].map((now) => isEntitlementActive(entitlement, now))).toEqual([true, false]);
});

test('an entitlement without a signed transaction is not active', () => {
  expect(isEntitlementActive({ ...entitlement, signedTransaction: null }, 0)).toBe(false);
});

test('after a lapse the two most recently stitched projects stay editable', () => {
  expect(listReadOnlyProjectIds(projects, false)).toEqual(new Set(['oldest', 'never-stitched']));
});

test('no project is read-only with Premium', () => {
  expect(listReadOnlyProjectIds(projects, true).size).toBe(0);
});

test('after a lapse the 30 oldest items of an organizer stay editable', () => {
  const items = Array.from({ length: 32 }, (_, index) => ({ id: `item-${index}`, createdAt: 100 - index }));
  expect(listReadOnlySupplyIds('threads', items, false)).toEqual(new Set(['item-0', 'item-1']));
});
