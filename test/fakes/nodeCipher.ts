import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '../../src/platform/cipher';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export function createNodeCipher(): Cipher {
  return {
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    async encryptChunk(plaintext, key, additionalData) {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return new Uint8Array(
        Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
      );
    },
    async decryptChunk(sealedChunk, key, additionalData) {
      const nonce = sealedChunk.subarray(0, NONCE_LENGTH);
      const ciphertext = sealedChunk.subarray(NONCE_LENGTH, -TAG_LENGTH);
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH })
        .setAAD(additionalData)
        .setAuthTag(sealedChunk.subarray(-TAG_LENGTH));
      return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
