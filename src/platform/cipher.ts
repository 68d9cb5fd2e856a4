import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import { SCRYPT_PARAMETERS, type ScryptParameters } from '../domain/backup/scryptParameters';

/** AES-256-GCM. A sealed chunk is a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  /** The cost of deriving the key of a new backup from its password. */
  scryptParameters: ScryptParameters;
  /** SHA-256. */
  computeDigest(bytes: Uint8Array): Promise<Uint8Array>;
  getRandomBytes(byteCount: number): Uint8Array;
  encryptChunk(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decryptChunk(sealedChunk: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export const deviceCipher: Cipher = {
  scryptParameters: SCRYPT_PARAMETERS,
  computeDigest: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  // The `getRandomBytes` of expo-crypto falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async encryptChunk(plaintext, key, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },
  async decryptChunk(sealedChunk, key, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealedChunk);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), { additionalData });
  },
};
