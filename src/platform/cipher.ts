import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
} from 'expo-crypto';

/** AES-256-GCM. A sealed chunk is a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  encryptChunk(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decryptChunk(sealedChunk: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export const deviceCipher: Cipher = {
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
