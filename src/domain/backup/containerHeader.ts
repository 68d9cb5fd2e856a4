// docs/backup-format.md describes the layout. Integers are big-endian.
import { createDataView } from '../bytes';
import { AppError } from '../errors';
import { BYTES_PER_MEGABYTE } from '../limits';
import { createDamagedError } from './backupErrors';
import { areScryptParametersSupported, type ScryptParameters } from './scryptParameters';

export const BACKUP_FORMAT_VERSION = 1;

export const SIGNATURE = new TextEncoder().encode('CFBACKUP');
export const SALT_LENGTH = 16;
export const CHECKSUM_LENGTH = 32;

export const HEADER_OFFSETS = {
  version: 8,
  isEncrypted: 10,
  logN: 11,
  r: 12,
  p: 13,
  chunkLength: 14,
  payloadLength: 18,
  salt: 26,
  passwordCheck: 42,
  checksum: 78,
} as const;
export const HEADER_LENGTH = HEADER_OFFSETS.checksum + CHECKSUM_LENGTH;

const MIN_CHUNK_LENGTH = 1024;
const MAX_CHUNK_LENGTH = 4 * BYTES_PER_MEGABYTE;

export interface HeaderFields {
  /** Null for a backup without a password. */
  scryptParameters: ScryptParameters | null;
  /** The payload bytes in each chunk but the last. */
  chunkLength: number;
  payloadLength: number;
  salt: Uint8Array;
}

/** Returns the bytes of the header that precede the password check. */
export function encodeHeaderFields(fields: HeaderFields): Uint8Array {
  const bytes = new Uint8Array(HEADER_OFFSETS.passwordCheck);
  const view = createDataView(bytes);
  bytes.set(SIGNATURE);
  view.setUint16(HEADER_OFFSETS.version, BACKUP_FORMAT_VERSION);
  if (fields.scryptParameters) {
    view.setUint8(HEADER_OFFSETS.isEncrypted, 1);
    view.setUint8(HEADER_OFFSETS.logN, fields.scryptParameters.logN);
    view.setUint8(HEADER_OFFSETS.r, fields.scryptParameters.r);
    view.setUint8(HEADER_OFFSETS.p, fields.scryptParameters.p);
  }
  view.setUint32(HEADER_OFFSETS.chunkLength, fields.chunkLength);
  view.setBigUint64(HEADER_OFFSETS.payloadLength, BigInt(fields.payloadLength));
  bytes.set(fields.salt, HEADER_OFFSETS.salt);
  return bytes;
}

/** `header` is the first `HEADER_LENGTH` bytes of any file. Throws `backupUnrelated` or `backupTruncated`. */
export function assertCompleteHeader(header: Uint8Array): void {
  if (header.subarray(0, SIGNATURE.length).some((byte, index) => byte !== SIGNATURE[index])) {
    throw new AppError('backupUnrelated', 'header must start with the signature CFBACKUP');
  }
  if (header.length < HEADER_LENGTH) {
    throw new AppError(
      'backupTruncated',
      `header must have ${HEADER_LENGTH} bytes, received ${header.length}`,
    );
  }
}

/** Call it after verifying the checksum of `header`. Throws `backupNewerVersion` or `backupDamaged`. */
export function parseHeaderFields(header: Uint8Array): HeaderFields {
  const view = createDataView(header);
  const version = view.getUint16(HEADER_OFFSETS.version);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'backupNewerVersion',
      `version must be at most ${BACKUP_FORMAT_VERSION}, received ${version}`,
    );
  }
  const chunkLength = view.getUint32(HEADER_OFFSETS.chunkLength);
  if (chunkLength < MIN_CHUNK_LENGTH || chunkLength > MAX_CHUNK_LENGTH) {
    throw createDamagedError(
      `chunkLength must be between ${MIN_CHUNK_LENGTH} and ${MAX_CHUNK_LENGTH}, received ${chunkLength}`,
    );
  }
  return {
    scryptParameters: view.getUint8(HEADER_OFFSETS.isEncrypted) === 0 ? null : parseScryptParameters(view),
    chunkLength,
    payloadLength: Number(view.getBigUint64(HEADER_OFFSETS.payloadLength)),
    salt: header.slice(HEADER_OFFSETS.salt, HEADER_OFFSETS.passwordCheck),
  };
}

function parseScryptParameters(view: DataView): ScryptParameters {
  const parameters = {
    logN: view.getUint8(HEADER_OFFSETS.logN),
    r: view.getUint8(HEADER_OFFSETS.r),
    p: view.getUint8(HEADER_OFFSETS.p),
  };
  if (!areScryptParametersSupported(parameters)) {
    throw createDamagedError(
      `scrypt parameters must be within bounds, received ${JSON.stringify(parameters)}`,
    );
  }
  return parameters;
}
