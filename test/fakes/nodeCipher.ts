import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { ScryptParameters } from '../../src/domain/backup/scryptParameters';
import type { Cipher } from '../../src/platform/cipher';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const LOW_COST_PARAMETERS: ScryptParameters = { logN: 4, r: 1, p: 1 };

export function createNodeCipher(scryptParameters: ScryptParameters = LOW_COST_PARAMETERS): Cipher {
  return {
    scryptParameters,
    computeDigest: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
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
