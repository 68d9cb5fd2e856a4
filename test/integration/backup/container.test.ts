// These tests use the device cipher adapter. Its expo-crypto module is replaced by AES-GCM from node:crypto.
import { createHash, randomBytes } from 'node:crypto';
import { HEADER_LENGTH, HEADER_OFFSETS } from '../../../src/domain/backup/containerHeader';
import type { AppError } from '../../../src/domain/errors';
import { deviceCipher } from '../../../src/platform/cipher';
import { CHUNK_LENGTH } from '../../../src/services/backup/fileAccess';
import { createSourceDevice, FORM_PATH, writeImage } from '../../support/backup/backupContent';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../support/backup/backupFiles';
import { readDeviceState } from '../../support/backup/deviceState';
import { createTestContext, type TestContext } from '../../support/createTestContext';

jest.mock('expo-crypto', () => require('../../fakes/expo/crypto'));

function createDevice(): TestContext {
  const context = createTestContext();
  return { ...context, cipher: { ...deviceCipher, scryptParameters: context.cipher.scryptParameters } };
}

/** Resolves to the error code, or to `restored`. */
function getRestoreOutcome(bytes: Uint8Array, password?: string): Promise<string> {
  return restoreBytes(createDevice(), bytes, { password }).then(
    () => 'restored',
    (error: AppError) => error.code,
  );
}

function flipBit(bytes: Uint8Array, offset: number): Uint8Array {
  const copy = bytes.slice();
  copy[offset] ^= 1;
  return copy;
}

/** Changes one byte of the header and recomputes its checksum. */
function rewriteHeader(bytes: Uint8Array, offset: number, value: number): Uint8Array {
  const copy = bytes.slice();
  copy[offset] = value;
  copy.set(
    createHash('sha256').update(copy.subarray(0, HEADER_OFFSETS.checksum)).digest(),
    HEADER_OFFSETS.checksum,
  );
  return copy;
}

describe.each([
  { kind: 'an encrypted', password: PASSWORD, sealedLength: CHUNK_LENGTH + 28 },
  { kind: 'a plain', password: null, sealedLength: CHUNK_LENGTH + 32 },
])('$kind backup of three chunks', ({ password, sealedLength }) => {
  let source: TestContext;
  let bytes: Uint8Array;

  function getChunk(index: number, file: Uint8Array = bytes): Uint8Array {
    const offset = HEADER_LENGTH + index * sealedLength;
    return file.subarray(offset, offset + sealedLength);
  }

  function assembleFile(chunks: Uint8Array[]): Uint8Array {
    return Buffer.concat([bytes.subarray(0, HEADER_LENGTH), ...chunks]);
  }

  beforeAll(async () => {
    source = createSourceDevice(createDevice());
    writeImage(source, FORM_PATH, randomBytes(2 * CHUNK_LENGTH));
    bytes = await createBackupBytes(source, password);
  });

  test('restores with its chunks in order', async () => {
    const target = createDevice();

    await restoreBytes(target, assembleFile([getChunk(0), getChunk(1), getChunk(2)]));

    expect(readDeviceState(target)).toEqual(readDeviceState(source));
  });

  test.each([
    ['first', HEADER_LENGTH],
    ['middle', CHUNK_LENGTH + 5000],
    ['last', 2 * CHUNK_LENGTH + 5000],
  ])('is damaged with a flipped bit in the %s chunk', async (_, offset) => {
    expect(await getRestoreOutcome(flipBit(bytes, offset))).toBe('backupDamaged');
  });

  test('is damaged with a flipped bit in its last byte', async () => {
    expect(await getRestoreOutcome(flipBit(bytes, bytes.length - 1))).toBe('backupDamaged');
  });

  test.each(Object.entries(HEADER_OFFSETS))(
    'is damaged with a flipped bit in the header field %s',
    async (_, offset) => {
      expect(await getRestoreOutcome(flipBit(bytes, offset))).toBe('backupDamaged');
    },
  );

  test.each([
    { change: 'reordered chunks', indexes: [1, 0, 2], code: 'backupDamaged' },
    { change: 'a repeated chunk', indexes: [0, 0, 2], code: 'backupDamaged' },
    { change: 'an appended chunk', indexes: [0, 1, 2, 2], code: 'backupDamaged' },
    { change: 'a dropped middle chunk', indexes: [0, 2], code: 'backupTruncated' },
    { change: 'a dropped last chunk', indexes: [0, 1], code: 'backupTruncated' },
  ])('is refused as $code with $change', async ({ indexes, code }) => {
    expect(await getRestoreOutcome(assembleFile(indexes.map((index) => getChunk(index))))).toBe(code);
  });

  test('is damaged with a chunk from another backup of the same data', async () => {
    const otherBytes = await createBackupBytes(source, password);

    expect(await getRestoreOutcome(assembleFile([getChunk(0), getChunk(1, otherBytes), getChunk(2)]))).toBe(
      'backupDamaged',
    );
  });

  test.each([0, 50, HEADER_LENGTH, -1])('is truncated when it ends at offset %d', async (endOffset) => {
    expect(await getRestoreOutcome(bytes.slice(0, endOffset))).toBe('backupTruncated');
  });
});

describe('the header', () => {
  let bytes: Uint8Array;

  beforeAll(async () => {
    bytes = await createBackupBytes(createDevice(), PASSWORD);
  });

  test('identifies a wrong password', async () => {
    expect(await getRestoreOutcome(bytes, 'wrong')).toBe('wrongPassword');
  });

  test('identifies an unrelated file', async () => {
    expect(await getRestoreOutcome(Buffer.from('Name,Group\nAmara,Year 6'))).toBe('backupUnrelated');
  });

  test('identifies a newer format version', async () => {
    expect(await getRestoreOutcome(rewriteHeader(bytes, HEADER_OFFSETS.version, 1))).toBe(
      'backupNewerVersion',
    );
  });

  test.each([
    ['logN', 18],
    ['logN', 0],
    ['r', 9],
    ['p', 3],
    ['chunkLength', 1],
  ] as const)(
    'is damaged when the first byte of %s is %d, which is out of bounds',
    async (fieldName, value) => {
      expect(await getRestoreOutcome(rewriteHeader(bytes, HEADER_OFFSETS[fieldName], value))).toBe(
        'backupDamaged',
      );
    },
  );
});

test('the device cipher uses scrypt with N = 2^15, r = 8 and p = 1', () => {
  expect(deviceCipher.scryptParameters).toEqual({ logN: 15, r: 8, p: 1 });
});
