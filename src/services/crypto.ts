import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export interface Crypto {
  createUuid(): string;
  /** Resolves to the SHA-256 of `bytes` in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export function createCrypto(): Crypto {
  return {
    createUuid: randomUUID,
    async computeSha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
