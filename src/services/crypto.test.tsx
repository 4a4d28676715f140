import { createCrypto } from './crypto';

// The library's own mock of this native function leaves `output` empty.
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  digest: (algorithm, output, data) =>
    output.set(jest.requireActual('node:crypto').createHash(algorithm).update(data).digest()),
}));

test('a SHA-256 is lowercase hexadecimal with two digits a byte', async () => {
  expect(await createCrypto().computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
