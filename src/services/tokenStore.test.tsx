import { createTokenStore } from './tokenStore';

const mockItems = new Map();

// The JavaScript of expo-secure-store, which validates keys and values, runs above this native module.
jest.mock('../../node_modules/expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => mockItems.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockItems.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test('a written token is read by the next launch', async () => {
  await createTokenStore().write('token');
  expect(await createTokenStore().read()).toBe('token');
});

test('a deleted token reads as null', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.write('token');
  await tokenStore.delete();
  expect(await tokenStore.read()).toBeNull();
});

test('the token is readable on a locked phone and is not moved to another one', async () => {
  await createTokenStore().write('token');
  expect([...mockItems.values()][0].options).toEqual({ keychainAccessible: 1 });
});
