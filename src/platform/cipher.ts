/** AES-256-GCM. A sealed chunk is a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  encryptChunk(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decryptChunk(sealedChunk: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}
