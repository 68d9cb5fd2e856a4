// Replaces the expo-crypto module. It omits `getRandomBytes`, which is insecure in development builds.
import { createHash } from 'node:crypto';
import { createNodeCipher } from '../nodeCipher';

export { randomFillSync as getRandomValues } from 'node:crypto';

interface Key {
  bytes: Uint8Array;
}

interface SealedData {
  combined(): Promise<Uint8Array>;
}

interface Options {
  additionalData: Uint8Array;
}

const cipher = createNodeCipher();

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, bytes: Uint8Array): Promise<ArrayBuffer> {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}

export const AESEncryptionKey = { import: async (bytes: Uint8Array): Promise<Key> => ({ bytes }) };

export const AESSealedData = {
  fromCombined: (bytes: Uint8Array): SealedData => ({ combined: async () => bytes }),
};

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: Key,
  options: Options,
): Promise<SealedData> {
  return AESSealedData.fromCombined(await cipher.encryptChunk(plaintext, key.bytes, options.additionalData));
}

export async function aesDecryptAsync(
  sealedData: SealedData,
  key: Key,
  options: Options,
): Promise<Uint8Array> {
  return cipher.decryptChunk(await sealedData.combined(), key.bytes, options.additionalData);
}
