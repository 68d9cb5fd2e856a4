import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { CHECKSUM_LENGTH, type HeaderFields } from '../../domain/backup/containerHeader';
import type { ScryptParameters } from '../../domain/backup/scryptParameters';
import { areBytesEqual } from '../../domain/bytes';
import { throwIfCancelled, type TaskControl } from '../../domain/progress';
import type { Cipher } from '../../platform/cipher';

/** Protects a chunk together with `additionalData`, which is not stored in it. */
export interface ChunkCodec {
  sealChunk(content: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Resolves to null if verification fails. */
  openChunk(sealedChunk: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array | null>;
}

const KEY_LENGTH = 32;
const NONCE_AND_TAG_LENGTH = 12 + 16;
// Each yield waits for a frame, so the default of 10 ms would more than double the derivation time.
const SCRYPT_YIELD_INTERVAL_MS = 80;

/** Returns the number of bytes that sealing adds to each chunk. */
export function getOverheadLength({ scryptParameters }: HeaderFields): number {
  return scryptParameters ? NONCE_AND_TAG_LENGTH : CHECKSUM_LENGTH;
}

/** The codec of a backup without a password. It appends a SHA-256 checksum. */
export function createChecksumCodec(cipher: Cipher): ChunkCodec {
  return {
    async sealChunk(content, additionalData) {
      return concatBytes(content, await cipher.computeDigest(concatBytes(additionalData, content)));
    },
    async openChunk(sealedChunk, additionalData) {
      const content = sealedChunk.slice(0, -CHECKSUM_LENGTH);
      const checksum = await cipher.computeDigest(concatBytes(additionalData, content));
      return areBytesEqual(checksum, sealedChunk.subarray(-CHECKSUM_LENGTH)) ? content : null;
    },
  };
}

/** Derives the key, which takes seconds on a phone, and returns the AES-256-GCM codec. */
export async function createEncryptionCodec(
  cipher: Cipher,
  password: string,
  { logN, r, p, salt }: ScryptParameters & { salt: Uint8Array },
  control: TaskControl,
): Promise<ChunkCodec> {
  // Keyboards differ in whether they compose accents.
  const key = await scryptAsync(password.normalize('NFC'), salt, {
    N: 2 ** logN,
    r,
    p,
    dkLen: KEY_LENGTH,
    asyncTick: SCRYPT_YIELD_INTERVAL_MS,
    onProgress(fraction) {
      throwIfCancelled(control);
      control.onProgress?.({ completedCount: fraction, totalCount: 1 });
    },
  });
  return {
    sealChunk: (content, additionalData) => cipher.encryptChunk(content, key, additionalData),
    openChunk: (sealedChunk, additionalData) =>
      cipher.decryptChunk(sealedChunk, key, additionalData).catch(() => null),
  };
}
