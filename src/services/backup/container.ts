// A .cfbackup file is a header and a payload in sealed chunks. docs/backup-format.md describes the layout.
import { concatBytes } from '@noble/hashes/utils.js';
import { createDamagedError } from '../../domain/backup/backupErrors';
import {
  assertCompleteHeader,
  encodeHeaderFields,
  HEADER_LENGTH,
  HEADER_OFFSETS,
  parseHeaderFields,
  SALT_LENGTH,
  SIGNATURE,
  type HeaderFields,
} from '../../domain/backup/containerHeader';
import type { ScryptParameters } from '../../domain/backup/scryptParameters';
import { areBytesEqual } from '../../domain/bytes';
import { AppError } from '../../domain/errors';
import { completeStep, createStageControl, type TaskControl } from '../../domain/progress';
import { runWithHandle } from '../../platform/runWithHandle';
import type { ServiceContext } from '../serviceContext';
import { createChecksumCodec, createEncryptionCodec, getOverheadLength, type ChunkCodec } from './chunkCodec';
import { CHUNK_LENGTH } from './fileAccess';

type ContainerContext = Pick<ServiceContext, 'cipher' | 'fileStore'>;

/** A backup file whose header and length have been verified. */
export interface Container extends HeaderFields {
  uri: string;
  header: Uint8Array;
}

/** Binds a chunk to its index, and through the header to its file and the payload length. */
function buildAdditionalData(header: Uint8Array, chunkIndex: number): Uint8Array {
  const indexBytes = new Uint8Array(4);
  new DataView(indexBytes.buffer).setUint32(0, chunkIndex);
  return concatBytes(header, indexBytes);
}

function countChunks({ payloadLength, chunkLength }: HeaderFields): number {
  return Math.ceil(payloadLength / chunkLength);
}

/** Writes the file at `payloadUri` into a container, which is encrypted unless `password` is null. */
export async function writeContainer(
  { cipher, fileStore }: ContainerContext,
  {
    payloadUri,
    containerUri,
    password,
  }: { payloadUri: string; containerUri: string; password: string | null },
  control: TaskControl = {},
): Promise<void> {
  const fields: HeaderFields = {
    scryptParameters: password === null ? null : cipher.scryptParameters,
    chunkLength: CHUNK_LENGTH,
    payloadLength: fileStore.getFileSize(payloadUri),
    salt: cipher.getRandomBytes(SALT_LENGTH),
  };
  const fieldBytes = encodeHeaderFields(fields);
  const header = new Uint8Array(HEADER_LENGTH);
  header.set(fieldBytes);

  let codec = createChecksumCodec(cipher);
  let chunkControl = control;
  if (password !== null) {
    const keyParameters = { ...cipher.scryptParameters, salt: fields.salt };
    codec = await createEncryptionCodec(cipher, password, keyParameters, createStageControl(control, 0, 75));
    chunkControl = createStageControl(control, 75, 100);
    header.set(await codec.sealChunk(SIGNATURE, fieldBytes), HEADER_OFFSETS.passwordCheck);
  }
  header.set(await cipher.computeDigest(header.slice(0, HEADER_OFFSETS.checksum)), HEADER_OFFSETS.checksum);

  const chunkCount = countChunks(fields);
  await runWithHandle(fileStore.openReader(payloadUri), (reader) =>
    runWithHandle(fileStore.openWriter(containerUri), async (writer) => {
      writer.writeBytes(header);
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        const content = reader.readBytes(CHUNK_LENGTH);
        writer.writeBytes(await codec.sealChunk(content, buildAdditionalData(header, chunkIndex)));
        await completeStep(chunkControl, chunkIndex + 1, chunkCount);
      }
    }),
  );
}

/** Needs no password. Throws `backupUnrelated`, `backupTruncated`, `backupNewerVersion` or `backupDamaged`. */
export async function openContainer(
  { cipher, fileStore }: ContainerContext,
  uri: string,
): Promise<Container> {
  const header = await runWithHandle(fileStore.openReader(uri), (reader) => reader.readBytes(HEADER_LENGTH));
  assertCompleteHeader(header);
  // Without this checksum, a damaged salt would be indistinguishable from a wrong password.
  const checksum = await cipher.computeDigest(header.slice(0, HEADER_OFFSETS.checksum));
  if (!areBytesEqual(checksum, header.subarray(HEADER_OFFSETS.checksum))) {
    throw createDamagedError('The header does not match its checksum');
  }

  const fields = parseHeaderFields(header);
  const expectedSize = HEADER_LENGTH + fields.payloadLength + countChunks(fields) * getOverheadLength(fields);
  const size = fileStore.getFileSize(uri);
  if (size !== expectedSize) {
    const code = size < expectedSize ? 'backupTruncated' : 'backupDamaged';
    throw new AppError(code, `The file size must be ${expectedSize}, received ${size}`);
  }
  return { ...fields, uri, header };
}

/** Resolves to the codec of an encrypted container, or to null if `password` is wrong. */
export async function unlockContainer(
  { cipher }: ContainerContext,
  { header, salt, scryptParameters }: Container & { scryptParameters: ScryptParameters },
  password: string,
  control: TaskControl = {},
): Promise<ChunkCodec | null> {
  const codec = await createEncryptionCodec(cipher, password, { ...scryptParameters, salt }, control);
  const passwordCheck = header.slice(HEADER_OFFSETS.passwordCheck, HEADER_OFFSETS.checksum);
  const content = await codec.openChunk(passwordCheck, header.slice(0, HEADER_OFFSETS.passwordCheck));
  return content ? codec : null;
}

/** Verifies every chunk and writes the payload to `payloadUri`. Throws `backupDamaged`. */
export async function extractPayload(
  { fileStore }: ContainerContext,
  { container, codec, payloadUri }: { container: Container; codec: ChunkCodec; payloadUri: string },
  control: TaskControl = {},
): Promise<void> {
  const chunkCount = countChunks(container);
  await runWithHandle(fileStore.openReader(container.uri), (reader) =>
    runWithHandle(fileStore.openWriter(payloadUri), async (writer) => {
      reader.readBytes(HEADER_LENGTH);
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        const sealedChunk = reader.readBytes(container.chunkLength + getOverheadLength(container));
        const content = await codec.openChunk(sealedChunk, buildAdditionalData(container.header, chunkIndex));
        if (!content) throw createDamagedError(`The chunk at index ${chunkIndex} failed verification`);
        writer.writeBytes(content);
        await completeStep(control, chunkIndex + 1, chunkCount);
      }
    }),
  );
}
